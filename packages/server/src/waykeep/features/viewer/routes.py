from apiflask import APIBlueprint

blueprint = APIBlueprint("viewer", __name__, url_prefix="/api")

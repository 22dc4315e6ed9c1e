from apiflask import APIBlueprint

blueprint = APIBlueprint("routing", __name__, url_prefix="/api")

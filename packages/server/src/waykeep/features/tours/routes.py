from apiflask import APIBlueprint

blueprint = APIBlueprint("tours", __name__, url_prefix="/api")

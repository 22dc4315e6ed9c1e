from apiflask import APIBlueprint

blueprint = APIBlueprint("quiz", __name__, url_prefix="/api")

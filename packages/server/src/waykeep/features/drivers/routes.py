from apiflask import APIBlueprint

blueprint = APIBlueprint("drivers", __name__, url_prefix="/api")

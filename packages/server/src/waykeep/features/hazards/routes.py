from apiflask import APIBlueprint

blueprint = APIBlueprint("hazards", __name__, url_prefix="/api")

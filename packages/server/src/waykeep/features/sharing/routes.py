from apiflask import APIBlueprint

blueprint = APIBlueprint("sharing", __name__, url_prefix="/api")

from apiflask import APIBlueprint

blueprint = APIBlueprint("activity", __name__, url_prefix="/api")

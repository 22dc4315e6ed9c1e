from apiflask import APIBlueprint

blueprint = APIBlueprint("places", __name__, url_prefix="/api")

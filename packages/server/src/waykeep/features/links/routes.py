from apiflask import APIBlueprint

blueprint = APIBlueprint("links", __name__, url_prefix="/api")

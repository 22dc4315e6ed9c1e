from apiflask import APIBlueprint

blueprint = APIBlueprint("panic", __name__, url_prefix="/api")

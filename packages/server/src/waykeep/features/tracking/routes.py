from apiflask import APIBlueprint

blueprint = APIBlueprint("tracking", __name__, url_prefix="/api")

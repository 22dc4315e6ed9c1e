from apiflask import APIBlueprint

blueprint = APIBlueprint("moderation", __name__, url_prefix="/api")

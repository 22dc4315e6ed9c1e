from apiflask import APIBlueprint

blueprint = APIBlueprint("deliveries", __name__, url_prefix="/api")

from apiflask import APIBlueprint

blueprint = APIBlueprint("contacts", __name__, url_prefix="/api")

from apiflask import APIBlueprint

blueprint = APIBlueprint("trips", __name__, url_prefix="/api")

from apiflask import APIBlueprint

from waykeep.features.tours import service  # noqa: F401

blueprint = APIBlueprint("tours", __name__, url_prefix="/api")

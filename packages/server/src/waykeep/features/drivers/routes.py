from apiflask import APIBlueprint

from waykeep.features.drivers import service  # noqa: F401

blueprint = APIBlueprint("drivers", __name__, url_prefix="/api")

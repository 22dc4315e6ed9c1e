"""Routes computed in-process by Valhalla."""

from waykeep.core.config import Settings


class ValhallaRoutingService:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

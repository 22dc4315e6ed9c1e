"""The routing interface."""

from typing import Protocol


class RoutingService(Protocol): ...

"""Valhalla's actors, each of which serves one thread at a time."""

from pathlib import Path
from typing import Any, Literal
from weakref import finalize

from pydantic_core import from_json, to_json
from valhalla import Actor, ValhallaError

from waykeep.gateways.routing import MissingGraphError
from waykeep.gateways.valhalla_graphs import load_actor

Action = Literal["route", "matrix", "locate"]


class ActorSlot:
    """Holds the actor of the graph that it last served."""

    actor: Actor | None = None
    graph_directory: Path | None = None

    def load_graph(self, graph_directory: Path) -> None:
        try:
            self.actor = load_actor(graph_directory)
        except FileNotFoundError as error:
            raise MissingGraphError(
                f"graph_id={graph_directory.name} is missing; run `flask regions build-graph`"
            ) from error
        self.graph_directory = graph_directory


def unload_actors(slots: list[ActorSlot]) -> None:
    for slot in slots:
        slot.actor = slot.graph_directory = None


class ActorPool:
    """Grows to the number of concurrent calls, which the caller limits."""

    def __init__(self) -> None:
        # Last in, first out, so that a lightly loaded process keeps one tile cache.
        self.idle_slots: list[ActorSlot] = []
        # The binding reports each actor that is alive at interpreter exit as a leak.
        finalize(self, unload_actors, self.idle_slots)

    def run_action(self, graph_directory: Path, action: Action, request: dict[str, Any]) -> Any:
        """Return Valhalla's parsed response. It blocks the calling thread."""
        try:
            slot = self.idle_slots.pop()
        except IndexError:
            slot = ActorSlot()
        try:
            if slot.graph_directory != graph_directory:
                slot.load_graph(graph_directory)
            response = getattr(slot.actor, action)(to_json(request).decode())
        except ValhallaError as error:
            # The traceback would keep the actor alive.
            raise error.with_traceback(None) from None
        finally:
            self.idle_slots.append(slot)
        return from_json(response, cache_strings="keys")

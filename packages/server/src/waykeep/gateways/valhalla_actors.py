"""Valhalla calls on native threads, so that they never block gevent's event loop."""

from pathlib import Path
from typing import Any, Literal, cast
from weakref import finalize

from gevent import get_hub
from pydantic_core import from_json, to_json
from valhalla import Actor, ValhallaError

from waykeep.gateways.routing import MissingGraphError
from waykeep.gateways.valhalla_graphs import load_actor

Action = Literal["route", "matrix", "locate"]


class ActorSlot:
    """Holds the actor of the graph that it last served. One thread uses it at a time."""

    actor: Actor | None = None
    graph_directory: Path | None = None

    def run_action(self, graph_directory: Path, action: Action, request: str) -> str | Exception:
        # The error is returned because gevent logs every exception that leaves a pool thread.
        try:
            if graph_directory != self.graph_directory:
                self.actor = load_actor(graph_directory)
                self.graph_directory = graph_directory
            response: str = getattr(self.actor, action)(request)
        except ValhallaError as error:
            # The traceback would keep the actor alive.
            return cast(Exception, error.with_traceback(None))
        except FileNotFoundError:
            return MissingGraphError(
                f"graph_id={graph_directory.name} is missing; run `flask regions build-graph`"
            )
        return response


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
        """Return Valhalla's parsed response. Only the calling greenlet waits for it."""
        try:
            slot = self.idle_slots.pop()
        except IndexError:
            slot = ActorSlot()
        try:
            response = get_hub().threadpool.apply(
                slot.run_action, (graph_directory, action, to_json(request).decode())
            )
        finally:
            self.idle_slots.append(slot)
        if isinstance(response, Exception):
            raise response
        return from_json(response)

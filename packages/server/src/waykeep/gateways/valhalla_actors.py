"""Valhalla calls on native threads, so that they never block gevent's event loop."""

from pathlib import Path
from queue import Empty, LifoQueue
from typing import Any, Literal, cast

from gevent import get_hub
from pydantic_core import from_json, to_json
from valhalla import Actor, ValhallaError

from waykeep.gateways.routing import RoutingUnavailableError
from waykeep.gateways.valhalla_graphs import load_actor

Action = Literal["route", "matrix", "locate"]

# Below the 10 threads of gevent's pool, which also resolves host names.
ACTOR_COUNT = 4
ACTOR_WAIT_TIMEOUT_SECONDS = 8


class ActorSlot:
    """Holds the actor of the graph that it last served. One thread uses it at a time."""

    actor: Actor
    graph_directory: Path | None = None

    def run_action(self, graph_directory: Path, action: Action, request: str) -> str | Exception:
        # The error is returned because gevent logs every exception that leaves a pool thread.
        try:
            if graph_directory != self.graph_directory:
                self.actor = load_actor(graph_directory)
                self.graph_directory = graph_directory
            response: str = getattr(self.actor, action)(request)
        except ValhallaError as error:
            return cast(Exception, error)
        except FileNotFoundError:
            return RoutingUnavailableError(
                f"graph_id={graph_directory.name} is missing; run `flask regions build-graph`"
            )
        return response


class ActorPool:
    def __init__(self) -> None:
        # Last in, first out, so that a lightly loaded process keeps one tile cache.
        self.idle_slots: LifoQueue[ActorSlot] = LifoQueue()
        for _ in range(ACTOR_COUNT):
            self.idle_slots.put(ActorSlot())

    def run_action(self, graph_directory: Path, action: Action, request: dict[str, Any]) -> Any:
        """Return Valhalla's parsed response. Only the calling greenlet waits for it."""
        try:
            slot = self.idle_slots.get(timeout=ACTOR_WAIT_TIMEOUT_SECONDS)
        except Empty as error:
            raise RoutingUnavailableError(
                f"no actor was idle within timeout_seconds={ACTOR_WAIT_TIMEOUT_SECONDS}"
            ) from error
        try:
            response = get_hub().threadpool.apply(
                slot.run_action, (graph_directory, action, to_json(request).decode())
            )
        finally:
            self.idle_slots.put(slot)
        if isinstance(response, Exception):
            raise response
        return from_json(response)

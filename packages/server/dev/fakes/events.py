from dataclasses import dataclass
from typing import Any


@dataclass(frozen=True)
class PublishedEvent:
    rooms: list[str]
    name: str
    payload: dict[str, Any]


class FakeEventPublisher:
    def __init__(self) -> None:
        self.events: list[PublishedEvent] = []
        self.disconnected_rooms: list[str] = []

    def publish_event(self, rooms: list[str], name: str, payload: dict[str, Any]) -> None:
        self.events.append(PublishedEvent(rooms, name, payload))

    def disconnect_room(self, room: str) -> None:
        self.disconnected_rooms.append(room)

"""Conversion of Valhalla's responses."""

from dataclasses import replace
from typing import Any

from waykeep.core.geometry import Coordinates
from waykeep.gateways.routing import Maneuver, Route, RouteStep, TravelEstimate, TripMode

METERS_PER_KILOMETER = 1000
# Valhalla moves a bus at the speed of a car. This is an assumed allowance for its stops.
BUS_DURATION_FACTOR = 1.4
ROUNDABOUT_ENTER_TYPE = 26
ROUNDABOUT_EXIT_TYPE = 27

# Keys are values of Valhalla's DirectionsLeg.Maneuver.Type. Every other type goes straight on.
MANEUVERS_BY_TYPE = {
    **dict.fromkeys((1, 2, 3), Maneuver.DEPART),
    **dict.fromkeys((4, 5, 6), Maneuver.ARRIVE),
    9: Maneuver.SLIGHT_RIGHT,
    10: Maneuver.RIGHT,
    11: Maneuver.SHARP_RIGHT,
    12: Maneuver.U_TURN_RIGHT,
    13: Maneuver.U_TURN_LEFT,
    14: Maneuver.SHARP_LEFT,
    15: Maneuver.LEFT,
    16: Maneuver.SLIGHT_LEFT,
    **dict.fromkeys((18, 20), Maneuver.EXIT_RIGHT),
    **dict.fromkeys((19, 21), Maneuver.EXIT_LEFT),
    23: Maneuver.KEEP_RIGHT,
    24: Maneuver.KEEP_LEFT,
    **dict.fromkeys((25, 37, 38), Maneuver.MERGE),
    **dict.fromkeys((ROUNDABOUT_ENTER_TYPE, ROUNDABOUT_EXIT_TYPE), Maneuver.ROUNDABOUT),
    28: Maneuver.FERRY,
    39: Maneuver.ELEVATOR,
    **dict.fromkeys((40, 41), Maneuver.STAIRS),
}


def parse_route(response: dict[str, Any], mode: TripMode) -> Route:
    (leg,) = response["trip"]["legs"]
    steps: list[RouteStep] = []
    previous_type = None
    for maneuver in leg["maneuvers"]:
        step = parse_step(maneuver, mode)
        if (previous_type, maneuver["type"]) == (ROUNDABOUT_ENTER_TYPE, ROUNDABOUT_EXIT_TYPE):
            step = merge_roundabout_steps(steps.pop(), step)
        steps.append(step)
        previous_type = maneuver["type"]
    summary = leg["summary"]
    return Route(
        distance_meters=convert_to_meters(summary["length"]),
        duration_seconds=adjust_duration(summary["time"], mode),
        polyline=leg["shape"],
        corners=(
            (summary["min_lon"], summary["min_lat"]),
            (summary["max_lon"], summary["max_lat"]),
        ),
        steps=steps,
    )


def merge_roundabout_steps(entry_step: RouteStep, exit_step: RouteStep) -> RouteStep:
    """Return one step that starts at the entry and continues along the street of the exit."""
    return replace(
        entry_step,
        distance_meters=entry_step.distance_meters + exit_step.distance_meters,
        duration_seconds=entry_step.duration_seconds + exit_step.duration_seconds,
        street_name=exit_step.street_name,
    )


def parse_matrix(response: dict[str, Any], mode: TripMode) -> list[TravelEstimate | None]:
    (cells,) = response["sources_to_targets"]
    return [
        TravelEstimate(
            distance_meters=convert_to_meters(cell["distance"]),
            duration_seconds=adjust_duration(cell["time"], mode),
            end=Coordinates(lat=target["lat"], lng=target["lon"]),
        )
        if cell["time"] is not None
        else None
        for cell, target in zip(cells, response["targets"], strict=True)
    ]


def adjust_duration(seconds: float, mode: TripMode) -> float:
    return seconds * BUS_DURATION_FACTOR if mode is TripMode.BUS else seconds


def parse_step(maneuver: dict[str, Any], mode: TripMode) -> RouteStep:
    street_names = maneuver.get("begin_street_names") or maneuver.get("street_names")
    instruction = maneuver["instruction"]
    # Unlike the other verbal texts, the alert never contains a distance.
    spoken_instruction = maneuver.get("verbal_transition_alert_instruction", instruction)
    return RouteStep(
        maneuver=MANEUVERS_BY_TYPE.get(maneuver["type"], Maneuver.STRAIGHT),
        start_index=maneuver["begin_shape_index"],
        distance_meters=convert_to_meters(maneuver["length"]),
        duration_seconds=adjust_duration(maneuver["time"], mode),
        street_name=street_names[0] if street_names else None,
        roundabout_exit_number=maneuver.get("roundabout_exit_count") or None,
        instruction=instruction.removesuffix("."),
        spoken_instruction=spoken_instruction.removesuffix("."),
    )


def convert_to_meters(kilometers: float) -> int:
    return round(kilometers * METERS_PER_KILOMETER)

"""Points on the unit sphere, where chord length orders like great-circle distance."""

import math

from sqlalchemy import Double, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from roadstead.models.cube import Cube

EARTH_RADIUS_KM = 6371.0

# Execute with the values of `build_center_parameters`. The subquery builds the cube only once.
CENTER = select(func.cube(bindparam("center", type_=ARRAY(Double)), type_=Cube)).scalar_subquery()


def convert_to_unit_vector(lat: float, lng: float) -> list[float]:
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    return [
        math.cos(lat_radians) * math.cos(lng_radians),
        math.cos(lat_radians) * math.sin(lng_radians),
        math.sin(lat_radians),
    ]


def build_center_parameters(lat: float, lng: float) -> dict[str, object]:
    return {"center": convert_to_unit_vector(lat, lng)}


def convert_to_chord_length(distance_km: float) -> float:
    return 2 * math.sin(distance_km / EARTH_RADIUS_KM / 2)


def calculate_distance_km(start: tuple[float, float], end: tuple[float, float]) -> float:
    """Return the great-circle distance between two (lat, lng) points."""
    chord_length = math.dist(convert_to_unit_vector(*start), convert_to_unit_vector(*end))
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, chord_length / 2))

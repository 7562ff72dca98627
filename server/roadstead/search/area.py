"""The circle that a search covers, in the terms of each index."""

import math

from sqlalchemy import Boolean, Double, Integer, bindparam, func, literal_column
from sqlalchemy.dialects.postgresql import ARRAY

from roadstead.models.listing import Listing
from roadstead.places.geometry import (
    CENTER,
    EARTH_RADIUS_KM,
    build_center_parameters,
    convert_to_chord_length,
)

SEARCH_RADIUS_KM = 50
# These two describe `Listing.cell`.
CELLS_PER_DEGREE = 2
CELL_COLUMN_COUNT = 360 * CELLS_PER_DEGREE

RADIUS = literal_column(f"{convert_to_chord_length(SEARCH_RADIUS_KM)}::float8", Double)
DISTANCE = Listing.public_point.op("<->", return_type=Double)(CENTER)
IS_IN_RADIUS = DISTANCE <= RADIUS
# The index cannot stop at a distance, but it can at the box around the circle.
IS_IN_BOX = Listing.public_point.op("<@", return_type=Boolean)(
    func.cube_enlarge(CENTER, RADIUS, literal_column("3"))
)
CELLS = func.unnest(bindparam("cells", type_=ARRAY(Integer))).table_valued("cell").render_derived()
IS_IN_CELL = Listing.cell == CELLS.c.cell


def list_cell_indexes(center_degrees: float, radius_degrees: float) -> list[int]:
    """Return the row or column indexes within the radius, from the centre outwards."""
    center, radius = center_degrees * CELLS_PER_DEGREE, radius_degrees * CELLS_PER_DEGREE
    indexes = range(math.floor(center - radius), math.floor(center + radius) + 1)
    return sorted(indexes, key=lambda index: abs(index + 0.5 - center))


def list_cells(lat: float, lng: float) -> list[int]:
    """Return the cells that the circle around the point touches, its own cell first."""
    angle = SEARCH_RADIUS_KM / EARTH_RADIUS_KM
    lat_radius = math.degrees(angle)
    if abs(lat) + lat_radius >= 90:
        lng_radius = 180.0
    else:
        lng_radius = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(lat))))
    rows = list_cell_indexes(lat + 90, lat_radius)
    # The modulo wraps around the antimeridian.
    columns = dict.fromkeys(
        index % CELL_COLUMN_COUNT for index in list_cell_indexes(lng + 180, lng_radius)
    )
    return [row * CELL_COLUMN_COUNT + column for row in rows for column in columns]


def build_area_parameters(lat: float, lng: float) -> dict[str, object]:
    return {**build_center_parameters(lat, lng), "cells": list_cells(lat, lng)}

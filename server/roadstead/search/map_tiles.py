"""The tiles in which the map groups listings. They are fixed, so panning moves no cluster."""

import math
from dataclasses import dataclass

from roadstead.core.errors import InvalidFieldError
from roadstead.listings.public_grid import ROW_COUNT
from roadstead.search.schemas import MapBounds

# A phone's map is then three to six tiles wide, which leaves a price pin its room.
MAX_COLUMN_COUNT = 6
MAX_ROW_COUNT = 10
# About 150 m, well below the spacing of public points.
MIN_TILE_DEGREES = 360 / 2**18
PUBLIC_POINT_SPACING_DEGREES = 180 / ROW_COUNT


@dataclass(frozen=True)
class Tile:
    """The west and south edges belong to the tile; the east and north ones to its neighbours."""

    west: float
    south: float
    east: float
    north: float

    @property
    def holds_one_public_point(self) -> bool:
        return max(self.east - self.west, self.north - self.south) < PUBLIC_POINT_SPACING_DEGREES


def parse_bounds(text: str) -> MapBounds:
    """Parse "west,south,east,north". The result has `west` <= `east`, which may exceed 180."""
    error = InvalidFieldError("invalid_bounds", "We couldn’t read this map area.", "bounds")
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise error from None
    # A map that is zoomed out, or centred near the antimeridian, reports edges beyond the globe's.
    if not (-720 <= west <= 720 and -720 <= east <= 720 and -180 <= south <= north <= 180):
        raise error
    width = 360 if east - west >= 360 else (east - west) % 360
    west = wrap_longitude(west)
    south, north = (min(90, max(-90, lat)) for lat in (south, north))
    return MapBounds(west=west, south=south, east=west + width, north=north)


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180


def get_bounds_center(bounds: MapBounds) -> tuple[float, float]:
    return (bounds.south + bounds.north) / 2, wrap_longitude((bounds.west + bounds.east) / 2)


def choose_tile_size(span: float, max_count: int) -> float:
    """Halve 360 degrees for as long as `max_count` tiles still cover `span`."""
    minimum = max(span / max_count, MIN_TILE_DEGREES)
    return math.ldexp(360, -math.floor(math.log2(360 / minimum)))


def list_edges(low: float, high: float, size: float) -> list[float]:
    return [index * size for index in range(math.floor(low / size), math.floor(high / size) + 1)]


def list_tiles(bounds: MapBounds) -> list[Tile]:
    width = choose_tile_size(bounds.east - bounds.west, MAX_COLUMN_COUNT)
    height = choose_tile_size(bounds.north - bounds.south, MAX_ROW_COUNT)
    west_edges = {wrap_longitude(edge) for edge in list_edges(bounds.west, bounds.east, width)}
    return [
        Tile(west, south, west + width, south + height)
        for south in list_edges(bounds.south, bounds.north, height)
        for west in sorted(west_edges)
    ]

"""The fixed grid that hides a listing's exact point."""

import math

EARTH_CIRCUMFERENCE_KM = 40_030
CELL_SIZE_KM = 1
ROW_COUNT = EARTH_CIRCUMFERENCE_KM // 2 // CELL_SIZE_KM
# A tenth of a metre, far finer than a cell.
COORDINATE_DECIMALS = 6


def snap_to_grid(lat: float, lng: float) -> tuple[float, float]:
    """Return the centre of the cell that holds the point, as latitude and longitude.

    Each row has as many columns as fit its circumference, so cells stay square near the poles.
    """
    row_height = 180 / ROW_COUNT
    row_index = min(math.floor((lat + 90) / row_height), ROW_COUNT - 1)
    center_lat = (row_index + 0.5) * row_height - 90

    row_length_km = EARTH_CIRCUMFERENCE_KM * math.cos(math.radians(center_lat))
    column_count = round(row_length_km / CELL_SIZE_KM)
    column_width = 360 / column_count
    column_index = math.floor((lng + 180) / column_width) % column_count
    center_lng = (column_index + 0.5) * column_width - 180

    return round(center_lat, COORDINATE_DECIMALS), round(center_lng, COORDINATE_DECIMALS)

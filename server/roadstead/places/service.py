import math

from sqlalchemy import Double, select

from roadstead.core.context import Context
from roadstead.core.direct_pool import CompiledStatement, DirectPool
from roadstead.core.errors import UnavailableError
from roadstead.core.sql import inline_constant
from roadstead.models.place import Place
from roadstead.places.geometry import CENTER, build_center_parameters, calculate_distance_km

NEARBY_PLACE_COUNT = 10

DISTANCE = Place.point.op("<->", return_type=Double)(CENTER)
SELECT_NEARBY_PLACES = select(Place).order_by(DISTANCE).limit(inline_constant(NEARBY_PLACE_COUNT))
SELECT_COUNTRY_CODE = CompiledStatement(
    select(Place.country_code).order_by(DISTANCE).limit(inline_constant(1))
)


def build_empty_gazetteer_error() -> UnavailableError:
    return UnavailableError("gazetteer_empty", "Places aren’t available yet. Try again later.")


async def find_country_code(pool: DirectPool, lat: float, lng: float) -> str:
    """Return the country of the town closest to a point."""
    place = await pool.fetch_first(SELECT_COUNTRY_CODE, build_center_parameters(lat, lng))
    if place is None:
        raise build_empty_gazetteer_error()
    return str(place["country_code"])


async def find_nearest_place(context: Context, lat: float, lng: float) -> Place:
    """Return the town that a point belongs to, in the country of the closest one.

    A town's extent grows with the square root of its population, so a point in a city gets the
    city's name and not that of a slightly closer neighbourhood.
    """
    parameters = build_center_parameters(lat, lng)
    places = (await context.session.scalars(SELECT_NEARBY_PLACES, parameters)).all()
    if not places:
        raise build_empty_gazetteer_error()

    def calculate_relative_distance(place: Place) -> float:
        distance_km = calculate_distance_km((lat, lng), (place.lat, place.lng))
        return (distance_km + 1) / math.sqrt(place.population + 1)

    country_places = (place for place in places if place.country_code == places[0].country_code)
    return min(country_places, key=calculate_relative_distance)

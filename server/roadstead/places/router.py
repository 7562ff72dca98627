from typing import Annotated

from fastapi import APIRouter, Depends, Query

from roadstead.auth.dependencies import get_current_user
from roadstead.auth.read_context import RequestReadContext
from roadstead.core.context import RequestContext
from roadstead.models.place import Place
from roadstead.places.autocomplete import find_places
from roadstead.places.currencies import get_country_currency
from roadstead.places.schemas import (
    PlaceResult,
    PlaceResultList,
    PlaceSearchParameters,
    PointParameters,
)
from roadstead.places.service import find_nearest_place

router = APIRouter(tags=["Places"])


def build_place_result(place: Place) -> PlaceResult:
    return PlaceResult(
        id=place.id,
        name=place.name,
        label=place.label,
        region=place.region,
        country=place.country,
        country_code=place.country_code,
        currency=get_country_currency(place.country_code),
        lat=place.lat,
        lng=place.lng,
    )


@router.get("/places")
async def search_places(
    context: RequestReadContext, parameters: Annotated[PlaceSearchParameters, Query()]
) -> PlaceResultList:
    """Find towns by the first letters of a name, or in a full street address."""
    places = await find_places(context.pool, parameters.query)
    return PlaceResultList(items=[build_place_result(place) for place in places])


@router.get("/places/nearest", dependencies=[Depends(get_current_user)])
async def get_nearest_place(
    context: RequestContext, point: Annotated[PointParameters, Query()]
) -> PlaceResult:
    return build_place_result(await find_nearest_place(context, point.lat, point.lng))

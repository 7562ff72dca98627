from typing import Annotated

from pydantic import Field

from roadstead.core.schemas import ApiModel, Latitude, Longitude, limit_text


class PlaceSearchParameters(ApiModel):
    query: Annotated[str, limit_text(200)]


class PointParameters(ApiModel):
    lat: Latitude
    lng: Longitude


class PlaceResult(ApiModel):
    id: int
    name: str
    label: str = Field(description='Such as "Miami, Florida" or "Split, Croatia".')
    region: str | None
    country: str
    country_code: str
    currency: str = Field(description="The currency of listings and price filters here.")
    lat: float
    lng: float


class PlaceResultList(ApiModel):
    items: list[PlaceResult]

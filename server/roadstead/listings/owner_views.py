"""Listings as their owner sees them."""

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select

from roadstead.core.context import Context
from roadstead.core.fees import calculate_owner_earning
from roadstead.core.pagination import fetch_page_by_time
from roadstead.images.service import build_image_url
from roadstead.listings.completeness import find_missing_fields
from roadstead.listings.editing import REVIEWED_FIELDS
from roadstead.listings.publishing import APPROVED_STATES
from roadstead.listings.schemas import (
    ListingStateCount,
    MissingListingField,
    OwnedListing,
    OwnedListingPage,
    OwnedListingParameters,
)
from roadstead.models.booking import Booking, BookingState
from roadstead.models.listing import Listing
from roadstead.models.user import User


def build_owned_listing(listing: Listing) -> OwnedListing:
    reviewed_fields = REVIEWED_FIELDS if listing.state in APPROVED_STATES else ()
    derived_values = {
        "photos": [build_image_url(photo_id) for photo_id in listing.photo_ids],
        "daily_earning": calculate_owner_earning(listing.daily_price),
        "missing_fields": [
            MissingListingField(field=field, message=message)
            for field, message in find_missing_fields(listing).items()
        ],
        "reviewed_fields": [to_camel(name) for name in reviewed_fields],
    }
    column_names = OwnedListing.model_fields.keys() - derived_values.keys()
    column_values = {name: getattr(listing, name) for name in column_names}
    return OwnedListing.model_validate(column_values | derived_values)


async def count_upcoming_trips(context: Context, owner: User) -> int:
    statement = select(func.count()).where(
        Booking.owner_id == owner.id, Booking.state == BookingState.CONFIRMED
    )
    return (await context.session.execute(statement)).scalar_one()


async def list_owned_listings(
    context: Context, owner: User, parameters: OwnedListingParameters
) -> OwnedListingPage:
    is_owned = (Listing.owner_id == owner.id) & Listing.deleted_at.is_(None)
    statement = select(Listing).where(is_owned)
    if parameters.state:
        statement = statement.where(Listing.state == parameters.state)
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, Listing.created_at, Listing.id, parameters
    )
    counts = await context.session.execute(
        select(Listing.state, func.count()).where(is_owned).group_by(Listing.state)
    )
    return OwnedListingPage(
        items=[build_owned_listing(listing) for (listing,) in rows],
        next_cursor=next_cursor,
        state_counts=[ListingStateCount(state=state, count=count) for state, count in counts],
        upcoming_trip_count=await count_upcoming_trips(context, owner),
    )

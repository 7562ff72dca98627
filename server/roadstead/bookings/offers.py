"""What a quote and a new booking need to know of a listing, in one query."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from roadstead.bookings.schemas import TripDates
from roadstead.core.context import Context
from roadstead.listings.availability import (
    VIOLATION,
    build_availability_error,
    build_trip_parameters,
)
from roadstead.listings.service import build_not_found_error, require_visible
from roadstead.models.listing import Listing
from roadstead.models.user import User
from roadstead.users.blocks import build_block_predicate

SELECT_OFFER = (
    select(Listing, User, build_block_predicate(User.id, bindparam("renter_id")), VIOLATION)
    .join(User, User.id == Listing.owner_id)
    .where(Listing.id == bindparam("listing_id"))
)


@dataclass(frozen=True)
class Offer:
    listing: Listing
    owner: User
    # Whether the renter or the owner has blocked the other.
    is_blocked: bool


async def load_offer(context: Context, renter: User, listing_id: UUID, dates: TripDates) -> Offer:
    """Raise 404 unless `renter` may see the listing, and 409 or 422 unless `dates` are free."""
    parameters = build_trip_parameters(context, listing_id, dates.start_date, dates.end_date)
    result = await context.session.execute(SELECT_OFFER, {**parameters, "renter_id": renter.id})
    row = result.first()
    if row is None:
        raise build_not_found_error()
    listing, owner, is_blocked, violation = row
    require_visible(listing, renter.id)
    if violation:
        raise build_availability_error(violation, listing)
    context.retain_row(owner)
    return Offer(listing, owner, is_blocked)

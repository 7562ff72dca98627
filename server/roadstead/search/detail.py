from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select

from roadstead.core.context import Context
from roadstead.listings.service import build_not_found_error
from roadstead.models.listing import Listing
from roadstead.models.user import Role, User
from roadstead.search.cards import collect_facts
from roadstead.search.schemas import ListingDetail
from roadstead.search.visibility import IS_PUBLIC
from roadstead.users.schemas import build_public_user

# A little over half the diagonal of a cell of the public grid.
AREA_RADIUS_METERS = 750

IS_OWN = and_(Listing.owner_id == bindparam("viewer_id"), Listing.deleted_at.is_(None))
SELECT_LISTING_AND_OWNER = (
    select(Listing, User)
    .join(User, User.id == Listing.owner_id)
    .where(Listing.id == bindparam("listing_id"), or_(IS_OWN, IS_PUBLIC))
)


async def get_listing_and_owner(
    context: Context, viewer: User, listing_id: UUID
) -> tuple[Listing, User]:
    """Return a listing that search would show to `viewer`, or their own in any state; else 404."""
    parameters = {"listing_id": listing_id, "viewer_id": viewer.id}
    row = (await context.session.execute(SELECT_LISTING_AND_OWNER, parameters)).first()
    if row is None:
        raise build_not_found_error()
    listing, owner = row
    return listing, owner


async def get_listing_detail(context: Context, viewer: User, listing_id: UUID) -> ListingDetail:
    listing, owner = await get_listing_and_owner(context, viewer, listing_id)
    return ListingDetail.model_validate(
        {
            **collect_facts(listing, owner.super_owner, context.now),
            "owner_id": owner.id,
            "created_at": listing.created_at,
            "state": listing.state,
            "is_own": owner.id == viewer.id,
            "description": listing.description,
            "make": listing.make,
            "model": listing.model,
            "year": listing.year,
            "rules": listing.rules,
            "deposit_amount": listing.deposit_amount,
            "handover_time": listing.handover_time,
            "time_zone": listing.time_zone,
            "minimum_days": listing.minimum_days,
            "advance_notice_hours": listing.advance_notice_hours,
            "trip_count": listing.trip_count,
            "area_radius_meters": AREA_RADIUS_METERS,
            "owner": build_public_user(owner, Role.OWNER),
        }
    )

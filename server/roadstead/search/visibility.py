from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    or_,
    select,
    text,
)
from sqlalchemy.orm import aliased

from roadstead.core.context import Context
from roadstead.listings.service import build_not_found_error
from roadstead.models.listing import Listing
from roadstead.models.user import User, UserBlock


def build_public_predicate(viewer_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Return whether `Listing` is live, and its owner neither suspended nor blocked either way."""
    owner = aliased(User)
    blocked_ids = select(UserBlock.blocked_id).where(UserBlock.blocker_id == viewer_id)
    blocker_ids = select(UserBlock.blocker_id).where(UserBlock.blocked_id == viewer_id)
    return and_(
        # Inline, because a prepared statement can use a partial index only for a constant.
        Listing.state == text("'live'"),
        # PostgreSQL hashes each NOT IN list once, where NOT EXISTS would probe for every listing.
        Listing.owner_id.not_in(blocked_ids.correlate_except(UserBlock)),
        Listing.owner_id.not_in(blocker_ids.correlate_except(UserBlock)),
        ~exists()
        .where(owner.id == Listing.owner_id, owner.suspended_at.is_not(None))
        .correlate_except(owner),
    )


# Execute with a `viewer_id`.
VIEWER_ID = bindparam("viewer_id", type_=Uuid())
IS_PUBLIC = build_public_predicate(VIEWER_ID)
IS_OWN = and_(Listing.owner_id == VIEWER_ID, Listing.deleted_at.is_(None))
# Execute with a `listing_id` too. Owners may preview their own listings in any state.
IS_REQUESTED_AND_VIEWABLE = and_(Listing.id == bindparam("listing_id"), or_(IS_OWN, IS_PUBLIC))
SELECT_VIEWABLE_LISTING = select(Listing).where(IS_REQUESTED_AND_VIEWABLE)


async def get_viewable_listing(context: Context, viewer: User, listing_id: UUID) -> Listing:
    """Return a listing that search would show to `viewer`, or their own in any state; else 404."""
    parameters = {"listing_id": listing_id, "viewer_id": viewer.id}
    listing = await context.session.scalar(SELECT_VIEWABLE_LISTING, parameters)
    if listing is None:
        raise build_not_found_error()
    return listing

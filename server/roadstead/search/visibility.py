from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, and_, exists, select, text
from sqlalchemy.orm import aliased

from roadstead.core.sql import bind_opaque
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
IS_PUBLIC = build_public_predicate(bind_opaque("viewer_id", Uuid()))

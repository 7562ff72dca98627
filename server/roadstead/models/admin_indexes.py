"""Indexes that only the back office's lists and searches use."""

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, Text, func, text

from roadstead.models.booking import Booking
from roadstead.models.listing import Listing
from roadstead.models.outbox import OutboxTask
from roadstead.models.payout import Payout
from roadstead.models.user import User


def remove_accents(value: SQLColumnExpression[str | None] | str) -> ColumnElement[str]:
    """Drop the combining marks. An index cannot use `unaccent`, which is not immutable."""
    return func.regexp_replace(
        func.normalize(value, text("NFD")),
        text(r"'[\u0300-\u036f]'"),
        text("''"),
        text("'g'"),
        type_=Text,
    )


def create_trigram_index(name: str, expression: SQLColumnExpression[str | None]) -> Index:
    return Index(
        name,
        expression.label("search_text"),
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


SEARCHABLE_NAME = remove_accents(User.full_name)
SEARCHABLE_EMAIL = remove_accents(User.email)
SEARCHABLE_TITLE = remove_accents(Listing.title)

create_trigram_index("ix_users_name_search", SEARCHABLE_NAME)
create_trigram_index("ix_users_email_search", SEARCHABLE_EMAIL)
create_trigram_index("ix_listings_title_search", SEARCHABLE_TITLE)
Index("ix_users_phone", User.phone)
Index("ix_users_super_owners", User.created_at, User.id, postgresql_where=text("super_owner"))
Index("ix_listings_newest", Listing.created_at, Listing.id)
Index("ix_bookings_newest", Booking.requested_at, Booking.id)
Index("ix_payouts_newest", Payout.created_at, Payout.id)
Index(
    "ix_outbox_tasks_failed",
    OutboxTask.name,
    OutboxTask.created_at,
    OutboxTask.id,
    postgresql_where=text("attempt_count > 0"),
)

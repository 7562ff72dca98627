"""Cover the super owner figures with an index."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_bookings_owner_figures",
        "bookings",
        ["owner_id", "paid_at"],
        postgresql_include=["confirmed_at", "completed_at", "cancelled_by", "request_outcome"],
    )
    op.drop_index("ix_bookings_owner_id_paid_at", "bookings")

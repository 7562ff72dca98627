"""Add `handover_time` to the index that availability checks read."""

from alembic import op

revision = "0006"
down_revision = "0005"

INDEX_NAME = "ix_unavailabilities_listing_id_end_date_start_date"


def upgrade() -> None:
    op.drop_index(INDEX_NAME, "unavailabilities")
    op.create_index(
        INDEX_NAME,
        "unavailabilities",
        ["listing_id", "end_date", "start_date"],
        postgresql_include=["handover_time"],
    )

"""Install the extensions, none of which needs a superuser."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension in ("btree_gist", "cube", "pg_trgm"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")

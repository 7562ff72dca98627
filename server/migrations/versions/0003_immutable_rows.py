"""Make the ledger and audit log append-only, and inspections immutable."""

from alembic import op

revision = "0003"
down_revision = "0002"

# Inspections can be deleted, because closing an account erases its photos.
REFUSED_OPERATIONS = {
    "ledger_entries": "UPDATE OR DELETE",
    "audit_entries": "UPDATE OR DELETE",
    "inspections": "UPDATE",
    "inspection_photos": "UPDATE",
}


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% is not allowed on %', TG_OP, TG_TABLE_NAME;
        END $$
    """)
    for table, operations in REFUSED_OPERATIONS.items():
        op.execute(
            f"CREATE TRIGGER refuse_change BEFORE {operations} ON {table}"
            " FOR EACH ROW EXECUTE FUNCTION refuse_change()"
        )

from sqlalchemy import text

from roadstead.models.base import Base

# DELETE is far quicker than TRUNCATE on few rows, but these tables' triggers refuse it.
APPEND_ONLY_TABLES = ("ledger_entries", "audit_entries")


def build_clear_statement(table_name):
    statement = f"DELETE FROM {table_name};"
    if table_name in APPEND_ONLY_TABLES:
        statement = (
            f"ALTER TABLE {table_name} DISABLE TRIGGER USER; {statement}"
            f" ALTER TABLE {table_name} ENABLE TRIGGER USER;"
        )
    return f"IF EXISTS (SELECT FROM {table_name}) THEN {statement} END IF;"


async def clear_tables(engine):
    """Empty every table except the gazetteer's, in one round trip."""
    names = [table.name for table in reversed(Base.metadata.sorted_tables)]
    body = " ".join(build_clear_statement(name) for name in names if not name.startswith("place"))
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {body} END $$"))

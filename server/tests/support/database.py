from sqlalchemy import text

from roadstead.models.base import Base


async def clear_tables(engine):
    """Empty every table except the gazetteer's. DELETE is far quicker than TRUNCATE on few rows."""
    names = [name for name in Base.metadata.tables if not name.startswith("place")]
    async with engine.begin() as connection:
        append_only_names = await connection.scalars(
            text("SELECT DISTINCT tgrelid::regclass::text FROM pg_trigger WHERE NOT tgisinternal")
        )
        append_only_names = list(append_only_names)
        for name in append_only_names:
            await connection.execute(text(f"ALTER TABLE {name} DISABLE TRIGGER USER"))
        for table in reversed(Base.metadata.sorted_tables):
            if table.name in names:
                await connection.execute(table.delete())
        for name in append_only_names:
            await connection.execute(text(f"ALTER TABLE {name} ENABLE TRIGGER USER"))

from collections.abc import Iterable, Sequence
from typing import cast

import asyncpg
from sqlalchemy.ext.asyncio import AsyncSession


async def copy_rows(
    session: AsyncSession,
    table_name: str,
    column_names: Sequence[str],
    rows: Iterable[tuple[object, ...]],
) -> None:
    """Insert `rows` with COPY, which SQLAlchemy lacks, in the session's open transaction."""
    pool_connection = await (await session.connection()).get_raw_connection()
    connection = cast("asyncpg.Connection[asyncpg.Record]", pool_connection.driver_connection)
    await connection.copy_records_to_table(table_name, columns=column_names, records=rows)

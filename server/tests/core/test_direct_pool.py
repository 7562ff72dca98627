import asyncio

import pytest
from sqlalchemy import Text, bindparam, func, literal, select

from roadstead.core.direct_pool import CompiledStatement, DirectPool
from roadstead.core.settings import DatabaseSettings

SELECT_BACKEND_PID = CompiledStatement(select(func.pg_backend_pid().label("pid")))
SLEEP = CompiledStatement(select(func.pg_sleep(bindparam("seconds"))))


@pytest.fixture
async def pool(database_url):
    """A pool of three connections."""
    settings = DatabaseSettings(
        database_url=database_url, database_pool_size=1, database_pool_timeout_seconds=1
    )
    pool = DirectPool(settings)
    yield pool
    await pool.close()


async def test_statement_gets_its_constants_and_its_parameters(pool):
    name = bindparam("name", type_=Text)
    statement = CompiledStatement(select(name.concat(literal(" & ")).concat(name)))

    row = await pool.fetch_first(statement, {"name": "Zoë", "unused": 1})

    assert row[0] == "Zoë & Zoë"


async def test_missing_parameter_is_an_error(pool):
    with pytest.raises(KeyError, match="seconds"):
        await pool.fetch_all(SLEEP, {})


async def test_pool_replaces_a_connection_that_the_database_has_closed(server, pool):
    closed_pid = (await pool.fetch_first(SELECT_BACKEND_PID, {}))["pid"]
    await server.execute(select(func.pg_terminate_backend(closed_pid, 10_000)))

    row = await pool.fetch_first(SELECT_BACKEND_PID, {})

    assert row["pid"] != closed_pid


async def test_wait_for_a_connection_times_out(pool):
    queries = [pool.fetch_all(SLEEP, {"seconds": 2}) for _ in range(4)]

    results = await asyncio.gather(*queries, return_exceptions=True)

    assert isinstance(results[-1], TimeoutError)


async def test_statements_start_no_parallel_workers(pool):
    statement = CompiledStatement(select(func.current_setting("max_parallel_workers_per_gather")))

    row = await pool.fetch_first(statement, {})

    assert row[0] == "0"

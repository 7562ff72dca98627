import asyncpg
from sqlalchemy import event
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from roadstead.core.settings import DatabaseSettings

AUTOCOMMIT_POOL_SIZE = 2
MIN_DIRECT_POOL_SIZE = 3
# Above the number of distinct statements, so that none is compiled or planned twice.
STATEMENT_CACHE_SIZE = 1000


def get_transaction_pool_size(settings: DatabaseSettings) -> int:
    return settings.database_pool_size - settings.database_pool_size // 10


def get_direct_pool_size(settings: DatabaseSettings) -> int:
    return MIN_DIRECT_POOL_SIZE + settings.database_pool_size // 10


async def connect_to_database(
    settings: DatabaseSettings, **server_settings: str
) -> "asyncpg.Connection[asyncpg.Record]":
    """Open a connection. asyncpg parses the URL, so libpq parameters such as sslmode apply."""
    return await asyncpg.connect(
        settings.database_url,
        timeout=settings.database_pool_timeout_seconds,
        # By default, asyncpg prepares a statement again after 5 minutes, and one over 15 KB always.
        max_cached_statement_lifetime=0,
        max_cacheable_statement_size=0,
        server_settings={
            "statement_timeout": str(round(settings.database_statement_timeout_seconds * 1000)),
            "timezone": "UTC",
            # Compiling costs more than any of our queries takes to run.
            "jit": "off",
            # The locks of a host that has vanished end after a minute, not the kernel's two hours.
            "tcp_keepalives_idle": "30",
            "tcp_keepalives_interval": "10",
            "tcp_keepalives_count": "3",
            **server_settings,
        },
    )


def reject_closed_connection(
    _connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Make the pool reconnect after a database restart, without the round trip of a pre-ping."""
    if entry.driver_connection and entry.driver_connection.is_closed():
        raise DisconnectionError


def detect_disconnect(context: ExceptionContext) -> None:
    """asyncpg raises InternalClientError between a shutdown message and the socket's closure."""
    if isinstance(context.original_exception.__cause__, asyncpg.InternalClientError):
        context.is_disconnect = True


def create_engine(settings: DatabaseSettings, pool_size: int | None = None) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "async_creator_fn": lambda: connect_to_database(settings),
            "prepared_statement_cache_size": STATEMENT_CACHE_SIZE,
        },
        query_cache_size=STATEMENT_CACHE_SIZE,
        # Reuses the connections that have already prepared the frequent statements.
        pool_use_lifo=True,
        pool_size=pool_size or get_transaction_pool_size(settings),
        max_overflow=0,
        pool_timeout=settings.database_pool_timeout_seconds,
        # Parameters hold personal data, and exceptions are logged.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    event.listen(engine.sync_engine, "handle_error", detect_disconnect)
    return engine


def create_autocommit_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Create the engine for writes that outlive a request's rollback.

    It has its own pool: a request that holds one connection and waits for a second one from the
    same pool deadlocks under load.
    """
    engine = create_engine(settings, AUTOCOMMIT_POOL_SIZE)
    return engine.execution_options(isolation_level="AUTOCOMMIT")

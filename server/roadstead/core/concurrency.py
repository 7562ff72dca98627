import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager


class SemaphoreTimeoutError(Exception):
    """Distinct from the TimeoutError that the guarded block may raise."""


@asynccontextmanager
async def hold_semaphore(
    semaphore: asyncio.Semaphore, timeout_seconds: float
) -> AsyncIterator[None]:
    """Hold `semaphore` during the block. `timeout_seconds` limits the wait, not the block."""
    try:
        async with asyncio.timeout(timeout_seconds):
            await semaphore.acquire()
    except TimeoutError:
        raise SemaphoreTimeoutError from None
    try:
        yield
    finally:
        semaphore.release()

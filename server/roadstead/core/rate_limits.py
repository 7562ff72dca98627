"""Fixed-window counters in PostgreSQL, so that every process enforces the same limit."""

import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import text

from roadstead.core.context import Context
from roadstead.core.direct_pool import CompiledStatement
from roadstead.core.errors import RateLimitError
from roadstead.core.signing import sign_text

COUNT_ATTEMPT = CompiledStatement(
    text("""
    INSERT INTO rate_limit_counters AS counter (key, attempt_count, expires_at)
    VALUES (:key, 1, :expires_at)
    ON CONFLICT (key) DO UPDATE SET
        attempt_count = CASE WHEN counter.expires_at <= :now
            THEN 1 ELSE counter.attempt_count + 1 END,
        expires_at = CASE WHEN counter.expires_at <= :now
            THEN excluded.expires_at ELSE counter.expires_at END
    RETURNING attempt_count, expires_at
""")
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def describe_delay(seconds: int) -> str:
    if seconds < 90:
        return f"{seconds} s"
    return f"{math.ceil(seconds / 60)} min"


async def check_rate_limit(context: Context, limit: RateLimit, subject: UUID | str) -> None:
    """Count one attempt by `subject`, even if the request fails later; 429 above `limit`."""
    # A keyed digest, because `subject` may be an e-mail or IP address.
    key = sign_text(context.settings, f"{limit.name}:{subject}")
    parameters = {"key": key, "now": context.now, "expires_at": context.now + limit.window}
    (counter,) = await context.runtime.direct_pool.fetch_all(COUNT_ATTEMPT, parameters)
    if counter["attempt_count"] > limit.max_count:
        seconds = math.ceil((counter["expires_at"] - context.now).total_seconds())
        raise RateLimitError(f"Too many attempts. Try again in {describe_delay(seconds)}.", seconds)

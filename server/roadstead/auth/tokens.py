"""Signed session tokens. python-jose checks little by default, so only this module calls it."""

from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

from jose import JWTError, jwt

from roadstead.core.settings import Settings

ALGORITHM = "HS256"


def encode_token(settings: Settings, session_id: UUID, audience: str, lifetime: timedelta) -> str:
    # python-jose compares `exp` with the system time. The session row's expiry follows `Clock`.
    expires_at = datetime.now(UTC) + lifetime
    claims = {"sub": str(session_id), "aud": audience, "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str, audience: str) -> UUID | None:
    """Return the session id, or None unless we signed `token` for `audience`."""
    try:
        return verify_token(token, settings.secret_key.get_secret_value(), audience)
    except JWTError:
        return None


# Verifying costs a tenth of a simple request. Each request still checks the session's row.
@lru_cache(maxsize=10_000)
def verify_token(token: str, secret_key: str, audience: str) -> UUID:
    options = {"require_exp": True, "require_aud": True, "require_sub": True}
    claims = jwt.decode(token, secret_key, [ALGORITHM], options, audience)
    return UUID(claims["sub"])

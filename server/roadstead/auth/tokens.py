"""Signed session tokens. python-jose checks little by default, so only this module calls it."""

from datetime import UTC, datetime, timedelta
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
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"require_exp": True, "require_aud": True, "require_sub": True},
        )
    except JWTError:
        return None
    return UUID(claims["sub"])

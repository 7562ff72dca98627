import hmac

from roadstead.core.settings import Settings


def sign_text(settings: Settings, text: str) -> bytes:
    """Return the HMAC-SHA256 of `text` under the secret key."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), text.encode(), "sha256")

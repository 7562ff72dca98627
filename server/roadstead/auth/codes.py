"""Six-digit sign-in codes, of which only a hash is stored."""

import asyncio
import secrets
from datetime import timedelta

import structlog
from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert

from roadstead.auth.addresses import SignInAddress
from roadstead.core.context import Context
from roadstead.core.errors import InvalidFieldError, UnavailableError
from roadstead.core.mail import build_mail
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.core.signing import sign_text
from roadstead.models.auth import SignInCode

logger = structlog.get_logger()

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
SEND_TIMEOUT_SECONDS = 12
# A million codes fall to any round count; the secret key in `sign_code` is what protects them.
CODE_HASHER = pbkdf2_sha256.using(rounds=1000)


def sign_code(context: Context, address: str, code: str) -> bytes:
    return sign_text(context.settings, f"{address}:{code}")


async def check_code_limits(context: Context, address: str, client_ip: str) -> None:
    settings = context.settings
    hour = timedelta(hours=1)
    resend_interval = timedelta(seconds=settings.code_resend_interval_seconds)
    for limit, subject in (
        (RateLimit("codes_per_ip", settings.codes_per_ip_per_hour, hour), client_ip),
        (RateLimit("code_resend", 1, resend_interval), address),
        (RateLimit("codes_per_address", settings.codes_per_address_per_hour, hour), address),
    ):
        await check_rate_limit(context, limit, subject)


async def deliver_code(context: Context, recipient: SignInAddress, code: str) -> None:
    advice = "It works for 10 minutes. If you didn’t ask for it, ignore this message."
    if recipient.email:
        mail = build_mail(recipient.email, "Your Roadstead sign-in code", advice, code=code)
        sending = context.adapters.mail.send_mail(mail)
    elif context.adapters.sms:
        text = f"{code} is your Roadstead sign-in code. {advice}"
        sending = context.adapters.sms.send_sms(recipient.address, text)
    else:
        raise InvalidFieldError("sms_unavailable", "Sign in with your e-mail address.", "phone")
    try:
        await asyncio.wait_for(sending, SEND_TIMEOUT_SECONDS)
    except Exception as error:
        logger.warning("code_delivery_failed", exc_info=error)
        message = "We couldn’t send the code. Check the address and try again."
        raise UnavailableError("code_not_sent", message) from error


async def send_code(context: Context, recipient: SignInAddress) -> None:
    """Send a new code, which replaces any earlier one. Call `check_code_limits` first."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    signed_code = sign_code(context, recipient.address, code)
    values = {
        "code_hash": await asyncio.to_thread(CODE_HASHER.hash, signed_code),
        "failed_attempt_count": 0,
        "expires_at": context.now + CODE_LIFETIME,
    }
    # Delivery comes first, so that a slow mail server holds no database connection.
    await deliver_code(context, recipient, code)
    await context.session.execute(
        insert(SignInCode)
        .values(address=recipient.address, **values)
        .on_conflict_do_update(index_elements=[SignInCode.address], set_=values)
    )


async def consume_code(context: Context, address: str, code: str) -> None:
    """Use up the code sent to `address`, or raise 422. White space in `code` is ignored."""
    stored = await context.session.get(SignInCode, address, with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= context.now
        or stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise InvalidFieldError("code_expired", "That code has expired. Ask for a new one.", "code")
    signed_code = sign_code(context, address, "".join(code.split()))
    if not await asyncio.to_thread(CODE_HASHER.verify, signed_code, stored.code_hash):
        stored.failed_attempt_count += 1
        # The error below rolls the request back, and the attempt must count.
        await context.session.commit()
        raise InvalidFieldError("code_incorrect", "That code isn’t right. Try again.", "code")
    await context.session.delete(stored)

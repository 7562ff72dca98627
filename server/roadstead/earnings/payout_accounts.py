"""The gateway keeps the bank details. A user's row holds only the account's id and last digits."""

from datetime import timedelta

from roadstead.core.context import Context
from roadstead.core.rate_limits import RateLimit, check_rate_limit
from roadstead.models.user import User
from roadstead.payments.service import guard_gateway_call

ACCOUNT_LINK_LIMIT = RateLimit("payout_account_link", 30, timedelta(hours=1))
ACCOUNT_SYNC_LIMIT = RateLimit("payout_account_sync", 30, timedelta(minutes=1))


async def create_account_link(context: Context, user: User) -> str:
    await check_rate_limit(context, ACCOUNT_LINK_LIMIT, user.id)
    async with guard_gateway_call(context):
        return await context.adapters.gateway.create_payout_account_link(user.id)


async def sync_account(context: Context, user: User) -> None:
    """Copy the account that the user last linked on the gateway's page."""
    await check_rate_limit(context, ACCOUNT_SYNC_LIMIT, user.id)
    async with guard_gateway_call(context):
        account = await context.adapters.gateway.get_payout_account(user.id)
    if account:
        user.payout_account_id = account.id
        user.payout_account_last_digits = account.last_digits

"""Every route takes SessionUser: a suspended owner keeps access to their money."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from roadstead.auth.dependencies import SessionUser
from roadstead.core.context import RequestContext
from roadstead.core.pagination import PageQuery
from roadstead.core.schemas import IdempotencyKey
from roadstead.earnings import overview, payout_accounts, statements
from roadstead.earnings.payouts import withdraw_amount
from roadstead.earnings.schemas import (
    EarningsOverview,
    MonthlyEarningList,
    PayoutAccountLink,
    PayoutAccountStatus,
    PayoutInput,
    PayoutPage,
    PayoutSummary,
    StatementParameters,
    TripEarningPage,
)
from roadstead.earnings.trips import build_trip_earning_page
from roadstead.payments.dependencies import GATEWAY_REQUEST_LIMIT

router = APIRouter(tags=["Earnings"])


@router.get("/earnings")
async def get_earnings(context: RequestContext, user: SessionUser) -> EarningsOverview:
    return await overview.build_overview(context, user)


@router.get("/earnings/trips")
async def list_trip_earnings(
    context: RequestContext, user: SessionUser, page: PageQuery
) -> TripEarningPage:
    return await build_trip_earning_page(context, user.id, page)


@router.get("/earnings/months")
async def list_earning_months(context: RequestContext, user: SessionUser) -> MonthlyEarningList:
    """List the months that have a statement, newest first, once per currency."""
    return MonthlyEarningList(items=await overview.list_monthly_earnings(context, user.id))


@router.get(
    "/earnings/statement", response_class=Response, responses={200: {"content": {"text/csv": {}}}}
)
async def get_statement(
    context: RequestContext, user: SessionUser, parameters: Annotated[StatementParameters, Query()]
) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="{statements.build_file_name(parameters)}"',
        "Cache-Control": "no-store",
    }
    content = await statements.build_statement(context, user.id, parameters)
    return Response(content, headers=headers, media_type="text/csv")


@router.get("/payouts")
async def list_payouts(context: RequestContext, user: SessionUser, page: PageQuery) -> PayoutPage:
    return await overview.build_payout_page(context, user.id, page)


@router.post("/payouts", status_code=201)
async def create_payout(
    context: RequestContext,
    user: SessionUser,
    body: PayoutInput,
    idempotency_key: IdempotencyKey = None,
) -> PayoutSummary:
    return PayoutSummary.model_validate(await withdraw_amount(context, user, body, idempotency_key))


@router.post("/payout-account/link", dependencies=[GATEWAY_REQUEST_LIMIT])
async def create_payout_account_link(
    context: RequestContext, user: SessionUser
) -> PayoutAccountLink:
    """Return the gateway's page on which the owner links or replaces a payout account."""
    return PayoutAccountLink(url=await payout_accounts.create_account_link(context, user))


@router.post("/payout-account/sync", dependencies=[GATEWAY_REQUEST_LIMIT])
async def sync_payout_account(context: RequestContext, user: SessionUser) -> PayoutAccountStatus:
    """Fetch the linked account from the gateway. Call it when the owner returns from the link."""
    await payout_accounts.sync_account(context, user)
    return PayoutAccountStatus(payout_account=overview.build_payout_account(user))

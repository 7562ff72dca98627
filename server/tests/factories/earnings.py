from datetime import timedelta

from roadstead.bookings.pricing import calculate_price
from roadstead.earnings.ledger import append_earning
from roadstead.models.booking import Booking, BookingState, RequestOutcome
from tests.factories.listings import create_listing
from tests.factories.users import create_user


async def insert_bookings(server, listing, count=1, **columns):
    """Insert one-day trips that were completed just now. `columns` override each row."""
    renter = await create_user(server, licences=())
    now = server.clock.get_current_time()
    instants = ("starts_at", "due_back_at", "requested_at", "paid_at", "confirmed_at")
    values = {
        **dict.fromkeys((*instants, "completed_at", "ended_at"), now),
        **vars(calculate_price(listing.daily_price, 1)),
        "listing_id": listing.id,
        "owner_id": listing.owner_id,
        "renter_id": renter.id,
        "start_date": now.date() - timedelta(days=1),
        "end_date": now.date(),
        "listing_title": listing.title,
        "listing_kind": listing.kind,
        "place_label": listing.place_label,
        "time_zone": listing.time_zone,
        "rules": listing.rules,
        "address_text": listing.address_text,
        "currency": listing.currency,
        "daily_price": listing.daily_price,
        "deposit_amount": 0,
        "state": BookingState.COMPLETED,
        "request_outcome": RequestOutcome.ANSWERED,
    }
    bookings = [Booking(**(values | columns)) for _ in range(count)]
    async with server.runtime.begin() as context:
        context.session.add_all(bookings)
    return bookings


async def create_earning(server, owner, amount, *, fee=0, delay=timedelta(0), **listing_columns):
    """Credit `owner` with a trip's `amount`, available after `delay`, and return the booking."""
    [booking] = await insert_bookings(
        server, await create_listing(server, owner, **listing_columns)
    )
    async with server.runtime.begin() as context:
        await append_earning(context, booking, amount, context.now + delay, fee=fee)
    return booking


async def link_payout_account(server, owner, last_digits="4821"):
    server.gateway.link_payout_account(owner.id, last_digits)
    (await owner.client.post("/payout-account/sync")).raise_for_status()


async def create_owner_with_balance(server, amount=30000, currency="USD"):
    """Create an owner with a payout account and `amount` available."""
    owner = await create_user(server, full_name="Daniel Kim", is_owner=True, licences=())
    await link_payout_account(server, owner)
    await create_earning(server, owner, amount, currency=currency)
    return owner


async def post_payout(owner, amount, idempotency_key=None, **fields):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return await owner.client.post("/payouts", json={"amount": amount, **fields}, headers=headers)


async def get_earnings(owner):
    return (await owner.client.get("/earnings")).raise_for_status().json()


async def get_balance(owner, currency="USD"):
    balances = (await get_earnings(owner))["balances"]
    return next(balance for balance in balances if balance["currency"] == currency)

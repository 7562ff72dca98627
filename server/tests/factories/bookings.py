from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from roadstead.models.booking import Booking
from roadstead.models.ledger import LedgerEntry
from roadstead.models.listing import Listing
from roadstead.models.notification import Notification
from tests.factories.listings import create_listing
from tests.factories.users import SignedInUser, create_user

# In Miami, this trip starts on 10 March at 15:00 UTC, and its three days cost 165.00.
START_DATE = date(2027, 3, 10)
END_DATE = date(2027, 3, 13)
CARD = {"number": "4242 4242 4242 4242", "expiryMonth": 12, "expiryYear": 2035, "cvc": "123"}
DECLINED_CARD = {**CARD, "number": "4000 0000 0000 0002"}


@dataclass
class BookingFixture:
    id: UUID
    owner: SignedInUser
    renter: SignedInUser
    listing: Listing
    starts_at: datetime
    due_back_at: datetime

    @property
    def url(self):
        return f"/bookings/{self.id}"

    async def pay(self, card=CARD, **options):
        return await self.renter.client.post(f"{self.url}/pay", json={"card": card}, **options)

    async def accept(self):
        return await self.owner.client.post(f"{self.url}/accept")

    async def fetch(self, user=None):
        """Return the booking's JSON as `user` sees it, by default the renter."""
        return (await (user or self.renter).client.get(self.url)).raise_for_status().json()


async def create_renter(server, **columns):
    """Create a user who may book any listing."""
    columns = {"full_name": "Sofia Lopez", "licences": ("driving", "boating"), **columns}
    return await create_user(server, **columns)


async def request_quote(renter, listing, start_date=START_DATE, end_date=END_DATE):
    dates = {"startDate": str(start_date), "endDate": str(end_date)}
    return await renter.client.get(f"/listings/{listing.id}/quote", params=dates)


async def post_booking(
    renter, listing, start_date=START_DATE, end_date=END_DATE, expected_total=16500, **options
):
    body = {
        "listingId": str(listing.id),
        "startDate": str(start_date),
        "endDate": str(end_date),
        "expectedTotal": expected_total,
    }
    return await renter.client.post("/bookings", json=body, **options)


async def create_unpaid_booking(
    server,
    owner=None,
    renter=None,
    listing=None,
    start_date=START_DATE,
    end_date=END_DATE,
    **listing_columns,
):
    """Create whatever is not given. A given `listing` must belong to `owner`."""
    owner = owner or await create_user(server, full_name="Daniel Kim", is_owner=True)
    renter = renter or await create_renter(server)
    listing = listing or await create_listing(server, owner, **listing_columns)
    quote = (await request_quote(renter, listing, start_date, end_date)).raise_for_status().json()
    response = await post_booking(renter, listing, start_date, end_date, quote["total"])
    return BookingFixture(
        UUID(response.raise_for_status().json()["id"]),
        owner,
        renter,
        listing,
        datetime.fromisoformat(quote["startsAt"]),
        datetime.fromisoformat(quote["dueBackAt"]),
    )


async def create_requested_booking(server, *arguments, **options):
    """Create a paid request. Takes the arguments of `create_unpaid_booking`."""
    booking = await create_unpaid_booking(server, *arguments, **options)
    (await booking.pay()).raise_for_status()
    return booking


async def create_confirmed_booking(server, *arguments, **options):
    """Takes the arguments of `create_unpaid_booking`."""
    booking = await create_requested_booking(server, *arguments, **options)
    if not booking.listing.instant_book:
        (await booking.accept()).raise_for_status()
    return booking


async def load_booking(server, booking_id):
    return await server.fetch_one(select(Booking).where(Booking.id == booking_id))


async def move_clock_to(server, instant):
    """Set the clock, then run the due jobs."""
    server.clock.set_time(instant)
    await server.run_jobs()


def get_gateway_amounts(server, booking):
    """Return the gateway's amounts for `booking` that are not zero."""
    record = server.gateway.get_payment_record(booking.id)
    return {name.removesuffix("_amount"): amount for name, amount in record if amount}


async def list_ledger_amounts(server, booking):
    statement = select(LedgerEntry.amount).where(LedgerEntry.booking_id == booking.id)
    return await server.fetch_all(statement.order_by(LedgerEntry.amount))


async def list_notification_titles(server, user):
    return await server.fetch_all(select(Notification.title).where(Notification.user_id == user.id))

"""One owner, two listings and two renters, driven through the HTTP API."""

from datetime import timedelta

from sqlalchemy import select

from roadstead.bookings.actions import BookingAction as Action
from roadstead.bookings.actions import list_allowed_actions
from roadstead.disputes.decision import is_decidable
from roadstead.models.booking import Booking
from roadstead.models.dispute import Dispute
from tests.factories.bookings import CARD, create_renter, create_unpaid_booking, request_quote
from tests.factories.handovers import post_photos
from tests.factories.listings import create_listing
from tests.factories.users import create_user
from tests.support.database import clear_tables

ROLES = ("renter", "owner")
HANDOVER_PATHS = {Action.CHECK_IN: "check-in", Action.CHECK_OUT: "check-out"}
REQUESTS = {
    Action.PAY: ("POST", "pay", {"card": CARD}),
    Action.ACCEPT: ("POST", "accept", None),
    Action.DECLINE: ("POST", "decline", None),
    Action.WITHDRAW: ("POST", "cancel", None),
    Action.CANCEL: ("POST", "cancel", None),
    Action.PROPOSE_WEATHER_CANCELLATION: ("POST", "weather-cancellation", None),
    Action.ACCEPT_WEATHER_CANCELLATION: ("POST", "weather-cancellation/accept", None),
    Action.DISMISS_WEATHER_CANCELLATION: ("DELETE", "weather-cancellation", None),
    Action.REPLACE_CARD: ("PUT", "deposit-card", {"card": CARD}),
    Action.REPORT: ("POST", "dispute", {"reason": "damage", "text": "It is scratched."}),
}
ACTIONS = [*REQUESTS, *HANDOVER_PATHS]


class Marketplace:
    def __init__(self, server):
        self.server = server
        self.bookings = []
        self.rows = {}
        self.disputes = []

    @property
    def now(self):
        return self.server.clock.get_current_time()

    async def reset(self):
        server = self.server
        await clear_tables(server.runtime.engine)
        server.clock.reset()
        server.gateway.clear_faults()
        self.owner = await create_user(server, is_owner=True)
        self.admin = await create_user(server, is_admin=True, licences=())
        self.renters = [await create_renter(server), await create_renter(server)]
        # Odd prices, so that fees and halves are rounded.
        self.listings = [
            await create_listing(server, self.owner, daily_price=3325, instant_book=True),
            await create_listing(server, self.owner, daily_price=31001, kind="boat"),
        ]
        self.payout_account = server.gateway.link_payout_account(self.owner.id)

    async def reload(self):
        self.rows = {row.id: row for row in await self.server.fetch_all(select(Booking))}
        self.disputes = await self.server.fetch_all(select(Dispute))

    async def create_booking(self, listing_index, renter_index, lead_days, days):
        """Return the unpaid booking, or None if its dates cannot be booked."""
        listing, renter = self.listings[listing_index], self.renters[renter_index]
        start_date = self.now.date() + timedelta(days=lead_days)
        end_date = start_date + timedelta(days=days)
        if (await request_quote(renter, listing, start_date, end_date)).is_client_error:
            return None
        booking = await create_unpaid_booking(
            self.server, self.owner, renter, listing, start_date, end_date
        )
        self.bookings.append(booking)
        return booking

    async def perform_action(self, booking, role, action):
        user = getattr(booking, role)
        if action in HANDOVER_PATHS:
            return await post_photos(self.server, booking, user, HANDOVER_PATHS[action])
        method, path, body = REQUESTS[action]
        return await user.client.request(method, f"{booking.url}/{path}", json=body)

    def list_allowed_attempts(self, actions):
        """Return each (booking index, role, action) among `actions` that is allowed now."""
        return [
            (index, role, action)
            for index, booking in enumerate(self.bookings)
            for role in ROLES
            for action in list_allowed_actions(
                self.rows[booking.id], getattr(booking, role).id, self.now, has_reviewed=True
            )
            # The owner cannot see an unpaid booking.
            if action in actions and (role == "renter" or self.rows[booking.id].paid_at)
        ]

    def has_open_dispute(self):
        return any(dispute.decided_at is None for dispute in self.disputes)

    def has_earnings(self):
        return any(row.owner_share for row in self.rows.values())

    def list_pending_payouts(self):
        return [
            payout
            for payout in self.server.gateway.list_payouts()
            if payout.account_id == self.payout_account.id and payout.status == "pending"
        ]

    def list_decidable_bookings(self):
        ids = {dispute.booking_id for dispute in self.disputes if is_decidable(dispute, self.now)}
        return [booking for booking in self.bookings if booking.id in ids]

    def find_next_handover_time(self):
        """Return the next start or due-back instant of a confirmed or active trip."""
        rows = [row for row in self.rows.values() if row.state in ("confirmed", "active")]
        instants = [instant for row in rows for instant in (row.starts_at, row.due_back_at)]
        return min((instant for instant in instants if instant > self.now), default=None)

from dataclasses import dataclass
from datetime import date

import pytest
from sqlalchemy import select

from roadstead.models.calendar_feed import CalendarFeed
from roadstead.models.damage_record import DamageRecord
from tests.factories.bookings import BookingFixture
from tests.factories.calendars import build_calendar, publish_feed, subscribe_to_feed
from tests.factories.conversations import create_conversation, create_message
from tests.factories.handovers import build_damage, check_in, create_starting_booking
from tests.factories.images import create_image
from tests.factories.listings import block_dates


@dataclass
class Marketplace:
    booking: BookingFixture
    # A stored value for each path parameter of the API.
    path_values: dict[str, str]


@pytest.fixture
async def marketplace(server):
    """An owner and a renter on an active trip, with one record of each kind."""
    booking = await create_starting_booking(server)
    owner, renter, listing = booking.owner, booking.renter, booking.listing
    (
        await check_in(server, booking, damages=[await build_damage(server, renter)])
    ).raise_for_status()
    conversation = await create_conversation(server, owner, renter, listing)
    await create_message(server, conversation, renter)
    publish_feed(server, build_calendar())
    (await subscribe_to_feed(owner, listing)).raise_for_status()
    await block_dates(server, listing, date(2027, 7, 10), date(2027, 7, 12))
    dates = {"startDate": "2027-07-10", "endDate": "2027-07-12"}
    alert = await renter.client.post(f"/listings/{listing.id}/availability-alerts", json=dates)
    path_values = {
        "booking_id": booking.id,
        "listing_id": listing.id,
        "user_id": owner.id,
        "conversation_id": conversation.id,
        "image_id": await create_image(server, renter, "licence"),
        "notification_id": (await owner.client.get("/notifications")).json()["items"][0]["id"],
        "feed_id": await server.fetch_one(select(CalendarFeed.id)),
        "record_id": await server.fetch_one(select(DamageRecord.id)),
        "alert_id": alert.raise_for_status().json()["id"],
        "stage": "checkin",
        "category": "bookings",
    }
    return Marketplace(booking, {name: str(value) for name, value in path_values.items()})

"""Pending, upcoming, active and called-off trips for the test logins."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from dev.seed.bookings import book_trip
from dev.seed.context import SeedContext
from dev.seed.history import build_handover
from roadstead.bookings.access import get_booking, lock_booking
from roadstead.bookings.answers import decline_request
from roadstead.bookings.cancellation import withdraw_or_cancel
from roadstead.bookings.deadlines import ANSWER_WINDOW
from roadstead.bookings.jobs import expire_request
from roadstead.handovers.service import check_in_booking
from roadstead.users.service import get_user


@dataclass(frozen=True)
class Trip:
    listing: str
    renter: str
    # Counted from today.
    first_day: int
    last_day: int
    booked_hours_ago: int


PENDING_TRIPS = [
    Trip("navy-sailboat", "sofia", 24, 31, booked_hours_ago=3),
    Trip("white-flybridge-yacht", "amara", 12, 15, booked_hours_ago=11),
    Trip("white-suv", "jonas", 20, 22, booked_hours_ago=2),
]
UPCOMING_TRIPS = [
    Trip("blue-convertible", "sofia", 3, 6, booked_hours_ago=70),
    Trip("aqua-centre-console", "sofia", 9, 9, booked_hours_ago=50),
    Trip("teal-camper-van", "sofia", 33, 37, booked_hours_ago=140),
    Trip("orange-pickup", "jonas", 14, 16, booked_hours_ago=30),
    Trip("white-suv", "ravi", 5, 8, booked_hours_ago=95),
]
ACTIVE_TRIPS = [
    Trip("navy-suv", "sofia", -1, 2, booked_hours_ago=120),
    Trip("white-flybridge-yacht", "lucas", -1, 2, booked_hours_ago=110),
]
DECLINED_TRIP = Trip("red-coupe", "sofia", 3, 6, booked_hours_ago=100)
EXPIRED_TRIP = Trip("sand-off-roader", "sofia", 3, 6, booked_hours_ago=170)
CANCELLED_TRIP = Trip("wooden-runabout", "sofia", 32, 32, booked_hours_ago=200)


async def request_trip(seed: SeedContext, trip: Trip, *, is_accepted: bool) -> UUID:
    today = seed.started_at.date()
    seed.clock.set_time(seed.started_at - timedelta(hours=trip.booked_hours_ago))
    return await book_trip(
        seed,
        seed.listing_ids[trip.listing],
        seed.user_ids[trip.renter],
        today + timedelta(days=trip.first_day),
        today + timedelta(days=trip.last_day),
        is_accepted,
    )


async def start_trip(seed: SeedContext, trip: Trip) -> None:
    booking_id = await request_trip(seed, trip, is_accepted=True)
    async with seed.runtime.begin() as context:
        booking = await get_booking(context, booking_id)
    seed.clock.set_time(booking.starts_at + timedelta(minutes=4))
    async with seed.runtime.begin() as context:
        handover = await build_handover(context, booking, days_used=0)
        renter = await get_user(context, booking.renter_id)
        await check_in_booking(context, renter, booking_id, handover)


async def seed_declined_trip(seed: SeedContext) -> None:
    booking_id = await request_trip(seed, DECLINED_TRIP, is_accepted=False)
    seed.clock.advance(timedelta(minutes=95))
    async with seed.runtime.begin() as context:
        owner = await get_user(context, (await get_booking(context, booking_id)).owner_id)
        await decline_request(context, owner, booking_id)


async def seed_expired_trip(seed: SeedContext) -> None:
    booking_id = await request_trip(seed, EXPIRED_TRIP, is_accepted=False)
    seed.clock.advance(ANSWER_WINDOW)
    async with seed.runtime.begin() as context:
        await expire_request(context, await lock_booking(context, booking_id))


async def seed_cancelled_trip(seed: SeedContext) -> None:
    booking_id = await request_trip(seed, CANCELLED_TRIP, is_accepted=True)
    seed.clock.advance(timedelta(hours=50))
    async with seed.runtime.begin() as context:
        await withdraw_or_cancel(context, seed.user_ids[CANCELLED_TRIP.renter], booking_id)


async def seed_trips(seed: SeedContext) -> None:
    await seed_cancelled_trip(seed)
    await seed_expired_trip(seed)
    await seed_declined_trip(seed)
    for trip in ACTIVE_TRIPS:
        await start_trip(seed, trip)
    for trip in UPCOMING_TRIPS:
        await request_trip(seed, trip, is_accepted=True)
    for trip in PENDING_TRIPS:
        await request_trip(seed, trip, is_accepted=False)

"""Past trips with their handovers and reviews, one open dispute and one trip still to review."""

import tomllib
from datetime import date, timedelta
from itertools import cycle
from pathlib import Path
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import update

from dev.seed.bookings import book_trip
from dev.seed.context import SeedContext
from dev.seed.images import Box, add_damage_photo, copy_listing_photos
from roadstead.bookings import jobs as booking_jobs
from roadstead.bookings.access import get_booking
from roadstead.bookings.deadlines import REPORT_WINDOW
from roadstead.core.context import Context
from roadstead.disputes.schemas import DisputeStatementInput, ProblemReportInput
from roadstead.disputes.service import file_answer, file_report
from roadstead.handovers.schemas import DamageInput, HandoverInput
from roadstead.handovers.service import check_in_booking, check_out_booking
from roadstead.models.booking import Booking
from roadstead.models.dispute import DisputeReason
from roadstead.models.inspection import MeterUnit, PhotoAngle
from roadstead.models.listing import Listing, ListingKind
from roadstead.models.notification import Notification
from roadstead.reviews.schemas import ReviewInput
from roadstead.reviews.service import submit_review
from roadstead.users.service import get_user

DEFINITIONS_PATH = Path(__file__).with_name("history.toml")
BOOKING_LEAD_TIME = timedelta(days=3)
METER_EPOCH = date(2024, 1, 1)
OWNER_REVIEWS = [
    "Back on time, clean and with a full tank. Welcome any time.",
    "Easy to reach and careful throughout.",
    "A pleasure from the first message to the return.",
    "Asked good questions and treated it like their own.",
    "Punctual and friendly. I’d happily hand over the keys again.",
    "Let me know about a short delay well ahead. No fuss at all.",
    "Left it tidier than it was at pick-up.",
    "Knew what they were doing, and took proper photos at both ends.",
    "Quick replies and an easy handover. Recommended.",
    "No surprises, which is all that an owner wants.",
    "Good company at the briefing, and everything came back in its place.",
]


class Damage(BaseModel):
    note: str
    box: Box


class Trip(BaseModel):
    listing: str
    renter: str
    days: int
    damage: Damage | None = None


class ReviewedTrip(Trip):
    months_ago: int
    day: int
    stars: int
    review: str = ""

    def get_start_date(self, today: date) -> date:
        year, month_index = divmod(today.year * 12 + today.month - 1 - self.months_ago, 12)
        return date(year, month_index + 1, self.day)


async def build_handover(context: Context, booking: Booking, days_used: int) -> HandoverInput:
    """The reading grows with the date, so that a later trip never starts below an earlier one."""
    listing = await context.session.get_one(Listing, booking.listing_id)
    day_count = (booking.start_date - METER_EPOCH).days + days_used
    if listing.kind == ListingKind.BOAT:
        reading, unit = round(day_count * 0.4 + days_used * 3.1, 1), MeterUnit.ENGINE_HOURS
    else:
        unit = MeterUnit.MILES if listing.currency == "USD" else MeterUnit.KILOMETRES
        reading = day_count * 23 + days_used * 71
    return HandoverInput(
        image_ids=copy_listing_photos(context, listing, booking.renter_id),
        fuel_percent=100,
        meter_reading=reading,
        meter_unit=unit,
    )


async def build_damage(context: Context, booking: Booking, damage: Damage) -> DamageInput:
    listing = await context.session.get_one(Listing, booking.listing_id)
    image_id = add_damage_photo(context, listing, booking.renter_id, damage.box)
    return DamageInput(image_id=image_id, angle=PhotoAngle.REAR, note=damage.note)


async def complete_trip(seed: SeedContext, trip: Trip, start_date: date) -> Booking:
    """Book, check in and check out, and leave the clock at the check-out."""
    seed.clock.set_time(seed.started_at + (start_date - seed.started_at.date()) - BOOKING_LEAD_TIME)
    listing_id, renter_id = seed.listing_ids[trip.listing], seed.user_ids[trip.renter]
    end_date = start_date + timedelta(days=trip.days)
    booking_id = await book_trip(seed, listing_id, renter_id, start_date, end_date)
    async with seed.runtime.begin() as context:
        booking = await get_booking(context, booking_id)

    seed.clock.set_time(booking.starts_at + timedelta(minutes=6))
    async with seed.runtime.begin() as context:
        handover = await build_handover(context, booking, days_used=0)
        await check_in_booking(context, await get_user(context, renter_id), booking_id, handover)

    seed.clock.set_time(booking.due_back_at - timedelta(minutes=18))
    async with seed.runtime.begin() as context:
        handover = await build_handover(context, booking, days_used=trip.days)
        if trip.damage:
            handover.damages = [await build_damage(context, booking, trip.damage)]
        renter = await get_user(context, renter_id)
        return await check_out_booking(context, renter, booking_id, handover)


async def write_review(
    seed: SeedContext, booking: Booking, author_id: UUID, stars: int, text: str
) -> None:
    seed.clock.advance(timedelta(hours=2))
    async with seed.runtime.begin() as context:
        author = await get_user(context, author_id)
        await submit_review(context, author, booking.id, ReviewInput(stars=stars, text=text))


async def seed_reviewed_trips(seed: SeedContext) -> None:
    today = seed.started_at.date()
    tables = tomllib.loads(DEFINITIONS_PATH.read_text(encoding="utf-8"))["trips"]
    trips = sorted(map(ReviewedTrip.model_validate, tables), key=lambda t: t.get_start_date(today))
    for trip, owner_review in zip(trips, cycle(OWNER_REVIEWS)):
        booking = await complete_trip(seed, trip, trip.get_start_date(today))
        await write_review(seed, booking, booking.renter_id, trip.stars, trip.review)
        await write_review(seed, booking, booking.owner_id, 5, owner_review)
        # Releases the deposit on the day that it was due, not on the day of seeding.
        seed.clock.advance(REPORT_WINDOW)
        for job in booking_jobs.JOBS:
            await job.run(seed.runtime)
    async with seed.runtime.begin() as context:
        await context.session.execute(update(Notification).values(read_at=context.now))


async def seed_open_dispute(seed: SeedContext) -> None:
    trip = Trip(listing="white-suv", renter="jonas", days=2)
    booking = await complete_trip(seed, trip, seed.started_at.date() - timedelta(days=4))
    seed.clock.advance(timedelta(hours=3))
    async with seed.runtime.begin() as context:
        listing = await context.session.get_one(Listing, booking.listing_id)
        photo_id = add_damage_photo(context, listing, booking.owner_id, (560, 370, 980, 650))
        report = ProblemReportInput(
            reason=DisputeReason.DAMAGE,
            text="I found three scratches on the rear bumper when I washed the car. They aren’t in "
            "the check-in photos. The body shop quotes $150 to polish them out.",
            image_ids=[photo_id],
            claimed_amount=15000,
        )
        await file_report(context, await get_user(context, booking.owner_id), booking.id, report)
    seed.clock.advance(timedelta(hours=5))
    async with seed.runtime.begin() as context:
        answer = DisputeStatementInput(
            text="I didn’t touch anything, and the bumper looks clean in my check-out photos. "
            "The car stood on the street for three hours after I left it."
        )
        await file_answer(context, await get_user(context, booking.renter_id), booking.id, answer)


async def seed_trip_to_review(seed: SeedContext) -> None:
    trip = Trip(listing="silver-sedan", renter="sofia", days=2)
    booking = await complete_trip(seed, trip, seed.started_at.date() - timedelta(days=3))
    await write_review(seed, booking, booking.owner_id, 5, OWNER_REVIEWS[0])


async def seed_history(seed: SeedContext) -> None:
    await seed_reviewed_trips(seed)
    await seed_open_dispute(seed)
    await seed_trip_to_review(seed)

"""The price of a trip before it is booked, and what would happen to the renter's money."""

from datetime import datetime
from uuid import UUID

from roadstead.bookings import deadlines
from roadstead.bookings.eligibility import find_missing_licence
from roadstead.bookings.offers import load_offer
from roadstead.bookings.pricing import Price, calculate_late_cancellation, calculate_price
from roadstead.bookings.schemas import MoneyTimeline, Quote, QuotedListing, TripDates
from roadstead.core.context import Context
from roadstead.images.service import build_optional_image_url
from roadstead.listings.schedule import count_trip_days, get_trip_due_time, get_trip_start
from roadstead.listings.service import is_instant_bookable
from roadstead.models.listing import Listing
from roadstead.models.user import User


def build_timeline(
    context: Context, listing: Listing, price: Price, starts_at: datetime, due_back_at: datetime
) -> MoneyTimeline:
    now = context.now
    is_instant = is_instant_bookable(listing, now)
    has_deposit = listing.deposit_amount > 0
    is_deposit_deferred = has_deposit and now + context.adapters.gateway.hold_lifetime <= starts_at
    full_refund_deadline = deadlines.get_free_cancellation_deadline(starts_at)
    return MoneyTimeline(
        answer_deadline=None if is_instant else deadlines.get_answer_deadline(now, starts_at),
        full_refund_deadline=full_refund_deadline if now < full_refund_deadline else None,
        late_refund=calculate_late_cancellation(price).refund,
        deposit_hold_at=starts_at - deadlines.DEPOSIT_LEAD_TIME if is_deposit_deferred else None,
        deposit_release_at=due_back_at + deadlines.REPORT_WINDOW if has_deposit else None,
    )


def build_quoted_listing(listing: Listing, owner: User) -> QuotedListing:
    return QuotedListing(
        id=listing.id,
        title=listing.title,
        kind=listing.kind,
        photo_url=build_optional_image_url(listing.cover_image_id),
        place_label=listing.place_label,
        rules=listing.rules,
        rating_avg=listing.rating_avg,
        rating_count=listing.rating_count,
        owner_first_name=owner.first_name,
    )


async def build_quote(context: Context, renter: User, listing_id: UUID, dates: TripDates) -> Quote:
    offer = await load_offer(context, renter, listing_id, dates)
    listing, start_date, end_date = offer.listing, dates.start_date, dates.end_date
    price = calculate_price(listing.daily_price, count_trip_days(start_date, end_date))
    starts_at = get_trip_start(listing, start_date)
    due_back_at = get_trip_due_time(listing, start_date, end_date)
    return Quote(
        listing=build_quoted_listing(listing, offer.owner),
        start_date=start_date,
        end_date=end_date,
        starts_at=starts_at,
        due_back_at=due_back_at,
        time_zone=listing.time_zone,
        days=price.days,
        currency=listing.currency,
        daily_price=listing.daily_price,
        subtotal=price.subtotal,
        service_fee=price.service_fee,
        total=price.total,
        deposit_amount=listing.deposit_amount,
        instant_book=is_instant_bookable(listing, context.now),
        missing_licence=await find_missing_licence(context, renter, listing),
        timeline=build_timeline(context, listing, price, starts_at, due_back_at),
    )

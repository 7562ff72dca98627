"""The renter's receipt, as data and as a page to keep or print."""

from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined

from roadstead.bookings.access import get_booking_for_party
from roadstead.bookings.actions import BookingAction, require_action
from roadstead.bookings.schemas import Receipt, TripTerms
from roadstead.bookings.views import build_booked_listing, get_deposit_charge
from roadstead.core.context import Context
from roadstead.core.dates import format_date_range, format_local_date
from roadstead.core.money import format_money
from roadstead.models.user import User
from roadstead.users.service import get_user

environment = Environment(
    loader=PackageLoader("roadstead.bookings"), autoescape=True, undefined=StrictUndefined
)


def format_receipt_number(booking_id: UUID) -> str:
    digits = booking_id.hex.upper()
    return f"{digits[:4]}-{digits[4:8]}-{digits[8:12]}"


async def build_receipt(context: Context, renter: User, booking_id: UUID) -> Receipt:
    booking = await get_booking_for_party(context, renter.id, booking_id)
    require_action(booking, renter.id, BookingAction.VIEW_RECEIPT, context.now)
    owner = await get_user(context, booking.owner_id)
    deposit_charge = get_deposit_charge(booking)
    return Receipt(
        **dict(TripTerms.model_validate(booking)),
        number=format_receipt_number(booking.id),
        renter_name=renter.full_name or renter.first_name,
        owner_name=owner.first_name,
        listing=build_booked_listing(booking),
        card_last_digits=booking.card_last_digits,
        charged_at=booking.confirmed_at,
        refunded_amount=booking.refunded_amount,
        refunded_at=booking.ended_at if booking.refunded_amount else None,
        deposit_charge=deposit_charge,
        net_amount=booking.captured_amount - booking.refunded_amount + deposit_charge,
    )


def render_receipt(receipt: Receipt) -> str:
    return environment.get_template("receipt.html").render(
        receipt=receipt,
        dates=format_date_range(receipt.start_date, receipt.end_date, "yMMMd"),
        format_amount=lambda amount: format_money(amount, receipt.currency),
        format_date=lambda instant: format_local_date(instant, receipt.time_zone),
    )

from roadstead.bookings.notifications import notify_party
from roadstead.bookings.pricing import Settlement
from roadstead.core.context import Context
from roadstead.core.dates import format_local_time
from roadstead.core.money import format_money
from roadstead.models.booking import Booking
from roadstead.models.dispute import Dispute, DisputeReason
from roadstead.models.notification import NotificationCategory
from roadstead.models.user import User

CATEGORY = NotificationCategory.DISPUTES
REASON_LABELS = {
    DisputeReason.DAMAGE: "Damage",
    DisputeReason.NO_SHOW: "No-show",
    DisputeReason.NOT_RETURNED: "Not returned",
    DisputeReason.NOT_AS_DESCRIBED: "Not as described",
}


def describe_answer_deadline(booking: Booking, dispute: Dispute) -> str:
    return f"Give your side by {format_local_time(dispute.answer_deadline, booking.time_zone)}."


async def notify_report(
    context: Context, reporter: User, booking: Booking, dispute: Dispute
) -> None:
    title = f"{reporter.first_name} reported a problem"
    message = f"{REASON_LABELS[dispute.reason]}. {describe_answer_deadline(booking, dispute)}"
    await notify_party(
        context, booking, booking.get_other_party_id(reporter.id), CATEGORY, title, message
    )


async def notify_no_show(context: Context, booking: Booking, dispute: Dispute) -> None:
    message = f"We’ve opened a no-show case. {describe_answer_deadline(booking, dispute)}"
    for user_id in (booking.renter_id, booking.owner_id):
        await notify_party(context, booking, user_id, CATEGORY, "Nobody checked in", message)


async def notify_answer(context: Context, author: User, booking: Booking) -> None:
    title = f"{author.first_name} gave their side"
    recipient_id = booking.get_other_party_id(author.id)
    await notify_party(
        context, booking, recipient_id, CATEGORY, title, "You can read it in the case."
    )


async def notify_decision(
    context: Context, booking: Booking, settlement: Settlement, deposit_award: int
) -> None:
    refund, share, award = (
        format_money(amount, booking.currency)
        for amount in (settlement.refund, settlement.owner_share, deposit_award)
    )
    renter_message = f"You get {refund} back." if settlement.refund else "There is no refund."
    owner_message = f"You earn {share} for the trip."
    if deposit_award:
        renter_message += f" {award} of your deposit goes to the owner."
        owner_message += f" You are also awarded {award} of the deposit."
    title = "We’ve decided your case"
    await notify_party(context, booking, booking.renter_id, CATEGORY, title, renter_message)
    await notify_party(context, booking, booking.owner_id, CATEGORY, title, owner_message)

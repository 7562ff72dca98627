"""Every period of the booking process. Each is elapsed time, whatever the local clock does."""

from datetime import datetime, timedelta

from roadstead.models.booking import Booking

PAYMENT_WINDOW = timedelta(minutes=30)
ANSWER_WINDOW = timedelta(hours=24)
REMINDER_LEAD_TIME = timedelta(hours=4)
FREE_CANCELLATION_NOTICE = timedelta(hours=48)
DEPOSIT_LEAD_TIME = timedelta(hours=48)
CHECK_IN_LEAD_TIME = timedelta(hours=2)
HANDOVER_GRACE_PERIOD = timedelta(hours=24)
REPORT_WINDOW = timedelta(hours=24)
REVIEW_WINDOW = timedelta(days=14)


def get_answer_deadline(paid_at: datetime, starts_at: datetime) -> datetime:
    return min(paid_at + ANSWER_WINDOW, starts_at)


def get_free_cancellation_deadline(starts_at: datetime) -> datetime:
    """A renter's cancellation at this instant is already late."""
    return starts_at - FREE_CANCELLATION_NOTICE


def get_check_in_opening(booking: Booking) -> datetime:
    return booking.starts_at - CHECK_IN_LEAD_TIME


def get_handover_deadline(booking: Booking) -> datetime:
    """At this instant an active booking completes, and a confirmed one becomes a no-show."""
    return booking.due_back_at + HANDOVER_GRACE_PERIOD


def get_report_deadline(booking: Booking) -> datetime:
    """Before completion, this assumes that the booking completes by itself."""
    return (booking.completed_at or get_handover_deadline(booking)) + REPORT_WINDOW


def get_review_deadline(booking: Booking) -> datetime | None:
    return booking.completed_at + REVIEW_WINDOW if booking.completed_at else None

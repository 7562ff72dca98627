from roadstead.bookings.notifications import notify_party
from roadstead.core.context import Context
from roadstead.handovers.schemas import HandoverPhotosInput
from roadstead.models.booking import Booking
from roadstead.models.inspection import InspectionStage
from roadstead.models.notification import NotificationCategory
from roadstead.models.user import User

STAGE_NAMES = {InspectionStage.CHECK_IN: "check-in", InspectionStage.CHECK_OUT: "check-out"}
STAGE_VERBS = {InspectionStage.CHECK_IN: "checked in", InspectionStage.CHECK_OUT: "checked out"}


async def notify_other_party(
    context: Context, author: User, booking: Booking, title: str, photos: HandoverPhotosInput
) -> None:
    damage_sentence = f"{author.first_name} noted damage. " if photos.damages else ""
    message = f"{damage_sentence}See the photos, and add your own."
    recipient_id = booking.get_other_party_id(author.id)
    await notify_party(context, booking, recipient_id, NotificationCategory.TRIPS, title, message)


async def notify_handover(
    context: Context,
    author: User,
    booking: Booking,
    stage: InspectionStage,
    photos: HandoverPhotosInput,
) -> None:
    title = f"{author.first_name} {STAGE_VERBS[stage]}"
    await notify_other_party(context, author, booking, title, photos)


async def notify_added_photos(
    context: Context,
    author: User,
    booking: Booking,
    stage: InspectionStage,
    photos: HandoverPhotosInput,
) -> None:
    title = f"{author.first_name} added {STAGE_NAMES[stage]} photos"
    await notify_other_party(context, author, booking, title, photos)

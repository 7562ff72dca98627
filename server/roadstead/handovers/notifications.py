from roadstead.bookings.notifications import describe_trip
from roadstead.core.context import Context
from roadstead.handovers.schemas import HandoverPhotosInput
from roadstead.models.booking import Booking
from roadstead.models.inspection import InspectionStage
from roadstead.models.notification import NotificationCategory
from roadstead.models.user import User
from roadstead.notifications.service import NotificationContent, create_notification

STAGE_NAMES = {InspectionStage.CHECK_IN: "check-in", InspectionStage.CHECK_OUT: "check-out"}
STAGE_VERBS = {InspectionStage.CHECK_IN: "checked in", InspectionStage.CHECK_OUT: "checked out"}


async def notify_other_party(
    context: Context, author: User, booking: Booking, title: str, photos: HandoverPhotosInput
) -> None:
    damage_sentence = f"{author.first_name} noted damage. " if photos.damages else ""
    body = f"{describe_trip(booking)}. {damage_sentence}See the photos, and add your own."
    await create_notification(
        context,
        booking.get_other_party_id(author.id),
        NotificationContent(
            NotificationCategory.TRIPS, title, body, f"trips/{booking.id}", author.id
        ),
    )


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

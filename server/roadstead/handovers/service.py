"""Check-in, check-out and the photos that either party adds to them."""

from uuid import UUID

from sqlalchemy import select

from roadstead.bookings.access import lock_booking_for_party
from roadstead.bookings.actions import BookingAction, require_action
from roadstead.bookings.lifecycle import activate_booking, complete_booking
from roadstead.bookings.notifications import publish_booking_change
from roadstead.core.context import Context
from roadstead.core.errors import ConflictError, InvalidFieldError
from roadstead.handovers.angles import resolve_angles
from roadstead.handovers.damage_records import record_damages
from roadstead.handovers.inspections import get_inspections, get_open_stage
from roadstead.handovers.notifications import notify_added_photos, notify_handover
from roadstead.handovers.readings import validate_meter_reading
from roadstead.handovers.schemas import (
    MAX_PHOTO_COUNT,
    MIN_PHOTO_COUNT,
    HandoverInput,
    HandoverPhotosInput,
)
from roadstead.images.service import claim_images
from roadstead.models.booking import Booking
from roadstead.models.image import ImagePurpose
from roadstead.models.inspection import Inspection, InspectionPhoto, InspectionStage
from roadstead.models.user import User


async def check_in_booking(
    context: Context, user: User, booking_id: UUID, handover: HandoverInput
) -> Booking:
    booking = await lock_booking_for_party(context, user.id, booking_id)
    require_action(booking, user.id, BookingAction.CHECK_IN, context.now)
    await record_inspection(context, user, booking, InspectionStage.CHECK_IN, handover)
    await activate_booking(context, booking)
    return booking


async def check_out_booking(
    context: Context, user: User, booking_id: UUID, handover: HandoverInput
) -> Booking:
    booking = await lock_booking_for_party(context, user.id, booking_id)
    require_action(booking, user.id, BookingAction.CHECK_OUT, context.now)
    await record_inspection(context, user, booking, InspectionStage.CHECK_OUT, handover)
    await complete_booking(context, booking)
    return booking


async def extend_handover(
    context: Context,
    user: User,
    booking_id: UUID,
    stage: InspectionStage,
    addition: HandoverPhotosInput,
) -> Booking:
    booking = await lock_booking_for_party(context, user.id, booking_id)
    if stage != get_open_stage(await get_inspections(context, booking.id), context.now):
        raise ConflictError(
            "handover_closed", "Photos can be added only in the 24 hours after the last handover."
        )
    if not addition.image_ids and not addition.damages:
        raise InvalidFieldError("too_few_photos", "Add at least 1 photo.", "imageIds")
    await record_photos(context, user, booking, stage, addition)
    await notify_added_photos(context, user, booking, stage, addition)
    await publish_booking_change(context, booking)
    return booking


async def record_inspection(
    context: Context, user: User, booking: Booking, stage: InspectionStage, handover: HandoverInput
) -> None:
    if len(handover.image_ids) < MIN_PHOTO_COUNT:
        message = (
            f"Add at least {MIN_PHOTO_COUNT} photos. You have {len(handover.image_ids)} so far."
        )
        raise InvalidFieldError("too_few_photos", message, "imageIds")
    check_in = (await get_inspections(context, booking.id)).get(InspectionStage.CHECK_IN)
    context.session.add(
        Inspection(
            booking_id=booking.id,
            stage=stage,
            author_id=user.id,
            fuel_percent=handover.fuel_percent,
            meter_reading=handover.meter_reading,
            meter_unit=validate_meter_reading(booking.listing_kind, handover, check_in),
            created_at=context.now,
        )
    )
    await record_photos(context, user, booking, stage, handover)
    await notify_handover(context, user, booking, stage, handover)


async def record_photos(
    context: Context,
    user: User,
    booking: Booking,
    stage: InspectionStage,
    photos: HandoverPhotosInput,
) -> None:
    angles = resolve_angles(booking.listing_kind, len(photos.image_ids), photos.angles)
    await require_new_photos(context, user, booking, stage, photos.image_ids)
    other_party_id = booking.get_other_party_id(user.id)
    images = await claim_images(
        context, user.id, photos.image_ids, ImagePurpose.INSPECTION, other_party_id
    )
    context.session.add_all(
        InspectionPhoto(
            booking_id=booking.id,
            stage=stage,
            angle=angle,
            image_id=image.id,
            author_id=user.id,
            taken_at=image.created_at,
        )
        for image, angle in zip(images, angles, strict=True)
    )
    await record_damages(context, user, booking, stage, photos.damages)


async def require_new_photos(
    context: Context, user: User, booking: Booking, stage: InspectionStage, image_ids: list[UUID]
) -> None:
    """Refuse `image_ids` that the handover already has, or that exceed the user's allowance."""
    statement = select(InspectionPhoto.image_id).where(
        InspectionPhoto.booking_id == booking.id,
        InspectionPhoto.stage == stage,
        InspectionPhoto.author_id == user.id,
    )
    existing_ids = set(await context.session.scalars(statement))
    if existing_ids.intersection(image_ids):
        raise ConflictError("photos_already_added", "These photos have already been added.")
    if len(existing_ids) + len(image_ids) > MAX_PHOTO_COUNT:
        message = f"You can add up to {MAX_PHOTO_COUNT} photos to a handover."
        raise InvalidFieldError("too_many_photos", message, "imageIds")

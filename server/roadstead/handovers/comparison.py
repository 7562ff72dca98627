"""A trip's check-in and check-out, side by side."""

from sqlalchemy import select

from roadstead.core.context import Context
from roadstead.handovers.angles import GUIDED_ANGLES
from roadstead.handovers.damage_records import list_trip_records
from roadstead.handovers.inspections import get_inspections, get_open_stage
from roadstead.handovers.readings import calculate_usage, list_meter_units
from roadstead.handovers.schemas import (
    MIN_PHOTO_COUNT,
    HandoverComparison,
    HandoverPhoto,
    HandoverPhotoPair,
    HandoverRecord,
)
from roadstead.images.service import build_image_url
from roadstead.models.booking import Booking
from roadstead.models.inspection import Inspection, InspectionPhoto, InspectionStage, PhotoAngle


def build_record(booking: Booking, inspection: Inspection) -> HandoverRecord:
    return HandoverRecord(
        author_role=booking.get_role(inspection.author_id),
        created_at=inspection.created_at,
        fuel_percent=inspection.fuel_percent,
        meter_reading=inspection.meter_reading,
        meter_unit=inspection.meter_unit,
    )


async def list_photo_pairs(context: Context, booking: Booking) -> list[HandoverPhotoPair]:
    """Return a pair for each angle that has a photo, in walking order."""
    photos = await context.session.scalars(
        select(InspectionPhoto)
        .where(InspectionPhoto.booking_id == booking.id)
        .order_by(InspectionPhoto.taken_at, InspectionPhoto.id)
    )
    pairs = {
        angle: HandoverPhotoPair(angle=angle, check_in=[], check_out=[]) for angle in PhotoAngle
    }
    for photo in photos:
        pair = pairs[photo.angle]
        stage_photos = pair.check_in if photo.stage == InspectionStage.CHECK_IN else pair.check_out
        stage_photos.append(
            HandoverPhoto(
                id=photo.id,
                booking_id=photo.booking_id,
                stage=photo.stage,
                image_id=photo.image_id,
                url=build_image_url(photo.image_id),
                author_role=booking.get_role(photo.author_id),
                taken_at=photo.taken_at,
            )
        )
    return [pair for pair in pairs.values() if pair.check_in or pair.check_out]


async def build_handover_comparison(context: Context, booking: Booking) -> HandoverComparison:
    inspections = await get_inspections(context, booking.id)
    check_in = inspections.get(InspectionStage.CHECK_IN)
    check_out = inspections.get(InspectionStage.CHECK_OUT)
    return HandoverComparison(
        check_in=build_record(booking, check_in) if check_in else None,
        check_out=build_record(booking, check_out) if check_out else None,
        pairs=await list_photo_pairs(context, booking),
        usage=calculate_usage(check_in, check_out),
        damage_records=await list_trip_records(context, booking),
        angles=GUIDED_ANGLES[booking.listing_kind],
        min_photo_count=MIN_PHOTO_COUNT,
        meter_units=list_meter_units(booking.listing_kind, check_in),
        open_stage=get_open_stage(inspections, context.now),
    )

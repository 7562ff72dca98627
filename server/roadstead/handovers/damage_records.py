"""Damage noted at a handover, which stays with the listing until its owner sets it to repaired."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, or_, select

from roadstead.core.context import Context
from roadstead.core.errors import ConflictError, InvalidFieldError, NotFoundError
from roadstead.core.masking import mask_contacts
from roadstead.core.pagination import fetch_page_by_time
from roadstead.handovers.angles import require_angles_of_kind
from roadstead.handovers.schemas import (
    MAX_DAMAGE_COUNT,
    DamageInput,
    DamageRecordPage,
    DamageRecordParameters,
    ListingDamageRecord,
    TripDamageRecord,
)
from roadstead.images.service import build_optional_image_url, claim_images
from roadstead.listings.service import get_owned_listing
from roadstead.models.booking import Booking
from roadstead.models.damage_record import DamageRecord
from roadstead.models.image import Image, ImagePurpose
from roadstead.models.inspection import InspectionStage
from roadstead.models.user import User

MAX_TRIP_RECORD_COUNT = 100


def build_not_found_error() -> NotFoundError:
    return NotFoundError("damage_record_not_found", "We can’t find this damage record.")


async def record_damages(
    context: Context,
    user: User,
    booking: Booking,
    stage: InspectionStage,
    damages: list[DamageInput],
) -> None:
    if not damages:
        return
    require_angles_of_kind(booking.listing_kind, [damage.angle for damage in damages], "damages")
    image_ids = [damage.image_id for damage in damages]
    await require_new_damages(context, user, booking, stage, image_ids)
    other_party_id = booking.get_other_party_id(user.id)
    await claim_images(
        context, user.id, image_ids, ImagePurpose.INSPECTION, other_party_id, field="damages"
    )
    context.session.add_all(
        DamageRecord(
            listing_id=booking.listing_id,
            booking_id=booking.id,
            stage=stage,
            angle=damage.angle,
            # Later renters read the note.
            note=mask_contacts(damage.note),
            image_id=damage.image_id,
            author_id=user.id,
            created_at=context.now,
        )
        for damage in damages
    )


async def require_new_damages(
    context: Context, user: User, booking: Booking, stage: InspectionStage, image_ids: list[UUID]
) -> None:
    statement = select(DamageRecord.image_id).where(
        DamageRecord.booking_id == booking.id,
        DamageRecord.stage == stage,
        DamageRecord.author_id == user.id,
    )
    existing_ids = set(await context.session.scalars(statement))
    if existing_ids.intersection(image_ids):
        raise ConflictError("damage_already_noted", "This damage has already been noted.")
    if len(existing_ids) + len(image_ids) > MAX_DAMAGE_COUNT:
        message = f"You can note damage in up to {MAX_DAMAGE_COUNT} places at a handover."
        raise InvalidFieldError("too_many_damages", message, "damages")


def select_trip_records(booking: Booking, now: datetime) -> Select[DamageRecord]:
    """Select the records noted on `booking`, and those that were unrepaired when it began."""
    began_at = booking.checked_in_at or booking.disputed_at or booking.ended_at or now
    was_unrepaired = and_(
        DamageRecord.created_at <= began_at,
        or_(DamageRecord.repaired_at.is_(None), DamageRecord.repaired_at > began_at),
    )
    return select(DamageRecord).where(
        DamageRecord.listing_id == booking.listing_id,
        or_(DamageRecord.booking_id == booking.id, was_unrepaired),
    )


def build_listing_record(record: DamageRecord) -> ListingDamageRecord:
    return ListingDamageRecord(
        id=record.id,
        booking_id=record.booking_id,
        stage=record.stage,
        angle=record.angle,
        note=record.note,
        image_id=record.image_id,
        photo_url=build_optional_image_url(record.image_id),
        created_at=record.created_at,
        repaired_at=record.repaired_at,
    )


def build_trip_record(record: DamageRecord, booking: Booking) -> TripDamageRecord:
    # `/images` serves a photo only to the parties of the trip on which it was taken.
    photo_url = f"/bookings/{booking.id}/damage-records/{record.id}/photo"
    return TripDamageRecord(
        **build_listing_record(record).model_dump(exclude={"booking_id", "photo_url"}),
        photo_url=photo_url if record.image_id else None,
        predates_trip=record.booking_id != booking.id,
    )


async def list_trip_records(context: Context, booking: Booking) -> list[TripDamageRecord]:
    """Return the records newest first, and none to a renter whose request was never accepted."""
    if booking.confirmed_at is None:
        return []
    statement = (
        select_trip_records(booking, context.now)
        .order_by(DamageRecord.created_at.desc(), DamageRecord.id.desc())
        .limit(MAX_TRIP_RECORD_COUNT)
    )
    records = await context.session.scalars(statement)
    return [build_trip_record(record, booking) for record in records]


async def get_trip_record_image(context: Context, booking: Booking, record_id: UUID) -> Image:
    statement = select_trip_records(booking, context.now).where(DamageRecord.id == record_id)
    record = await context.session.scalar(statement)
    if booking.confirmed_at is None or record is None or record.image_id is None:
        raise build_not_found_error()
    return await context.session.get_one(Image, record.image_id)


async def list_listing_records(
    context: Context, owner: User, listing_id: UUID, parameters: DamageRecordParameters
) -> DamageRecordPage:
    listing = await get_owned_listing(context, owner, listing_id)
    statement = select(DamageRecord).where(
        DamageRecord.listing_id == listing.id,
        DamageRecord.repaired_at.is_not(None) == parameters.is_repaired,
    )
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, DamageRecord.created_at, DamageRecord.id, parameters
    )
    items = [build_listing_record(record) for (record,) in rows]
    return DamageRecordPage(items=items, next_cursor=next_cursor)


async def set_record_repaired(
    context: Context, owner: User, listing_id: UUID, record_id: UUID, *, is_repaired: bool
) -> ListingDamageRecord:
    listing = await get_owned_listing(context, owner, listing_id)
    record = await context.session.get(DamageRecord, record_id)
    if record is None or record.listing_id != listing.id:
        raise build_not_found_error()
    record.repaired_at = (record.repaired_at or context.now) if is_repaired else None
    return build_listing_record(record)

"""The archive of a user's data: records.json, and each image that they uploaded."""

import asyncio
import tempfile
import zipfile
from collections.abc import Iterator
from pathlib import Path
from typing import IO
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, select

from roadstead.bookings.access import build_party_predicate
from roadstead.core.context import Context
from roadstead.images.storage import get_image_path
from roadstead.models.auth import UserSession
from roadstead.models.availability_alert import AvailabilityAlert
from roadstead.models.base import Base
from roadstead.models.booking import Booking
from roadstead.models.calendar_feed import CalendarFeed
from roadstead.models.conversation import ConversationMember, Message
from roadstead.models.damage_record import DamageRecord
from roadstead.models.dispute import Dispute, DisputeStatement
from roadstead.models.image import Image
from roadstead.models.inspection import Inspection, InspectionPhoto
from roadstead.models.ledger import LedgerEntry
from roadstead.models.listing import Listing
from roadstead.models.notification import Notification, NotificationPreference
from roadstead.models.payout import Payout
from roadstead.models.report import Report
from roadstead.models.review import Review
from roadstead.models.saved_listing import SavedListing
from roadstead.models.unavailability import Unavailability
from roadstead.models.user import Licence, User, UserBlock

CHUNK_BYTES = 256 * 1024
INTERNAL_COLUMNS = {
    "idempotency_key",
    "payment_idempotency_key",
    "public_point",
    "cell",
    "decided_by_id",
}
# A booking holds the owner's address and the renter's card. Each party gets only their own.
OWNER_COLUMNS = {"address_text", "lat", "lng"}
RENTER_COLUMNS = {"payment_method_id", "card_last_digits", "payment_intent_id", "deposit_hold_id"}

Statement = Select[*tuple[object, ...]]


def select_rows(
    model: type[Base], condition: ColumnElement[bool], omitted: set[str] | None = None
) -> Statement:
    omitted_names = INTERNAL_COLUMNS | (omitted or set())
    columns = [column for column in model.__table__.columns if column.name not in omitted_names]
    return select(*(column.label(to_camel(column.name)) for column in columns)).where(condition)


def build_statements(user_id: UUID) -> dict[str, Statement]:
    listing_ids = select(Listing.id).where(Listing.owner_id == user_id)
    booking_ids = select(Booking.id).where(build_party_predicate(user_id))
    conversation_ids = select(ConversationMember.conversation_id).where(
        ConversationMember.user_id == user_id
    )
    is_paid_request_to_user = (Booking.owner_id == user_id) & Booking.paid_at.is_not(None)
    is_received_review = (Review.target_user_id == user_id) & Review.published_at.is_not(None)
    return {
        "profile": select_rows(User, User.id == user_id),
        "licences": select_rows(Licence, Licence.user_id == user_id),
        "sessions": select_rows(UserSession, UserSession.user_id == user_id, {"id"}),
        "images": select_rows(Image, Image.owner_id == user_id),
        "listings": select_rows(Listing, Listing.owner_id == user_id),
        "unavailability": select_rows(Unavailability, Unavailability.listing_id.in_(listing_ids)),
        "calendars": select_rows(CalendarFeed, CalendarFeed.listing_id.in_(listing_ids)),
        "bookingsAsRenter": select_rows(Booking, Booking.renter_id == user_id, OWNER_COLUMNS),
        "bookingsAsOwner": select_rows(Booking, is_paid_request_to_user, RENTER_COLUMNS),
        "inspections": select_rows(Inspection, Inspection.booking_id.in_(booking_ids)),
        "inspectionPhotos": select_rows(InspectionPhoto, InspectionPhoto.author_id == user_id),
        "damageRecords": select_rows(DamageRecord, DamageRecord.booking_id.in_(booking_ids)),
        "disputes": select_rows(Dispute, Dispute.booking_id.in_(booking_ids)),
        "disputeStatements": select_rows(DisputeStatement, DisputeStatement.author_id == user_id),
        "reviewsWritten": select_rows(Review, Review.author_id == user_id),
        "reviewsReceived": select_rows(Review, is_received_review),
        "messages": select_rows(Message, Message.conversation_id.in_(conversation_ids)).order_by(
            Message.conversation_id, Message.sequence
        ),
        "ledger": select_rows(LedgerEntry, LedgerEntry.owner_id == user_id),
        "payouts": select_rows(Payout, Payout.owner_id == user_id),
        "savedListings": select_rows(SavedListing, SavedListing.user_id == user_id),
        "availabilityAlerts": select_rows(AvailabilityAlert, AvailabilityAlert.user_id == user_id),
        "notifications": select_rows(Notification, Notification.user_id == user_id),
        "notificationSettings": select_rows(
            NotificationPreference, NotificationPreference.user_id == user_id
        ),
        "blockedUsers": select_rows(UserBlock, UserBlock.blocker_id == user_id),
        "reports": select_rows(Report, Report.reporter_id == user_id),
    }


def write_archive(
    file: IO[bytes], records: object, image_directory: Path, image_ids: list[UUID]
) -> None:
    with zipfile.ZipFile(file, "w") as archive:
        archive.writestr("records.json", to_json(records, indent=2), zipfile.ZIP_DEFLATED)
        for image_id in image_ids:
            archive.write(get_image_path(image_directory, image_id), f"images/{image_id}.jpg")


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


async def build_archive(context: Context, user_id: UUID) -> Iterator[bytes]:
    """Return the ZIP file's chunks. Its temporary file has no name, so nothing can outlive it."""
    records = {
        name: [dict(row) for row in (await context.session.execute(statement)).mappings()]
        for name, statement in build_statements(user_id).items()
    }
    image_ids = [image["id"] for image in records["images"]]
    file = tempfile.TemporaryFile()  # noqa: SIM115 (`read_chunks` closes it)
    await asyncio.to_thread(
        write_archive, file, records, context.settings.image_directory, image_ids
    )
    return read_chunks(file)

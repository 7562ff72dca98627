"""Erases a closed account's personal data from every table. Amounts and stars stay.

Each function can run again: the evidence of an unsettled booking waits for a later run.
"""

from uuid import UUID

from sqlalchemy import CompoundSelect, Select, delete, or_, select, union_all, update

from roadstead.auth.sessions import revoke_all_sessions
from roadstead.bookings.access import build_party_predicate
from roadstead.bookings.closure import erase_booking_snapshots
from roadstead.calendars.service import erase_calendars_of_owner
from roadstead.chat.erasure import erase_messages
from roadstead.core.context import Context
from roadstead.images.service import delete_images
from roadstead.listings.service import erase_listings_of_owner
from roadstead.models.audit import ACTIONS_WITH_REASON, AuditEntry
from roadstead.models.auth import SignInCode
from roadstead.models.booking import Booking
from roadstead.models.damage_record import DamageRecord
from roadstead.models.dispute import Dispute, DisputePhoto, DisputeStatement
from roadstead.models.image import Image
from roadstead.models.inspection import InspectionPhoto
from roadstead.models.listing import Listing
from roadstead.models.notification import Notification, NotificationPreference
from roadstead.models.payout import Payout
from roadstead.models.report import Report
from roadstead.models.review import Review
from roadstead.models.user import Licence, LicenceStatus, User, UserBlock
from roadstead.privacy.status import select_unsettled_booking_ids
from roadstead.search.alerts import erase_alerts
from roadstead.search.saved_listings import erase_saved_listings


async def delete_account_rows(context: Context, user: User) -> None:
    for statement in (
        delete(SignInCode).where(SignInCode.address.in_([user.email, user.sign_in_phone])),
        delete(Licence).where(Licence.user_id == user.id),
        delete(UserBlock).where(
            or_(UserBlock.blocker_id == user.id, UserBlock.blocked_id == user.id)
        ),
        delete(Notification).where(
            or_(Notification.user_id == user.id, Notification.actor_id == user.id)
        ),
        delete(NotificationPreference).where(NotificationPreference.user_id == user.id),
    ):
        await context.session.execute(statement)


async def erase_free_text(context: Context, user_id: UUID, kept_booking_ids: Select[UUID]) -> None:
    """Erase what the user wrote, and the reviews, reports and decisions written about them."""
    is_party = build_party_predicate(user_id)
    settled_booking_ids = select(Booking.id).where(is_party).except_(kept_booking_ids)
    settled_dispute_ids = select(Dispute.id).where(Dispute.booking_id.in_(settled_booking_ids))
    for statement in (
        update(Review)
        .where(or_(Review.author_id == user_id, Review.target_user_id == user_id))
        .values(text=""),
        update(Report)
        .where(or_(Report.reporter_id == user_id, Report.reported_user_id == user_id))
        .values(details=""),
        update(DisputeStatement)
        .where(DisputeStatement.dispute_id.in_(settled_dispute_ids))
        .values(text=""),
        update(Dispute).where(Dispute.booking_id.in_(settled_booking_ids)).values(decision_note=""),
        update(DamageRecord)
        .where(DamageRecord.author_id == user_id, DamageRecord.booking_id.in_(settled_booking_ids))
        .values(note=""),
    ):
        await context.session.execute(statement)


async def erase_audit_reasons(context: Context, user_id: UUID) -> None:
    listing_ids = await context.session.scalars(
        select(Listing.id).where(Listing.owner_id == user_id)
    )
    await context.session.execute(
        update(AuditEntry)
        .where(
            AuditEntry.subject_id.in_([user_id, *listing_ids]),
            AuditEntry.action.in_(ACTIONS_WITH_REASON),
        )
        .values(detail="")
    )


async def erase_images(context: Context, user_id: UUID, kept_booking_ids: Select[UUID]) -> None:
    evidence_ids: CompoundSelect[UUID | None] = union_all(
        select(InspectionPhoto.image_id).where(InspectionPhoto.booking_id.in_(kept_booking_ids)),
        select(DamageRecord.image_id).where(
            DamageRecord.booking_id.in_(kept_booking_ids), DamageRecord.image_id.is_not(None)
        ),
        select(DisputePhoto.image_id)
        .join(DisputeStatement)
        .join(Dispute)
        .where(Dispute.booking_id.in_(kept_booking_ids)),
    )
    await delete_images(context, (Image.owner_id == user_id) & Image.id.not_in(evidence_ids))


def erase_identity(user: User) -> None:
    user.email = user.sign_in_phone = user.full_name = user.phone = user.push_token = None
    user.birth_date = user.avatar_image_id = None
    user.licence_status = LicenceStatus.MISSING
    user.is_admin = user.super_owner = False


async def erase_personal_data(context: Context, user: User) -> None:
    await revoke_all_sessions(context, user.id)
    await delete_account_rows(context, user)
    for erase in (
        erase_listings_of_owner,
        erase_calendars_of_owner,
        erase_booking_snapshots,
        erase_messages,
        erase_saved_listings,
        erase_alerts,
        erase_audit_reasons,
    ):
        await erase(context, user.id)
    kept_booking_ids = select_unsettled_booking_ids(user.id, context.now)
    await erase_free_text(context, user.id, kept_booking_ids)
    await erase_images(context, user.id, kept_booking_ids)
    await context.session.execute(
        update(Payout).where(Payout.owner_id == user.id).values(account_last_digits=None)
    )
    user.payout_account_last_digits = None
    erase_identity(user)

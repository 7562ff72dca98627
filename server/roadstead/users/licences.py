from uuid import UUID

from sqlalchemy import delete, exists, select

from roadstead.core.context import Context
from roadstead.core.errors import ConflictError
from roadstead.images.service import claim_images
from roadstead.models.image import ImagePurpose
from roadstead.models.notification import NotificationCategory
from roadstead.models.user import Licence, LicenceKind, LicenceStatus, User
from roadstead.notifications.service import NotificationContent, create_notification

LICENCE_NAMES = {LicenceKind.DRIVING: "driver’s licence", LicenceKind.BOATING: "boating licence"}
LICENCE_FIELDS = {LicenceKind.DRIVING: "licenceImageId", LicenceKind.BOATING: "boatLicenceImageId"}
USABLE_STATUSES = (LicenceStatus.PENDING, LicenceStatus.APPROVED)


async def get_licences(context: Context, user_id: UUID) -> dict[LicenceKind, Licence]:
    licences = await context.session.scalars(select(Licence).where(Licence.user_id == user_id))
    return {licence.kind: licence for licence in licences}


async def has_usable_licence(context: Context, user: User, kind: LicenceKind) -> bool:
    """Tell whether a licence is on file and has not been rejected."""
    if kind == LicenceKind.DRIVING:
        return user.licence_status in USABLE_STATUSES
    is_usable = exists().where(
        Licence.user_id == user.id, Licence.kind == kind, Licence.status.in_(USABLE_STATUSES)
    )
    return bool(await context.session.scalar(select(is_usable)))


def set_licence_status(user: User, licence: Licence, status: LicenceStatus) -> None:
    licence.status = status
    if licence.kind == LicenceKind.DRIVING:
        user.licence_status = status


async def submit_licence(context: Context, user: User, kind: LicenceKind, image_id: UUID) -> None:
    """Put a photo up for review, in place of any earlier one."""
    await claim_images(
        context, user.id, [image_id], ImagePurpose.LICENCE, field=LICENCE_FIELDS[kind]
    )
    previous = (await get_licences(context, user.id)).get(kind)
    if previous and previous.image_id == image_id:
        return
    # A new row has a new id, so a decision on the earlier photo cannot land on this one.
    await remove_licence(context, user.id, kind)
    licence = Licence(user_id=user.id, kind=kind, image_id=image_id, submitted_at=context.now)
    set_licence_status(user, licence, LicenceStatus.PENDING)
    context.session.add(licence)


async def remove_licence(context: Context, user_id: UUID, kind: LicenceKind) -> None:
    await context.session.execute(
        delete(Licence).where(Licence.user_id == user_id, Licence.kind == kind)
    )


async def reopen_approved_licences(context: Context, user: User) -> None:
    for licence in (await get_licences(context, user.id)).values():
        if licence.status == LicenceStatus.APPROVED:
            set_licence_status(user, licence, LicenceStatus.PENDING)
            licence.submitted_at = context.now


async def decide_licence(
    context: Context, licence_id: UUID, rejection_reason: str | None
) -> Licence:
    """Approve a pending licence, or reject it when `rejection_reason` is given."""
    user = await context.session.scalar(
        select(User)
        .join(Licence)
        .where(Licence.id == licence_id)
        .with_for_update(of=User, key_share=True)
    )
    licence = await context.session.get(Licence, licence_id, populate_existing=True)
    if user is None or licence is None or licence.status != LicenceStatus.PENDING:
        raise ConflictError("licence_not_pending", "This licence is no longer waiting for review.")
    licence.rejection_reason = rejection_reason
    name = LICENCE_NAMES[licence.kind]
    if rejection_reason:
        set_licence_status(user, licence, LicenceStatus.REJECTED)
        title, body = f"We need a new photo of your {name}", rejection_reason
    else:
        set_licence_status(user, licence, LicenceStatus.APPROVED)
        title, body = f"Your {name} is verified", "Thank you. There is nothing more to do."
    content = NotificationContent(NotificationCategory.ACCOUNT, title, body, "licences")
    await create_notification(context, user.id, content)
    return licence

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from roadstead.auth.addresses import SignInAddress
from roadstead.core.context import Context
from roadstead.core.errors import NotFoundError
from roadstead.images.service import build_image_url, claim_images
from roadstead.models.image import ImagePurpose
from roadstead.models.notification import NotificationCategory
from roadstead.models.user import LicenceKind, LicenceStatus, Role, User
from roadstead.notifications.service import NotificationContent, create_notification
from roadstead.users.age import require_adult
from roadstead.users.licences import (
    get_licences,
    remove_licence,
    reopen_approved_licences,
    submit_licence,
)
from roadstead.users.schemas import Me, ProfileUpdate, build_public_user


async def get_user(context: Context, user_id: UUID) -> User:
    user = await context.session.get(User, user_id)
    if user is None:
        raise NotFoundError("user_not_found", "We couldn’t find this member.")
    context.retain_row(user)
    return user


async def lock_user(context: Context, user_id: UUID) -> User:
    """Lock and reload the row. Take locks in the order listing, booking, user."""
    await context.session.flush()
    return await context.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def find_or_create_user(context: Context, identity: SignInAddress) -> User:
    await context.session.execute(
        insert(User)
        .values(
            email=identity.email,
            sign_in_phone=identity.phone,
            phone=identity.phone,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
    )
    column = User.email if identity.email else User.sign_in_phone
    return (await context.session.scalars(select(User).where(column == identity.address))).one()


async def build_me(context: Context, user: User) -> Me:
    licences = await get_licences(context, user.id)
    driving, boating = licences.get(LicenceKind.DRIVING), licences.get(LicenceKind.BOATING)
    as_renter = build_public_user(user, Role.RENTER)
    return Me(
        id=user.id,
        email=user.email,
        sign_in_phone=user.sign_in_phone,
        full_name=user.full_name,
        phone=user.phone,
        birth_date=user.birth_date,
        avatar_url=as_renter.avatar_url,
        roles=[Role.RENTER, Role.OWNER] if user.is_owner else [Role.RENTER],
        profile_complete=user.is_profile_complete,
        licence_url=build_image_url(driving.image_id) if driving else None,
        licence_status=user.licence_status,
        licence_rejection_reason=driving.rejection_reason if driving else None,
        boat_licence_url=build_image_url(boating.image_id) if boating else None,
        boat_licence_status=boating.status if boating else LicenceStatus.MISSING,
        boat_licence_rejection_reason=boating.rejection_reason if boating else None,
        verified=user.licence_status == LicenceStatus.APPROVED,
        super_owner=user.super_owner,
        rating_avg=as_renter.rating_avg,
        rating_count=as_renter.rating_count,
        payout_account_id=user.payout_account_id,
        push_token=user.push_token,
        suspended=user.suspended_at is not None,
        deletion_requested_at=user.deletion_requested_at,
        created_at=user.created_at,
    )


async def update_profile(context: Context, user: User, changes: ProfileUpdate) -> None:
    await lock_user(context, user.id)
    if changes.birth_date:
        require_adult(changes.birth_date, context.now.date())
    await update_identity(context, user, changes)
    user.phone = changes.phone or user.phone
    user.is_owner = user.is_owner or Role.OWNER in (changes.roles or [])
    if "avatar_image_id" in changes.model_fields_set:
        await set_avatar(context, user, changes.avatar_image_id)
    if "push_token" in changes.model_fields_set:
        await set_push_token(context, user, changes.push_token or None)
    if changes.licence_image_id:
        await submit_licence(context, user, LicenceKind.DRIVING, changes.licence_image_id)
    if changes.boat_licence_image_id:
        await submit_licence(context, user, LicenceKind.BOATING, changes.boat_licence_image_id)
    elif "boat_licence_image_id" in changes.model_fields_set:
        await remove_licence(context, user.id, LicenceKind.BOATING)


async def update_identity(context: Context, user: User, changes: ProfileUpdate) -> None:
    """An approval vouches for a name and birth date, so changing either needs a new review."""
    identity = (changes.full_name or user.full_name, changes.birth_date or user.birth_date)
    if identity != (user.full_name, user.birth_date):
        user.full_name, user.birth_date = identity
        await reopen_approved_licences(context, user)


async def set_avatar(context: Context, user: User, image_id: UUID | None) -> None:
    if image_id:
        await claim_images(context, user.id, [image_id], ImagePurpose.AVATAR, field="avatarImageId")
    user.avatar_image_id = image_id


async def set_push_token(context: Context, user: User, token: str | None) -> None:
    if token:
        # A token names a device, and whoever used that device before must stop reaching it.
        await context.session.execute(
            update(User).where(User.push_token == token, User.id != user.id).values(push_token=None)
        )
    user.push_token = token


async def set_suspended(context: Context, user_id: UUID, is_suspended: bool) -> None:
    user = await lock_user(context, user_id)
    if is_suspended == (user.suspended_at is not None):
        return
    user.suspended_at = context.now if is_suspended else None
    if is_suspended:
        title = "Your account is suspended"
        body = "You can still reach your open trips, your earnings and your data."
    else:
        title, body = "Your account is active again", "You can book, list and chat as before."
    content = NotificationContent(NotificationCategory.ACCOUNT, title, body, "profile")
    await create_notification(context, user.id, content)

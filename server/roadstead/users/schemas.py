from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from roadstead.auth.addresses import Phone, SignInAddress
from roadstead.core.pagination import Page
from roadstead.core.ratings import calculate_average_rating
from roadstead.core.schemas import ApiModel, limit_text
from roadstead.images.service import build_optional_image_url
from roadstead.models.user import LicenceStatus, Role, User


class PublicUser(ApiModel):
    """What other users see. The rating and trip count are those of one role."""

    id: UUID
    first_name: str
    avatar_url: str | None
    rating_avg: float | None
    rating_count: int
    trip_count: int
    licence_status: LicenceStatus
    super_owner: bool
    answer_rate: float | None = Field(description="Requests answered in 24 hours, from 0 to 1.")


def build_public_user(user: User, role: Role) -> PublicUser:
    if role == Role.OWNER:
        rating_sum, rating_count = user.owner_rating_sum, user.owner_rating_count
    else:
        rating_sum, rating_count = user.renter_rating_sum, user.renter_rating_count
    return PublicUser(
        id=user.id,
        first_name=user.first_name,
        avatar_url=build_optional_image_url(user.avatar_image_id),
        rating_avg=calculate_average_rating(rating_sum, rating_count),
        rating_count=rating_count,
        trip_count=user.owner_trip_count if role == Role.OWNER else user.renter_trip_count,
        licence_status=user.licence_status,
        super_owner=user.super_owner,
        answer_rate=user.answer_rate,
    )


class Me(ApiModel):
    id: UUID
    email: str | None
    sign_in_phone: str | None
    full_name: str | None
    phone: str | None
    birth_date: date | None
    avatar_url: str | None
    roles: list[Role]
    profile_complete: bool
    licence_url: str | None
    licence_status: LicenceStatus
    licence_rejection_reason: str | None
    boat_licence_url: str | None
    boat_licence_status: LicenceStatus
    boat_licence_rejection_reason: str | None
    verified: bool
    super_owner: bool
    rating_avg: float | None = Field(description="As a renter.")
    rating_count: int
    payout_account_id: str | None
    push_token: str | None
    suspended: bool
    deletion_requested_at: datetime | None
    created_at: datetime


def normalize_name(text: str) -> str:
    """Collapse white space. Other users see the first name, so it must carry no contact data."""
    if "@" in text or any(map(str.isdigit, text)) or not any(map(str.isalpha, text)):
        raise ValueError("Enter your name as it is on your licence.")
    return " ".join(text.split())


class ProfileUpdate(ApiModel):
    """Omitted fields stay as they are. Null removes the avatar, boating licence or push token."""

    full_name: Annotated[str, limit_text(100), AfterValidator(normalize_name)] | None = None
    phone: Phone | None = None
    birth_date: date | None = None
    avatar_image_id: UUID | None = None
    licence_image_id: UUID | None = None
    boat_licence_image_id: UUID | None = None
    roles: list[Role] | None = Field(default=None, description="A role is added, never removed.")
    push_token: Annotated[str, limit_text(1000)] | None = None


class SignInRequest(SignInAddress):
    code: Annotated[str, limit_text(20)]


class SignInResult(ApiModel):
    token: str
    user: Me


class BlockedUserPage(Page[PublicUser]):
    pass

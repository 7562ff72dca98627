from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roadstead.core.pagination import Page, PageParameters
from roadstead.core.schemas import ApiModel, limit_text
from roadstead.models.user import Role
from roadstead.users.schemas import PublicUser


class ReviewInput(ApiModel):
    stars: int = Field(ge=1, le=5)
    text: Annotated[str, limit_text(1000)] = ""


class ReviewItem(ApiModel):
    id: UUID
    booking_id: UUID
    author_id: UUID
    author_role: Role
    author_name: str
    author_avatar_url: str | None
    target_user_id: UUID
    stars: int
    text: str
    created_at: datetime
    published_at: datetime | None


class ReviewPage(Page[ReviewItem]):
    pass


class ListingReviewSummary(ApiModel):
    rating_avg: float | None
    rating_count: int
    star_counts: list[int] = Field(description="The numbers of 1-star to 5-star reviews.")
    latest_reviews: list[ReviewItem]


class UserReviewParameters(PageParameters):
    role: Role = Field(default=Role.OWNER, description="The role in which the user was reviewed.")


class TripReviews(ApiModel):
    own_review: ReviewItem | None
    received_review: ReviewItem | None = Field(description="Null until it is published.")
    has_other_party_reviewed: bool
    deadline: datetime | None = Field(description="Null until the trip is completed.")


class UserProfile(ApiModel):
    id: UUID
    is_owner: bool
    is_closed: bool
    as_owner: PublicUser
    as_renter: PublicUser

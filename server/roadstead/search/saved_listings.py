"""A user's saved listings. One that is hidden stays saved, and returns when it is live again."""

from uuid import UUID

from sqlalchemy import Row, Select, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Bundle

from roadstead.core.context import Context
from roadstead.core.errors import ConflictError
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.models.listing import Listing
from roadstead.models.saved_listing import SavedListing
from roadstead.models.user import User
from roadstead.search.cards import FACT_COLUMNS, SELECT_FACTS, build_card
from roadstead.search.schemas import ListingCardPage
from roadstead.search.visibility import IS_PUBLIC, get_viewable_listing

MAX_SAVED_LISTING_COUNT = 500

IS_SAVED = (SavedListing.listing_id == Listing.id) & (
    SavedListing.user_id == bindparam("viewer_id")
)
SELECT_SAVED_IDS = select(Listing.id).join(SavedListing, IS_SAVED).where(IS_PUBLIC)
SELECT_SAVED_CARDS: Select[Row[*tuple[object, ...]]] = (
    SELECT_FACTS.with_only_columns(Bundle("facts", *FACT_COLUMNS))
    .join(SavedListing, IS_SAVED)
    .where(IS_PUBLIC)
)


async def list_saved_listing_ids(context: Context, user: User) -> list[UUID]:
    return list(await context.session.scalars(SELECT_SAVED_IDS, {"viewer_id": user.id}))


async def list_saved_cards(context: Context, user: User, page: PageParameters) -> ListingCardPage:
    rows, next_cursor = await fetch_page_by_time(
        context.session,
        SELECT_SAVED_CARDS.params(viewer_id=user.id, now=context.now),
        SavedListing.created_at,
        SavedListing.listing_id,
        page,
    )
    cards = [build_card(facts._mapping) for (facts,) in rows]
    return ListingCardPage(items=cards, next_cursor=next_cursor)


async def add_saved_listing(context: Context, user: User, listing_id: UUID) -> None:
    await get_viewable_listing(context, user, listing_id)
    saved_ids = await list_saved_listing_ids(context, user)
    if len(saved_ids) >= MAX_SAVED_LISTING_COUNT and listing_id not in saved_ids:
        raise ConflictError(
            "too_many_saved_listings",
            f"You can save up to {MAX_SAVED_LISTING_COUNT} listings. Remove one first.",
        )
    await context.session.execute(
        insert(SavedListing)
        .values(user_id=user.id, listing_id=listing_id, created_at=context.now)
        .on_conflict_do_nothing()
    )


async def remove_saved_listing(context: Context, user: User, listing_id: UUID) -> None:
    await context.session.execute(
        delete(SavedListing).filter_by(user_id=user.id, listing_id=listing_id)
    )


async def erase_saved_listings(context: Context, user_id: UUID) -> None:
    await context.session.execute(delete(SavedListing).filter_by(user_id=user_id))

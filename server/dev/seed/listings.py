import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from dev.seed.context import SeedContext
from dev.seed.images import PHOTOS_DIRECTORY, add_image
from roadstead.core.context import Context
from roadstead.listings.blocks import block_dates
from roadstead.listings.editing import create_draft
from roadstead.listings.moderation import approve_listing, reject_listing
from roadstead.listings.publishing import submit_listing
from roadstead.listings.schemas import ListingChanges
from roadstead.listings.service import lock_listing
from roadstead.models.image import ImagePurpose
from roadstead.models.listing import ListingState
from roadstead.models.user import User

DEFINITIONS_PATH = Path(__file__).with_name("listings.toml")
# The first and last blocked day, counted from today. They lie beyond the seeded trips.
BLOCKS = {"white-suv": (48, 52), "navy-motor-yacht": (50, 53), "blue-convertible": (55, 57)}


class ListingDefinition(ListingChanges):
    owner: str
    photo_directory: str | None = None
    photo_count: int = 4
    state: ListingState = ListingState.LIVE
    rejection_reason: str = ""
    # Older than every seeded trip.
    age_days: int = 380


def add_photos(context: Context, owner: User, directory: str, count: int) -> list[UUID]:
    paths = sorted((PHOTOS_DIRECTORY / directory).glob("*.jpg"))[:count]
    return [add_image(context, owner.id, ImagePurpose.LISTING, path.read_bytes()) for path in paths]


async def create_listing(
    context: Context, owner: User, name: str, definition: ListingDefinition
) -> UUID:
    changes = ListingChanges.model_validate(definition.model_dump(exclude_unset=True))
    directory = definition.photo_directory or name
    changes.photo_ids = add_photos(context, owner, directory, definition.photo_count)
    listing = await create_draft(context, owner, changes)
    if definition.state != ListingState.DRAFT:
        await submit_listing(context, owner, listing)
    if definition.state == ListingState.LIVE:
        await approve_listing(context, listing.id)
    if definition.state == ListingState.REJECTED:
        await reject_listing(context, listing.id, definition.rejection_reason)
    return listing.id


async def seed_blocks(seed: SeedContext) -> None:
    seed.clock.reset()
    async with seed.runtime.begin() as context:
        for name, offsets in BLOCKS.items():
            start_date, end_date = (context.now.date() + timedelta(days=days) for days in offsets)
            listing = await lock_listing(context, seed.listing_ids[name])
            await block_dates(context, listing, start_date, end_date)


async def seed_listings(seed: SeedContext) -> None:
    tables = tomllib.loads(DEFINITIONS_PATH.read_text(encoding="utf-8"))
    for index, (name, table) in enumerate(tables.items()):
        definition = ListingDefinition.model_validate(table)
        # The minutes keep My Listings, which is newest first, in the order of the file.
        age = timedelta(days=definition.age_days, minutes=index)
        seed.clock.set_time(seed.started_at - age)
        async with seed.runtime.begin() as context:
            owner = await context.session.get_one(User, seed.user_ids[definition.owner])
            seed.listing_ids[name] = await create_listing(context, owner, name, definition)
    await seed_blocks(seed)

from datetime import timedelta

from dev.seed.context import SeedContext
from roadstead.models.user import User
from roadstead.search.saved_listings import add_saved_listing

SAVED_LISTINGS = {
    "sofia": ["navy-sailboat", "blue-convertible", "white-flybridge-yacht"],
    "jonas": ["teal-camper-van", "red-coupe"],
    "daniel": ["white-catamaran"],
}


async def seed_saved(seed: SeedContext) -> None:
    for user_name, listing_names in SAVED_LISTINGS.items():
        for index, listing_name in enumerate(listing_names):
            seed.clock.set_time(seed.started_at - timedelta(days=len(listing_names) - index))
            async with seed.runtime.begin() as context:
                user = await context.session.get_one(User, seed.user_ids[user_name])
                await add_saved_listing(context, user, seed.listing_ids[listing_name])

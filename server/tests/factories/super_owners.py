from tests.factories.earnings import insert_bookings
from tests.factories.listings import create_listing
from tests.factories.users import create_user


async def create_qualifying_owner(server, trip_count=10, **columns):
    """Create an owner who meets every rule, before the job has run. Return it and its listing."""
    ratings = {"owner_rating_sum": 48, "owner_rating_count": 10}
    owner = await create_user(server, licences=(), is_owner=True, **(ratings | columns))
    listing = await create_listing(server, owner)
    await insert_bookings(server, listing, trip_count)
    return owner, listing


async def get_progress(owner):
    return (await owner.client.get("/me/super-owner-progress")).raise_for_status().json()

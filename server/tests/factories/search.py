from uuid import uuid4

from sqlalchemy import insert

from roadstead.listings.public_grid import snap_to_grid
from roadstead.models.listing import Listing
from tests.factories.listings import MIAMI, create_listing

SPLIT = {"lat": 43.5089, "lng": 16.4392}
MIAMI_BOUNDS = "-80.4,25.5,-80.0,26.1"


async def create_listings(server, owner, overrides_list):
    """Insert one live listing for each dict of column values, in one statement. Return the ids."""
    template = await create_listing(server, owner, state="draft")
    stored_columns = [column for column in Listing.__table__.c if column.computed is None]
    values = {column.name: getattr(template, column.name) for column in stored_columns}
    rows = [values | {"id": uuid4(), "state": "live"} | overrides for overrides in overrides_list]
    for row in rows:
        row["public_lat"], row["public_lng"] = snap_to_grid(row["lat"], row["lng"])
    async with server.runtime.begin() as context:
        await context.session.execute(insert(Listing), rows)
    return [str(row["id"]) for row in rows]


async def search(user, place=MIAMI, **parameters):
    response = await user.client.get("/listings", params={**place, **parameters})
    return response.raise_for_status().json()


async def search_titles(user, place=MIAMI, **parameters):
    return [card["title"] for card in (await search(user, place, **parameters))["items"]]


async def search_all_pages(user, place=MIAMI, **parameters):
    page = await search(user, place, **parameters)
    cards = page["items"]
    while page["nextCursor"]:
        page = await search(user, place, **parameters, cursor=page["nextCursor"])
        cards += page["items"]
    return cards

from uuid import UUID

from roadstead.listings.public_grid import snap_to_grid
from roadstead.models.listing import Listing, ListingKind, ListingState, Transmission
from roadstead.models.unavailability import Unavailability, UnavailabilityReason
from roadstead.places.time_zones import find_time_zone
from tests.factories.images import create_images

MIAMI = {"lat": 25.7743, "lng": -80.1937}
VEHICLE_VALUES = {"title": "Aldren Meridian sedan", "transmission": Transmission.AUTO}
BOAT_VALUES = {"title": "Reef 24 centre console", "length_ft": 24.0, "needs_skipper": False}


async def create_listing(server, owner, **overrides):
    """Insert a live vehicle in Miami at 50.00 USD a day. `overrides` are column values."""
    point = {name: overrides.get(name, value) for name, value in MIAMI.items()}
    public_lat, public_lng = snap_to_grid(**point)
    is_boat = overrides.get("kind") == ListingKind.BOAT
    values = {
        **point,
        **(BOAT_VALUES if is_boat else VEHICLE_VALUES),
        "state": ListingState.LIVE,
        "description": "Clean and well kept.",
        "make": "Aldren",
        "model": "Meridian",
        "year": 2023,
        "seats": 5,
        "photo_ids": [UUID(photo_id) for photo_id in await create_images(server, owner, "listing")],
        "daily_price": 5000,
        "deposit_amount": 20000,
        "currency": "USD",
        "rules": "No smoking.",
        "address_text": "100 Biscayne Boulevard, Miami",
        "place_label": "Miami, Florida",
        "public_lat": public_lat,
        "public_lng": public_lng,
        "time_zone": find_time_zone(point["lat"], point["lng"]),
    }
    async with server.runtime.begin() as context:
        times = {"created_at": context.now, "submitted_at": context.now}
        listing = Listing(owner_id=owner.id, **(values | times | overrides))
        context.session.add(listing)
        await context.session.flush()
        # Turns string overrides, such as kind="boat", into enum members.
        await context.session.refresh(listing)
    return listing


async def block_dates(server, listing, start_date, end_date, **overrides):
    async with server.runtime.begin() as context:
        context.session.add(
            Unavailability(
                listing_id=listing.id,
                start_date=start_date,
                end_date=end_date,
                reason=UnavailabilityReason.OWNER_BLOCK,
                **overrides,
            )
        )


async def build_listing_body(server, owner, **overrides):
    """Return the JSON of a complete vehicle for POST /listings."""
    return {
        **MIAMI,
        "kind": "vehicle",
        "title": "Aldren Meridian sedan",
        "description": "Clean and well kept.",
        "make": "Aldren",
        "model": "Meridian",
        "year": 2023,
        "seats": 5,
        "transmission": "auto",
        "photoIds": await create_images(server, owner, "listing"),
        "addressText": "100 Biscayne Boulevard, Miami",
        "dailyPrice": 5000,
        **overrides,
    }


async def create_draft(server, owner, **overrides):
    """Create a complete draft through the API, and return its JSON."""
    body = await build_listing_body(server, owner, **overrides)
    response = await owner.client.post("/listings", json=body)
    return response.raise_for_status().json()

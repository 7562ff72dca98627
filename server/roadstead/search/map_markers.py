"""One marker for each tile that holds a match. A tile costs the same however many it holds."""

from functools import cache

from asyncpg import Record
from sqlalchemy import Boolean, Double, Text, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from roadstead.auth.read_context import ReadContext
from roadstead.core.direct_pool import CompiledStatement
from roadstead.core.sql import inline_constant
from roadstead.listings.public_grid import COORDINATE_DECIMALS
from roadstead.models.listing import Listing
from roadstead.models.search_indexes import MAP_POINT
from roadstead.search.filters import (
    MATCHES_PRICE,
    build_filter_parameters,
    build_match_predicate,
    find_currency,
    get_center,
    get_trip_dates,
)
from roadstead.search.map_tiles import Tile, get_bounds_center, list_tiles, parse_bounds
from roadstead.search.schemas import MapBounds, MapCluster, MapMarkers, MapParameters, MapPin

MAX_CLUSTER_COUNT = 50
EDGES = ("west", "south", "east", "north")

SELECT_PINS = select(
    Listing.id.label("listing_id"),
    Listing.public_lat.label("lat"),
    Listing.public_lng.label("lng"),
    Listing.kind,
    Listing.daily_price,
    Listing.currency,
)


@cache
def select_tile_matches(has_dates: bool) -> CompiledStatement:
    """Select each tile's number, the count, centre and extent of its matches, and one of them."""
    tiles = (
        func.unnest(*(bindparam(edge, type_=ARRAY(Double)) for edge in EDGES))
        .table_valued(*EDGES, with_ordinality="number")
        .render_derived()
    )
    box = func.box(func.point(tiles.c.west, tiles.c.south), func.point(tiles.c.east, tiles.c.north))
    matches = (
        SELECT_PINS.where(
            MAP_POINT.op("<@", return_type=Boolean)(box),
            Listing.public_lng < tiles.c.east,
            Listing.public_lat < tiles.c.north,
            MATCHES_PRICE,
            build_match_predicate(has_dates),
        )
        .limit(inline_constant(MAX_CLUSTER_COUNT + 1))
        .lateral()
    )
    # In a tile with one match, each aggregate of a column is that match's value.
    return CompiledStatement(
        select(
            tiles.c.number,
            func.count().label("match_count"),
            func.avg(matches.c.lat).label("lat"),
            func.avg(matches.c.lng).label("lng"),
            func.min(matches.c.lng).label("west"),
            func.min(matches.c.lat).label("south"),
            func.max(matches.c.lng).label("east"),
            func.max(matches.c.lat).label("north"),
            func.min(matches.c.listing_id.cast(Text)).label("listing_id"),
            func.min(matches.c.kind).label("kind"),
            func.min(matches.c.daily_price).label("daily_price"),
            func.min(matches.c.currency).label("currency"),
        )
        .select_from(tiles)
        .join(matches, true())
        .group_by(tiles.c.number)
        .order_by(tiles.c.number)
    )


def build_cluster(tile: Tile, row: Record) -> MapCluster:
    has_more = row["match_count"] > MAX_CLUSTER_COUNT
    # The matches that were not read may lie anywhere in the tile.
    bounds = MapBounds.model_validate(tile if has_more else dict(row))
    is_in_one_point = row["west"] == row["east"] and row["south"] == row["north"]
    return MapCluster(
        id=f"{tile.west},{tile.south},{tile.east},{tile.north}",
        lat=round(row["lat"], COORDINATE_DECIMALS),
        lng=round(row["lng"], COORDINATE_DECIMALS),
        count=min(row["match_count"], MAX_CLUSTER_COUNT),
        has_more=has_more,
        bounds=bounds,
        is_single_point=is_in_one_point and (not has_more or tile.holds_one_public_point),
    )


async def find_map_markers(context: ReadContext, search: MapParameters) -> MapMarkers:
    bounds = parse_bounds(search.bounds)
    tiles = list_tiles(bounds)
    center = get_center(search) or get_bounds_center(bounds)
    currency = await find_currency(context, center) if search.has_price_range else None
    parameters = build_filter_parameters(context, search, currency)
    parameters |= {edge: [getattr(tile, edge) for tile in tiles] for edge in EDGES}

    statement = select_tile_matches(has_dates=get_trip_dates(search) is not None)
    rows = await context.pool.fetch_all(statement, parameters)
    return MapMarkers(
        pins=[MapPin.model_validate(dict(row)) for row in rows if row["match_count"] == 1],
        clusters=[
            build_cluster(tiles[row["number"] - 1], row) for row in rows if row["match_count"] > 1
        ],
    )

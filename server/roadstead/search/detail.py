from uuid import UUID

from asyncpg import Record

from roadstead.auth.read_context import ReadContext
from roadstead.core.direct_pool import CompiledStatement
from roadstead.core.ratings import calculate_average_rating
from roadstead.images.service import build_optional_image_url
from roadstead.listings.service import build_not_found_error
from roadstead.models.listing import Listing
from roadstead.models.user import User, get_first_name
from roadstead.search.cards import SELECT_FACTS, collect_facts
from roadstead.search.schemas import ListingDetail
from roadstead.search.visibility import IS_REQUESTED_AND_VIEWABLE
from roadstead.users.schemas import PublicUser

# A little over half the diagonal of a cell of the public grid.
AREA_RADIUS_METERS = 750

SELECT_DETAIL = CompiledStatement(
    SELECT_FACTS.add_columns(
        Listing.owner_id,
        Listing.created_at,
        Listing.state,
        Listing.description,
        Listing.make,
        Listing.model,
        Listing.year,
        Listing.rules,
        Listing.deposit_amount,
        Listing.handover_time,
        Listing.time_zone,
        Listing.minimum_days,
        Listing.advance_notice_hours,
        Listing.trip_count,
        User.full_name,
        User.closed_at,
        User.avatar_image_id,
        User.owner_rating_sum,
        User.owner_rating_count,
        User.owner_trip_count,
        User.licence_status,
        User.answer_rate,
    ).where(IS_REQUESTED_AND_VIEWABLE)
)


def build_owner(row: Record) -> PublicUser:
    return PublicUser(
        id=row["owner_id"],
        first_name=get_first_name(row["full_name"], row["closed_at"]),
        avatar_url=build_optional_image_url(row["avatar_image_id"]),
        rating_avg=calculate_average_rating(row["owner_rating_sum"], row["owner_rating_count"]),
        rating_count=row["owner_rating_count"],
        trip_count=row["owner_trip_count"],
        licence_status=row["licence_status"],
        super_owner=row["super_owner"],
        answer_rate=row["answer_rate"],
    )


async def get_listing_detail(context: ReadContext, listing_id: UUID) -> ListingDetail:
    parameters = {"listing_id": listing_id, "viewer_id": context.viewer_id, "now": context.now}
    row = await context.pool.fetch_first(SELECT_DETAIL, parameters)
    if row is None:
        raise build_not_found_error()
    return ListingDetail.model_validate(
        {
            **collect_facts(row),
            "is_own": row["owner_id"] == context.viewer_id,
            "area_radius_meters": AREA_RADIUS_METERS,
            "owner": build_owner(row),
        }
    )

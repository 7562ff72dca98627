from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from roadstead.auth.dependencies import CurrentUser, SessionUser
from roadstead.bookings.access import get_booking_for_party
from roadstead.bookings.schemas import BookingDetail
from roadstead.bookings.views import build_booking_detail
from roadstead.core.context import RequestContext
from roadstead.handovers.comparison import build_handover_comparison
from roadstead.handovers.damage_records import (
    get_trip_record_image,
    list_listing_records,
    set_record_repaired,
)
from roadstead.handovers.lookup import look_up_local_time
from roadstead.handovers.schemas import (
    BookingLookupParameters,
    BookingLookupResult,
    DamageRecordPage,
    DamageRecordParameters,
    DamageRecordUpdate,
    HandoverComparison,
    HandoverInput,
    HandoverPhotosInput,
    ListingDamageRecord,
)
from roadstead.handovers.service import check_in_booking, check_out_booking, extend_handover
from roadstead.images.service import build_image_response
from roadstead.images.storage import ImageSize
from roadstead.models.inspection import InspectionStage

router = APIRouter(tags=["Handovers"])


@router.post("/bookings/{booking_id}/check-in")
async def check_in(
    context: RequestContext, user: SessionUser, booking_id: UUID, body: HandoverInput
) -> BookingDetail:
    booking = await check_in_booking(context, user, booking_id, body)
    return await build_booking_detail(context, booking, user.id)


@router.post("/bookings/{booking_id}/check-out")
async def check_out(
    context: RequestContext, user: SessionUser, booking_id: UUID, body: HandoverInput
) -> BookingDetail:
    booking = await check_out_booking(context, user, booking_id, body)
    return await build_booking_detail(context, booking, user.id)


@router.get("/bookings/{booking_id}/handovers")
async def get_handovers(
    context: RequestContext, user: SessionUser, booking_id: UUID
) -> HandoverComparison:
    booking = await get_booking_for_party(context, user.id, booking_id)
    return await build_handover_comparison(context, booking)


@router.post("/bookings/{booking_id}/handovers/{stage}/photos")
async def add_handover_photos(
    context: RequestContext,
    user: SessionUser,
    booking_id: UUID,
    stage: InspectionStage,
    body: HandoverPhotosInput,
) -> HandoverComparison:
    booking = await extend_handover(context, user, booking_id, stage, body)
    return await build_handover_comparison(context, booking)


@router.get(
    "/bookings/{booking_id}/damage-records/{record_id}/photo",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_damage_photo(
    context: RequestContext,
    user: SessionUser,
    booking_id: UUID,
    record_id: UUID,
    size: ImageSize = ImageSize.FULL,
) -> FileResponse:
    booking = await get_booking_for_party(context, user.id, booking_id)
    image = await get_trip_record_image(context, booking, record_id)
    return build_image_response(context, image, size)


@router.get("/listings/{listing_id}/damage-records")
async def list_damage_records(
    context: RequestContext,
    user: CurrentUser,
    listing_id: UUID,
    parameters: Annotated[DamageRecordParameters, Query()],
) -> DamageRecordPage:
    return await list_listing_records(context, user, listing_id, parameters)


@router.patch("/listings/{listing_id}/damage-records/{record_id}")
async def update_damage_record(
    context: RequestContext,
    user: CurrentUser,
    listing_id: UUID,
    record_id: UUID,
    body: DamageRecordUpdate,
) -> ListingDamageRecord:
    return await set_record_repaired(
        context, user, listing_id, record_id, is_repaired=body.is_repaired
    )


@router.get("/listings/{listing_id}/booking-at-time")
async def get_booking_at_time(
    context: RequestContext,
    user: CurrentUser,
    listing_id: UUID,
    parameters: Annotated[BookingLookupParameters, Query()],
) -> BookingLookupResult:
    return await look_up_local_time(context, user, listing_id, parameters)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from pydantic import AwareDatetime
from sqlalchemy import select

from roadstead.admin.audit import list_recent_actions, record_action
from roadstead.admin.records import ReasonField, get_record
from roadstead.admin.rendering import redirect_to, render_page
from roadstead.admin.search import SearchQuery, match_listings
from roadstead.admin.security import CurrentAdmin, require_not_own_case
from roadstead.core.context import Context, RequestContext
from roadstead.core.pagination import fetch_page_by_time
from roadstead.listings import moderation
from roadstead.models.audit import AuditAction, AuditSubject
from roadstead.models.listing import Listing
from roadstead.models.user import User

router = APIRouter(prefix="/listings")


async def record_decision(
    context: Context, admin: User, listing_id: UUID, action: AuditAction, reason: str = ""
) -> None:
    """Refuse the listing's owner, and log the decision of anybody else."""
    listing = await get_record(context, Listing, listing_id)
    require_not_own_case(admin, listing.owner_id)
    record_action(context, admin, action, AuditSubject.LISTING, listing_id, reason)


@router.get("")
async def show_listings(request: Request, context: RequestContext, search: SearchQuery) -> Response:
    statement = (
        select(Listing, User)
        .join(User, User.id == Listing.owner_id)
        .where(await match_listings(context, search.query))
    )
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, Listing.created_at, Listing.id, search
    )
    return render_page(
        request, "listings.html", rows=rows, query=search.query, next_cursor=next_cursor
    )


@router.get("/{listing_id}")
async def show_listing(
    request: Request, context: RequestContext, admin: CurrentAdmin, listing_id: UUID
) -> Response:
    listing = await get_record(context, Listing, listing_id)
    return render_page(
        request,
        "listing.html",
        listing=listing,
        owner=await get_record(context, User, listing.owner_id),
        is_own_case=admin.id == listing.owner_id,
        audit_rows=await list_recent_actions(context, listing_id),
    )


@router.post("/{listing_id}/approve")
async def approve_listing(
    context: RequestContext,
    admin: CurrentAdmin,
    listing_id: UUID,
    submitted_at: Annotated[AwareDatetime | None, Form()] = None,
) -> Response:
    await record_decision(context, admin, listing_id, AuditAction.LISTING_APPROVED)
    await moderation.approve_listing(context, listing_id, submitted_at)
    return redirect_to("/queues/listings", AuditAction.LISTING_APPROVED)


@router.post("/{listing_id}/reject")
async def reject_listing(
    context: RequestContext, admin: CurrentAdmin, listing_id: UUID, reason: ReasonField
) -> Response:
    await record_decision(context, admin, listing_id, AuditAction.LISTING_REJECTED, reason)
    await moderation.reject_listing(context, listing_id, reason)
    return redirect_to("/queues/listings", AuditAction.LISTING_REJECTED)


@router.post("/{listing_id}/unlist")
async def unlist_listing(
    context: RequestContext, admin: CurrentAdmin, listing_id: UUID, reason: ReasonField
) -> Response:
    await record_decision(context, admin, listing_id, AuditAction.LISTING_UNLISTED, reason)
    await moderation.unlist_listing(context, listing_id, reason)
    return redirect_to(f"/listings/{listing_id}", AuditAction.LISTING_UNLISTED)

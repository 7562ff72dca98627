"""The home page and the queues' lists."""

from fastapi import APIRouter, Request, Response

from roadstead.admin.audit import list_recent_actions
from roadstead.admin.queue_definitions import QUEUES
from roadstead.admin.queues import fetch_queue_page, summarize_queue
from roadstead.admin.rendering import render_page
from roadstead.core.context import RequestContext
from roadstead.core.errors import NotFoundError
from roadstead.core.pagination import PageQuery

router = APIRouter()


@router.get("/")
async def show_home(request: Request, context: RequestContext) -> Response:
    summaries = [await summarize_queue(context, queue) for queue in QUEUES]
    audit_rows = await list_recent_actions(context)
    return render_page(request, "home.html", summaries=summaries, audit_rows=audit_rows)


@router.get("/queues/{name}")
async def show_queue(
    request: Request, context: RequestContext, name: str, page: PageQuery
) -> Response:
    queue = next((queue for queue in QUEUES if queue.name == name), None)
    if queue is None:
        raise NotFoundError("queue_not_found", "There is no such queue.")
    items, next_cursor = await fetch_queue_page(context, queue, page)
    return render_page(request, "queue.html", queue=queue, items=items, next_cursor=next_cursor)

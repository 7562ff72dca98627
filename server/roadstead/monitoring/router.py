import secrets
from typing import Literal

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST, Gauge, generate_latest
from sqlalchemy import func, select

from roadstead.auth.dependencies import BearerCredentials
from roadstead.core.context import RequestContext
from roadstead.core.errors import NotFoundError
from roadstead.core.schemas import ApiModel
from roadstead.models.outbox import OutboxTask

router = APIRouter(tags=["Health"])

FAILED_TASKS = Gauge("roadstead_failed_outbox_tasks", "Outbox tasks that wait for a retry.")


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    """Answer while the process runs."""
    return Health(status="ok")


@router.get("/ready")
async def get_readiness(context: RequestContext) -> Health:
    """Answer 503 while the database is unreachable."""
    await context.session.execute(select(1))
    return Health(status="ok")


@router.get("/metrics", include_in_schema=False)
async def get_metrics(context: RequestContext, credentials: BearerCredentials) -> Response:
    expected_token = context.settings.metrics_token
    if not (
        expected_token
        and credentials
        and secrets.compare_digest(
            credentials.credentials.encode(), expected_token.get_secret_value().encode()
        )
    ):
        raise NotFoundError("not_found", "Not Found")
    failed_count = await context.session.scalar(
        select(func.count()).where(OutboxTask.attempt_count > 0)
    )
    FAILED_TASKS.set(failed_count or 0)
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)

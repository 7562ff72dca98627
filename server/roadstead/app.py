"""Registers every feature's routes, outbox handlers and jobs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute

from roadstead.admin.application import mount_back_office
from roadstead.auth import jobs as auth_jobs
from roadstead.auth.router import router as auth_router
from roadstead.bookings import jobs as bookings_jobs
from roadstead.bookings import tasks as bookings_tasks
from roadstead.bookings.router import router as bookings_router
from roadstead.calendars import jobs as calendars_jobs
from roadstead.calendars.router import router as calendars_router
from roadstead.chat import jobs as chat_jobs
from roadstead.chat.history import load_message_frames
from roadstead.chat.router import router as chat_router
from roadstead.core.adapters import Adapters
from roadstead.core.body_limit import BodyLimitMiddleware
from roadstead.core.context import Runtime
from roadstead.core.error_responses import ErrorResponse, register_error_handlers
from roadstead.core.settings import Settings
from roadstead.disputes import jobs as disputes_jobs
from roadstead.disputes.router import router as disputes_router
from roadstead.earnings import jobs as earnings_jobs
from roadstead.earnings import tasks as earnings_tasks
from roadstead.earnings.router import router as earnings_router
from roadstead.handovers.router import router as handovers_router
from roadstead.images import jobs as images_jobs
from roadstead.images import tasks as images_tasks
from roadstead.images.router import router as images_router
from roadstead.jobs.runner import run_job
from roadstead.jobs.scheduler import schedule_jobs
from roadstead.listings.router import router as listings_router
from roadstead.monitoring.middleware import MonitoringMiddleware
from roadstead.monitoring.router import router as monitoring_router
from roadstead.notifications import tasks as notifications_tasks
from roadstead.notifications.router import router as notifications_router
from roadstead.outbox import runner as outbox_runner
from roadstead.payments import tasks as payments_tasks
from roadstead.places.router import router as places_router
from roadstead.privacy import jobs as privacy_jobs
from roadstead.privacy.router import router as privacy_router
from roadstead.realtime.hub import SocketHub
from roadstead.realtime.listener import listen_for_events
from roadstead.reviews import jobs as reviews_jobs
from roadstead.reviews.router import router as reviews_router
from roadstead.search import jobs as search_jobs
from roadstead.search.router import router as search_router
from roadstead.super_owner import jobs as super_owner_jobs
from roadstead.super_owner import tasks as super_owner_tasks
from roadstead.super_owner.router import router as super_owner_router
from roadstead.users.router import router as users_router

ROUTERS = [
    monitoring_router,
    auth_router,
    users_router,
    images_router,
    notifications_router,
    places_router,
    search_router,
    listings_router,
    bookings_router,
    calendars_router,
    handovers_router,
    reviews_router,
    disputes_router,
    earnings_router,
    super_owner_router,
    chat_router,
    privacy_router,
]
OUTBOX_HANDLERS = [
    *images_tasks.OUTBOX_HANDLERS,
    *notifications_tasks.OUTBOX_HANDLERS,
    *payments_tasks.OUTBOX_HANDLERS,
    *earnings_tasks.OUTBOX_HANDLERS,
    *bookings_tasks.OUTBOX_HANDLERS,
    *super_owner_tasks.OUTBOX_HANDLERS,
]
JOBS = [
    *auth_jobs.JOBS,
    *bookings_jobs.JOBS,
    *disputes_jobs.JOBS,
    *reviews_jobs.JOBS,
    *earnings_jobs.JOBS,
    *super_owner_jobs.JOBS,
    *calendars_jobs.JOBS,
    *search_jobs.JOBS,
    *chat_jobs.JOBS,
    *privacy_jobs.JOBS,
    *images_jobs.JOBS,
    *outbox_runner.JOBS,
]


def create_runtime(settings: Settings, adapters: Adapters) -> Runtime:
    return Runtime(settings, adapters, {handler.name: handler.run for handler in OUTBOX_HANDLERS})


async def run_due_jobs(runtime: Runtime) -> None:
    """Run every due job to its end, in the order of `JOBS`."""
    for job in JOBS:
        await run_job(runtime, job, wait=True)


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    async with listen_for_events(app.state.socket_hub), schedule_jobs(runtime, JOBS):
        yield
    await runtime.close()


def get_operation_id(route: APIRoute) -> str:
    return route.name


def build_api() -> FastAPI:
    """Build the routes alone, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Roadstead",
        version="1.1.0",
        lifespan=run_background_services,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "An error."}},
        # The documentation pages load scripts from a third party's host.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    mount_back_office(app)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(MonitoringMiddleware)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = build_api()
    app.state.runtime = create_runtime(settings, adapters)
    app.state.socket_hub = SocketHub(app.state.runtime, load_message_frames)
    return app

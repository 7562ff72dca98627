from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from roadstead.admin.errors import register_error_pages
from roadstead.admin.rendering import redirect_to
from roadstead.admin.routes import (
    audit_log,
    bookings,
    deletions,
    disputes,
    images,
    licences,
    listings,
    overview,
    payments,
    payouts,
    reports,
    sign_in,
    super_owners,
    users,
)
from roadstead.admin.security import (
    BASE_PATH,
    SecurityHeadersMiddleware,
    get_admin_session,
    verify_csrf_token,
)

SIGNED_IN_ROUTERS = [
    overview.router,
    users.router,
    licences.router,
    listings.router,
    bookings.router,
    disputes.router,
    payments.router,
    payouts.router,
    super_owners.router,
    reports.router,
    deletions.router,
    audit_log.router,
    images.router,
]


def mount_back_office(app: FastAPI) -> None:
    """Mount a separate application, so that its errors are pages and it stays out of OpenAPI."""
    back_office = FastAPI(openapi_url=None, dependencies=[Depends(verify_csrf_token)])
    back_office.state = app.state
    back_office.include_router(sign_in.router)
    for router in SIGNED_IN_ROUTERS:
        back_office.include_router(router, dependencies=[Depends(get_admin_session)])
    back_office.mount("/static", StaticFiles(packages=[("roadstead.admin", "static")]))
    register_error_pages(back_office)
    app.add_route(BASE_PATH, lambda _request: redirect_to("/"), include_in_schema=False)
    app.mount(BASE_PATH, SecurityHeadersMiddleware(back_office))

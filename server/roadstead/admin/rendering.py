from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from roadstead.admin import labels
from roadstead.admin.queue_definitions import QUEUES
from roadstead.admin.records import MAX_REASON_LENGTH
from roadstead.admin.security import BASE_PATH, build_csrf_token, get_cookie
from roadstead.core.context import get_runtime
from roadstead.core.dates import format_date
from roadstead.core.money import format_money
from roadstead.core.schemas import MAX_TEXT_LENGTH
from roadstead.models.audit import AuditAction

environment = Environment(
    loader=PackageLoader("roadstead.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    auto_reload=False,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(
    label=labels.get_label,
    tone=labels.get_tone,
    date=format_date,
    instant=labels.format_instant,
    age=labels.format_age,
    round_down=labels.round_down,
    money=format_money,
)
environment.globals.update(
    queues=QUEUES, max_reason_length=MAX_REASON_LENGTH, max_text_length=MAX_TEXT_LENGTH
)

ACTIONS_BY_VALUE = {action.value: action for action in AuditAction}


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **values: object
) -> HTMLResponse:
    shared_values = {
        "request": request,
        "now": get_runtime(request).adapters.clock.get_current_time(),
        "csrf_token": build_csrf_token(request, get_cookie(request)),
        "admin_email": getattr(request.state, "admin_email", None),
        "completed_action": ACTIONS_BY_VALUE.get(request.query_params.get("done", "")),
    }
    html = environment.get_template(template_name).render(shared_values | values)
    return HTMLResponse(html, status_code)


def redirect_to(path: str, completed_action: AuditAction | None = None) -> RedirectResponse:
    """Redirect to `path` under /admin. The page then confirms `completed_action`."""
    query = f"?done={completed_action}" if completed_action else ""
    return RedirectResponse(f"{BASE_PATH}{path}{query}", 303)

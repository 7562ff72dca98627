"""Shows each error as a page, where the API would answer with JSON."""

from urllib.parse import urlsplit

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from roadstead.admin.labels import get_label
from roadstead.admin.rendering import redirect_to, render_page
from roadstead.admin.security import BASE_PATH
from roadstead.core.error_responses import convert_validation_error
from roadstead.core.errors import ApiError, UnauthorizedError

NOT_FOUND_MESSAGE = "There is no page at this address."


def get_return_path(request: Request) -> str:
    """Return the back-office page that held a refused form, or else the home page."""
    referrer_path = urlsplit(request.headers.get("referer", "")).path
    is_refused_form = request.method == "POST" and referrer_path.startswith(f"{BASE_PATH}/")
    return referrer_path if is_refused_form else f"{BASE_PATH}/"


def render_error(request: Request, status_code: int, message: str) -> Response:
    return render_page(
        request,
        "error.html",
        status_code=status_code,
        title="Not found" if status_code == 404 else "That didn’t work",
        message=message,
        return_path=get_return_path(request),
    )


def register_error_pages(app: FastAPI) -> None:
    @app.exception_handler(UnauthorizedError)
    async def redirect_to_sign_in(_request: Request, _error: UnauthorizedError) -> Response:
        return redirect_to("/sign-in")

    @app.exception_handler(ApiError)
    async def show_api_error(request: Request, error: ApiError) -> Response:
        return render_error(request, error.status_code, error.message)

    @app.exception_handler(RequestValidationError)
    async def show_validation_error(request: Request, error: RequestValidationError) -> Response:
        if any(detail["loc"][0] == "path" for detail in error.errors()):
            return render_error(request, 404, NOT_FOUND_MESSAGE)
        fields = convert_validation_error(error).fields or {}
        message = " ".join(f"{get_label(name)}: {problem}" for name, problem in fields.items())
        return render_error(request, 422, message)

    @app.exception_handler(HTTPException)
    async def show_http_error(request: Request, error: HTTPException) -> Response:
        message = NOT_FOUND_MESSAGE if error.status_code in (404, 405) else error.detail
        return render_error(request, error.status_code, message)

    # The framework raises the exception again after this response, and the outer app logs it.
    @app.exception_handler(Exception)
    async def show_unexpected_error(request: Request, _error: Exception) -> Response:
        return render_error(request, 500, "Something went wrong on our side. Try again.")

"""A stand-in for the internet. It opens no socket."""

import httpx
from fastapi import APIRouter

from roadstead.core.context import RequestContext
from roadstead.core.schemas import ApiModel

# Any address that counts as public will do, since nothing connects to it.
PUBLIC_ADDRESS = "93.184.215.14"

router = APIRouter(prefix="/dev", include_in_schema=False)


class WebPage(ApiModel):
    url: str
    body: str = ""
    status: int = 200
    location: str | None = None


class StandInNetwork:
    """Answers with the pages given to `publish`, and with 404 for any other URL."""

    def __init__(self) -> None:
        self.pages: dict[str, WebPage] = {}
        self.host_addresses: dict[str, list[str]] = {}
        self.requests: list[httpx.Request] = []

    def publish(self, page: WebPage) -> None:
        self.pages[page.url] = page

    async def resolve_host(self, host: str) -> list[str]:
        return self.host_addresses.get(host, [PUBLIC_ADDRESS])

    def create_transport(self) -> httpx.AsyncBaseTransport:
        return httpx.MockTransport(self.handle_request)

    async def handle_request(self, request: httpx.Request) -> httpx.Response:
        self.requests.append(request)
        url = f"https://{request.headers['Host']}{request.url.raw_path.decode()}"
        page = self.pages.get(url, WebPage(url=url, status=404))
        headers = {"Location": page.location} if page.location else {}
        return httpx.Response(page.status, text=page.body, headers=headers)


@router.put("/web-pages", status_code=204)
async def publish_web_page(context: RequestContext, body: WebPage) -> None:
    assert isinstance(context.adapters.network, StandInNetwork)
    context.adapters.network.publish(body)

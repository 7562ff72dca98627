import html
import re
from dataclasses import dataclass
from uuid import UUID

from httpx import AsyncClient
from sqlalchemy import select

from roadstead.admin.security import COOKIE_NAME
from roadstead.auth.sessions import ADMIN_SESSION, create_session
from roadstead.models.audit import AuditEntry
from roadstead.models.user import User
from tests.factories.users import create_user


def extract_text(response):
    """Return the words of a page's main content, separated by single spaces."""
    content = response.text.partition("<main")[2].partition(">")[2]
    return " ".join(html.unescape(re.sub(r"<[^>]*>", " ", content)).split())


def extract_field(response, name):
    return html.unescape(re.search(rf'name="{name}" value="([^"]*)"', response.text)[1])


@dataclass
class BackOfficeClient:
    """A browser on the back office. Paths are relative to /admin."""

    client: AsyncClient
    id: UUID | None = None

    async def get(self, path, **parameters):
        return await self.client.get(f"/admin{path}", params=parameters or None)

    async def read_page(self, path, **parameters):
        return extract_text((await self.get(path, **parameters)).raise_for_status())

    async def submit(self, path, **fields):
        """Post a form with a valid CSRF token, and follow the redirect."""
        fields["csrf_token"] = extract_field(await self.get("/sign-in"), "csrf_token")
        return await self.client.post(f"/admin{path}", data=fields, follow_redirects=True)


async def sign_in_admin(server, user=None):
    """Sign `user`, by default a new one, in as an administrator at the clock's current time."""
    user = user or await create_user(server, full_name="Ada Admin", licences=())
    async with server.runtime.begin() as context:
        row = await context.session.get_one(User, user.id)
        row.is_admin = True
        token = await create_session(context, row, ADMIN_SESSION)
    client = server.create_client()
    client.cookies.set(COOKIE_NAME, token, domain="testserver.local", path="/admin")
    return BackOfficeClient(client, user.id)


async def list_audit_entries(server):
    entries = await server.fetch_all(select(AuditEntry).order_by(AuditEntry.created_at))
    return [(entry.action, entry.subject_id, entry.detail) for entry in entries]

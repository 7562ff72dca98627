from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID, uuid4

from httpx import AsyncClient
from sqlalchemy import update

from roadstead.auth.sessions import APP_SESSION, SessionKind, create_session
from roadstead.models.user import LicenceKind, User
from roadstead.users.licences import submit_licence
from tests.factories.images import create_image

# Tests move the clock by more than the 90 days of a real session.
LONG_SESSION = SessionKind(APP_SESSION.audience, timedelta(days=3650))


@dataclass
class SignedInUser:
    id: UUID
    email: str | None
    token: str
    client: AsyncClient


async def create_user(server, *, licences=(LicenceKind.DRIVING,), **columns):
    """Create a signed-in user with a complete profile. `columns` override the User row."""
    user_id = uuid4()
    defaults = {
        "email": f"user-{user_id.hex[:8]}@example.com",
        "full_name": "Alex Morgan",
        "phone": "+13055550100",
        "birth_date": date(1990, 5, 17),
    }
    async with server.runtime.begin() as context:
        user = User(id=user_id, **{"created_at": context.now, **defaults, **columns})
        context.session.add(user)
        await context.session.flush()
        token = await create_session(context, user, LONG_SESSION)
    for kind in licences:
        image_id = await create_image(server, user, "licence")
        async with server.runtime.begin() as context:
            stored_user = await context.session.get_one(User, user_id)
            await submit_licence(context, stored_user, LicenceKind(kind), UUID(image_id))
    return SignedInUser(user_id, user.email, token, server.create_client(token))


async def suspend_user(server, user):
    suspension = update(User).values(suspended_at=server.clock.get_current_time())
    await server.execute(suspension.where(User.id == user.id))


async def close_account(server, user):
    (await user.client.post("/me/deletion")).raise_for_status()
    await server.advance_clock(days=30)

from sqlalchemy import select

from roadstead.cli import create_admin
from roadstead.models.user import User
from tests.factories.users import create_user


async def run_create_admin(server, email):
    async with server.runtime.begin() as context:
        await create_admin(context.session, email)


async def test_create_admin_makes_an_account(server):
    await run_create_admin(server, "staff@example.com")

    assert await server.fetch_all(select(User.email).where(User.is_admin)) == ["staff@example.com"]


async def test_create_admin_promotes_an_existing_account(server):
    user = await create_user(server)

    await run_create_admin(server, user.email)

    assert await server.fetch_all(select(User.id).where(User.is_admin)) == [user.id]

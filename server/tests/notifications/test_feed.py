from datetime import timedelta

from tests.factories.notifications import notify_user
from tests.factories.users import create_user


async def create_user_with_notifications(server, *titles):
    user = await create_user(server)
    for title in titles:
        await notify_user(server, user, title)
        server.clock.advance(timedelta(minutes=1))
    return user


async def get_page(user, **params):
    return (await user.client.get("/notifications", params=params)).json()


async def count_unread(user):
    return (await user.client.get("/notifications/unread-count")).json()["count"]


async def test_pages_run_from_newest_to_oldest(server):
    user = await create_user_with_notifications(server, "first", "second", "third")

    first_page = await get_page(user, limit=2)
    last_page = await get_page(user, limit=2, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"] + last_page["items"]] == [
        "third",
        "second",
        "first",
    ]
    assert last_page["nextCursor"] is None


async def test_forged_cursor_is_refused(server):
    assert (await get_page(await create_user(server), cursor="förged"))["code"] == "invalid_cursor"


async def test_one_notification_can_be_marked_read(server):
    user = await create_user_with_notifications(server, "first", "second")
    notification_id = (await get_page(user))["items"][0]["id"]

    await user.client.post("/notifications/read", json={"notificationId": notification_id})

    assert await count_unread(user) == 1


async def test_marking_all_read_affects_only_the_caller(server):
    user = await create_user_with_notifications(server, "first", "second")
    other = await create_user_with_notifications(server, "first")

    await user.client.post("/notifications/read", json={})

    assert (await count_unread(user), await count_unread(other)) == (0, 1)

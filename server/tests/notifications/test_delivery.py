import pytest
from sqlalchemy import select

from roadstead.models.notification import NotificationCategory
from roadstead.models.outbox import OutboxTask
from roadstead.notifications.service import NotificationContent, create_notification
from tests.factories.notifications import notify_user
from tests.factories.users import create_user


async def test_mail_links_to_the_screen(server):
    user = await create_user(server)
    await notify_user(server, user)
    url = server.mail.list_messages(user.email)[0].body.split()[-1]

    response = await server.client.get(url)

    assert response.headers["Location"] == "roadstead://trips/42"


async def test_push_carries_the_app_link(server):
    await notify_user(server, await create_user(server, push_token="device-1"))

    assert [push.link for push in server.mail.list_messages("device-1")] == ["roadstead://trips/42"]


async def test_markup_in_a_title_stays_text_in_mail(server):
    user = await create_user(server)

    await notify_user(server, user, title="<b>{{ 7 * 7 }}</b>")

    assert "&lt;b&gt;{{ 7 * 7 }}&lt;/b&gt;" in server.mail.list_messages(user.email)[0].html


@pytest.mark.parametrize(
    ("category", "choice", "expected_channels"),
    [
        ("bookings", {"email": False, "push": True}, {"push"}),
        ("bookings", {"email": True, "push": False}, {"mail"}),
        ("payouts", {"email": False, "push": False}, {"mail", "push"}),
    ],
)
async def test_settings_choose_the_channels_of_their_category(
    server, category, choice, expected_channels
):
    user = await create_user(server, push_token="device-1")
    await user.client.put(f"/me/notification-settings/{category}", json=choice)

    await notify_user(server, user)

    assert {message.channel for message in server.mail.list_messages()} == expected_channels


async def test_undeliverable_mail_leaves_the_outbox_after_three_days(server):
    server.mail.failure = ConnectionError()
    await notify_user(server, await create_user(server))

    await server.advance_clock(days=3)

    assert await server.fetch_all(select(OutboxTask)) == []


async def test_mail_link_keeps_its_query(server):
    response = await server.client.get("/open/listings/42?startDate=2027-03-10")

    assert response.headers["Location"] == "roadstead://listings/42?startDate=2027-03-10"


@pytest.mark.parametrize(
    ("columns", "expected_names"),
    [
        ({"push_token": None}, ["SendNotificationMail"]),
        ({"email": None, "push_token": "device-1"}, ["SendNotificationPush"]),
    ],
)
async def test_channel_without_an_address_gets_no_task(server, columns, expected_names):
    user = await create_user(server, **columns)
    content = NotificationContent(NotificationCategory.ACCOUNT, "Title", "Body", "profile")

    async with server.runtime.begin() as context:
        await create_notification(context, user.id, content)
        names = list(await context.session.scalars(select(OutboxTask.name)))

    assert names == expected_names

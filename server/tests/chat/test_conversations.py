import asyncio

import pytest
from sqlalchemy import update

from roadstead.models.listing import Listing
from tests.factories.bookings import create_confirmed_booking, create_requested_booking
from tests.factories.conversations import create_conversation, create_message
from tests.factories.listings import create_listing
from tests.factories.users import create_user


async def open_listing_conversation(user, listing):
    return await user.client.post("/conversations", json={"listingId": str(listing.id)})


async def list_inbox(user, **parameters):
    return (await user.client.get("/conversations", params=parameters)).json()["items"]


async def get_unread_counts(user):
    return (await user.client.get("/me/unread-messages")).json()


async def test_simultaneous_opens_make_one_conversation(server):
    listing = await create_listing(server, await create_user(server))
    renter = await create_user(server)

    responses = await asyncio.gather(
        *(open_listing_conversation(renter, listing) for _ in range(8))
    )

    assert len({response.json()["id"] for response in responses}) == 1


async def test_owner_cannot_message_own_listing(chat):
    response = await open_listing_conversation(chat.owner, chat.listing)

    assert (response.status_code, response.json()["code"]) == (409, "own_listing")


async def test_incomplete_profile_cannot_open_conversation(server, chat):
    renter = await create_user(server, licences=())

    response = await open_listing_conversation(renter, chat.listing)

    assert response.json()["code"] == "profile_incomplete"


async def test_paused_listing_takes_no_new_conversation(server, chat):
    await server.execute(update(Listing).values(state="paused"))

    response = await open_listing_conversation(await create_user(server), chat.listing)

    assert response.status_code == 404


async def test_paused_listing_keeps_its_conversation(server, chat):
    await server.execute(update(Listing).values(state="paused"))

    conversation = (await open_listing_conversation(chat.renter, chat.listing)).json()

    assert (conversation["id"], conversation["listing"]["isLive"]) == (chat.id, False)


async def test_owner_opens_same_conversation_from_booking(server, chat):
    booking = await create_requested_booking(server, chat.owner, chat.renter, chat.listing)

    response = await chat.owner.client.post("/conversations", json={"bookingId": str(booking.id)})

    assert (response.json()["id"], response.json()["bookingId"]) == (chat.id, str(booking.id))


async def test_stranger_cannot_open_conversation_from_booking(server):
    booking = await create_confirmed_booking(server)
    stranger = await create_user(server)

    response = await stranger.client.post("/conversations", json={"bookingId": str(booking.id)})

    assert response.status_code == 404


async def test_opening_needs_listing_or_booking(chat):
    response = await chat.renter.client.post("/conversations", json={})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"isArchived": True}),
        ("GET", "/messages", None),
        ("POST", "/read", {"sequence": 1}),
    ],
)
async def test_stranger_gets_404(server, chat, method, path, body):
    stranger = await create_user(server)

    response = await stranger.client.request(method, chat.url + path, json=body)

    assert response.status_code == 404


async def test_conversation_without_messages_is_not_in_inbox(chat):
    assert await list_inbox(chat.owner) == []


async def test_inbox_row_shows_other_party_listing_and_last_message(server, chat):
    await create_message(server, chat, chat.renter, "Hello")
    await create_message(server, chat, chat.renter, "Is it free?")

    (row,) = await list_inbox(chat.owner)

    assert row["otherUser"]["firstName"] == "Sofia"
    assert row["listing"]["title"] == "Aldren Meridian sedan"
    assert (row["lastMessage"]["body"], row["unreadCount"]) == ("Is it free?", 2)


async def test_inbox_pages_by_latest_message(server, chat):
    second_chat = await create_conversation(server, owner=chat.owner, listing=chat.listing)
    await create_message(server, second_chat, second_chat.renter)
    await server.advance_clock(seconds=1)
    await create_message(server, chat, chat.renter)

    first_page = (await chat.owner.client.get("/conversations?limit=1")).json()
    second_page = await list_inbox(chat.owner, limit=1, cursor=first_page["nextCursor"])

    assert [row["id"] for row in first_page["items"] + second_page] == [chat.id, second_chat.id]


async def test_archiving_affects_one_user_only(server, chat):
    await create_message(server, chat, chat.renter)

    await chat.renter.client.patch(chat.url, json={"isArchived": True})

    assert await list_inbox(chat.renter) == []
    assert [row["isArchived"] for row in await list_inbox(chat.owner)] == [False]


async def test_new_message_badges_archived_conversation_without_unarchiving_it(server, chat):
    await create_message(server, chat, chat.renter)
    await chat.renter.client.patch(chat.url, json={"isArchived": True})

    await create_message(server, chat, chat.owner)

    assert [row["unreadCount"] for row in await list_inbox(chat.renter, archived=True)] == [1]
    assert await get_unread_counts(chat.renter) == {"active": 0, "archived": 1}


async def test_read_mark_covers_other_partys_messages_up_to_sequence(server, chat):
    for sender in (chat.renter, chat.owner, chat.renter):
        await create_message(server, chat, sender)

    await chat.owner.client.post(f"{chat.url}/read", json={"sequence": 2})

    messages = (await chat.renter.client.get(f"{chat.url}/messages?afterSequence=0")).json()
    assert [item["readAt"] for item in messages["items"]] == ["2027-03-01T12:00:00Z", None, None]
    assert await get_unread_counts(chat.owner) == {"active": 1, "archived": 0}


async def test_read_mark_never_moves_back(server, chat):
    await create_message(server, chat, chat.renter)
    await create_message(server, chat, chat.renter)
    await chat.owner.client.post(f"{chat.url}/read", json={"sequence": 2})

    await chat.owner.client.post(f"{chat.url}/read", json={"sequence": 1})

    assert (await chat.renter.client.get(chat.url)).json()["otherReadSequence"] == 2


async def test_read_mark_does_not_cover_future_messages(server, chat):
    await chat.owner.client.post(f"{chat.url}/read", json={"sequence": 99})

    await create_message(server, chat, chat.renter)

    assert (await chat.renter.client.get(chat.url)).json()["otherReadSequence"] == 0


@pytest.mark.parametrize(
    ("query", "expected_sequences", "expected_cursor"),
    [
        ("limit=2", [5, 4], "4"),
        ("limit=3&cursor=4", [3, 2, 1], None),
        ("limit=2&afterSequence=1", [2, 3], "3"),
        ("limit=2&afterSequence=1&cursor=3", [4, 5], None),
    ],
)
async def test_history_pages_by_sequence(server, chat, query, expected_sequences, expected_cursor):
    for _ in range(5):
        await create_message(server, chat, chat.renter)

    page = (await chat.owner.client.get(f"{chat.url}/messages?{query}")).json()

    assert [item["sequence"] for item in page["items"]] == expected_sequences
    assert page["nextCursor"] == expected_cursor


async def test_conversation_names_the_party_that_archived_it(server):
    conversation = await create_conversation(server)
    await conversation.renter.client.patch(conversation.url, json={"isArchived": True})

    summary = (await conversation.renter.client.get(conversation.url)).json()

    assert (summary["archivedByRenter"], summary["archivedByOwner"]) == (True, False)

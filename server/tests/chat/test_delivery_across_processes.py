import asyncio
import json
import random

from tests.factories.conversations import create_conversation
from tests.support.api_process import run_api_process
from tests.support.sockets import build_send_frame, open_socket

CONVERSATION_COUNT = 4
MESSAGES_PER_CONVERSATION = 500
DROP_PROBABILITY = 0.03
STARTUP_TIMEOUT_SECONDS = 120


async def wait_until_serving(port, user):
    """A receiver would otherwise time out while the sender's process is still starting."""
    client = await open_socket(port, user.token, open_timeout=STARTUP_TIMEOUT_SECONDS)
    await client.connection.close()


async def send_with_drops(chat, port, generator):
    """Drop the connection at random between a send and its ack, and replay as the app does."""
    client = await open_socket(port, chat.renter.token)
    for index in range(MESSAGES_PER_CONVERSATION):
        frame = build_send_frame(chat.id, f"Message {index}")
        while generator.random() < DROP_PROBABILITY:
            await client.connection.send(json.dumps(frame))
            client.connection.transport.abort()
            client = await open_socket(port, chat.renter.token)
        await client.send_frame(frame)
        client.skipped_frames.clear()
    await client.connection.close()


async def fetch_later_messages(chat, sequence):
    parameters = {"afterSequence": sequence, "limit": 100}
    page = (await chat.owner.client.get(f"{chat.url}/messages", params=parameters)).json()
    later_pages = await fetch_later_messages(chat, page["nextCursor"]) if page["nextCursor"] else []
    return page["items"] + later_pages


async def receive_with_drops(chat, port, generator):
    """Return the bodies in order of arrival. Each connection starts with a catch-up."""
    messages = []
    while len(messages) < MESSAGES_PER_CONVERSATION:
        client = await open_socket(port, chat.owner.token)
        messages += await fetch_later_messages(chat, len(messages))
        caught_up_sequence = len(messages)
        while len(messages) < MESSAGES_PER_CONVERSATION and generator.random() > DROP_PROBABILITY:
            message = await client.receive_frame("message.new")
            if message["sequence"] > caught_up_sequence:
                messages.append(message)
        client.connection.transport.abort()
    return [message["body"] for message in messages]


async def test_2000_messages_arrive_once_and_in_order_despite_dropped_connections(server):
    chats = [await create_conversation(server) for _ in range(CONVERSATION_COUNT)]
    settings = server.runtime.settings
    receivers = []

    async with (
        run_api_process(settings) as first_port,
        run_api_process(settings) as second_port,
        asyncio.TaskGroup() as tasks,
    ):
        for port in (first_port, second_port):
            await wait_until_serving(port, chats[0].owner)
        for index, chat in enumerate(chats):
            ports = (first_port, second_port) if index % 2 else (second_port, first_port)
            tasks.create_task(send_with_drops(chat, ports[0], random.Random(index)))
            receiving = receive_with_drops(chat, ports[1], random.Random(100 + index))
            receivers.append(tasks.create_task(receiving))

    expected_bodies = [f"Message {index}" for index in range(MESSAGES_PER_CONVERSATION)]
    assert [receiver.result() for receiver in receivers] == [expected_bodies] * CONVERSATION_COUNT

import dataclasses
import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from roadstead.core.smtp import SmtpMailSender, SmtpSettings
from tests.factories.notifications import notify_user
from tests.factories.users import create_user
from tests.support.ports import find_free_port


class SmtpServer:
    def __init__(self):
        self.messages = []
        self.controller = Controller(
            self, hostname="127.0.0.1", port=find_free_port(), ready_timeout=30
        )

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def smtp(server):
    """A local SMTP server that the app sends to. It is down until the test starts it."""
    smtp_server = SmtpServer()
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.controller.port,
        smtp_security="none",
        mail_from="Roadstead <hello@example.com>",
    )
    server.runtime.adapters = dataclasses.replace(
        server.runtime.adapters, mail=SmtpMailSender(settings)
    )
    yield smtp_server
    smtp_server.controller.stop()


async def test_mail_has_a_text_and_an_html_part(server, smtp):
    smtp.controller.start()

    await notify_user(server, await create_user(server), body="Ivan Marić accepted.")

    assert {
        part.get_content_type(): "Ivan Marić accepted." in part.get_content()
        for part in smtp.messages[0].iter_parts()
    } == {"text/plain": True, "text/html": True}


@pytest.mark.parametrize(
    ("title", "expected_subject"),
    [
        ("Boat\r\nBcc: other@example.com", "Boat Bcc: other@example.com"),
        ("=?utf-8?q?Boat=0ABcc:_x?=", "= ?utf-8?q?Boat=0ABcc:_x?="),
    ],
)
async def test_title_stays_text_in_the_subject(server, smtp, title, expected_subject):
    smtp.controller.start()

    await notify_user(server, await create_user(server), title=title)

    assert (smtp.messages[0]["Subject"], smtp.messages[0]["Bcc"]) == (expected_subject, None)


async def test_mail_is_sent_once_when_the_smtp_server_comes_back(server, smtp):
    await notify_user(server, await create_user(server))
    smtp.controller.start()

    await server.advance_clock(minutes=1)
    await server.advance_clock(hours=2)

    assert [message["Subject"] for message in smtp.messages] == ["New request"]

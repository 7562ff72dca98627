import re
from collections import deque
from typing import Literal

from roadstead.core.adapters import Mail
from roadstead.core.schemas import ApiModel

MAX_RECORDED_MESSAGES = 5000


class SentMessage(ApiModel):
    channel: Literal["mail", "sms", "push"]
    to: str
    body: str
    subject: str | None = None
    html: str | None = None
    link: str | None = None


class RecordingSender:
    """Stands in for mail, SMS and push. Set `failure` to make every send raise it."""

    def __init__(self, *, print_codes: bool = False) -> None:
        self.messages: deque[SentMessage] = deque(maxlen=MAX_RECORDED_MESSAGES)
        self.print_codes = print_codes
        self.failure: Exception | None = None

    async def send_mail(self, mail: Mail) -> None:
        self.record(
            SentMessage(
                channel="mail",
                to=mail.recipient,
                body=mail.text,
                subject=mail.subject,
                html=mail.html,
            )
        )

    async def send_sms(self, phone: str, text: str) -> None:
        self.record(SentMessage(channel="sms", to=phone, body=text))

    async def send_push(self, token: str, title: str, body: str, link: str) -> None:
        self.record(SentMessage(channel="push", to=token, body=body, subject=title, link=link))

    def record(self, message: SentMessage) -> None:
        if self.failure:
            raise self.failure
        self.messages.appendleft(message)
        if self.print_codes and (code := extract_code(message)):
            print(f"Sign-in code for {message.to}: {code}", flush=True)

    def list_messages(self, recipient: str | None = None) -> list[SentMessage]:
        """Return the messages to `recipient`, or to anybody, newest first."""
        return [message for message in self.messages if recipient in (None, message.to)]

    def find_code(self, recipient: str) -> str | None:
        return next(filter(None, map(extract_code, self.list_messages(recipient))), None)


def extract_code(message: SentMessage) -> str | None:
    match = re.search(r"\b\d{6}\b", message.body)
    return match.group() if match and "sign-in code" in message.body else None

"""The interfaces to everything outside the process except the database and the image directory."""

from dataclasses import dataclass
from typing import Protocol

from roadstead.core.clock import Clock
from roadstead.core.payment_gateway import PaymentGateway


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`."""


class PushSender(Protocol):
    async def send_push(self, token: str, title: str, body: str, link: str) -> None:
        """Push to the device with `token`. `link` is the roadstead:// URL that a tap opens."""


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    gateway: PaymentGateway
    mail: MailSender
    sms: SmsSender | None
    push: PushSender | None

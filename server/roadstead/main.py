"""The production entry, which builds the real adapters from the settings."""

from collections.abc import Callable

from fastapi import FastAPI
from pydantic import Field, ImportString

from roadstead.app import create_app
from roadstead.core.adapters import Adapters, PushSender, SmsSender
from roadstead.core.clock import SystemClock
from roadstead.core.network import SystemNetwork
from roadstead.core.payment_gateway import PaymentGateway
from roadstead.core.settings import PUBLIC_URL_PATTERN, Settings, load_settings
from roadstead.core.smtp import SmtpMailSender, SmtpSettings
from roadstead.monitoring.logs import configure_logging


class ProductionSettings(Settings, SmtpSettings):
    """Each adapter setting is the `module:name` of a function or class that takes no arguments."""

    public_url: str = Field(pattern=PUBLIC_URL_PATTERN)
    payment_gateway: ImportString[Callable[[], PaymentGateway]]
    sms_sender: ImportString[Callable[[], SmsSender]] | None = None
    push_sender: ImportString[Callable[[], PushSender]] | None = None


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_logging()
    adapters = Adapters(
        clock=SystemClock(),
        gateway=settings.payment_gateway(),
        mail=SmtpMailSender(settings),
        sms=settings.sms_sender() if settings.sms_sender else None,
        push=settings.push_sender() if settings.push_sender else None,
        network=SystemNetwork(),
    )
    return create_app(settings, adapters)

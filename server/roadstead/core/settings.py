from pathlib import Path
from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
PUBLIC_URL_PATTERN = r"^https?://.*[^/]$"


class DatabaseSettings(BaseSettings):
    """The settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=20, ge=1)
    database_pool_timeout_seconds: float = Field(default=10, gt=0)
    database_statement_timeout_seconds: float = Field(default=10, ge=0)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: str = Field(default="http://localhost:8000", pattern=PUBLIC_URL_PATTERN)
    image_directory: Path = Path("var/images")
    metrics_token: SecretStr | None = None

    gateway_timeout_seconds: float = Field(default=10, gt=0)
    outbox_timeout_seconds: float = Field(default=30, gt=0)
    job_interval_seconds: float = Field(default=30, gt=0)

    code_resend_interval_seconds: int = Field(default=30, ge=0)
    codes_per_address_per_hour: int = Field(default=5, ge=1)
    codes_per_ip_per_hour: int = Field(default=100, ge=1)


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each variable that is missing or invalid."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None

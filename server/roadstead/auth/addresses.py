"""The sign-in identity: an e-mail address or a phone number."""

from typing import Annotated, Self

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, model_validator

from roadstead.core.phones import normalize_phone
from roadstead.core.schemas import ApiModel, limit_text


def normalize_email(text: str) -> str:
    try:
        return validate_email(text.strip().lower(), check_deliverability=False).normalized
    except EmailNotValidError:
        raise ValueError("Enter an e-mail address like you@example.com.") from None


Email = Annotated[str, limit_text(254), AfterValidator(normalize_email)]
Phone = Annotated[str, limit_text(40), AfterValidator(normalize_phone)]


class SignInAddress(ApiModel):
    email: Email | None = None
    phone: Phone | None = None

    @model_validator(mode="after")
    def require_one_address(self) -> Self:
        if (self.email is None) == (self.phone is None):
            raise ValueError("Enter either an e-mail address or a phone number.")
        return self

    @property
    def address(self) -> str:
        return self.email or self.phone or ""

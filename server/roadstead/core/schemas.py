"""The base model and the field types that every feature's schemas share."""

from datetime import time
from typing import Annotated

from fastapi import Header
from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    GetCoreSchemaHandler,
    GetPydanticSchema,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, core_schema

# Thirty days at this price, with fees, stay below 2**53, the largest exact integer in the app.
MAX_AMOUNT = 10**12
MAX_TEXT_LENGTH = 2000


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


def reject_nul(text: str) -> str:
    """PostgreSQL cannot store NUL in text. Pydantic itself refuses lone surrogates."""
    if "\x00" in text:
        raise ValueError("This text holds a character that we can’t store.")
    return text


def limit_text(max_length: int, min_length: int = 0) -> GetPydanticSchema:
    """Describe trimmed, storable text, as in `title: Annotated[str, limit_text(80)]`."""

    def build_schema(_source: object, _handler: GetCoreSchemaHandler) -> CoreSchema:
        text_schema = core_schema.str_schema(
            min_length=min_length, max_length=max_length, strip_whitespace=True
        )
        return core_schema.no_info_after_validator_function(reject_nul, text_schema)

    return GetPydanticSchema(build_schema)


Text = Annotated[str, limit_text(MAX_TEXT_LENGTH)]
Amount = Annotated[int, Field(ge=0, le=MAX_AMOUNT, description="Minor units of the currency.")]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$", description="ISO 4217 code.")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# A wall-clock time. JSON Schema's "time" format would require a UTC offset.
LocalTime = Annotated[
    time, WithJsonSchema({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d(:00)?$"})
]
IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,100}$")]

"""Reads a query string of many fields into a model.

For `Annotated[Model, Query()]`, FastAPI inspects each field's type at every request. With the 14
fields of a search, that takes a sixth of the API's CPU time.
"""

from typing import TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import BaseModel, ValidationError

ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_query(model: type[ModelT], request: Request) -> ModelT:
    try:
        return model.model_validate(dict(request.query_params))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None


def describe_query(model: type[BaseModel]) -> dict[str, object]:
    """Return the `openapi_extra` of a route that calls `parse_query`."""
    schema = model.model_json_schema(ref_template=REF_TEMPLATE)
    parameters = [
        {
            "name": name,
            "in": "query",
            "required": name in schema.get("required", []),
            "description": field_schema.get("description"),
            "schema": field_schema,
        }
        for name, field_schema in schema["properties"].items()
    ]
    return {"parameters": parameters}

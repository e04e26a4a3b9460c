"""A feed's query string, validated as one model.

`Annotated[Model, Query()]` inspects the type of every field on every request, which costs a feed a tenth of its time.
"""

from typing import Any, Generic, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError

ModelT = TypeVar("ModelT", bound=BaseModel)


class QueryParser(Generic[ModelT]):
    """A dependency. Its route passes `openapi_extra`, because FastAPI does not see the parameters.

    It raises at once, so a route declares it after authentication, whose 401 must take precedence.
    """

    def __init__(self, model: type[ModelT]) -> None:
        self._model = model
        self.openapi_extra = {"parameters": describe_parameters(model)}

    async def __call__(self, request: Request) -> ModelT:
        try:
            return self._model.model_validate(dict(request.query_params))
        except ValidationError as error:
            issues = [{**issue, "loc": ("query", *issue["loc"])} for issue in error.errors()]
            raise RequestValidationError(issues) from error


def describe_parameters(model: type[BaseModel]) -> list[dict[str, Any]]:
    """Describe the fields of `model`, all of which are optional, with each enum in place of its reference."""
    schema = model.model_json_schema(ref_template="{model}")

    def resolve(value: Any) -> Any:
        if isinstance(value, list):
            return [resolve(item) for item in value]
        if isinstance(value, dict):
            definition = schema["$defs"][value["$ref"]] if "$ref" in value else {}
            return definition | {key: resolve(item) for key, item in value.items() if key != "$ref"}
        return value

    return [
        {"name": name, "in": "query", "required": False, "schema": resolve(field_schema)}
        for name, field_schema in schema["properties"].items()
    ]

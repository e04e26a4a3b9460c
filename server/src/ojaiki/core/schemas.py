from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from ojaiki.core.text import clean_text

MAX_AMOUNT_KOBO = 5_000_000_000 * 100


class ApiModel(BaseModel):
    """The base of request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def clean_text_value(value: object) -> object:
    return clean_text(value) if isinstance(value, str) else value


# Every request field adds its limit: `Annotated[CleanText, Field(min_length=1, max_length=80)]`.
CleanText = Annotated[str, BeforeValidator(clean_text_value)]
AmountKobo = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_KOBO)]
PhoneNumber = Annotated[str, Field(pattern=r"^\+234[0-9]{8,10}$", description="A Nigerian number in E.164 form")]

"""Request field types, which accept input as people type it."""

from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticKnownError

from ojaiki.core.hashing import MAX_SECRET_BYTES
from ojaiki.core.schemas import CleanText
from ojaiki.core.text import normalize_text
from ojaiki.reference_data.accounts import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MIN_NAME_LENGTH, MIN_PASSWORD_LENGTH

MIN_STAFF_PASSWORD_LENGTH = 12


def normalize_email(text: str) -> str:
    # Not every mail server accepts a non-ASCII address.
    email = validate_email(normalize_text(text), check_deliverability=False, allow_smtputf8=False)
    return str(email.ascii_email).lower()


def validate_name(name: str) -> str:
    if not any(character.isalpha() for character in name):
        raise ValueError("name contains no letter")
    return " ".join(name.split())


def validate_password(password: str) -> str:
    if "\0" in password:
        raise ValueError("password contains a NUL character, which bcrypt cannot hash")
    if len(password.encode()) > MAX_SECRET_BYTES:
        raise PydanticKnownError("string_too_long", {"max_length": MAX_SECRET_BYTES})
    return password


EmailAddress = Annotated[CleanText, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
PersonName = Annotated[
    CleanText, Field(min_length=MIN_NAME_LENGTH, max_length=MAX_NAME_LENGTH), AfterValidator(validate_name)
]
# Never trimmed or normalised: outer spaces are part of a password.
Password = Annotated[str, Field(min_length=1, max_length=MAX_SECRET_BYTES), AfterValidator(validate_password)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_SECRET_BYTES), AfterValidator(validate_password)
]

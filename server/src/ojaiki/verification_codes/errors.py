from ojaiki.core.errors import InvalidFieldError


class InvalidCodeError(InvalidFieldError):
    """One error for every cause, so that a response does not reveal whether a code was issued."""

    def __init__(self, field_name: str = "code") -> None:
        super().__init__(field_name, "invalid_code", f"{field_name} is wrong, expired, used or over its attempt limit")

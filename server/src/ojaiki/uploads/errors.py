from ojaiki.core.errors import InvalidFieldError


class InvalidFileError(InvalidFieldError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__("file", code, message)

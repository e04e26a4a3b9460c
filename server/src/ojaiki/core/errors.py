from pydantic import ConfigDict

from ojaiki.core.schemas import ApiModel


class ErrorBody(ApiModel):
    """`code` and the values of `fieldErrors` are stable. `message` is for developers; clients choose their wording."""

    model_config = ConfigDict(frozen=True)

    code: str
    message: str
    field_errors: dict[str, str]


class AppError(Exception):
    """A refusal that the API reports to its caller. The request's transaction rolls back."""

    status_code = 409
    code = "conflict"
    # The camelCase request field beside which a form shows this error.
    field_name: str | None = None

    @property
    def headers(self) -> dict[str, str]:
        return {}

    def build_body(self) -> ErrorBody:
        field_errors = {self.field_name: self.code} if self.field_name else {}
        return ErrorBody(code=self.code, message=str(self), field_errors=field_errors)


class InvalidFieldError(AppError):
    status_code = 422

    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name
        self.code = code


class UnauthenticatedError(AppError):
    """The only 401: clients sign the user out when they receive it."""

    status_code = 401
    code = "unauthenticated"


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"


class NotFoundError(AppError):
    """Also raised for another user's private resource, so that its existence is not revealed."""

    status_code = 404
    code = "not_found"

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"{resource_name} id={resource_id} was not found")


class ProviderUnavailableError(AppError):
    status_code = 503
    code = "provider_unavailable"

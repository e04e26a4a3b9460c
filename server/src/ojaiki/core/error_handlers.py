from http import HTTPStatus

import redis
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from ojaiki.core.errors import AppError, ErrorBody, ProviderUnavailableError

FIELD_ERROR_CODES = {
    "missing": "required",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}

logger = structlog.get_logger()


def build_error_response(status_code: int, body: ErrorBody, headers: dict[str, str] | None = None) -> JSONResponse:
    return JSONResponse(body.model_dump(by_alias=True), status_code=status_code, headers=headers)


def build_status_response(status_code: int, message: str) -> JSONResponse:
    body = ErrorBody(code=HTTPStatus(status_code).name.lower(), message=message, field_errors={})
    return build_error_response(status_code, body)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_request: Request, error: AppError) -> JSONResponse:
        return build_error_response(error.status_code, error.build_body(), error.headers)

    @app.exception_handler(redis.ConnectionError)
    @app.exception_handler(redis.TimeoutError)
    async def handle_redis_outage(request: Request, error: redis.RedisError) -> JSONResponse:
        logger.error("redis_unavailable", error=str(error))
        # Clients read this code as "nothing was done", so a route must not need Redis after it commits its result.
        return await handle_app_error(request, ProviderUnavailableError("Redis is unavailable"))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        return build_status_response(error.status_code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {}
        messages = []
        for issue in error.errors():
            # A location is ("body", field, *nested), or ("body",) when the whole body is invalid.
            field_name = str(issue["loc"][:2][-1])
            is_empty = issue.get("input") in ("", [])
            field_errors[field_name] = "required" if is_empty else FIELD_ERROR_CODES.get(issue["type"], "invalid")
            messages.append(f"{field_name}: {issue['msg']}")
        body = ErrorBody(code="validation_failed", message="; ".join(messages), field_errors=field_errors)
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

from secrets import token_hex
from time import perf_counter

import structlog
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ojaiki.core.error_handlers import build_status_response
from ojaiki.core.monitoring import REQUEST_DURATION

MAX_BODY_BYTES = 128 * 2**10
# Above the largest file, so that the upload route can name the limit that a file exceeds.
MAX_UPLOAD_BODY_BYTES = 8 * 2**20
SECURITY_HEADERS = [
    (b"x-content-type-options", b"nosniff"),
    (b"x-frame-options", b"DENY"),
    (b"referrer-policy", b"no-referrer"),
    (b"strict-transport-security", b"max-age=31536000"),
]

logger = structlog.get_logger()


class RequestMiddleware:
    """Adds a request id and security headers, logs each request, and answers an unhandled exception with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = token_hex(8)
        start_time = perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode()), *SECURITY_HEADERS]
            await send(message)

        structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            logger.exception("request_failed")
            if status_code is not None:
                raise
            await build_status_response(500, f"request_id={request_id} failed")(scope, receive, send_with_headers)
        finally:
            duration_seconds = perf_counter() - start_time
            # The route's name stands for its path, which can contain a code or a token.
            route_name = getattr(scope.get("route"), "name", None)
            REQUEST_DURATION.labels(route_name, status_code).observe(duration_seconds)
            logger.info(
                "request",
                method=scope["method"],
                route=route_name,
                status_code=status_code,
                duration_ms=round(duration_seconds * 1000, 1),
            )


class BodyLimitMiddleware:
    """Answers 413 to a body above its limit, which is higher for `upload_path`."""

    def __init__(self, app: ASGIApp, upload_path: str) -> None:
        self.app = app
        self.upload_path = upload_path
        self.upload_app = RequestBodyLimitMiddleware(app, max_body_size=MAX_UPLOAD_BODY_BYTES)
        self.default_app = RequestBodyLimitMiddleware(app, max_body_size=MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # No GET route reads a body.
        if scope.get("method") == "GET":
            await self.app(scope, receive, send)
            return
        app = self.upload_app if scope.get("path") == self.upload_path else self.default_app
        await app(scope, receive, send)

from secrets import token_hex
from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ojaiki.core.error_handlers import build_status_response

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
            # The route's name is logged instead of its path, which can contain a code or a token.
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "name", None),
                status_code=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )

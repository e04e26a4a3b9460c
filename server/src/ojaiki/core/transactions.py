"""One database session for each request. A dependency with `yield` would do the same at several times the cost."""

from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ojaiki.core.context import CoreContext


class TransactionMiddleware:
    """Puts a session in `request.state.db_session`, and commits it unless the response is an error.

    The commit precedes the response, so a failed commit cannot return 200. A GET route must not write.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        context: CoreContext = scope["app"].state.context
        is_read = scope["method"] == "GET"
        db_session = context.open_read_session() if is_read else context.open_session()
        scope.setdefault("state", {})["db_session"] = db_session

        async def end_transaction_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                if not is_read and message["status"] < HTTPStatus.BAD_REQUEST:
                    await db_session.commit()
                # A slow client must not hold a connection while it receives the body.
                await db_session.close()
            await send(message)

        try:
            await self.app(scope, receive, end_transaction_and_send)
        except BaseException:
            await db_session.close()
            raise

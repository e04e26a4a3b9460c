"""The Socket.IO endpoint. A client only listens: it joins the rooms of its user id and its session id."""

from datetime import timedelta
from typing import Any, get_args
from uuid import UUID

import socketio
from fastapi import FastAPI
from sqlalchemy import bindparam, exists, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.dispatcher import SocketManager
from ojaiki.core.errors import UnauthenticatedError
from ojaiki.core.side_effects import RealtimeEventName
from ojaiki.integrations.context import AppContext
from ojaiki.notifications.models import Notification
from ojaiki.users.sessions import decode_session_id, get_session_access

SOCKET_PATH = "/socket.io/"
# The only message that a client sends is its token.
MAX_MESSAGE_BYTES = 4096
# Longer than the app's 20-second connection timeout, after which it refetches on connecting without being told.
REPLAY_WINDOW = timedelta(seconds=30)
RECENT_NOTIFICATION_STATEMENT = select(
    exists().where(Notification.user_id == bindparam("user_id"), Notification.created_at > bindparam("cutoff"))
)


def mount_socket_server(app: FastAPI) -> None:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=SocketManager(app.state.context.settings, write_only=False),
        # Long polling would need sticky sessions at the load balancer.
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Authentication uses a token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )

    async def authenticate_socket(socket_id: str, environ: dict[str, Any], auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            user_id = await join_rooms(server, app.state.context, socket_id=socket_id, token=str(token))
        except UnauthenticatedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        await replay_recent_events(server, app.state.context, socket_id=socket_id, user_id=user_id)

    server.on("connect", authenticate_socket)
    app.router.add_websocket_route(SOCKET_PATH, socketio.ASGIApp(server))


async def join_rooms(server: socketio.AsyncServer, context: AppContext, *, socket_id: str, token: str) -> UUID:
    """Return the id of the user that `token` authenticates."""
    session_id = decode_session_id(context.settings, token)
    # Entered before the query, so that a revocation which commits during the query is seen as a closed room.
    await server.enter_room(socket_id, str(session_id))
    async with context.open_read_session() as db_session:
        access = await get_session_access(db_session, session_id=session_id)
    # `server.rooms` would examine the rooms of every socket.
    if socket_id not in dict(server.manager.get_participants("/", str(session_id))):
        raise UnauthenticatedError(f"session_id={session_id} is revoked")
    await server.enter_room(socket_id, str(access.user_id))
    return access.user_id


async def replay_recent_events(
    server: socketio.AsyncServer, context: AppContext, *, socket_id: str, user_id: UUID
) -> None:
    """Emit every event if the user was just notified, possibly between the app's first response and this connection."""
    parameters = {"user_id": user_id, "cutoff": get_current_time() - REPLAY_WINDOW}
    async with context.open_read_session() as db_session:
        has_recent_notification = await db_session.scalar(RECENT_NOTIFICATION_STATEMENT, parameters)
    if has_recent_notification:
        for event_name in get_args(RealtimeEventName):
            await server.emit(event_name, {}, to=socket_id, ignore_queue=True)

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import UnauthenticatedError
from ojaiki.core.settings import Settings
from ojaiki.core.side_effects import SessionRevocation
from ojaiki.core.statements import AnySelect, execute_statement
from ojaiki.users.models import AuthSession, User, UserStatus
from ojaiki.users.tokens import decode_token, encode_token

SESSION_LIFETIME = timedelta(days=30)
TOKEN_AUDIENCE = "ojaiki-app"

LIVE_SESSION: AnySelect = (
    select()
    .join_from(AuthSession, User)
    .where(AuthSession.id == bindparam("session_id"), User.status != UserStatus.DELETED)
)
SESSION_USER_STATEMENT = LIVE_SESSION.add_columns(User)
SESSION_ACCESS_STATEMENT = LIVE_SESSION.add_columns(User.id, User.status, User.member_since)


class SessionAccess(NamedTuple):
    """The columns of a session's user that decide which routes they may call."""

    user_id: UUID
    status: UserStatus
    member_since: datetime | None


def create_session(db_session: DatabaseSession, settings: Settings, *, user_id: UUID) -> str:
    """Add a session row and return the bearer token that names it."""
    session = AuthSession(id=uuid4(), user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    db_session.add(session)
    return encode_token(settings, audience=TOKEN_AUDIENCE, session_id=session.id, expires_at=session.expires_at)


def decode_session_id(settings: Settings, token: str) -> UUID:
    return decode_token(settings, token, audience=TOKEN_AUDIENCE)


async def get_session_user(db_session: DatabaseSession, *, session_id: UUID) -> User:
    user: User | None = await db_session.scalar(SESSION_USER_STATEMENT, {"session_id": session_id})
    if user is None:
        raise UnauthenticatedError(f"session_id={session_id} is revoked")
    return user


async def get_session_access(db_session: DatabaseSession, *, session_id: UUID) -> SessionAccess:
    row = (await execute_statement(db_session, SESSION_ACCESS_STATEMENT, {"session_id": session_id})).first()
    if row is None:
        raise UnauthenticatedError(f"session_id={session_id} is revoked")
    return SessionAccess(*row)


async def revoke_session(db_session: DatabaseSession, *, session_id: UUID) -> None:
    await db_session.execute(delete(AuthSession).filter_by(id=session_id))
    db_session.add_side_effect(SessionRevocation(session_id))


async def revoke_user_sessions(
    db_session: DatabaseSession, *, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    statement = delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != except_session_id)
    for session_id in await db_session.scalars(statement.returning(AuthSession.id)):
        db_session.add_side_effect(SessionRevocation(session_id))

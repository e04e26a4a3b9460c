from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, bindparam, delete, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import UnauthenticatedError
from ojaiki.core.hashing import compute_keyed_hash
from ojaiki.core.settings import Settings
from ojaiki.core.statements import execute_statement
from ojaiki.staff.models import StaffSession
from ojaiki.users.models import User, UserStatus
from ojaiki.users.tokens import decode_token, encode_token

STAFF_SESSION_LIFETIME = timedelta(hours=2)
STAFF_TOKEN_AUDIENCE = "ojaiki-staff"
SESSION_STAFF_STATEMENT = (
    select(User.id, User.is_staff, User.status, User.password_hash, StaffSession.password_fingerprint)
    .join_from(User, StaffSession)
    .where(StaffSession.id == bindparam("session_id"))
)


# A row of SESSION_STAFF_STATEMENT has the attributes that these two functions read.
def is_active_staff(user: User | Row[*tuple[Any, ...]]) -> bool:
    return user.is_staff and user.status == UserStatus.ACTIVE


def compute_password_fingerprint(settings: Settings, user: User | Row[*tuple[Any, ...]]) -> str:
    return compute_keyed_hash(settings, "staff_session", str(user.password_hash))


async def create_staff_session(db_session: DatabaseSession, settings: Settings, *, staff: User) -> str:
    """Add a session row, delete the expired ones, and return the bearer token that names the new row."""
    current_time = get_current_time()
    await db_session.execute(delete(StaffSession).where(StaffSession.expires_at < current_time))
    session = StaffSession(
        id=uuid4(),
        staff_id=staff.id,
        password_fingerprint=compute_password_fingerprint(settings, staff),
        expires_at=current_time + STAFF_SESSION_LIFETIME,
    )
    db_session.add(session)
    return encode_token(settings, audience=STAFF_TOKEN_AUDIENCE, session_id=session.id, expires_at=session.expires_at)


def decode_staff_session_id(settings: Settings, token: str) -> UUID:
    return decode_token(settings, token, audience=STAFF_TOKEN_AUDIENCE)


async def get_session_staff_id(db_session: DatabaseSession, settings: Settings, *, session_id: UUID) -> UUID:
    row = (await execute_statement(db_session, SESSION_STAFF_STATEMENT, {"session_id": session_id})).first()
    if not (row and is_active_staff(row) and row.password_fingerprint == compute_password_fingerprint(settings, row)):
        raise UnauthenticatedError(f"staff session_id={session_id} is revoked")
    staff_id: UUID = row.id
    return staff_id


async def revoke_staff_session(db_session: DatabaseSession, *, session_id: UUID) -> None:
    await db_session.execute(delete(StaffSession).filter_by(id=session_id))

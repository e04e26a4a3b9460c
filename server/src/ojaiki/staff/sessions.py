from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import UnauthenticatedError
from ojaiki.core.hashing import compute_keyed_hash
from ojaiki.core.settings import Settings
from ojaiki.staff.models import StaffSession
from ojaiki.users.models import User, UserStatus
from ojaiki.users.tokens import decode_token, encode_token

STAFF_SESSION_LIFETIME = timedelta(hours=2)
STAFF_TOKEN_AUDIENCE = "ojaiki-staff"
SESSION_STAFF_STATEMENT = (
    select(User, StaffSession.password_fingerprint).join(StaffSession).where(StaffSession.id == bindparam("session_id"))
)


def is_active_staff(user: User) -> bool:
    return user.is_staff and user.status == UserStatus.ACTIVE


def compute_password_fingerprint(settings: Settings, user: User) -> str:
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


async def get_session_staff(db_session: DatabaseSession, settings: Settings, *, session_id: UUID) -> User:
    if row := (await db_session.execute(SESSION_STAFF_STATEMENT, {"session_id": session_id})).first():
        user, password_fingerprint = row
        if is_active_staff(user) and password_fingerprint == compute_password_fingerprint(settings, user):
            return user
    raise UnauthenticatedError(f"staff session_id={session_id} is revoked")


async def revoke_staff_session(db_session: DatabaseSession, *, session_id: UUID) -> None:
    await db_session.execute(delete(StaffSession).filter_by(id=session_id))

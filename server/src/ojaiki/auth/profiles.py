from sqlalchemy import bindparam, func, select

from ojaiki.auth.schemas import ProfileUpdate, SecurityStatus
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError
from ojaiki.core.statements import CURRENT_TIME
from ojaiki.service_profiles.service import apply_owner_name_change
from ojaiki.users.models import AuthSession, User
from ojaiki.users.service import lock_live_user

SESSION_COUNT = select(func.count()).where(
    AuthSession.user_id == bindparam("user_id"), AuthSession.expires_at > CURRENT_TIME
)


async def update_profile(db_session: DatabaseSession, *, user: User, fields: ProfileUpdate) -> User:
    if fields.city and not fields.state:
        raise InvalidFieldError("state", "required", "city requires state")
    user = await lock_live_user(db_session, user_id=user.id)
    is_name_changed = fields.name != user.name
    for field_name, value in fields:
        setattr(user, field_name, value)
    if is_name_changed:
        # Staff compared the previous name with an identity document.
        user.is_identity_verified = False
        await apply_owner_name_change(db_session, user=user)
    return user


async def get_security_status(db_session: DatabaseSession, *, user: User) -> SecurityStatus:
    return SecurityStatus(
        has_password=user.password_hash is not None,
        is_google_linked=user.google_subject is not None,
        session_count=(await db_session.execute(SESSION_COUNT, {"user_id": user.id})).scalar_one(),
    )

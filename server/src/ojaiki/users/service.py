import secrets
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from ojaiki.core.context import CoreContext
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError, UnauthenticatedError
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.core.statements import execute_statement, lock_rows
from ojaiki.users.errors import AccountSuspendedError, ContactRequiredError
from ojaiki.users.models import AuthProvider, User, UserStatus

# Omits 0, O, 1 and I, which readers confuse.
REFERRAL_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
REFERRAL_CODE_LENGTH = 8
CONTACT_VIEW_LIMIT = RateLimit("contact_view", max_count=300, window=timedelta(hours=1))
USER_LOCK = lock_rows(select(User).where(User.id == bindparam("user_id")))
USER_STATUS_LOCK = USER_LOCK.with_only_columns(User.status)


def generate_referral_code() -> str:
    return "".join(secrets.choice(REFERRAL_CODE_ALPHABET) for _ in range(REFERRAL_CODE_LENGTH))


async def create_user(
    db_session: DatabaseSession,
    *,
    name: str,
    email: str,
    date_of_birth: date,
    terms_version: str,
    password_hash: str | None = None,
    google_subject: str | None = None,
) -> User:
    user = User(
        name=name,
        email=email,
        date_of_birth=date_of_birth,
        terms_version=terms_version,
        password_hash=password_hash,
        google_subject=google_subject,
        auth_provider=AuthProvider.GOOGLE if google_subject else AuthProvider.EMAIL,
        referral_code=generate_referral_code(),
    )
    db_session.add(user)
    await db_session.flush()
    return user


async def lock_user(db_session: DatabaseSession, *, user_id: UUID) -> User:
    """Lock and reload the row. FOR NO KEY UPDATE still admits inserts that reference the user."""
    user = await db_session.scalar(USER_LOCK, {"user_id": user_id})
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def reject_deleted_user(user_id: UUID, status: UserStatus) -> None:
    if status == UserStatus.DELETED:
        raise UnauthenticatedError(f"user_id={user_id} is deleted")


async def lock_live_user(db_session: DatabaseSession, *, user_id: UUID) -> User:
    """Serialise the request's write with the user's deletion, which may have committed since authentication."""
    user = await lock_user(db_session, user_id=user_id)
    reject_deleted_user(user_id, user.status)
    return user


async def lock_active_user(db_session: DatabaseSession, *, user_id: UUID) -> None:
    """Like `lock_live_user` without loading the row, and also refuse a suspension since authentication."""
    status = (await execute_statement(db_session, USER_STATUS_LOCK, {"user_id": user_id})).scalar_one()
    reject_deleted_user(user_id, status)
    if status == UserStatus.SUSPENDED:
        raise AccountSuspendedError(user_id)


async def enforce_contact_view_limit(context: CoreContext, *, viewer_id: UUID) -> None:
    """Count one response that contains another user's contact details, to limit harvesting."""
    await enforce_rate_limit(context, CONTACT_VIEW_LIMIT, subject=viewer_id)


def require_contact_method(user: User) -> None:
    if not (user.phone_number or user.whatsapp_number or user.contact_email):
        raise ContactRequiredError(user.id)

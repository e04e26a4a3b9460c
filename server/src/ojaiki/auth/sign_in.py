from datetime import timedelta

from sqlalchemy import select

from ojaiki.auth.errors import InvalidCredentialsError, WrongPasswordError
from ojaiki.auth.schemas import SessionGrant
from ojaiki.core.database import DatabaseSession
from ojaiki.core.hashing import hash_secret, verify_secret
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit
from ojaiki.integrations.context import AppContext
from ojaiki.referrals.fingerprints import record_device
from ojaiki.users.models import User
from ojaiki.users.schemas import Account
from ojaiki.users.service import lock_user
from ojaiki.users.sessions import create_session

PASSWORD_ATTEMPT_LIMIT = RateLimit("password_attempt", max_count=10, window=timedelta(minutes=15))


async def find_user_by_email(db_session: DatabaseSession, *, email: str | None) -> User | None:
    return await db_session.scalar(select(User).where(User.email == email, User.email.is_not(None)))


async def authenticate_user(
    db_session: DatabaseSession, context: AppContext, *, email: str | None, password: str
) -> User:
    """Return the locked account, or raise `InvalidCredentialsError`. Commits first, to free the connection."""
    await enforce_rate_limit(context, PASSWORD_ATTEMPT_LIMIT, subject=email)
    user = await find_user_by_email(db_session, email=email)
    await db_session.commit()
    if user is None or user.password_hash is None:
        # Takes as long as a verification, so that the response time does not reveal the account.
        await hash_secret(context.settings, password)
        raise InvalidCredentialsError
    password_hash = user.password_hash
    if not await verify_secret(password, password_hash):
        raise InvalidCredentialsError
    user = await lock_user(db_session, user_id=user.id)
    # A reset that committed during the verification has revoked this password.
    if user.password_hash != password_hash:
        raise InvalidCredentialsError
    await reset_rate_limit(context, PASSWORD_ATTEMPT_LIMIT, subject=email)
    return user


async def confirm_password(db_session: DatabaseSession, context: AppContext, *, user: User, password: str) -> None:
    """Lock `user` if `password` is theirs. Failures count towards the same limit as sign-in."""
    try:
        await authenticate_user(db_session, context, email=user.email, password=password)
    except InvalidCredentialsError as error:
        raise WrongPasswordError from error


async def grant_session(
    db_session: DatabaseSession, context: AppContext, *, user: User, device_id: str
) -> SessionGrant:
    await record_device(db_session, context.settings, device_id=device_id)
    token = create_session(db_session, context.settings, user_id=user.id)
    return SessionGrant(token=token, account=Account.model_validate(user))

from uuid import UUID

from ojaiki.auth.fields import MIN_STAFF_PASSWORD_LENGTH
from ojaiki.auth.ownership import lock_user_by_code, mark_email_confirmed, reclaim_account
from ojaiki.auth.schemas import PasswordChangeRequest, PasswordResetRequest
from ojaiki.auth.sign_in import PASSWORD_ATTEMPT_LIMIT, confirm_password
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError
from ojaiki.core.hashing import hash_secret
from ojaiki.core.rate_limits import reset_rate_limit
from ojaiki.integrations.context import AppContext
from ojaiki.notifications.security_mail import send_security_alert
from ojaiki.users.models import User
from ojaiki.users.sessions import revoke_user_sessions
from ojaiki.verification_codes.errors import InvalidCodeError
from ojaiki.verification_codes.models import CodePurpose


async def lock_user_by_reset_code(
    db_session: DatabaseSession, context: AppContext, *, email: str | None, code: str
) -> User:
    user = await lock_user_by_code(db_session, context, email=email, purpose=CodePurpose.PASSWORD_RESET, code=code)
    # The console's second factor is an emailed code, so the mailbox must not also yield the first.
    if user.is_staff:
        raise InvalidCodeError
    return user


async def reset_password(db_session: DatabaseSession, context: AppContext, *, fields: PasswordResetRequest) -> User:
    user = await lock_user_by_reset_code(db_session, context, email=fields.email, code=fields.code)
    await reclaim_account(db_session, user=user)
    await replace_password(db_session, context, user=user, new_password=fields.new_password)
    return user


async def change_password(
    db_session: DatabaseSession, context: AppContext, *, user: User, session_id: UUID, fields: PasswordChangeRequest
) -> None:
    """Change a password, or set the first one of a Google account."""
    if fields.password is not None:
        await confirm_password(db_session, context, user=user, password=fields.password)
    else:
        assert fields.code is not None
        await lock_user_by_reset_code(db_session, context, email=user.email, code=fields.code)
        mark_email_confirmed(user)
    if user.is_staff and len(fields.new_password) < MIN_STAFF_PASSWORD_LENGTH:
        raise InvalidFieldError("newPassword", "too_short", f"newPassword is below {MIN_STAFF_PASSWORD_LENGTH=}")
    await replace_password(
        db_session, context, user=user, new_password=fields.new_password, except_session_id=session_id
    )


async def replace_password(
    db_session: DatabaseSession,
    context: AppContext,
    *,
    user: User,
    new_password: str,
    except_session_id: UUID | None = None,
) -> None:
    user.password_hash = await hash_secret(context.settings, new_password)
    await revoke_user_sessions(db_session, user_id=user.id, except_session_id=except_session_id)
    await reset_rate_limit(context, PASSWORD_ATTEMPT_LIMIT, subject=user.email)
    await send_security_alert(
        db_session,
        user=user,
        title="Your password was changed",
        body="Your Ojaiki account has a new password, and every other phone was signed out.",
    )

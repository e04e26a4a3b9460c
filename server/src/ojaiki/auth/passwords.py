from uuid import UUID

from ojaiki.auth.ownership import lock_user_by_code
from ojaiki.auth.schemas import PasswordChangeRequest, PasswordResetRequest
from ojaiki.auth.security_mail import send_security_alert
from ojaiki.auth.sign_in import PASSWORD_ATTEMPT_LIMIT, confirm_password
from ojaiki.auth.tasks import send_password_reset_code
from ojaiki.core.database import DatabaseSession
from ojaiki.core.hashing import hash_secret
from ojaiki.core.rate_limits import reset_rate_limit
from ojaiki.core.task_queue import enqueue_task
from ojaiki.integrations.context import AppContext
from ojaiki.users.models import User
from ojaiki.users.sessions import revoke_user_sessions
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.verification_codes.service import enforce_code_request_limits


async def request_password_reset(db_session: DatabaseSession, context: AppContext, *, email: str) -> None:
    """The worker looks the address up, so neither the response nor its timing reveals an account."""
    await enforce_code_request_limits(context, email=email, purpose=CodePurpose.PASSWORD_RESET)
    enqueue_task(db_session, send_password_reset_code, email=email)


async def reset_password(db_session: DatabaseSession, context: AppContext, *, fields: PasswordResetRequest) -> User:
    user, was_unconfirmed = await lock_user_by_code(
        db_session, context, email=fields.email, purpose=CodePurpose.PASSWORD_RESET, code=fields.code
    )
    if was_unconfirmed:
        # Whoever linked Google may not be the mailbox's owner, and must not keep a way in.
        user.google_subject = None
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
        await lock_user_by_code(
            db_session, context, email=user.email, purpose=CodePurpose.PASSWORD_RESET, code=fields.code
        )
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

"""Proof, by an emailed code, that the caller owns an account's mailbox."""

from sqlalchemy import select

from ojaiki.auth.tasks import send_account_code
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.task_queue import enqueue_task
from ojaiki.integrations.context import AppContext
from ojaiki.payments.user_data import remove_withdrawal_credentials
from ojaiki.users.models import User
from ojaiki.users.sessions import revoke_user_sessions
from ojaiki.verification_codes.errors import InvalidCodeError
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.verification_codes.service import enforce_code_request_limits, verify_code


async def request_code(
    db_session: DatabaseSession, context: AppContext, *, email: str | None, purpose: CodePurpose
) -> None:
    """The worker looks `email` up, so neither the response nor its timing reveals an account."""
    await enforce_code_request_limits(context, email=email, purpose=purpose)
    enqueue_task(db_session, send_account_code, email=email, purpose=purpose)


async def lock_user_by_code(
    db_session: DatabaseSession, context: AppContext, *, email: str | None, purpose: CodePurpose, code: str
) -> User:
    """Consume a code sent to `email`, and return its locked account."""
    user = await db_session.scalar(
        select(User)
        .where(User.email == email, User.email.is_not(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise InvalidCodeError
    await verify_code(db_session, context, user_id=user.id, email=email, purpose=purpose, code=code)
    return user


def mark_email_confirmed(user: User) -> None:
    user.email_confirmed_at = user.email_confirmed_at or get_current_time()


async def reclaim_account(db_session: DatabaseSession, *, user: User) -> None:
    """Confirm the email for its owner, who has not signed in.

    A stranger may have registered an unconfirmed address, so every credential of such an account is removed.
    """
    if user.email_confirmed_at is None:
        user.password_hash = user.google_subject = None
        await remove_withdrawal_credentials(db_session, user_id=user.id)
        await revoke_user_sessions(db_session, user_id=user.id)
    mark_email_confirmed(user)

from datetime import timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from ojaiki.auth.ownership import lock_user_by_code, mark_email_confirmed
from ojaiki.auth.schemas import EmailChangeCodesRequest, EmailChangeRequest
from ojaiki.auth.sign_in import confirm_password, find_user_by_email
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.tasks import enqueue_mail
from ojaiki.notifications.security_mail import enqueue_code_mail, send_code, send_security_alert
from ojaiki.referrals.fingerprints import record_email
from ojaiki.users.models import User
from ojaiki.users.sessions import revoke_user_sessions
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.verification_codes.service import issue_code, verify_code

# The code limits count per recipient, so this one stops an account from mailing many strangers.
EMAIL_CHANGE_LIMIT = RateLimit("email_change", max_count=10, window=timedelta(days=1))


async def confirm_email(db_session: DatabaseSession, context: AppContext, *, user: User, code: str) -> None:
    await lock_user_by_code(db_session, context, email=user.email, purpose=CodePurpose.EMAIL_CONFIRMATION, code=code)
    mark_email_confirmed(user)


async def send_email_change_codes(
    db_session: DatabaseSession, context: AppContext, *, user: User, fields: EmailChangeCodesRequest
) -> None:
    """Mail a code to the new address, and one to the current address if it is confirmed."""
    if fields.new_email == user.email:
        raise InvalidFieldError("newEmail", "same_email", "newEmail equals the account's email")
    await confirm_password(db_session, context, user=user, password=fields.password)
    await enforce_rate_limit(context, EMAIL_CHANGE_LIMIT, subject=user.id)
    if user.email_confirmed_at:
        await send_code(db_session, context, user=user, purpose=CodePurpose.EMAIL_CHANGE_CURRENT_ADDRESS)

    purpose = CodePurpose.EMAIL_CHANGE_NEW_ADDRESS
    code = await issue_code(db_session, context, user_id=user.id, email=fields.new_email, purpose=purpose)
    if await find_user_by_email(db_session, email=fields.new_email) is None:
        enqueue_code_mail(db_session, to=fields.new_email, purpose=purpose, code=code)
    else:
        # Only the mailbox's owner learns that the address has an account.
        enqueue_mail(
            db_session,
            to=fields.new_email,
            subject="This email already has an Ojaiki account",
            paragraphs=[
                "Someone asked to move another Ojaiki account to this address. An address can belong to only one "
                "account, so nothing has changed."
            ],
        )


async def change_email(
    db_session: DatabaseSession, context: AppContext, *, user: User, session_id: UUID, fields: EmailChangeRequest
) -> None:
    await confirm_password(db_session, context, user=user, password=fields.password)
    if user.email_confirmed_at:
        if fields.current_email_code is None:
            raise InvalidFieldError("currentEmailCode", "required", "a confirmed email requires currentEmailCode")
        await verify_code(
            db_session,
            context,
            user_id=user.id,
            email=user.email,
            purpose=CodePurpose.EMAIL_CHANGE_CURRENT_ADDRESS,
            code=fields.current_email_code,
            field_name="currentEmailCode",
        )
    await verify_code(
        db_session,
        context,
        user_id=user.id,
        email=fields.new_email,
        purpose=CodePurpose.EMAIL_CHANGE_NEW_ADDRESS,
        code=fields.new_email_code,
        field_name="newEmailCode",
    )
    # Sent before the assignment, so that it goes to the previous address.
    await send_security_alert(
        db_session,
        user=user,
        title="Your email was changed",
        body="Your Ojaiki account has a new email address. Sign in with it and your password from now on. "
        "Your withdrawal PIN cannot be reset for 24 hours.",
    )
    # Whoever controls the previous mailbox also controls its Google account, and may have signed in with it.
    user.google_subject = None
    await revoke_user_sessions(db_session, user_id=user.id, except_session_id=session_id)
    user.email = fields.new_email
    user.email_confirmed_at = user.email_changed_at = get_current_time()
    try:
        await db_session.flush()
    except IntegrityError as error:
        raise InvalidFieldError("newEmail", "email_taken", "newEmail was registered after its code was sent") from error
    await record_email(db_session, context.settings, email=fields.new_email)

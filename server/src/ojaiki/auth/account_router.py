"""The routes by which a signed-in user manages their sessions, profile and credentials."""

from fastapi import APIRouter

from ojaiki.auth import email_addresses, passwords, profiles
from ojaiki.auth.ownership import request_code
from ojaiki.auth.schemas import (
    EmailChangeCodesRequest,
    EmailChangeRequest,
    EmailConfirmationRequest,
    PasswordChangeRequest,
    ProfileUpdate,
    SecurityStatus,
)
from ojaiki.core.context import DbSession
from ojaiki.integrations.context import Context
from ojaiki.notifications.security_mail import send_code
from ojaiki.users.dependencies import CurrentSessionId, CurrentUser, CurrentUserId
from ojaiki.users.schemas import Account
from ojaiki.users.sessions import revoke_session, revoke_user_sessions
from ojaiki.verification_codes.models import CodePurpose

router = APIRouter()


@router.post("/auth/sign-out", status_code=204)
async def sign_out(_user_id: CurrentUserId, session_id: CurrentSessionId, db_session: DbSession) -> None:
    await revoke_session(db_session, session_id=session_id)


@router.post("/auth/sign-out-everywhere", status_code=204)
async def sign_out_everywhere(user_id: CurrentUserId, db_session: DbSession) -> None:
    await revoke_user_sessions(db_session, user_id=user_id)


@router.put("/me/profile")
async def update_profile(body: ProfileUpdate, user: CurrentUser, db_session: DbSession) -> Account:
    return Account.model_validate(await profiles.update_profile(db_session, user=user, fields=body))


@router.get("/me/security")
async def get_security_status(user: CurrentUser, db_session: DbSession) -> SecurityStatus:
    return await profiles.get_security_status(db_session, user=user)


@router.post("/me/password/code", status_code=204)
async def send_password_change_code(user: CurrentUser, db_session: DbSession, context: Context) -> None:
    await request_code(db_session, context, email=user.email, purpose=CodePurpose.PASSWORD_RESET)


@router.post("/me/password", status_code=204)
async def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    session_id: CurrentSessionId,
    db_session: DbSession,
    context: Context,
) -> None:
    await passwords.change_password(db_session, context, user=user, session_id=session_id, fields=body)


@router.post("/me/email-confirmation/code", status_code=204)
async def send_email_confirmation_code(user: CurrentUser, db_session: DbSession, context: Context) -> None:
    await send_code(db_session, context, user=user, purpose=CodePurpose.EMAIL_CONFIRMATION)


@router.post("/me/email-confirmation")
async def confirm_email(
    body: EmailConfirmationRequest, user: CurrentUser, db_session: DbSession, context: Context
) -> Account:
    await email_addresses.confirm_email(db_session, context, user=user, code=body.code)
    return Account.model_validate(user)


@router.post("/me/email/codes", status_code=204)
async def send_email_change_codes(
    body: EmailChangeCodesRequest, user: CurrentUser, db_session: DbSession, context: Context
) -> None:
    await email_addresses.send_email_change_codes(db_session, context, user=user, fields=body)


@router.post("/me/email")
async def change_email(
    body: EmailChangeRequest, user: CurrentUser, session_id: CurrentSessionId, db_session: DbSession, context: Context
) -> Account:
    await email_addresses.change_email(db_session, context, user=user, session_id=session_id, fields=body)
    return Account.model_validate(user)

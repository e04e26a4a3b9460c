"""The routes that start a session, which need no token."""

from fastapi import APIRouter

from ojaiki.auth import google, passwords, registration
from ojaiki.auth.dependencies import IpAddressLimit
from ojaiki.auth.ownership import request_code
from ojaiki.auth.schemas import (
    GoogleCredential,
    GoogleLinkRequest,
    GoogleSignInResult,
    GoogleSignUpRequest,
    PasswordResetCodeRequest,
    PasswordResetRequest,
    SessionGrant,
    SignInRequest,
    SignUpRequest,
)
from ojaiki.auth.sign_in import authenticate_user, grant_session
from ojaiki.core.context import DbSession
from ojaiki.integrations.context import Context
from ojaiki.verification_codes.models import CodePurpose

router = APIRouter(prefix="/auth", dependencies=[IpAddressLimit])


@router.post("/sign-up", status_code=201)
async def sign_up(body: SignUpRequest, db_session: DbSession, context: Context) -> SessionGrant:
    user = await registration.sign_up(db_session, context, fields=body)
    return await grant_session(db_session, context, user=user, device_id=body.device_id)


@router.post("/sign-in")
async def sign_in(body: SignInRequest, db_session: DbSession, context: Context) -> SessionGrant:
    user = await authenticate_user(db_session, context, email=body.email, password=body.password)
    return await grant_session(db_session, context, user=user, device_id=body.device_id)


@router.post("/password-reset/code", status_code=204)
async def request_password_reset(body: PasswordResetCodeRequest, db_session: DbSession, context: Context) -> None:
    await request_code(db_session, context, email=body.email, purpose=CodePurpose.PASSWORD_RESET)


@router.post("/password-reset")
async def reset_password(body: PasswordResetRequest, db_session: DbSession, context: Context) -> SessionGrant:
    user = await passwords.reset_password(db_session, context, fields=body)
    return await grant_session(db_session, context, user=user, device_id=body.device_id)


@router.post("/google/sign-in")
async def sign_in_with_google(body: GoogleCredential, db_session: DbSession, context: Context) -> GoogleSignInResult:
    return await google.sign_in_with_google(db_session, context, fields=body)


@router.post("/google/sign-up", status_code=201)
async def sign_up_with_google(body: GoogleSignUpRequest, db_session: DbSession, context: Context) -> SessionGrant:
    user = await google.sign_up_with_google(db_session, context, fields=body)
    return await grant_session(db_session, context, user=user, device_id=body.device_id)


@router.post("/google/link/code", status_code=204)
async def send_google_link_code(body: GoogleCredential, db_session: DbSession, context: Context) -> None:
    await google.send_link_code(db_session, context, id_token=body.id_token)


@router.post("/google/link")
async def link_google(body: GoogleLinkRequest, db_session: DbSession, context: Context) -> SessionGrant:
    user = await google.link_google(db_session, context, fields=body)
    return await grant_session(db_session, context, user=user, device_id=body.device_id)

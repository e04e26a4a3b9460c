from fastapi import APIRouter

from ojaiki.auth import registration
from ojaiki.auth.dependencies import IpAddressLimit
from ojaiki.auth.schemas import SessionGrant, SignInRequest, SignUpRequest
from ojaiki.auth.sign_in import authenticate_user, grant_session
from ojaiki.core.context import DbSession
from ojaiki.integrations.context import Context
from ojaiki.users.dependencies import CurrentSessionId, CurrentUser
from ojaiki.users.sessions import revoke_session, revoke_user_sessions

router = APIRouter(tags=["auth"])


@router.post("/auth/sign-up", status_code=201, dependencies=[IpAddressLimit])
async def sign_up(body: SignUpRequest, db_session: DbSession, context: Context) -> SessionGrant:
    user = await registration.sign_up(db_session, context, fields=body)
    return grant_session(db_session, context, user=user)


@router.post("/auth/sign-in", dependencies=[IpAddressLimit])
async def sign_in(body: SignInRequest, db_session: DbSession, context: Context) -> SessionGrant:
    user = await authenticate_user(db_session, context, email=body.email, password=body.password)
    return grant_session(db_session, context, user=user)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(_user: CurrentUser, session_id: CurrentSessionId, db_session: DbSession) -> None:
    await revoke_session(db_session, session_id=session_id)


@router.post("/auth/sign-out-everywhere", status_code=204)
async def sign_out_everywhere(user: CurrentUser, db_session: DbSession) -> None:
    await revoke_user_sessions(db_session, user_id=user.id)

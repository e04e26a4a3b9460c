from fastapi import APIRouter

from ojaiki.auth.dependencies import IpAddressLimit
from ojaiki.core.context import DbSession
from ojaiki.integrations.context import Context
from ojaiki.staff import sessions, sign_in
from ojaiki.staff.dependencies import CurrentStaff, StaffSessionId
from ojaiki.staff.schemas import StaffAccount, StaffCodeRequest, StaffSessionGrant, StaffSignIn

router = APIRouter()


@router.post("/sign-in-code", status_code=204, dependencies=[IpAddressLimit])
async def send_staff_sign_in_code(body: StaffCodeRequest, db_session: DbSession, context: Context) -> None:
    await sign_in.send_sign_in_code(db_session, context, email=body.email, password=body.password)


@router.post("/sign-in", dependencies=[IpAddressLimit])
async def sign_in_staff(body: StaffSignIn, db_session: DbSession, context: Context) -> StaffSessionGrant:
    token = await sign_in.sign_in_staff(db_session, context, email=body.email, password=body.password, code=body.code)
    return StaffSessionGrant(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out_staff(session_id: StaffSessionId, db_session: DbSession) -> None:
    await sessions.revoke_staff_session(db_session, session_id=session_id)


@router.get("/me")
async def get_staff_account(staff: CurrentStaff) -> StaffAccount:
    return StaffAccount.model_validate(staff)

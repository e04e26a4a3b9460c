from typing import Annotated
from uuid import UUID

from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ojaiki.core.context import DbSession
from ojaiki.core.errors import UnauthenticatedError
from ojaiki.integrations.context import Context
from ojaiki.staff.sessions import decode_staff_session_id, get_session_staff
from ojaiki.users.models import User

StaffCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(scheme_name="StaffBearer", auto_error=False))
]


async def get_staff_session_id(context: Context, credentials: StaffCredentials) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no staff token")
    return decode_staff_session_id(context.settings, credentials.credentials)


StaffSessionId = Annotated[UUID, Depends(get_staff_session_id)]


async def get_current_staff(session_id: StaffSessionId, db_session: DbSession, context: Context) -> User:
    return await get_session_staff(db_session, context.settings, session_id=session_id)


CurrentStaff = Annotated[User, Depends(get_current_staff)]


async def disable_caching(response: Response) -> None:
    """Keep members' data out of the browser's disk cache."""
    response.headers["Cache-Control"] = "no-store"

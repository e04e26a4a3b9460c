from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.security import HTTPBearer

from ojaiki.core.context import DbSession
from ojaiki.core.errors import UnauthenticatedError
from ojaiki.staff.sessions import decode_staff_session_id, get_session_staff_id
from ojaiki.users.models import User


class StaffSessionBearer(HTTPBearer):
    """Declares the staff's bearer scheme, and returns the session id without checking for revocation."""

    def __init__(self) -> None:
        super().__init__(scheme_name="StaffBearer", auto_error=False)

    async def __call__(self, request: Request) -> UUID:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError("the Authorization header has no staff token")
        return decode_staff_session_id(request.app.state.context.settings, credentials.credentials)


class StaffIdBearer(StaffSessionBearer):
    async def __call__(self, request: Request) -> UUID:  # type: ignore[override]
        session_id = await super().__call__(request)
        settings = request.app.state.context.settings
        return await get_session_staff_id(request.state.db_session, settings, session_id=session_id)


get_current_staff_id = StaffIdBearer()
StaffSessionId = Annotated[UUID, Depends(StaffSessionBearer())]


async def get_current_staff(staff_id: Annotated[UUID, Depends(get_current_staff_id)], db_session: DbSession) -> User:
    return await db_session.get_one(User, staff_id)


CurrentStaff = Annotated[User, Depends(get_current_staff)]


async def disable_caching(response: Response) -> None:
    """Keep members' data out of the browser's disk cache."""
    response.headers["Cache-Control"] = "no-store"

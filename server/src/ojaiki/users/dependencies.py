"""Authenticates app routes. A route that needs only the user's id takes one of the `…Id` types, which load no entity.

Each type is one dependency with none of its own, because FastAPI resolves a nested one again on every request.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from ojaiki.core.errors import UnauthenticatedError
from ojaiki.users.errors import AccountSuspendedError, MembershipRequiredError
from ojaiki.users.models import User, UserStatus
from ojaiki.users.sessions import decode_session_id, get_session_access, get_session_user


class SessionBearer(HTTPBearer):
    """Declares the bearer scheme in the OpenAPI document. Subclasses return what the token names."""

    def __init__(self, *, require_active: bool = False) -> None:
        super().__init__(scheme_name="HTTPBearer", auto_error=False)
        self.require_active = require_active

    async def get_session_id(self, request: Request) -> UUID:
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError("the Authorization header has no bearer token")
        return decode_session_id(request.app.state.context.settings, credentials.credentials)

    def check_status(self, user_id: UUID, status: UserStatus) -> None:
        if self.require_active and status == UserStatus.SUSPENDED:
            raise AccountSuspendedError(user_id)


class SessionIdBearer(SessionBearer):
    async def __call__(self, request: Request) -> UUID:  # type: ignore[override]
        return await self.get_session_id(request)


class UserBearer(SessionBearer):
    async def __call__(self, request: Request) -> User:  # type: ignore[override]
        session_id = await self.get_session_id(request)
        async with request.app.state.context.connection_queue:
            user = await get_session_user(request.state.db_session, session_id=session_id)
        self.check_status(user.id, user.status)
        return user


class UserIdBearer(SessionBearer):
    def __init__(self, *, require_active: bool = False, require_member: bool = False) -> None:
        super().__init__(require_active=require_active)
        self.require_member = require_member

    async def __call__(self, request: Request) -> UUID:  # type: ignore[override]
        session_id = await self.get_session_id(request)
        async with request.app.state.context.connection_queue:
            access = await get_session_access(request.state.db_session, session_id=session_id)
        self.check_status(access.user_id, access.status)
        if self.require_member and access.member_since is None:
            raise MembershipRequiredError(access.user_id)
        return access.user_id


# Only decodes the token. A route that uses it also takes one of the types below, which check for revocation.
CurrentSessionId = Annotated[UUID, Depends(SessionIdBearer())]

# These include a suspended user, who can still read their wallet and the reason.
CurrentUser = Annotated[User, Depends(UserBearer())]
CurrentUserId = Annotated[UUID, Depends(UserIdBearer())]

ActiveUser = Annotated[User, Depends(UserBearer(require_active=True))]
ActiveUserId = Annotated[UUID, Depends(UserIdBearer(require_active=True))]
CurrentMemberId = Annotated[UUID, Depends(UserIdBearer(require_active=True, require_member=True))]

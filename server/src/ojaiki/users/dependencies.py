from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ojaiki.core.context import DbSession
from ojaiki.core.errors import UnauthenticatedError
from ojaiki.users.errors import AccountSuspendedError, MembershipRequiredError
from ojaiki.users.models import User, UserStatus
from ojaiki.users.sessions import decode_session_id, get_session_user

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_session_id(request: Request, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    return decode_session_id(request.app.state.context.settings, credentials.credentials)


# Only decodes the token. A route that uses it also depends on CurrentUser, which checks for revocation.
CurrentSessionId = Annotated[UUID, Depends(get_current_session_id)]


async def get_current_user(request: Request, credentials: BearerCredentials, db_session: DbSession) -> User:
    session_id = await get_current_session_id(request, credentials)
    async with request.app.state.context.connection_queue:
        return await get_session_user(db_session, session_id=session_id)


# Includes a suspended user, who can still read their wallet and the reason.
CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_active_user(user: CurrentUser) -> User:
    if user.status == UserStatus.SUSPENDED:
        raise AccountSuspendedError(user.id)
    return user


ActiveUser = Annotated[User, Depends(get_active_user)]


async def get_current_member(user: ActiveUser) -> User:
    if not user.is_member:
        raise MembershipRequiredError(user.id)
    return user


CurrentMember = Annotated[User, Depends(get_current_member)]

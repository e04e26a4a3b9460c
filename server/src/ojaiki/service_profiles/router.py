from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ojaiki.core.context import DbSession
from ojaiki.core.pagination import PageQuery
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.core.search import SearchPage
from ojaiki.integrations.context import Context
from ojaiki.service_profiles import queries, service
from ojaiki.service_profiles.models import ProfileKind
from ojaiki.service_profiles.schemas import (
    OwnServiceProfile,
    ServiceProfileDetail,
    ServiceProfileFields,
    ServiceProfileFilters,
    ServiceProfilePause,
    ServiceProfileSummary,
)
from ojaiki.users.dependencies import CurrentMember, CurrentUser
from ojaiki.users.service import enforce_contact_view_limit

PROFILE_WRITE_LIMIT = RateLimit("service_profile_write", max_count=60, window=timedelta(hours=1))

router = APIRouter(prefix="/service-profiles", tags=["service_profiles"])


@router.get("")
async def list_service_profiles(
    filters: Annotated[ServiceProfileFilters, Query()],
    page: PageQuery,
    user: CurrentUser,
    db_session: DbSession,
    context: Context,
) -> SearchPage[ServiceProfileSummary]:
    return await queries.list_profiles(db_session, context.settings, viewer_id=user.id, filters=filters, page=page)


@router.get("/mine")
async def list_own_service_profiles(
    user: CurrentUser, db_session: DbSession, context: Context
) -> list[OwnServiceProfile]:
    return await queries.list_own_profiles(db_session, context.settings, user_id=user.id)


@router.put("/mine/{kind}")
async def save_service_profile(
    kind: ProfileKind, body: ServiceProfileFields, user: CurrentMember, db_session: DbSession, context: Context
) -> ServiceProfileDetail:
    await enforce_rate_limit(context, PROFILE_WRITE_LIMIT, subject=user.id)
    profile = await service.save_profile(db_session, user_id=user.id, kind=kind, fields=body)
    return await queries.get_profile(db_session, context.settings, viewer_id=user.id, profile_id=profile.id)


@router.put("/mine/{kind}/pause", status_code=204)
async def set_service_profile_paused(
    kind: ProfileKind, body: ServiceProfilePause, user: CurrentUser, db_session: DbSession
) -> None:
    await service.set_profile_paused(db_session, user_id=user.id, kind=kind, is_paused=body.is_paused)


@router.get("/{profile_id}")
async def get_service_profile(
    profile_id: UUID, user: CurrentUser, db_session: DbSession, context: Context
) -> ServiceProfileDetail:
    await enforce_contact_view_limit(context, viewer_id=user.id)
    return await queries.get_profile(db_session, context.settings, viewer_id=user.id, profile_id=profile_id)

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from ojaiki.core.context import DbSession
from ojaiki.core.query_models import QueryParser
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
from ojaiki.users.dependencies import CurrentMemberId, CurrentUserId
from ojaiki.users.service import enforce_contact_view_limit

PROFILE_WRITE_LIMIT = RateLimit("service_profile_write", max_count=60, window=timedelta(hours=1))
FEED_QUERY = QueryParser(ServiceProfileFilters)

router = APIRouter(prefix="/service-profiles", tags=["service_profiles"])


@router.get("", openapi_extra=FEED_QUERY.openapi_extra)
async def list_service_profiles(
    user_id: CurrentUserId,
    filters: Annotated[ServiceProfileFilters, Depends(FEED_QUERY)],
    db_session: DbSession,
    context: Context,
) -> SearchPage[ServiceProfileSummary]:
    return await queries.list_profiles(db_session, context.settings, viewer_id=user_id, filters=filters)


@router.get("/mine")
async def list_own_service_profiles(
    user_id: CurrentUserId, db_session: DbSession, context: Context
) -> list[OwnServiceProfile]:
    return await queries.list_own_profiles(db_session, context.settings, user_id=user_id)


@router.put("/mine/{kind}")
async def save_service_profile(
    kind: ProfileKind, body: ServiceProfileFields, user_id: CurrentMemberId, db_session: DbSession, context: Context
) -> ServiceProfileDetail:
    await enforce_rate_limit(context, PROFILE_WRITE_LIMIT, subject=user_id)
    profile = await service.save_profile(db_session, user_id=user_id, kind=kind, fields=body)
    return await queries.get_profile(db_session, context.settings, viewer_id=user_id, profile_id=profile.id)


@router.put("/mine/{kind}/pause", status_code=204)
async def set_service_profile_paused(
    kind: ProfileKind, body: ServiceProfilePause, user_id: CurrentUserId, db_session: DbSession
) -> None:
    await service.set_profile_paused(db_session, user_id=user_id, kind=kind, is_paused=body.is_paused)


@router.get("/{profile_id}")
async def get_service_profile(
    profile_id: UUID, user_id: CurrentUserId, db_session: DbSession, context: Context
) -> ServiceProfileDetail:
    await enforce_contact_view_limit(context, viewer_id=user_id)
    return await queries.get_profile(db_session, context.settings, viewer_id=user_id, profile_id=profile_id)

"""The read side of the Hire and Artisans directories."""

from functools import partial
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Uuid, bindparam, case, or_, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import PageRequest
from ojaiki.core.search import SearchPage, fetch_search_page
from ojaiki.core.settings import Settings
from ojaiki.service_profiles.models import IS_PROFILE_LISTED, ProfileKind, ServiceProfile, VerificationStatus
from ojaiki.service_profiles.schemas import (
    OwnServiceProfile,
    ServiceProfileDetail,
    ServiceProfileFilters,
    ServiceProfileSummary,
)
from ojaiki.uploads.urls import build_public_photo, build_thumbnail_url
from ojaiki.users.models import User
from ojaiki.users.visibility import build_visibility_filter

SummaryT = TypeVar("SummaryT", bound=ServiceProfileSummary)
DetailT = TypeVar("DetailT", bound=ServiceProfileDetail)

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IS_LISTED_FOR_VIEWER = IS_PROFILE_LISTED & build_visibility_filter(VIEWER_ID, ServiceProfile.user_id)
IS_VERIFIED = ServiceProfile.verification_status == VerificationStatus.VERIFIED
PROFILE_NAME = case((ServiceProfile.kind == ProfileKind.ARTISAN, ServiceProfile.title), else_=User.name).label("name")
SUMMARY_STATEMENT = select(
    ServiceProfile.id,
    ServiceProfile.kind,
    PROFILE_NAME,
    ServiceProfile.title,
    ServiceProfile.trade,
    ServiceProfile.skills,
    ServiceProfile.experience_years,
    ServiceProfile.rate_text,
    ServiceProfile.state,
    ServiceProfile.city,
    IS_VERIFIED.label("is_verified"),
    ServiceProfile.is_scam_flagged,
    ServiceProfile.photo_ids[1].label("cover_id"),
).join_from(ServiceProfile, User, User.id == ServiceProfile.user_id)
FEED_STATEMENT = SUMMARY_STATEMENT.where(IS_LISTED_FOR_VIEWER)
DETAIL_STATEMENT = SUMMARY_STATEMENT.add_columns(
    ServiceProfile.bio,
    ServiceProfile.photo_ids,
    ServiceProfile.is_paused,
    ServiceProfile.hidden_at,
    ServiceProfile.hidden_reason,
    ServiceProfile.verification_status,
    User,
)


def build_summary(schema: type[SummaryT], settings: Settings, row: Row[*tuple[Any, ...]], **fields: Any) -> SummaryT:
    thumbnail_url = build_thumbnail_url(settings, row.cover_id) if row.cover_id else None
    return schema(**row._asdict(), thumbnail_url=thumbnail_url, **fields)


def build_detail(schema: type[DetailT], settings: Settings, row: Row[*tuple[Any, ...]]) -> DetailT:
    photos = [build_public_photo(settings, photo_id) for photo_id in row.photo_ids]
    return build_summary(schema, settings, row, photos=photos, owner=row.User, contact=row.User)


def build_filter_conditions(filters: ServiceProfileFilters) -> list[ColumnElement[bool]]:
    equalities = [
        (ServiceProfile.kind, filters.kind),
        (ServiceProfile.trade, filters.trade),
        (ServiceProfile.state, filters.state),
        (ServiceProfile.city, filters.city),
        (ServiceProfile.user_id, filters.owner_id),
        (ServiceProfile.verification_status, VerificationStatus.VERIFIED if filters.is_verified_only else None),
    ]
    return [column == value for column, value in equalities if value is not None]


async def list_profiles(
    db_session: DatabaseSession,
    settings: Settings,
    *,
    viewer_id: UUID,
    filters: ServiceProfileFilters,
    page: PageRequest,
) -> SearchPage[ServiceProfileSummary]:
    return await fetch_search_page(
        db_session,
        FEED_STATEMENT.where(*build_filter_conditions(filters)).params(viewer_id=viewer_id),
        model=ServiceProfile,
        query=filters.query,
        page=page,
        build_item=partial(build_summary, ServiceProfileSummary, settings),
    )


async def get_profile(
    db_session: DatabaseSession, settings: Settings, *, viewer_id: UUID, profile_id: UUID
) -> ServiceProfileDetail:
    statement = DETAIL_STATEMENT.where(
        ServiceProfile.id == profile_id, or_(ServiceProfile.user_id == VIEWER_ID, IS_LISTED_FOR_VIEWER)
    )
    row = (await db_session.execute(statement, {"viewer_id": viewer_id})).one_or_none()
    if row is None:
        raise NotFoundError("service profile", profile_id)
    return build_detail(ServiceProfileDetail, settings, row)


async def list_own_profiles(
    db_session: DatabaseSession, settings: Settings, *, user_id: UUID
) -> list[OwnServiceProfile]:
    rows = await db_session.execute(DETAIL_STATEMENT.where(ServiceProfile.user_id == user_id))
    return [build_detail(OwnServiceProfile, settings, row) for row in rows]

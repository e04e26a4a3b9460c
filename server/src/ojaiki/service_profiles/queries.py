"""The read side of the Hire and Artisans directories."""

from functools import partial
from typing import TypeVar
from uuid import UUID

from sqlalchemy import and_, bindparam, case, or_, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.search import SearchPage, SearchStatement
from ojaiki.core.settings import Settings
from ojaiki.core.statements import (
    RowFields,
    build_equality_filter,
    build_object_column,
    fetch_row,
    fetch_rows,
    list_schema_columns,
)
from ojaiki.service_profiles.models import IS_PROFILE_LISTED, ProfileKind, ServiceProfile, VerificationStatus
from ojaiki.service_profiles.schemas import (
    OwnServiceProfile,
    ServiceProfileDetail,
    ServiceProfileFilters,
    ServiceProfileSummary,
)
from ojaiki.uploads.urls import build_listing_photo, build_listing_thumbnail_url
from ojaiki.users.models import User
from ojaiki.users.schemas import ListingOwner
from ojaiki.users.visibility import VIEWER_ID, build_visibility_filter

SummaryT = TypeVar("SummaryT", bound=ServiceProfileSummary)
DetailT = TypeVar("DetailT", bound=ServiceProfileDetail)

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
# Its parameters are `viewer_id`, `verification_status` and the fields of `ServiceProfileFilters`.
IS_IN_FEED = and_(
    IS_LISTED_FOR_VIEWER,
    *map(build_equality_filter, [ServiceProfile.kind, ServiceProfile.trade, ServiceProfile.state, ServiceProfile.city]),
    build_equality_filter(ServiceProfile.user_id, "owner_id"),
    build_equality_filter(ServiceProfile.verification_status),
)
FEED = SearchStatement(SUMMARY_STATEMENT, model=ServiceProfile, condition=IS_IN_FEED)
DETAIL_STATEMENT = SUMMARY_STATEMENT.add_columns(
    ServiceProfile.bio,
    ServiceProfile.photo_ids,
    ServiceProfile.is_paused,
    ServiceProfile.hidden_at,
    ServiceProfile.hidden_reason,
    ServiceProfile.verification_status,
    build_object_column("owner", *list_schema_columns(User, ListingOwner)),
)
READABLE_PROFILE = DETAIL_STATEMENT.where(
    ServiceProfile.id == bindparam("profile_id"), or_(ServiceProfile.user_id == VIEWER_ID, IS_LISTED_FOR_VIEWER)
)
OWN_PROFILES = DETAIL_STATEMENT.where(ServiceProfile.user_id == VIEWER_ID)


def build_summary(schema: type[SummaryT], settings: Settings, row: RowFields) -> SummaryT:
    cover_id = row["cover_id"]
    is_hidden = row.get("hidden_at") is not None
    row["thumbnail_url"] = build_listing_thumbnail_url(settings, cover_id, is_hidden=is_hidden) if cover_id else None
    return schema.model_validate(row)


def build_detail(schema: type[DetailT], settings: Settings, row: RowFields) -> DetailT:
    is_hidden = row["hidden_at"] is not None
    photos = [build_listing_photo(settings, photo_id, is_hidden=is_hidden) for photo_id in row["photo_ids"]]
    return build_summary(schema, settings, {**row, "photos": photos, "contact": row["owner"]})


async def list_profiles(
    db_session: DatabaseSession, settings: Settings, *, viewer_id: UUID, filters: ServiceProfileFilters
) -> SearchPage[ServiceProfileSummary]:
    verification_status = VerificationStatus.VERIFIED if filters.is_verified_only else None
    return await FEED.fetch_page(
        db_session,
        dict(filters, viewer_id=viewer_id, verification_status=verification_status),
        query=filters.query,
        page=filters.page,
        build_item=partial(build_summary, ServiceProfileSummary, settings),
    )


async def get_profile(
    db_session: DatabaseSession, settings: Settings, *, viewer_id: UUID, profile_id: UUID
) -> ServiceProfileDetail:
    row = await fetch_row(db_session, READABLE_PROFILE, {"viewer_id": viewer_id, "profile_id": profile_id})
    if row is None:
        raise NotFoundError("service profile", profile_id)
    return build_detail(ServiceProfileDetail, settings, row)


async def list_own_profiles(
    db_session: DatabaseSession, settings: Settings, *, user_id: UUID
) -> list[OwnServiceProfile]:
    rows = await fetch_rows(db_session, OWN_PROFILES, {"viewer_id": user_id})
    return [build_detail(OwnServiceProfile, settings, row) for row in rows]

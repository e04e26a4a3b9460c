from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import Uuid, bindparam, func, select

from ojaiki.core.context import DbSession
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.statements import fetch_row, list_schema_columns
from ojaiki.jobs.models import Job
from ojaiki.jobs.predicates import build_listed_filter
from ojaiki.marketplace.models import IS_PRODUCT_LISTED, Product
from ojaiki.service_profiles.models import IS_PROFILE_LISTED, ServiceProfile
from ojaiki.users.dependencies import CurrentUserId
from ojaiki.users.models import User
from ojaiki.users.schemas import MemberSummary
from ojaiki.users.visibility import VIEWER_ID, build_visibility_filter

router = APIRouter()


class MemberProfile(MemberSummary):
    """A member, with the counts of their listings that other users can see."""

    product_count: int
    job_count: int
    service_profile_count: int


MEMBER_ID = bindparam("member_id", type_=Uuid)
ROW_COUNT = select(func.count())
PROFILE_STATEMENT = select(
    *list_schema_columns(User, MemberSummary),
    ROW_COUNT.where(Product.seller_id == MEMBER_ID, IS_PRODUCT_LISTED).label("product_count"),
    ROW_COUNT.where(Job.poster_id == MEMBER_ID, build_listed_filter()).label("job_count"),
    ROW_COUNT.where(ServiceProfile.user_id == MEMBER_ID, IS_PROFILE_LISTED).label("service_profile_count"),
).where(User.id == MEMBER_ID, build_visibility_filter(VIEWER_ID, User.id))


async def fetch_member_profile(db_session: DatabaseSession, *, viewer_id: UUID, user_id: UUID) -> MemberProfile:
    row = await fetch_row(db_session, PROFILE_STATEMENT, {"viewer_id": viewer_id, "member_id": user_id})
    if row is None:
        raise NotFoundError("member", user_id)
    return MemberProfile.model_validate(row)


@router.get("/members/{user_id}")
async def get_member_profile(user_id: UUID, viewer_id: CurrentUserId, db_session: DbSession) -> MemberProfile:
    return await fetch_member_profile(db_session, viewer_id=viewer_id, user_id=user_id)

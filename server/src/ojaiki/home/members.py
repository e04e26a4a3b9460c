from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import func, select

from ojaiki.core.context import DbSession
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.jobs.models import Job
from ojaiki.jobs.predicates import build_listed_filter
from ojaiki.marketplace.models import IS_PRODUCT_LISTED, Product
from ojaiki.service_profiles.models import IS_PROFILE_LISTED, ServiceProfile
from ojaiki.users.dependencies import CurrentUser
from ojaiki.users.models import User
from ojaiki.users.schemas import MemberSummary
from ojaiki.users.visibility import build_visibility_filter

router = APIRouter()


class MemberProfile(MemberSummary):
    """A member, with the counts of their listings that other users can see."""

    product_count: int
    job_count: int
    service_profile_count: int


async def fetch_member_profile(db_session: DatabaseSession, *, viewer_id: UUID, user_id: UUID) -> MemberProfile:
    row_count = select(func.count())
    statement = select(
        User.id,
        User.name,
        User.is_identity_verified,
        User.created_at,
        row_count.where(Product.seller_id == user_id, IS_PRODUCT_LISTED).label("product_count"),
        row_count.where(Job.poster_id == user_id, build_listed_filter()).label("job_count"),
        row_count.where(ServiceProfile.user_id == user_id, IS_PROFILE_LISTED).label("service_profile_count"),
    ).where(User.id == user_id, build_visibility_filter(viewer_id, User.id))
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("member", user_id)
    return MemberProfile.model_validate(row)


@router.get("/members/{user_id}")
async def get_member_profile(user_id: UUID, user: CurrentUser, db_session: DbSession) -> MemberProfile:
    return await fetch_member_profile(db_session, viewer_id=user.id, user_id=user_id)

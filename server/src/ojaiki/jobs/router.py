from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from ojaiki.core.context import DbSession
from ojaiki.core.idempotency import IdempotencyKey, claim_idempotency_key
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.core.query_models import QueryParser
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.core.search import SearchPage
from ojaiki.integrations.context import Context
from ojaiki.jobs import listings, posting
from ojaiki.jobs.alert_router import router as alert_router
from ojaiki.jobs.application_router import router as application_router
from ojaiki.jobs.schemas import JobDetail, JobFields, JobSearch, JobSummary, PostedJob
from ojaiki.users.dependencies import ActiveUserId, CurrentMemberId, CurrentUserId

POSTING_LIMIT = RateLimit("post_job", max_count=50, window=timedelta(days=1))
EDITING_LIMIT = RateLimit("edit_job", max_count=200, window=timedelta(days=1))
FEED_QUERY = QueryParser(JobSearch)

router = APIRouter(tags=["jobs"])


@router.get("/jobs", openapi_extra=FEED_QUERY.openapi_extra)
async def search_jobs(
    user_id: CurrentUserId, search: Annotated[JobSearch, Depends(FEED_QUERY)], db_session: DbSession
) -> SearchPage[JobSummary]:
    return await listings.search_jobs(db_session, viewer_id=user_id, search=search)


@router.post("/jobs", status_code=201)
async def create_job(
    body: JobFields, key: IdempotencyKey, user_id: CurrentMemberId, db_session: DbSession, context: Context
) -> JobDetail:
    claim = await claim_idempotency_key(db_session, user_id=user_id, key=key, operation="create_job", body=body)
    if claim.is_new:
        await enforce_rate_limit(context, POSTING_LIMIT, subject=user_id)
        await posting.create_job(db_session, poster_id=user_id, fields=body, job_id=claim.resource_id)
    return await listings.get_job_detail(db_session, viewer_id=user_id, job_id=claim.resource_id)


@router.get("/jobs/mine")
async def list_posted_jobs(user_id: CurrentUserId, page: PageQuery, db_session: DbSession) -> Page[PostedJob]:
    return await listings.list_posted_jobs(db_session, poster_id=user_id, page=page)


@router.get("/jobs/{job_id}")
async def get_job(job_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> JobDetail:
    return await listings.get_job_detail(db_session, viewer_id=user_id, job_id=job_id)


@router.put("/jobs/{job_id}")
async def update_job(
    job_id: UUID, body: JobFields, user_id: ActiveUserId, db_session: DbSession, context: Context
) -> JobDetail:
    await enforce_rate_limit(context, EDITING_LIMIT, subject=user_id)
    await posting.update_job(db_session, poster_id=user_id, job_id=job_id, fields=body)
    return await listings.get_job_detail(db_session, viewer_id=user_id, job_id=job_id)


@router.post("/jobs/{job_id}/close")
async def close_job(job_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> JobDetail:
    await posting.close_job(db_session, poster_id=user_id, job_id=job_id)
    return await listings.get_job_detail(db_session, viewer_id=user_id, job_id=job_id)


router.include_router(application_router)
router.include_router(alert_router)

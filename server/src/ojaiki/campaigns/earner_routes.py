from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from ojaiki.campaigns import claims, disputes, earnings, feed
from ojaiki.campaigns.models import SubmissionStatus
from ojaiki.campaigns.task_schemas import (
    DisputeCreate,
    EarningTotals,
    OpenTaskTotals,
    ProofCreate,
    Reservation,
    SubmissionDetail,
    SubmissionSummary,
    TaskDetail,
    TaskFilters,
    TaskSummary,
)
from ojaiki.core.context import DbSession
from ojaiki.core.idempotency import IdempotencyKey, claim_idempotency_key
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.core.query_models import QueryParser
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import Context
from ojaiki.users.dependencies import CurrentMemberId, CurrentUserId

RESERVATION_RATE_LIMIT = RateLimit("reserve_slot", max_count=300, window=timedelta(hours=1))
PROOF_RATE_LIMIT = RateLimit("submit_proof", max_count=200, window=timedelta(hours=1))
FEED_QUERY = QueryParser(TaskFilters)

router = APIRouter(tags=["tasks"])


@router.get("/tasks", openapi_extra=FEED_QUERY.openapi_extra)
async def list_tasks(
    user_id: CurrentUserId, filters: Annotated[TaskFilters, Depends(FEED_QUERY)], db_session: DbSession
) -> Page[TaskSummary]:
    return await feed.list_tasks(
        db_session,
        viewer_id=user_id,
        page=filters.page,
        order=filters.order,
        platform=filters.platform,
        action=filters.action,
    )


@router.get("/tasks/totals")
async def get_open_task_totals(user_id: CurrentUserId, db_session: DbSession) -> OpenTaskTotals:
    return await feed.get_open_task_totals(db_session, viewer_id=user_id)


@router.get("/tasks/reservations")
async def list_reservations(user_id: CurrentUserId, db_session: DbSession) -> list[Reservation]:
    return await earnings.list_reservations(db_session, earner_id=user_id)


@router.get("/tasks/{campaign_id}")
async def get_task(campaign_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> TaskDetail:
    return await earnings.get_task(db_session, campaign_id=campaign_id, viewer_id=user_id)


@router.put("/tasks/{campaign_id}/reservation")
async def reserve_slot(
    campaign_id: UUID, user_id: CurrentMemberId, db_session: DbSession, context: Context
) -> TaskDetail:
    await enforce_rate_limit(context, RESERVATION_RATE_LIMIT, subject=user_id)
    await claims.reserve_slot(db_session, campaign_id=campaign_id, earner_id=user_id)
    await db_session.commit()
    return await earnings.get_task(db_session, campaign_id=campaign_id, viewer_id=user_id)


@router.delete("/tasks/{campaign_id}/reservation", status_code=204)
async def release_reservation(campaign_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> None:
    await claims.release_reservation(db_session, campaign_id=campaign_id, earner_id=user_id)


@router.post("/tasks/{campaign_id}/submissions", status_code=201)
async def submit_proof(
    campaign_id: UUID,
    body: ProofCreate,
    key: IdempotencyKey,
    user_id: CurrentMemberId,
    db_session: DbSession,
    context: Context,
) -> SubmissionSummary:
    await enforce_rate_limit(context, PROOF_RATE_LIMIT, subject=user_id)
    claim = await claim_idempotency_key(
        db_session, user_id=user_id, key=key, operation=f"submit_proof:{campaign_id}", body=body
    )
    if claim.is_new:
        return await claims.submit_proof(
            db_session, campaign_id=campaign_id, earner_id=user_id, fields=body, submission_id=claim.resource_id
        )
    return await earnings.get_submission_summary(db_session, submission_id=claim.resource_id, earner_id=user_id)


@router.get("/submissions")
async def list_submissions(
    user_id: CurrentUserId, page: PageQuery, db_session: DbSession, status: SubmissionStatus | None = None
) -> Page[SubmissionSummary]:
    return await earnings.list_submissions(db_session, earner_id=user_id, page=page, status=status)


@router.get("/submissions/totals")
async def get_earning_totals(user_id: CurrentUserId, db_session: DbSession) -> EarningTotals:
    return await earnings.get_earning_totals(db_session, earner_id=user_id)


@router.get("/submissions/{submission_id}")
async def get_submission(
    submission_id: UUID, user_id: CurrentUserId, db_session: DbSession, context: Context
) -> SubmissionDetail:
    return await earnings.get_submission(db_session, context.settings, submission_id=submission_id, earner_id=user_id)


@router.post("/submissions/{submission_id}/accept", status_code=204)
async def accept_rejection(submission_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> None:
    await disputes.accept_rejection(db_session, submission_id=submission_id, earner_id=user_id)


@router.post("/submissions/{submission_id}/dispute", status_code=204)
async def open_dispute(submission_id: UUID, body: DisputeCreate, user_id: CurrentUserId, db_session: DbSession) -> None:
    await disputes.open_dispute(db_session, submission_id=submission_id, earner_id=user_id, note=body.note)

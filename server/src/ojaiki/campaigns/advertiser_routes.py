from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ojaiki.campaigns import lifecycle, results, reviews
from ojaiki.campaigns.campaign_schemas import (
    BatchApproval,
    BatchApprovalResult,
    CampaignCancel,
    CampaignCreate,
    CampaignDetail,
    CampaignSummary,
    ProofForReview,
    Rejection,
    TargetPreview,
    TargetQuery,
)
from ojaiki.campaigns.models import SubmissionStatus
from ojaiki.core.context import DbSession
from ojaiki.core.idempotency import IdempotencyKey, claim_idempotency_key
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import Context
from ojaiki.users.dependencies import ActiveUserId, CurrentUserId

CAMPAIGN_RATE_LIMIT = RateLimit("create_campaign", max_count=100, window=timedelta(hours=1))

router = APIRouter(tags=["campaigns"])


@router.post("/campaigns/target-preview")
async def preview_target(body: TargetQuery, user_id: CurrentUserId) -> TargetPreview:
    """Find the link in pasted text, and return its platform and canonical form."""
    return lifecycle.preview_target(body.target_url)


@router.post("/campaigns", status_code=201)
async def create_campaign(
    body: CampaignCreate, key: IdempotencyKey, user_id: ActiveUserId, db_session: DbSession, context: Context
) -> CampaignDetail:
    await enforce_rate_limit(context, CAMPAIGN_RATE_LIMIT, subject=user_id)
    claim = await claim_idempotency_key(db_session, user_id=user_id, key=key, operation="create_campaign", body=body)
    if claim.is_new:
        await lifecycle.create_campaign(db_session, advertiser_id=user_id, fields=body, campaign_id=claim.resource_id)
    return await results.get_campaign(db_session, campaign_id=claim.resource_id, advertiser_id=user_id)


@router.get("/campaigns")
async def list_campaigns(
    user_id: CurrentUserId,
    page: PageQuery,
    db_session: DbSession,
    is_live: Annotated[bool | None, Query(alias="isLive")] = None,
) -> Page[CampaignSummary]:
    return await results.list_campaigns(db_session, advertiser_id=user_id, page=page, is_live=is_live)


@router.get("/campaigns/{campaign_id}")
async def get_campaign(campaign_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> CampaignDetail:
    return await results.get_campaign(db_session, campaign_id=campaign_id, advertiser_id=user_id)


@router.post("/campaigns/{campaign_id}/pause")
async def pause_campaign(campaign_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> CampaignDetail:
    await lifecycle.pause_campaign(db_session, campaign_id=campaign_id, advertiser_id=user_id)
    return await results.get_campaign(db_session, campaign_id=campaign_id, advertiser_id=user_id)


@router.post("/campaigns/{campaign_id}/resume")
async def resume_campaign(campaign_id: UUID, user_id: ActiveUserId, db_session: DbSession) -> CampaignDetail:
    await lifecycle.resume_campaign(db_session, campaign_id=campaign_id, advertiser_id=user_id)
    return await results.get_campaign(db_session, campaign_id=campaign_id, advertiser_id=user_id)


@router.post("/campaigns/{campaign_id}/cancel")
async def cancel_campaign(
    campaign_id: UUID, body: CampaignCancel, user_id: CurrentUserId, db_session: DbSession
) -> CampaignDetail:
    """Cancel the campaign. `expectedRefundKobo` is the `budget.refundableKobo` that the advertiser confirmed."""
    await lifecycle.cancel_campaign(
        db_session, campaign_id=campaign_id, advertiser_id=user_id, expected_refund_kobo=body.expected_refund_kobo
    )
    return await results.get_campaign(db_session, campaign_id=campaign_id, advertiser_id=user_id)


@router.get("/campaigns/{campaign_id}/proofs")
async def list_proofs(
    campaign_id: UUID,
    user_id: CurrentUserId,
    page: PageQuery,
    db_session: DbSession,
    context: Context,
    status: SubmissionStatus = SubmissionStatus.PENDING,
) -> Page[ProofForReview]:
    return await results.list_proofs(
        db_session, context.settings, campaign_id=campaign_id, advertiser_id=user_id, status=status, page=page
    )


@router.post("/campaigns/{campaign_id}/approvals")
async def approve_submissions(
    campaign_id: UUID, body: BatchApproval, user_id: CurrentUserId, db_session: DbSession
) -> BatchApprovalResult:
    approved_count = await reviews.approve_submissions(
        db_session, campaign_id=campaign_id, advertiser_id=user_id, submission_ids=body.submission_ids
    )
    return BatchApprovalResult(approved_count=approved_count)


@router.post("/submissions/{submission_id}/approve", status_code=204)
async def approve_submission(submission_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> None:
    await reviews.approve_submission(db_session, submission_id=submission_id, advertiser_id=user_id)


@router.post("/submissions/{submission_id}/reject", status_code=204)
async def reject_submission(
    submission_id: UUID, body: Rejection, user_id: CurrentUserId, db_session: DbSession
) -> None:
    await reviews.reject_submission(db_session, submission_id=submission_id, advertiser_id=user_id, reason=body.reason)

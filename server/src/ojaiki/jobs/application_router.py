from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from ojaiki.core.context import DbSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.idempotency import IdempotencyKey, claim_idempotency_key
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import Context
from ojaiki.jobs import applications, saved_cvs
from ojaiki.jobs.application_queries import get_application_detail, list_own_applications, list_received_applications
from ojaiki.jobs.application_schemas import (
    ApplicationDecision,
    ApplicationDetail,
    ApplicationFields,
    ApplicationSummary,
    CvLink,
    ReceivedApplication,
    SavedCvFields,
    SavedCvState,
)
from ojaiki.jobs.models import ApplicationStatus
from ojaiki.uploads.urls import build_signed_url
from ojaiki.users.dependencies import ActiveUser, ActiveUserId, CurrentUserId
from ojaiki.users.service import enforce_contact_view_limit

APPLICATION_LIMIT = RateLimit("apply_to_job", max_count=100, window=timedelta(days=1))

router = APIRouter()


@router.post("/jobs/{job_id}/applications", status_code=201)
async def create_application(
    job_id: UUID,
    body: ApplicationFields,
    key: IdempotencyKey,
    user: ActiveUser,
    db_session: DbSession,
    context: Context,
) -> ApplicationSummary:
    operation = f"create_application:{job_id}"
    claim = await claim_idempotency_key(db_session, user_id=user.id, key=key, operation=operation, body=body)
    if claim.is_new:
        await enforce_rate_limit(context, APPLICATION_LIMIT, subject=user.id)
        await applications.create_application(
            db_session, applicant=user, job_id=job_id, fields=body, application_id=claim.resource_id
        )
    return await get_application_detail(db_session, viewer_id=user.id, application_id=claim.resource_id)


@router.get("/jobs/{job_id}/applications")
async def list_applicants(
    job_id: UUID, user_id: ActiveUserId, page: PageQuery, db_session: DbSession, status: ApplicationStatus | None = None
) -> Page[ReceivedApplication]:
    return await list_received_applications(db_session, poster_id=user_id, job_id=job_id, status=status, page=page)


@router.get("/applications")
async def list_applications(
    user_id: CurrentUserId, page: PageQuery, db_session: DbSession, status: ApplicationStatus | None = None
) -> Page[ApplicationSummary]:
    return await list_own_applications(db_session, applicant_id=user_id, status=status, page=page)


@router.get("/applications/{application_id}")
async def get_application(
    application_id: UUID, user_id: CurrentUserId, db_session: DbSession, context: Context
) -> ApplicationDetail:
    application = await get_application_detail(db_session, viewer_id=user_id, application_id=application_id)
    if application.contact:
        await enforce_contact_view_limit(context, viewer_id=user_id)
    return application


@router.get("/applications/{application_id}/cv-link")
async def get_application_cv_link(
    application_id: UUID, user_id: CurrentUserId, db_session: DbSession, context: Context
) -> CvLink:
    application = await get_application_detail(db_session, viewer_id=user_id, application_id=application_id)
    return CvLink(url=build_signed_url(context.settings, application.cv.id))


@router.put("/applications/{application_id}/viewed", status_code=204)
async def mark_application_viewed(application_id: UUID, user_id: ActiveUserId, db_session: DbSession) -> None:
    await applications.mark_viewed(db_session, poster_id=user_id, application_id=application_id)


@router.put("/applications/{application_id}/status", status_code=204)
async def decide_application(
    application_id: UUID, body: ApplicationDecision, user_id: ActiveUserId, db_session: DbSession
) -> None:
    await applications.decide_application(
        db_session, poster_id=user_id, application_id=application_id, status=body.status
    )


@router.get("/saved-cv")
async def get_saved_cv(user_id: CurrentUserId, db_session: DbSession) -> SavedCvState:
    return SavedCvState.model_validate({"cv": await saved_cvs.get_saved_cv(db_session, user_id=user_id)})


@router.put("/saved-cv", status_code=204)
async def save_cv(body: SavedCvFields, user_id: CurrentUserId, db_session: DbSession) -> None:
    await saved_cvs.save_cv(db_session, user_id=user_id, cv_id=body.cv_id)


@router.delete("/saved-cv", status_code=204)
async def delete_saved_cv(user_id: CurrentUserId, db_session: DbSession) -> None:
    await saved_cvs.delete_saved_cv(db_session, user_id=user_id)


@router.get("/saved-cv/link")
async def get_saved_cv_link(user_id: CurrentUserId, db_session: DbSession, context: Context) -> CvLink:
    cv = await saved_cvs.get_saved_cv(db_session, user_id=user_id)
    if cv is None:
        raise NotFoundError("saved CV of user", user_id)
    return CvLink(url=build_signed_url(context.settings, cv.id))

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ojaiki.campaigns import dispute_cases
from ojaiki.core.context import DbSession
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.integrations.context import Context
from ojaiki.moderation.models import VerificationKind
from ojaiki.reference_data.moderation import ReportTargetType
from ojaiki.staff import disputes, reports, verifications
from ojaiki.staff.case_schemas import (
    ReportCase,
    ReportCaseDecision,
    ReportCaseSummary,
    ReportSource,
    VerificationCase,
    VerificationCaseSummary,
)
from ojaiki.staff.dependencies import CurrentStaff
from ojaiki.staff.schemas import DisputeDecision, VerificationDecision

router = APIRouter()


@router.get("/reports")
async def list_report_cases(
    page: PageQuery,
    db_session: DbSession,
    target_type: Annotated[ReportTargetType | None, Query(alias="targetType")] = None,
    source: ReportSource | None = None,
) -> Page[ReportCaseSummary]:
    return await reports.list_report_cases(db_session, target_type=target_type, source=source, page=page)


@router.get("/reports/{target_id}")
async def get_report_case(target_id: UUID, db_session: DbSession, context: Context) -> ReportCase:
    return await reports.get_report_case(db_session, context.settings, target_id=target_id)


@router.post("/reports/{target_id}/decision", status_code=204)
async def decide_report_case(
    target_id: UUID, body: ReportCaseDecision, staff: CurrentStaff, db_session: DbSession
) -> None:
    await reports.decide_report_case(
        db_session, staff=staff, target_id=target_id, outcome=body.outcome, reason=body.reason
    )


@router.get("/verifications")
async def list_verification_cases(
    kind: VerificationKind, page: PageQuery, db_session: DbSession
) -> Page[VerificationCaseSummary]:
    return await verifications.list_verification_cases(db_session, kind=kind, page=page)


@router.get("/verifications/{request_id}")
async def get_verification_case(request_id: UUID, db_session: DbSession, context: Context) -> VerificationCase:
    return await verifications.get_verification_case(db_session, context.settings, request_id=request_id)


@router.post("/verifications/{request_id}/decision", status_code=204)
async def decide_verification(
    request_id: UUID, body: VerificationDecision, staff: CurrentStaff, db_session: DbSession
) -> None:
    await verifications.decide_verification(db_session, staff=staff, request_id=request_id, decision=body)


@router.get("/disputes")
async def list_open_disputes(page: PageQuery, db_session: DbSession) -> Page[dispute_cases.DisputeSummary]:
    return await dispute_cases.list_open_disputes(db_session, page=page)


@router.get("/disputes/{dispute_id}")
async def get_dispute_case(dispute_id: UUID, db_session: DbSession, context: Context) -> dispute_cases.DisputeCase:
    return await dispute_cases.get_dispute_case(db_session, context, dispute_id=dispute_id)


@router.post("/disputes/{dispute_id}/decision", status_code=204)
async def decide_dispute(dispute_id: UUID, body: DisputeDecision, staff: CurrentStaff, db_session: DbSession) -> None:
    await disputes.decide_dispute(
        db_session, staff=staff, dispute_id=dispute_id, is_upheld=body.is_upheld, reason=body.reason
    )

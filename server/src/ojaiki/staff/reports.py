from uuid import UUID

from sqlalchemy import bindparam, distinct, func, select, true

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.settings import Settings
from ojaiki.core.statements import RowFields, build_equality_filter
from ojaiki.moderation.models import Report, ReportStatus
from ojaiki.moderation.reports import ReportDecision, resolve_reports
from ojaiki.moderation.schemas import ReportSnapshot
from ojaiki.moderation.suspension import suspend_user
from ojaiki.reference_data.moderation import REPORT_REASON_LABELS, ReportTargetType
from ojaiki.staff.audit_log import record_action
from ojaiki.staff.case_schemas import OpenReport, ReportCase, ReportCaseSummary, ReportOutcome, ReportSource
from ojaiki.staff.members import get_member
from ojaiki.staff.models import StaffActionKind
from ojaiki.staff.snapshots import build_listing_snapshot, get_current_snapshot
from ojaiki.users.models import User, UserStatus

MAX_CASE_REPORT_COUNT = 50
IS_OPEN_REPORT = Report.status == ReportStatus.OPEN
ACTION_KINDS = {
    ReportOutcome.DISMISS: StaffActionKind.DISMISS_REPORTS,
    ReportOutcome.REMOVE: StaffActionKind.UPHOLD_REPORTS,
    ReportOutcome.SUSPEND: StaffActionKind.SUSPEND_MEMBER,
}

REPORT_CASES = (
    select(
        Report.target_id,
        Report.target_type,
        Report.owner_id,
        func.min(Report.snapshot["title"].astext).label("title"),
        func.array_agg(distinct(Report.reason)).label("reasons"),
        func.count(Report.reporter_id).label("reporter_count"),
        func.bool_or(Report.reporter_id.is_(None)).label("is_scam_flagged"),
        func.min(Report.created_at).label("opened_at"),
    )
    .where(IS_OPEN_REPORT)
    .group_by(Report.target_id, Report.target_type, Report.owner_id)
    .subquery()
)
SOURCE_FILTERS = {
    ReportSource.MEMBERS: REPORT_CASES.c.reporter_count > 0,
    ReportSource.SCAM_DETECTOR: REPORT_CASES.c.is_scam_flagged,
    None: true(),
}
CASE_SUMMARIES = (
    select(REPORT_CASES, User.name.label("owner_name"))
    .join(User, User.id == REPORT_CASES.c.owner_id)
    .where(build_equality_filter(REPORT_CASES.c.target_type))
)
CASES_BY_SOURCE = {
    source: PagedStatement(
        CASE_SUMMARIES.where(condition), order_by=[REPORT_CASES.c.opened_at, REPORT_CASES.c.target_id], descending=False
    )
    for source, condition in SOURCE_FILTERS.items()
}
CASE_REPORTS = (
    select(Report, User.name)
    .outerjoin(User, User.id == Report.reporter_id)
    .where(Report.target_id == bindparam("target_id"), IS_OPEN_REPORT)
    .order_by(Report.created_at, Report.id)
    .limit(MAX_CASE_REPORT_COUNT)
)


def build_case_summary(row: RowFields) -> ReportCaseSummary:
    return ReportCaseSummary(**row, reason_labels=[REPORT_REASON_LABELS[reason] for reason in row["reasons"]])


async def list_report_cases(
    db_session: DatabaseSession, *, target_type: ReportTargetType | None, source: ReportSource | None, page: PageRequest
) -> Page[ReportCaseSummary]:
    parameters = {"target_type": target_type}
    return await CASES_BY_SOURCE[source].fetch_page(db_session, parameters, page=page, build_item=build_case_summary)


async def get_report_case(db_session: DatabaseSession, settings: Settings, *, target_id: UUID) -> ReportCase:
    rows = (await db_session.execute(CASE_REPORTS, {"target_id": target_id})).all()
    if not rows:
        raise NotFoundError("open reports of target", target_id)
    first_report, _ = rows[0]
    return ReportCase(
        target_id=target_id,
        target_type=first_report.target_type,
        owner=await get_member(db_session, member_id=first_report.owner_id),
        reports=[
            OpenReport(
                id=report.id,
                created_at=report.created_at,
                reporter_id=report.reporter_id,
                reporter_name=reporter_name,
                reason_label=REPORT_REASON_LABELS[report.reason],
                snapshot=build_listing_snapshot(settings, ReportSnapshot.model_validate(report.snapshot)),
            )
            for report, reporter_name in rows
        ],
        current_snapshot=await get_current_snapshot(
            db_session, settings, target_type=first_report.target_type, target_id=target_id
        ),
    )


async def decide_report_case(
    db_session: DatabaseSession, *, staff: User, target_id: UUID, outcome: ReportOutcome, reason: str
) -> None:
    statement = (
        select(Report.target_type, Report.owner_id, Report.reporter_id, User.status.label("owner_status"))
        .join(User, User.id == Report.owner_id)
        .where(Report.target_id == target_id, IS_OPEN_REPORT)
    )
    reports = (await db_session.execute(statement)).all()
    if not reports:
        raise NotFoundError("open reports of target", target_id)
    target_type, owner_id, _, owner_status = reports[0]
    if outcome == ReportOutcome.SUSPEND and owner_status == UserStatus.ACTIVE:
        await suspend_user(db_session, user_id=owner_id, reason=reason)
    decision = ReportDecision.DISMISS if outcome == ReportOutcome.DISMISS else ReportDecision.REMOVE
    await resolve_reports(db_session, target_type=target_type, target_id=target_id, decision=decision, reason=reason)
    record_action(
        db_session,
        staff=staff,
        kind=ACTION_KINDS[outcome],
        member_id=owner_id,
        target_id=target_id,
        reason=reason,
        other_party_ids=[report.reporter_id for report in reports],
    )

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ojaiki.core.context import DbSession
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.integrations.context import Context
from ojaiki.staff import audit_log, charts, queues
from ojaiki.staff.models import StaffActionKind
from ojaiki.staff.schemas import AuditLogEntry

router = APIRouter()


@router.get("/queues")
async def get_queue_sizes(db_session: DbSession) -> queues.QueueSizes:
    return await queues.get_queue_sizes(db_session)


@router.get("/daily-totals")
async def list_daily_totals(
    db_session: DbSession,
    context: Context,
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=charts.MAX_DAY_COUNT)] = charts.DEFAULT_DAY_COUNT,
) -> list[charts.DailyTotals]:
    return await charts.list_daily_totals(db_session, context, day_count=day_count)


@router.get("/audit-log")
async def list_staff_actions(
    page: PageQuery,
    db_session: DbSession,
    kind: StaffActionKind | None = None,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
) -> Page[AuditLogEntry]:
    return await audit_log.list_actions(db_session, kind=kind, member_id=member_id, page=page)

from uuid import UUID

from fastapi import APIRouter

from ojaiki.core.context import DbSession
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.jobs import alerts
from ojaiki.jobs.schemas import JobAlertItem, JobFilters
from ojaiki.users.dependencies import CurrentUserId

router = APIRouter(prefix="/job-alerts")


@router.get("")
async def list_job_alerts(user_id: CurrentUserId, page: PageQuery, db_session: DbSession) -> Page[JobAlertItem]:
    return await alerts.list_alerts(db_session, user_id=user_id, page=page)


@router.post("", status_code=201)
async def create_job_alert(body: JobFilters, user_id: CurrentUserId, db_session: DbSession) -> JobAlertItem:
    return JobAlertItem.model_validate(await alerts.create_alert(db_session, user_id=user_id, filters=body))


@router.put("/{alert_id}")
async def update_job_alert(
    alert_id: UUID, body: JobFilters, user_id: CurrentUserId, db_session: DbSession
) -> JobAlertItem:
    alert = await alerts.update_alert(db_session, user_id=user_id, alert_id=alert_id, filters=body)
    return JobAlertItem.model_validate(alert)


@router.delete("/{alert_id}", status_code=204)
async def delete_job_alert(alert_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> None:
    await alerts.delete_alert(db_session, user_id=user_id, alert_id=alert_id)

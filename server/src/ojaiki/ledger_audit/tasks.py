from ojaiki.core.task_queue import CronSchedule, register_task
from ojaiki.integrations.context import AppContext
from ojaiki.ledger_audit.service import record_audit_run


@register_task(schedule=CronSchedule(hour=3, minute=0))
async def run_nightly_audit(context: AppContext) -> None:
    async with context.open_session() as db_session:
        await record_audit_run(db_session)
        await db_session.commit()

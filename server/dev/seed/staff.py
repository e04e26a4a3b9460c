from dev.seed.users import SeedUsers
from ojaiki.integrations.context import AppContext
from ojaiki.ledger_audit.service import record_audit_run
from ojaiki.users.service import lock_user


async def seed_staff(context: AppContext, users: SeedUsers) -> None:
    async with context.open_session() as db_session:
        staff = await lock_user(db_session, user_id=users.staff.id)
        staff.is_staff = True
        await record_audit_run(db_session)
        await db_session.commit()

from dev.seed.users import SeedUsers
from ojaiki.integrations.context import AppContext
from ojaiki.users.service import lock_user


async def seed_memberships(context: AppContext, users: SeedUsers) -> None:
    async with context.open_session() as db_session:
        for user in [users.earner, users.advertiser, *users.members]:
            user.member_since = (await lock_user(db_session, user_id=user.id)).member_since = user.created_at
        await db_session.commit()

from dev.seed.users import SeedUsers
from ojaiki.integrations.context import AppContext


async def seed_jobs(context: AppContext, users: SeedUsers) -> None:
    pass

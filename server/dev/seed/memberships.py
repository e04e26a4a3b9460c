from dev.seed.users import SeedUsers
from ojaiki.integrations.context import AppContext


async def seed_memberships(context: AppContext, users: SeedUsers) -> None:
    pass

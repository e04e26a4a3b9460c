from dev.seed.campaigns import seed_campaigns
from dev.seed.funding import seed_funding
from dev.seed.jobs import seed_jobs
from dev.seed.marketplace import seed_marketplace
from dev.seed.memberships import seed_memberships
from dev.seed.moderation import seed_moderation
from dev.seed.notifications import seed_read_notifications
from dev.seed.service_profiles import seed_service_profiles
from dev.seed.staff import seed_staff
from dev.seed.users import seed_users
from dev.seed.withdrawals import seed_withdrawals
from ojaiki.integrations.context import AppContext


async def seed_database(context: AppContext) -> None:
    users = await seed_users(context)
    await seed_memberships(context, users)
    await seed_funding(context, users)
    await seed_campaigns(context, users)
    await seed_jobs(context, users)
    await seed_marketplace(context, users)
    await seed_service_profiles(context, users)
    await seed_withdrawals(context, users)
    await seed_moderation(context, users)
    await seed_staff(context, users)
    await seed_read_notifications(context, users)

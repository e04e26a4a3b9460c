from fastapi import FastAPI

from ojaiki.account_lifecycle.router import router as account_lifecycle_router
from ojaiki.auth.router import router as auth_router
from ojaiki.campaigns.router import router as campaigns_router
from ojaiki.core.errors import ErrorBody
from ojaiki.home.router import router as home_router
from ojaiki.jobs.router import router as jobs_router
from ojaiki.marketplace.router import router as marketplace_router
from ojaiki.membership.router import router as membership_router
from ojaiki.moderation.router import router as moderation_router
from ojaiki.notifications.router import router as notifications_router
from ojaiki.payments.router import router as payments_router
from ojaiki.reference_data.router import router as reference_data_router
from ojaiki.referrals.router import router as referrals_router
from ojaiki.service_profiles.router import router as service_profiles_router
from ojaiki.staff.router import router as staff_router
from ojaiki.uploads.router import router as uploads_router
from ojaiki.users.router import router as users_router
from ojaiki.wallet.router import router as wallet_router

API_PREFIX = "/api/v1"
# Routes are tried in order, so the busiest come first. Other requests skip the staff routes by their prefix.
DOMAIN_ROUTERS = [
    marketplace_router,
    jobs_router,
    service_profiles_router,
    home_router,
    campaigns_router,
    staff_router,
    wallet_router,
    notifications_router,
    account_lifecycle_router,
    auth_router,
    membership_router,
    moderation_router,
    payments_router,
    reference_data_router,
    referrals_router,
    uploads_router,
    users_router,
]


def include_api_routers(app: FastAPI) -> None:
    """Include each router in `app` itself, because FastAPI inspects all routers under a common parent per request."""
    for router in DOMAIN_ROUTERS:
        app.include_router(
            router, prefix=API_PREFIX, responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}}
        )

from datetime import timedelta

from fastapi import APIRouter

from ojaiki.campaigns.feed import get_open_task_totals
from ojaiki.core.context import DbSession
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import Context
from ojaiki.membership import service
from ojaiki.membership.schemas import MembershipOffer, PurchaseReceipt
from ojaiki.reference_data.membership import MEMBERSHIP_SKU
from ojaiki.users.dependencies import CurrentUserId
from ojaiki.users.schemas import Account

# Each verification spends the store's request quota.
VERIFICATION_LIMIT = RateLimit("purchase_verification", max_count=30, window=timedelta(hours=1))

router = APIRouter(tags=["membership"])


@router.get("/membership")
async def get_membership_offer(user_id: CurrentUserId, context: Context, db_session: DbSession) -> MembershipOffer:
    return MembershipOffer(
        product_sku=MEMBERSHIP_SKU,
        available_stores=list(context.integrations.stores.get_configured_verifiers()),
        open_tasks=await get_open_task_totals(db_session, viewer_id=user_id),
    )


@router.post("/membership/purchases")
async def verify_purchase(
    body: PurchaseReceipt, user_id: CurrentUserId, context: Context, db_session: DbSession
) -> Account:
    """Verify a new or restored purchase. A suspended user may send one, because the store has already charged them."""
    await enforce_rate_limit(context, VERIFICATION_LIMIT, subject=user_id)
    member = await service.verify_purchase(db_session, context.integrations.stores, user_id=user_id, receipt=body)
    return Account.model_validate(member)

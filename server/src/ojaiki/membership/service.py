"""Grants membership. Lock order: purchase, user, referral, the referrer's wallet."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.task_queue import enqueue_task
from ojaiki.integrations.store_purchases import InvalidPurchaseError, PurchaseKind, StorePurchase, StorePurchaseState
from ojaiki.integrations.stores import StoreVerifiers
from ojaiki.membership.errors import PurchaseInUseError, PurchasePendingError, PurchaseVoidedError
from ojaiki.membership.models import Purchase
from ojaiki.membership.purchases import lock_purchase
from ojaiki.membership.schemas import PurchaseReceipt
from ojaiki.membership.tasks import acknowledge_purchase
from ojaiki.reference_data.membership import MEMBERSHIP_SKU
from ojaiki.referrals.bonuses import settle_referral
from ojaiki.users.models import User, UserStatus
from ojaiki.users.service import lock_user


async def verify_purchase(
    db_session: DatabaseSession, stores: StoreVerifiers, *, user_id: UUID, receipt: PurchaseReceipt
) -> User:
    """Verify a new or restored purchase with its store, and make `user_id` a member. Repeating it changes nothing."""
    verifier = stores.get_verifier(receipt.store)
    await db_session.commit()
    store_purchase = await verifier.fetch_purchase(product_sku=MEMBERSHIP_SKU, transaction_id=receipt.transaction_id)
    if store_purchase.product_sku != MEMBERSHIP_SKU:
        raise InvalidPurchaseError(f"product_sku={store_purchase.product_sku} is not {MEMBERSHIP_SKU}")
    if store_purchase.state == StorePurchaseState.PENDING:
        raise PurchasePendingError
    if store_purchase.state == StorePurchaseState.VOIDED:
        raise PurchaseVoidedError
    return await grant_membership(db_session, user_id=user_id, store_purchase=store_purchase)


async def grant_membership(db_session: DatabaseSession, *, user_id: UUID, store_purchase: StorePurchase) -> User:
    is_new = await insert_purchase(db_session, user_id=user_id, store_purchase=store_purchase)
    purchase = await lock_purchase(db_session, store=store_purchase.store, transaction_id=store_purchase.transaction_id)
    if purchase.voided_at:
        raise PurchaseVoidedError

    owner_id = (parse_account_id(store_purchase.account_id) or user_id) if is_new else purchase.user_id
    if owner_id != user_id and await is_live_account(db_session, user_id=owner_id):
        raise PurchaseInUseError
    purchase.user_id = user_id

    user = await lock_user(db_session, user_id=user_id)
    user.member_since = user.member_since or get_current_time()
    is_bonus_due = is_new and owner_id == user_id and purchase.kind == PurchaseKind.ORDINARY
    referral = await settle_referral(db_session, invitee=user, is_bonus_due=is_bonus_due)
    if referral and is_bonus_due:
        purchase.referral_id = referral.id
    if purchase.needs_acknowledgement:
        enqueue_task(db_session, acknowledge_purchase, purchase_id=purchase.id)
    return user


async def insert_purchase(db_session: DatabaseSession, *, user_id: UUID, store_purchase: StorePurchase) -> bool:
    """Return whether the transaction was unknown. The unique constraint admits one of several concurrent claims."""
    statement = insert(Purchase).values(
        user_id=user_id,
        store=store_purchase.store,
        store_transaction_id=store_purchase.transaction_id,
        product_sku=store_purchase.product_sku,
        kind=store_purchase.kind,
        needs_acknowledgement=store_purchase.needs_acknowledgement,
    )
    return await db_session.scalar(statement.on_conflict_do_nothing().returning(Purchase.id)) is not None


def parse_account_id(account_id: str | None) -> UUID | None:
    try:
        return UUID(account_id) if account_id else None
    except ValueError as error:
        raise InvalidPurchaseError("the account id attached to the purchase is not a UUID") from error


async def is_live_account(db_session: DatabaseSession, *, user_id: UUID) -> bool:
    user = await db_session.get(User, user_id, populate_existing=True)
    return user is not None and user.status != UserStatus.DELETED

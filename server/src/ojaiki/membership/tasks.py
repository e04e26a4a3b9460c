from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal, select, update

from ojaiki.core.clock import get_current_time
from ojaiki.core.task_queue import CronSchedule, enqueue_task, register_task
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.store_purchases import PurchaseKind, Store, StorePurchaseState
from ojaiki.membership.models import Purchase
from ojaiki.membership.purchases import void_purchase

# Google refuses a start time more than 30 days ago.
VOIDED_PURCHASE_WINDOW = timedelta(days=29)
APP_STORE_REFUND_WINDOW = timedelta(days=90)


@register_task()
async def acknowledge_purchase(context: AppContext, *, purchase_id: UUID) -> None:
    """Acknowledge a Google Play purchase, which Google otherwise refunds after three days."""
    google_play = context.integrations.stores.google_play
    async with context.open_session() as db_session:
        purchase = await db_session.get_one(Purchase, purchase_id)
        await db_session.commit()
        if not google_play or not purchase.needs_acknowledgement:
            return
        product_sku, transaction_id = purchase.product_sku, purchase.store_transaction_id
        # An earlier attempt can have succeeded after its response was lost.
        store_purchase = await google_play.fetch_purchase(product_sku=product_sku, transaction_id=transaction_id)
        if store_purchase.state == StorePurchaseState.PURCHASED and store_purchase.needs_acknowledgement:
            await google_play.acknowledge_purchase(product_sku=product_sku, transaction_id=transaction_id)
        await db_session.execute(update(Purchase).filter_by(id=purchase_id).values(needs_acknowledgement=False))
        await db_session.commit()


@register_task(schedule=timedelta(minutes=15))
async def enqueue_pending_acknowledgements(context: AppContext) -> None:
    async with context.open_session() as db_session:
        for purchase_id in await db_session.scalars(select(Purchase.id).where(Purchase.needs_acknowledgement)):
            enqueue_task(db_session, acknowledge_purchase, purchase_id=purchase_id)
        await db_session.commit()


@register_task(schedule=CronSchedule(hour=2, minute=10))
async def void_google_play_refunds(context: AppContext) -> None:
    if not (google_play := context.integrations.stores.google_play):
        return
    voided_ids = await google_play.list_voided_transaction_ids(start_time=get_current_time() - VOIDED_PURCHASE_WINDOW)
    async with context.open_session() as db_session:
        statement = (
            select(Purchase.store_transaction_id)
            .filter_by(store=Store.GOOGLE_PLAY, voided_at=None)
            .where(Purchase.store_transaction_id == any_(literal(voided_ids, ARRAY(Text))))
        )
        for transaction_id in (await db_session.scalars(statement)).all():
            await void_purchase(db_session, store=Store.GOOGLE_PLAY, transaction_id=transaction_id)
            await db_session.commit()


@register_task(schedule=CronSchedule(hour=2, minute=40))
async def enqueue_app_store_refund_checks(context: AppContext) -> None:
    """Queue a new lookup of each recent purchase, because the App Store has no list of refunds across customers."""
    if not context.integrations.stores.app_store:
        return
    async with context.open_session() as db_session:
        statement = (
            select(Purchase.id)
            .filter_by(store=Store.APP_STORE, kind=PurchaseKind.ORDINARY, voided_at=None)
            .where(Purchase.created_at > get_current_time() - APP_STORE_REFUND_WINDOW)
        )
        for purchase_id in await db_session.scalars(statement):
            enqueue_task(db_session, void_purchase_if_refunded, purchase_id=purchase_id)
        await db_session.commit()


@register_task()
async def void_purchase_if_refunded(context: AppContext, *, purchase_id: UUID) -> None:
    async with context.open_session() as db_session:
        purchase = await db_session.get_one(Purchase, purchase_id)
        await db_session.commit()
        store_purchase = await context.integrations.stores.get_verifier(purchase.store).fetch_purchase(
            product_sku=purchase.product_sku, transaction_id=purchase.store_transaction_id
        )
        if store_purchase.state == StorePurchaseState.VOIDED:
            await void_purchase(db_session, store=purchase.store, transaction_id=purchase.store_transaction_id)
            await db_session.commit()

import asyncio

import pytest
import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.payments.records import MAX_CHECK_INTERVAL
from ojaiki.payments.tasks import check_due_payments, reconcile_recent_payments
from tests.factories.payments import (
    complete_funding,
    create_wallet_client,
    deliver_webhook,
    get_charge,
)


@pytest.fixture(autouse=True)
def audit_after_each_test(audited_ledger):
    pass


@pytest.fixture
async def empty_wallet(client, db_session):
    return await create_wallet_client(client, db_session)


@pytest.fixture
async def funded_wallet(client, db_session):
    """A user with ₦10,000."""
    return await create_wallet_client(client, db_session, balance_kobo=1_000_000)


@pytest.fixture
def run_due_checks(context, run_queued_tasks):
    async def run_due_checks():
        await check_due_payments(context)
        await run_queued_tasks()

    return run_due_checks


@pytest.fixture
async def receipt(empty_wallet, fake_paystack):
    """A credited funding of ₦1,000."""
    return await complete_funding(empty_wallet, fake_paystack, 100_000)


@pytest.fixture
def charge(fake_paystack, receipt):
    return get_charge(fake_paystack, receipt)


@pytest.fixture
def deliver_webhooks(client, paystack_webhooks):
    async def deliver_webhooks(indexes=None):
        # The fake records each webhook in a task.
        await asyncio.sleep(0)
        for index in indexes or range(len(paystack_webhooks)):
            (await deliver_webhook(client, paystack_webhooks[index])).raise_for_status()

    return deliver_webhooks


@pytest.fixture
def run_reconciliation(context, run_due_checks):
    async def run_reconciliation():
        await reconcile_recent_payments(context)
        await run_due_checks()

    return run_reconciliation


@pytest.fixture
def run_next_check(run_due_checks):
    async def run_next_check():
        with time_machine.travel(get_current_time() + MAX_CHECK_INTERVAL):
            await run_due_checks()

    return run_next_check

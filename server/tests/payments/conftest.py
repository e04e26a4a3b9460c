import pytest

from ojaiki.payments.tasks import check_due_payments
from tests.factories.payments import create_wallet_client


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

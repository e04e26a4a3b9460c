"""Each function creates a resource that is private to `owner` and returns its id."""

from uuid import uuid4

from ojaiki.core.clock import get_current_time
from ojaiki.core.idempotency import IdempotencyRecord
from ojaiki.payments.models import BankAccount
from tests.factories.campaigns import create_campaign, create_submission
from tests.factories.jobs import create_alert, create_application, create_job
from tests.factories.marketplace import create_product
from tests.factories.notifications import create_notification, list_notifications
from tests.factories.service_profiles import create_service_profile
from tests.factories.wallet import fund_wallet


async def create_active_campaign(db_session, owner):
    return (await create_campaign(db_session, owner)).id


async def create_paused_campaign(db_session, owner):
    return (await create_campaign(db_session, owner, status="paused")).id


async def create_received_proof(db_session, owner):
    return (await create_submission(db_session, await create_campaign(db_session, owner))).id


async def create_rejected_proof(db_session, owner):
    return (await create_submission(db_session, await create_campaign(db_session), owner, status="rejected")).id


async def create_posted_job(db_session, owner):
    return (await create_job(db_session, owner)).id


async def create_received_application(db_session, owner):
    return (await create_application(db_session, await create_job(db_session, owner))).id


async def create_sent_application(db_session, owner):
    return (await create_application(db_session, await create_job(db_session), owner)).id


async def create_job_alert(db_session, owner):
    return (await create_alert(db_session, owner, category="design")).id


async def create_listed_product(db_session, owner):
    return (await create_product(db_session, owner)).id


async def create_listed_profile(db_session, owner):
    return (await create_service_profile(db_session, owner)).id


async def create_unread_notification(db_session, owner):
    await create_notification(db_session, owner)
    return (await list_notifications(db_session, owner))[-1].id


async def create_transaction(db_session, owner):
    return (await fund_wallet(db_session, owner, 100_000)).id


async def create_bank_account(db_session, owner):
    account = BankAccount(
        user_id=owner.id,
        bank_code="058",
        bank_name="Guaranty Trust Bank",
        account_number="0000000017",
        account_name=owner.name,
        recipient_code="RCP_example",
        last_used_at=get_current_time(),
    )
    db_session.add(account)
    await db_session.commit()
    return account.id


async def create_idempotency_key(db_session, owner):
    record = IdempotencyRecord(user_id=owner.id, key=uuid4(), request_hash="hash", resource_id=uuid4())
    db_session.add(record)
    await db_session.commit()
    return record.key

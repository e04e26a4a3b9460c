import asyncio

import pytest
from sqlalchemy import select

from ojaiki.account_lifecycle.domains import USER_DATA_MODULES
from ojaiki.account_lifecycle.tasks import delete_orphaned_job_notifications, delete_unused_search_words
from ojaiki.core.models import Base
from ojaiki.core.search_models import SearchWord
from ojaiki.jobs.tasks import match_job_alerts
from ojaiki.uploads.tasks import delete_expired_uploads
from ojaiki.uploads.urls import build_signed_url
from ojaiki.users.models import UserStatus
from tests.factories.account_lifecycle import approve_overdue_proofs
from tests.factories.campaigns import create_campaign, create_submission
from tests.factories.jobs import create_alert, create_job
from tests.factories.marketplace import create_product
from tests.factories.notifications import list_notifications
from tests.factories.payments import create_wallet_client
from tests.factories.uploads import store_upload
from tests.factories.users import create_member, create_user, sign_in
from tests.factories.wallet import fund_wallet, get_balance_kobo

# They hold ids and no personal data, and the audit log must outlive the accounts that it names.
STAFF_TABLES = {"staff_actions", "staff_sessions"}

pytestmark = pytest.mark.usefixtures("audited_ledger")


@pytest.fixture
async def user(db_session):
    return await create_member(db_session)


@pytest.fixture
async def headers(db_session, user):
    return await sign_in(db_session, user)


async def test_every_table_with_user_foreign_key_is_handled():
    user_tables = {
        table.name
        for table in Base.metadata.tables.values()
        if any(foreign_key.column.table.name == "users" for foreign_key in table.foreign_keys)
    }

    handled_tables = STAFF_TABLES.union(*(module.USER_TABLES for module in USER_DATA_MODULES.values()))

    assert user_tables - handled_tables == set()


async def test_summary_lists_balance_campaigns_and_proofs(client, db_session, user, headers):
    await create_campaign(db_session, user)
    await create_submission(db_session, await create_campaign(db_session), earner=user)
    await fund_wallet(db_session, user, 45_000)

    response = await client.get("/me/deletion-summary", headers=headers)

    assert response.json() == {
        "balanceKobo": 45_000,
        "pendingWithdrawalKobo": 0,
        "liveCampaignCount": 1,
        "pendingProofCount": 1,
    }


async def test_deletion_signs_user_out(client, headers):
    await client.delete("/me", headers=headers)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_deletion_is_mailed_to_erased_address(client, user, headers, mailer, run_queued_tasks):
    await client.delete("/me", headers=headers)

    await run_queued_tasks()

    assert mailer.list_subjects(user.email) == ["Your Ojaiki account is deleted"]


async def test_suspended_user_can_delete_account(client, db_session):
    headers = await sign_in(db_session, await create_user(db_session, status=UserStatus.SUSPENDED))

    assert (await client.delete("/me", headers=headers)).status_code == 204


async def test_pending_withdrawal_prevents_any_erasure(client, db_session):
    wallet = await create_wallet_client(client, db_session, balance_kobo=500_000)
    product = await create_product(db_session, wallet.user)
    await wallet.start_withdrawal()

    response = await client.delete("/me", headers=wallet.headers)

    assert response.json()["code"] == "pending_withdrawal"
    assert (await client.get(f"/products/{product.id}", headers=wallet.headers)).status_code == 200


async def test_concurrent_deletion_and_withdrawal_never_both_succeed(client, db_session):
    wallet = await create_wallet_client(client, db_session, balance_kobo=500_000)

    responses = await asyncio.gather(wallet.request_withdrawal(), client.delete("/me", headers=wallet.headers))

    assert sum(response.is_success for response in responses) == 1


async def test_earner_is_paid_after_advertiser_deletes_account(client, db_session, context, user, headers):
    earner = await create_member(db_session)
    campaign = await create_campaign(db_session, user)
    await create_submission(db_session, campaign, earner=earner)

    await client.delete("/me", headers=headers)
    await approve_overdue_proofs(context)

    assert await get_balance_kobo(db_session, earner) == campaign.reward_kobo


async def test_deleted_earners_proof_stays_readable_until_decided(client, db_session, context, user, headers):
    proof = await store_upload(db_session, context, user, "proof")
    await create_submission(db_session, await create_campaign(db_session), earner=user, upload=proof)

    await client.delete("/me", headers=headers)
    await delete_expired_uploads(context)

    assert (await client.get(build_signed_url(context.settings, proof.id))).status_code == 200


async def test_vocabulary_keeps_only_words_of_remaining_listings(client, db_session, context, user, headers):
    await create_product(db_session, user, title="Quirinus freezers")
    await create_product(db_session, title="Freezers with generator")

    await client.delete("/me", headers=headers)
    await delete_unused_search_words(context)

    words = set(await db_session.scalars(select(SearchWord.word)))
    assert words & {"quirinus", "freezers", "with", "generator"} == {"freezers", "with", "generator"}


async def test_inbox_keeps_only_alerts_of_remaining_jobs(client, db_session, context, user, headers):
    seeker = await create_user(db_session)
    await create_alert(db_session, seeker)
    deleted_job, remaining_job = await create_job(db_session, user), await create_job(db_session)
    for job in (deleted_job, remaining_job):
        await match_job_alerts(context, job_id=job.id)

    await client.delete("/me", headers=headers)
    await delete_orphaned_job_notifications(context)

    assert [notification.target_id for notification in await list_notifications(db_session, seeker)] == [
        remaining_job.id
    ]

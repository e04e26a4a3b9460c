"""Follows one user who has used every part of the service. Each text that they typed contains MARKER."""

from datetime import date, timedelta

import pytest
import time_machine
from sqlalchemy import Text, cast, func, select

from ojaiki.account_lifecycle.tasks import delete_orphaned_job_notifications, delete_unused_search_words
from ojaiki.core.clock import get_current_time
from ojaiki.core.models import Base
from ojaiki.jobs.applications import decide_application
from ojaiki.jobs.models import SavedCv
from ojaiki.jobs.tasks import match_job_alerts
from ojaiki.referrals.service import record_referral
from ojaiki.uploads.attachments import retain_uploads
from ojaiki.uploads.tasks import delete_expired_uploads
from tests.factories.account_lifecycle import approve_overdue_proofs
from tests.factories.campaigns import create_campaign, create_submission
from tests.factories.jobs import create_alert, create_application, create_job
from tests.factories.marketplace import create_product
from tests.factories.moderation import create_report, create_verification_request
from tests.factories.payments import ACCOUNT_NUMBER, complete_funding, create_wallet_client, set_transfer_status
from tests.factories.service_profiles import create_service_profile
from tests.factories.uploads import store_upload
from tests.factories.users import create_block, create_member

MARKER = "Quirinus"
PERSONAL_COLUMNS = {
    "name": f"{MARKER} Example",
    "email": f"{MARKER.lower()}@example.com",
    "contact_email": f"{MARKER.lower()}.shop@example.com",
    "phone_number": "+2348037654321",
    "whatsapp_number": "+2348037654322",
    "date_of_birth": date(1991, 7, 23),
    "google_subject": f"{MARKER}-subject",
}
PERSONAL_VALUES = [MARKER, ACCOUNT_NUMBER, *map(str, PERSONAL_COLUMNS.values())]

pytestmark = pytest.mark.usefixtures("audited_ledger")


async def add_listings(db_session, context, user):
    product_photo = await store_upload(db_session, context, user, "product_photo")
    product = await create_product(db_session, user, title=f"{MARKER} sofa", photo_ids=[product_photo.id])
    portfolio_photo = await store_upload(db_session, context, user, "portfolio_photo")
    profile = await create_service_profile(db_session, user, title=f"{MARKER} Works", photo_ids=[portfolio_photo.id])
    await create_alert(db_session, await create_member(db_session))
    job = await create_job(db_session, user, title=f"Assistant to {MARKER}", company_name=f"{MARKER} Ltd")
    await match_job_alerts(context, job_id=job.id)
    application = await create_application(db_session, job)
    await decide_application(db_session, poster_id=user.id, application_id=application.id, status="accepted")
    for target in (product, profile, job, user):
        await create_report(db_session, target=target)
    await create_verification_request(db_session, user=user)
    await create_verification_request(db_session, user=user, profile=profile)


async def add_job_search(db_session, context, user):
    cv = await store_upload(db_session, context, user, "cv")
    await create_application(db_session, await create_job(db_session), user, cv, phone_number=user.phone_number)
    await retain_uploads(db_session, upload_ids=[cv.id])
    db_session.add(SavedCv(user_id=user.id, cv_id=cv.id))
    await create_alert(db_session, user, query=MARKER)


async def add_tasks(db_session, context, user):
    campaign = await create_campaign(
        db_session, user, target_url=f"https://instagram.com/{MARKER}", instructions=f"Follow {MARKER}"
    )
    for status in ("approved", "pending"):
        await create_submission(db_session, campaign, status=status)
    for status in ("approved", "pending", "rejected"):
        proof = await store_upload(db_session, context, user, "proof")
        other_campaign = await create_campaign(db_session)
        await create_submission(db_session, other_campaign, user, status, proof, handle=MARKER, proof_text=MARKER)


@pytest.fixture
async def wallet(client, db_session, context, fake_paystack, purchase_membership, run_queued_tasks):
    wallet = await create_wallet_client(client, db_session, **PERSONAL_COLUMNS)
    referrer = await create_member(db_session)
    await record_referral(db_session, context.settings, invitee=wallet.user, referrer=referrer, device_id=MARKER)
    await db_session.commit()
    await purchase_membership(wallet.user)
    await complete_funding(wallet, fake_paystack, 900_000)
    withdrawal = await wallet.start_withdrawal()
    await run_queued_tasks()
    set_transfer_status(fake_paystack, withdrawal, "success")
    await wallet.poll_receipt(withdrawal)
    await add_listings(db_session, context, wallet.user)
    await add_job_search(db_session, context, wallet.user)
    await add_tasks(db_session, context, wallet.user)
    await create_block(db_session, blocker=wallet.user, blocked=await create_member(db_session))
    await store_upload(db_session, context, wallet.user)
    return wallet


async def list_rows_with_personal_data(db_session):
    """Return the text of each row, in any table, that contains a personal value."""
    matching_rows = []
    for table in Base.metadata.tables.values():
        rows = await db_session.scalars(select(cast(func.to_jsonb(table.table_valued()), Text)))
        matching_rows += [
            f"{table.name}: {row}" for row in rows if any(value.lower() in row.lower() for value in PERSONAL_VALUES)
        ]
    return matching_rows


async def delete_and_decide_proofs(client, context, wallet):
    (await client.delete("/me", headers=wallet.headers)).raise_for_status()
    await approve_overdue_proofs(context)
    with time_machine.travel(get_current_time() + timedelta(days=4)):
        await delete_expired_uploads(context)
        await delete_unused_search_words(context)
        await delete_orphaned_job_notifications(context)


async def test_no_table_holds_personal_data_after_deletion(client, db_session, context, wallet):
    assert await list_rows_with_personal_data(db_session) != []

    await delete_and_decide_proofs(client, context, wallet)

    assert await list_rows_with_personal_data(db_session) == []


async def test_no_file_remains_after_deletion(client, context, wallet, list_stored_files):
    assert list_stored_files() != []

    await delete_and_decide_proofs(client, context, wallet)

    assert list_stored_files() == []


async def test_export_contains_data_of_every_section(client, wallet):
    response = await client.get("/me/export", headers=wallet.headers)

    expected_values = [f"{MARKER} sofa", f"{MARKER} Works", f"{MARKER} Ltd", f"Follow {MARKER}", *PERSONAL_VALUES[:-1]]
    assert [value for value in expected_values if value not in response.text] == []


async def test_export_contains_no_secret_hash(client, wallet):
    response = await client.get("/me/export", headers=wallet.headers)

    assert "hash" not in response.raise_for_status().text.lower()

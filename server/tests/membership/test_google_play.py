import json
from datetime import timedelta

import httpx
import pytest
import time_machine
from cryptography.hazmat.primitives import serialization
from google.auth import jwt

from dev.fakes.stores import build_fake_store_verifiers, get_service_account_key
from ojaiki.core.clock import get_current_time
from ojaiki.integrations.store_purchases import Store, StoreUnavailableError
from ojaiki.integrations.stores import build_stores
from ojaiki.membership.tasks import enqueue_pending_acknowledgements, void_google_play_refunds
from tests.factories.notifications import list_notifications
from tests.factories.service_profiles import create_service_profile
from tests.factories.users import create_user


def get_acknowledgement_state(fake_google_play, receipt):
    return fake_google_play.purchases[receipt["transactionId"]]["acknowledgementState"]


async def test_assertion_is_signed_by_the_service_account(db_session, fake_google_play, purchase_membership):
    await purchase_membership(await create_user(db_session))
    public_key = get_service_account_key().public_key()
    public_pem = public_key.public_bytes(serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo)

    claims = jwt.decode(fake_google_play.assertions[0], certs=public_pem, audience="http://google-play/token")

    assert claims["iss"] == "billing@example.com"


async def test_access_token_is_reused_until_it_expires(stores, fake_google_play):
    start_time, assertion_counts = get_current_time(), []

    for minutes in [0, 30, 60]:
        with time_machine.travel(start_time + timedelta(minutes=minutes)):
            await stores.google_play.list_voided_transaction_ids(start_time=start_time)
        assertion_counts.append(len(fake_google_play.assertions))

    assert assertion_counts == [1, 1, 2]


async def test_timeout_is_reported_as_unavailable():
    def raise_timeout(request):
        raise httpx.ReadTimeout("")

    stores = build_fake_store_verifiers("http://google-play", httpx.MockTransport(raise_timeout))

    with pytest.raises(StoreUnavailableError):
        await stores.google_play.fetch_purchase(product_sku="sku", transaction_id="token")


def test_service_account_file_configures_google_play(settings, monkeypatch, tmp_path):
    private_pem = get_service_account_key().private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    key_file = tmp_path / "service-account.json"
    key_file.write_text(json.dumps({"client_email": "billing@example.com", "private_key": private_pem.decode()}))
    monkeypatch.setenv("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", str(key_file))
    monkeypatch.setenv("GOOGLE_PLAY_PACKAGE_NAME", "com.ojaiki.app")

    assert list(build_stores(settings).get_configured_verifiers()) == [Store.GOOGLE_PLAY]


async def test_purchase_is_acknowledged_after_it_is_granted(
    db_session, fake_google_play, purchase_membership, run_queued_tasks
):
    receipt = await purchase_membership(await create_user(db_session))

    await run_queued_tasks()

    assert get_acknowledgement_state(fake_google_play, receipt) == 1


async def test_periodic_task_retries_a_failed_acknowledgement(
    context, db_session, fake_google_play, purchase_membership, run_queued_tasks
):
    receipt = await purchase_membership(await create_user(db_session))
    fake_google_play.failure_status_code = 503
    with pytest.raises(StoreUnavailableError):
        await run_queued_tasks()
    fake_google_play.failure_status_code = None

    await enqueue_pending_acknowledgements(context)
    await run_queued_tasks()

    assert get_acknowledgement_state(fake_google_play, receipt) == 1


async def test_acknowledgement_with_a_lost_response_is_not_retried_again(
    context, db_session, dispatcher, fake_google_play, purchase_membership, run_queued_tasks
):
    receipt = await purchase_membership(await create_user(db_session))
    await fake_google_play.acknowledge_purchase(receipt["transactionId"])

    await run_queued_tasks()
    await enqueue_pending_acknowledgements(context)

    assert dispatcher.task_messages == []


async def test_voided_purchases_on_every_page_end_membership(
    context, db_session, fake_google_play, purchase_membership
):
    users = [await create_user(db_session) for _ in range(4)]
    receipts = [await purchase_membership(user) for user in users]
    for receipt in receipts[:3]:
        fake_google_play.refund_purchase(receipt["transactionId"])

    await void_google_play_refunds(context)

    for user in users:
        await db_session.refresh(user)
    assert [user.is_member for user in users] == [False, False, False, True]


async def test_refund_is_notified_once(context, db_session, fake_google_play, purchase_membership):
    user = await create_user(db_session)
    fake_google_play.refund_purchase((await purchase_membership(user))["transactionId"])

    await void_google_play_refunds(context)
    await void_google_play_refunds(context)

    assert [notification.kind for notification in await list_notifications(db_session, user)] == ["membership"]


async def test_refund_pauses_directory_listings(context, db_session, fake_google_play, purchase_membership):
    user = await create_user(db_session)
    fake_google_play.refund_purchase((await purchase_membership(user))["transactionId"])
    profile = await create_service_profile(db_session, user)

    await void_google_play_refunds(context)

    await db_session.refresh(profile)
    assert profile.is_paused


async def test_refund_of_one_of_two_purchases_keeps_membership(
    context, db_session, fake_google_play, purchase_membership
):
    user = await create_user(db_session)
    await purchase_membership(user)
    fake_google_play.refund_purchase((await purchase_membership(user))["transactionId"])

    await void_google_play_refunds(context)

    await db_session.refresh(user)
    assert user.is_member


async def test_voided_receipt_is_refused_while_the_store_still_reports_it_purchased(
    context, db_session, fake_google_play, purchase_membership, send_receipt
):
    user = await create_user(db_session)
    receipt = await purchase_membership(user)
    fake_google_play.voided_tokens.append(receipt["transactionId"])
    await void_google_play_refunds(context)

    assert (await send_receipt(user, receipt)).json()["code"] == "purchase_voided"

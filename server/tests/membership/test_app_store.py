import pytest
from cryptography.hazmat.primitives import serialization
from sqlalchemy import select

from ojaiki.integrations.stores import build_stores
from ojaiki.membership.models import Purchase
from ojaiki.membership.tasks import enqueue_app_store_refund_checks
from ojaiki.users.models import User
from tests.factories.users import create_user
from tests.membership.fake_app_store import BUNDLE_ID, CertificateChain, FakeAppStore, generate_key

# Apple's library passes its keys to PyJWT in a deprecated form.
pytestmark = pytest.mark.filterwarnings("ignore:Passing a key:Warning:appstoreserverlibrary")


@pytest.fixture
def fake_app_store(respx_mock):
    fake_app_store = FakeAppStore()
    respx_mock.get(path__regex=r"^/inApps/v1/transactions/(?P<transaction_id>\w+)$").mock(
        side_effect=fake_app_store.handle_request
    )
    return fake_app_store


@pytest.fixture
def stores(fake_app_store, settings, monkeypatch, tmp_path):
    """The production verifiers, configured through the environment with the fake's key and root certificate."""
    key_pem = fake_app_store.api_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    (tmp_path / "key.p8").write_bytes(key_pem)
    (tmp_path / "root.cer").write_bytes(fake_app_store.chain.root)
    monkeypatch.setenv("APP_STORE_SIGNING_KEY_FILE", str(tmp_path / "key.p8"))
    monkeypatch.setenv("APP_STORE_ROOT_CERTIFICATE_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("APP_STORE_KEY_ID", "KEY1")
    monkeypatch.setenv("APP_STORE_ISSUER_ID", "issuer-1")
    monkeypatch.setenv("APP_STORE_BUNDLE_ID", BUNDLE_ID)
    monkeypatch.setenv("APP_STORE_APP_APPLE_ID", "1234")
    return build_stores(settings)


@pytest.fixture
async def user(db_session):
    return await create_user(db_session)


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [({}, "ordinary"), ({"environment": "Sandbox"}, "test"), ({"offerType": 3}, "promotional")],
)
async def test_purchase_is_recorded_with_its_kind(
    db_session, fake_app_store, send_receipt, user, fields, expected_kind
):
    response = await send_receipt(user, fake_app_store.create_transaction(**fields))

    assert (response.json()["isMember"], await db_session.scalar(select(Purchase.kind))) == (True, expected_kind)


async def test_sandbox_purchase_is_verified_before_the_first_release(fake_app_store, send_receipt, user):
    fake_app_store.status_codes_by_environment["Production"] = 401

    response = await send_receipt(user, fake_app_store.create_transaction(environment="Sandbox"))

    assert response.json()["isMember"] is True


@pytest.mark.parametrize("status_code", [401, 429, 500])
async def test_store_failure_is_not_reported_as_invalid(fake_app_store, send_receipt, user, status_code):
    fake_app_store.status_codes_by_environment["Production"] = status_code

    assert (await send_receipt(user, fake_app_store.create_transaction())).json()["code"] == "store_unavailable"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"bundleId": "com.example.other"}, "invalid_purchase"),
        ({"productId": "another_product"}, "invalid_purchase"),
        ({"type": "Consumable"}, "invalid_purchase"),
        ({"inAppOwnershipType": "FAMILY_SHARED"}, "invalid_purchase"),
        ({"revocationDate": 1_800_000_000_000}, "purchase_voided"),
    ],
)
async def test_unusable_transaction_is_refused(fake_app_store, send_receipt, user, fields, expected_code):
    assert (await send_receipt(user, fake_app_store.create_transaction(**fields))).json()["code"] == expected_code


async def test_unknown_transaction_is_refused(send_receipt, user):
    assert (await send_receipt(user, {"store": "app_store", "transactionId": "1"})).json()["code"] == "invalid_purchase"


async def test_chain_from_another_root_is_refused(fake_app_store, send_receipt, user):
    fake_app_store.chain = CertificateChain()

    assert (await send_receipt(user, fake_app_store.create_transaction())).json()["code"] == "invalid_purchase"


async def test_signature_by_another_key_is_refused(fake_app_store, send_receipt, user):
    fake_app_store.chain.leaf_key = generate_key()

    assert (await send_receipt(user, fake_app_store.create_transaction())).json()["code"] == "invalid_purchase"


async def test_restore_with_new_transaction_id_cannot_make_second_member(
    db_session, fake_app_store, send_receipt, user
):
    receipt = fake_app_store.create_transaction()
    await send_receipt(user, receipt)
    restored_receipt = fake_app_store.create_transaction(originalTransactionId=receipt["transactionId"])

    response = await send_receipt(await create_user(db_session), restored_receipt)

    assert response.json()["code"] == "purchase_in_use"


async def test_daily_check_ends_a_refunded_membership(
    context, db_session, fake_app_store, send_receipt, run_queued_tasks, user
):
    receipt = fake_app_store.create_transaction()
    await send_receipt(user, receipt)
    fake_app_store.transactions[receipt["transactionId"]]["revocationDate"] = 1_800_000_000_000

    await enqueue_app_store_refund_checks(context)
    await run_queued_tasks()

    assert await db_session.scalar(select(User.member_since)) is None

import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import func, select

from ojaiki.integrations.stores import StoreVerifiers, build_stores
from ojaiki.membership.models import Purchase
from ojaiki.users.models import User, UserStatus
from tests.factories.campaigns import create_campaign
from tests.factories.users import create_user, sign_in


async def count_members(db_session):
    return await db_session.scalar(select(func.count(User.member_since)))


async def test_verified_purchase_makes_a_member(db_session, fake_google_play, send_receipt):
    response = await send_receipt(await create_user(db_session), fake_google_play.create_purchase({}))

    assert response.json()["isMember"] is True


async def test_resending_a_receipt_changes_nothing(db_session, fake_google_play, send_receipt):
    user, receipt = await create_user(db_session), fake_google_play.create_purchase({})

    first_response, second_response = await send_receipt(user, receipt), await send_receipt(user, receipt)

    assert second_response.json() == first_response.json()
    assert await db_session.scalar(select(func.count(Purchase.id))) == 1


@pytest.mark.parametrize(
    ("purchase_fields", "expected_code"),
    [
        ({"purchaseState": 1}, "purchase_voided"),
        ({"purchaseState": 2}, "purchase_pending"),
        ({"productId": "another_product"}, "invalid_purchase"),
        ({"obfuscatedExternalAccountId": "not-a-user-id"}, "invalid_purchase"),
    ],
)
async def test_unusable_purchase_is_refused(db_session, fake_google_play, send_receipt, purchase_fields, expected_code):
    response = await send_receipt(await create_user(db_session), fake_google_play.create_purchase(purchase_fields))

    assert (response.json()["code"], await count_members(db_session)) == (expected_code, 0)


@pytest.mark.parametrize("transaction_id", ["unknown-token", "", "..", "a/b", "a?b", "a\x00", "x" * 1025])
async def test_unknown_or_malformed_token_is_refused(db_session, send_receipt, transaction_id):
    receipt = {"store": "google_play", "transactionId": transaction_id}

    assert (await send_receipt(await create_user(db_session), receipt)).status_code == 422


@pytest.mark.parametrize("status_code", [401, 403, 429, 503])
async def test_store_failure_is_not_reported_as_invalid(db_session, fake_google_play, send_receipt, status_code):
    fake_google_play.failure_status_code = status_code

    response = await send_receipt(await create_user(db_session), fake_google_play.create_purchase({}))

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_one_receipt_sent_concurrently_makes_one_member(client, db_session, fake_google_play):
    receipt = fake_google_play.create_purchase({})
    all_headers = [await sign_in(db_session, await create_user(db_session)) for _ in range(10)]

    responses = await asyncio.gather(
        *(client.post("/membership/purchases", json=receipt, headers=headers) for headers in all_headers)
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    assert await count_members(db_session) == 1


async def test_receipt_of_another_account_is_refused_before_its_buyer_sends_it(
    db_session, fake_google_play, send_receipt
):
    buyer = await create_user(db_session)
    receipt = fake_google_play.create_purchase({"obfuscatedExternalAccountId": str(buyer.id)})

    other_response = await send_receipt(await create_user(db_session), receipt)
    buyer_response = await send_receipt(buyer, receipt)

    assert (other_response.json()["code"], buyer_response.status_code) == ("purchase_in_use", 200)


async def test_purchase_of_a_deleted_account_is_restored_to_one_account(db_session, purchase_membership, send_receipt):
    buyer = await create_user(db_session)
    receipt = await purchase_membership(buyer)
    buyer.status = UserStatus.DELETED

    responses = [await send_receipt(await create_user(db_session), receipt) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 409]


async def test_unconfigured_store_is_unavailable(db_session, send_receipt):
    response = await send_receipt(await create_user(db_session), {"store": "app_store", "transactionId": "1"})

    assert response.json()["code"] == "store_unavailable"


def test_no_store_is_configured_by_default(settings):
    assert build_stores(settings) == StoreVerifiers()


async def test_offer_lists_no_store_when_none_is_configured(client, context, db_session):
    context.integrations = replace(context.integrations, stores=StoreVerifiers())

    response = await client.get("/membership", headers=await sign_in(db_session, await create_user(db_session)))

    assert response.json()["availableStores"] == []


async def test_offer_shows_the_open_tasks_to_a_non_member(client, db_session):
    await create_campaign(db_session, reward_kobo=5_000)
    await create_campaign(db_session, reward_kobo=12_000, target_url="https://instagram.com/second_shop")

    response = await client.get("/membership", headers=await sign_in(db_session, await create_user(db_session)))

    assert response.json()["openTasks"] == {"taskCount": 2, "totalRewardKobo": 17_000, "isLowerBound": False}

"""Each request runs on its own PostgreSQL connection, and the ledger is audited after every test."""

import asyncio
from collections import Counter
from datetime import timedelta
from random import Random

import pytest

from ojaiki.campaigns.tasks import settle_expired_slots
from tests.factories.campaigns import (
    advance_time,
    build_campaign_body,
    build_proof_body,
    create_campaign,
    create_submission,
    fill_slots,
)
from tests.factories.users import add_idempotency_key, create_member, sign_in
from tests.factories.wallet import fund_wallet, get_balance_kobo


def count_outcomes(responses):
    return Counter("ok" if response.is_success else response.json()["code"] for response in responses)


async def build_proof_request(client, db_session, campaign, earner):
    headers = add_idempotency_key(await sign_in(db_session, earner))
    body = await build_proof_body(db_session, earner)
    return client.post(f"/tasks/{campaign.id}/submissions", json=body, headers=headers)


async def test_50_submissions_for_the_last_slot_admit_one(client, db_session, campaign):
    await fill_slots(db_session, campaign, 9)
    requests = [
        await build_proof_request(client, db_session, campaign, await create_member(db_session)) for _ in range(50)
    ]

    assert count_outcomes(await asyncio.gather(*requests)) == {"ok": 1, "no_slots_left": 49}


async def test_concurrent_reservations_respect_the_limit(client, db_session, earner_headers):
    campaigns = [await create_campaign(db_session) for _ in range(8)]

    requests = [client.put(f"/tasks/{campaign.id}/reservation", headers=earner_headers) for campaign in campaigns]

    assert count_outcomes(await asyncio.gather(*requests)) == {"ok": 3, "reservation_limit": 5}


async def test_concurrent_proofs_for_one_target_admit_one(client, db_session, earner):
    campaigns = [await create_campaign(db_session, target_url="instagram.com/demo_shop") for _ in range(5)]

    requests = [await build_proof_request(client, db_session, campaign, earner) for campaign in campaigns]

    assert count_outcomes(await asyncio.gather(*requests)) == {"ok": 1, "target_already_taken": 4}


async def test_concurrent_campaigns_cannot_overspend(client, db_session, advertiser, advertiser_headers):
    await fund_wallet(db_session, advertiser, 110_000)

    requests = [
        client.post("/campaigns", json=build_campaign_body(), headers=add_idempotency_key(advertiser_headers))
        for _ in range(6)
    ]

    assert count_outcomes(await asyncio.gather(*requests)) == {"ok": 2, "insufficient_balance": 4}


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize(("status", "age_hours"), [("pending", 1), ("pending", 72), ("rejected", 47), ("rejected", 48)])
async def test_racing_decisions_pay_or_refund_a_slot_exactly_once(
    client,
    context,
    db_session,
    campaign,
    advertiser,
    earner,
    advertiser_headers,
    earner_headers,
    time_machine,
    status,
    age_hours,
    seed,
):
    submission = await create_submission(db_session, campaign, earner, status)
    advance_time(time_machine, timedelta(hours=age_hours))
    path = f"/submissions/{submission.id}"
    operations = 2 * [
        lambda: client.post(f"{path}/approve", headers=advertiser_headers),
        lambda: client.post(f"{path}/reject", json={"reason": "Not following"}, headers=advertiser_headers),
        lambda: client.post(f"{path}/accept", headers=earner_headers),
        lambda: client.post(
            f"/campaigns/{campaign.id}/cancel", json={"expectedRefundKobo": 0}, headers=advertiser_headers
        ),
        lambda: settle_expired_slots(context),
    ]
    Random(seed).shuffle(operations)

    responses = await asyncio.gather(*(operation() for operation in operations))
    advance_time(time_machine, timedelta(hours=48))
    await settle_expired_slots(context)

    assert all(response.status_code < 500 for response in responses if response)
    balances_kobo = (await get_balance_kobo(db_session, earner), await get_balance_kobo(db_session, advertiser))
    assert balances_kobo in [(5_000, 49_500), (0, 55_000)]


async def test_batches_that_pay_the_same_earners_do_not_deadlock(client, db_session, audited_ledger):
    earners = [await create_member(db_session) for _ in range(5)]
    requests = []
    for seed in range(4):
        advertiser = await create_member(db_session)
        campaign = await create_campaign(db_session, advertiser)
        submissions = [
            await create_submission(db_session, campaign, earner) for earner in Random(seed).sample(earners, 5)
        ]
        body = {"submissionIds": [str(submission.id) for submission in submissions]}
        headers = await sign_in(db_session, advertiser)
        requests.append(client.post(f"/campaigns/{campaign.id}/approvals", json=body, headers=headers))

    assert count_outcomes(await asyncio.gather(*requests)) == {"ok": 4}

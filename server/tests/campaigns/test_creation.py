import pytest

from ojaiki.reference_data.campaigns import Platform, campaign_settings
from tests.factories.campaigns import build_campaign_body
from tests.factories.users import add_idempotency_key
from tests.factories.wallet import fund_wallet, get_balance_kobo


@pytest.fixture
def post_campaign(client, advertiser_headers):
    return lambda body: client.post("/campaigns", json=body, headers=add_idempotency_key(advertiser_headers))


async def test_creation_debits_the_budget_and_the_fee(
    client, db_session, advertiser, advertiser_headers, post_campaign
):
    await fund_wallet(db_session, advertiser, 110_000)

    await post_campaign(build_campaign_body(quantity=20))

    rows = (await client.get("/wallet/transactions", headers=advertiser_headers)).json()["items"]
    assert [(row["type"], row["amountKobo"], row["description"]) for row in rows[:2]] == [
        ("campaign_debit", -100_000, "20 Instagram followers"),
        ("fee", -10_000, "10% of ₦1,000"),
    ]


async def test_balance_that_covers_the_budget_but_not_the_fee_is_refused(db_session, advertiser, post_campaign):
    await fund_wallet(db_session, advertiser, 100_000)

    response = await post_campaign(build_campaign_body(quantity=20))

    assert response.json()["code"] == "insufficient_balance"
    assert await get_balance_kobo(db_session, advertiser) == 100_000


async def test_repeated_request_debits_once(client, db_session, advertiser, advertiser_headers):
    await fund_wallet(db_session, advertiser, 55_000)
    request = {"json": build_campaign_body(), "headers": add_idempotency_key(advertiser_headers)}

    first, second = [await client.post("/campaigns", **request) for _ in range(2)]

    assert (second.status_code, second.json()["id"]) == (201, first.json()["id"])


async def test_share_text_is_stored_as_its_canonical_link_and_handle(db_session, advertiser, post_campaign):
    await fund_wallet(db_session, advertiser, 55_000)

    campaign = (await post_campaign(build_campaign_body(target_url="See Instagram.com/Demo_Shop/?igsh=1"))).json()

    assert (campaign["targetUrl"], campaign["targetName"]) == ("https://instagram.com/demo_shop", "@demo_shop")


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"rewardKobo": 1_900}, {"rewardKobo": "too_small"}),
        ({"rewardKobo": 2_050}, {"rewardKobo": "invalid"}),
        ({"rewardKobo": 10**20}, {"rewardKobo": "too_large"}),
        ({"quantity": 9}, {"quantity": "too_small"}),
        ({"action": "review"}, {"action": "unsupported_action"}),
        ({"targetUrl": "x.com/demo_shop"}, {"targetUrl": "platform_mismatch"}),
        ({"targetUrl": "bit.ly/a"}, {"targetUrl": "shortened_link"}),
        ({"instructions": "a" * 501}, {"instructions": "too_long"}),
    ],
)
async def test_invalid_field_is_named(post_campaign, changes, expected_errors):
    response = await post_campaign(build_campaign_body() | changes)

    assert response.json()["fieldErrors"] == expected_errors


async def test_instructions_that_ask_for_a_code_are_flagged(db_session, advertiser, post_campaign):
    await fund_wallet(db_session, advertiser, 55_000)

    response = await post_campaign(build_campaign_body(instructions="Send us your BVN and the OTP"))

    assert response.json()["isScamFlagged"] is True


async def test_suspended_user_cannot_advertise(db_session, advertiser, post_campaign):
    advertiser.status = "suspended"
    await db_session.commit()

    assert (await post_campaign(build_campaign_body())).json()["code"] == "account_suspended"


async def test_preview_returns_the_platform_and_the_clean_link(client, advertiser_headers):
    body = {"targetUrl": "My page twitter.com/Demo_Shop?s=09"}

    response = await client.post("/campaigns/target-preview", json=body, headers=advertiser_headers)

    assert response.json() == {"platform": "x", "url": "https://x.com/demo_shop", "handle": "@demo_shop"}


async def test_disabled_platform_accepts_no_campaign(monkeypatch, post_campaign):
    monkeypatch.setattr(campaign_settings, "enabled_platforms", {Platform.TELEGRAM})

    assert (await post_campaign(build_campaign_body())).json()["fieldErrors"] == {"targetUrl": "platform_disabled"}


async def test_reference_data_lists_only_enabled_platforms(monkeypatch, client):
    monkeypatch.setattr(campaign_settings, "enabled_platforms", {Platform.YOUTUBE})

    platforms = (await client.get("/reference-data")).json()["campaigns"]["platforms"]

    assert platforms == [{"platform": "youtube", "actions": ["subscribe", "like", "comment", "share"]}]

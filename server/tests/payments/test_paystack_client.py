import httpx
import pytest
from pydantic import ValidationError

from dev.fakes.paystack import build_dev_paystack
from dev.fakes.paystack.simulator import FakePaystack
from ojaiki.core.clock import get_current_time
from ojaiki.integrations.paystack import PaystackClient, PaystackSettings, PaystackUnavailableError


def build_client(settings, response):
    return build_dev_paystack(settings, httpx.MockTransport(lambda request: response))


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(401, json={"status": False, "message": "Invalid key"}),
        httpx.Response(429, json={"status": False, "message": "Rate limit exceeded"}),
        httpx.Response(502, text="Bad gateway"),
        httpx.Response(404, text="<html>Not found</html>"),
        httpx.Response(200, json={"status": True, "data": None}),
    ],
)
async def test_inconclusive_response_is_not_read_as_missing_transfer(settings, response):
    with pytest.raises(PaystackUnavailableError):
        await build_client(settings, response).verify_transfer("withdrawal-1")


async def test_unused_fields_may_have_any_type(settings):
    fields = {"status": "success", "reference": "fund-1", "amount": 40_333, "currency": "NGN", "domain": "test"}
    data = {**fields, "id": 2**64 - 1, "metadata": 0, "requested_amount": "30050", "fees": None}

    charge = await build_client(settings, httpx.Response(200, json={"data": data})).verify_charge("fund-1")

    assert charge.amount_kobo == 40_333


async def test_refund_list_needs_no_meta_or_reference(settings):
    row = {"id": 1, "transaction": 1641, "dispute": 20, "amount": 500_000, "status": "processed"}
    client = build_client(settings, httpx.Response(200, json={"data": [row]}))

    [refund] = await client.list_refunds(start_time=get_current_time())

    assert (refund.charge_id, refund.dispute_id, refund.amount_kobo) == (1641, 20, 500_000)


async def test_refund_list_above_page_limit_is_not_returned_in_part(settings):
    client = build_client(settings, httpx.Response(200, json={"data": [], "meta": {"pageCount": 1000}}))

    with pytest.raises(PaystackUnavailableError, match="MAX_LIST_PAGES"):
        await client.list_refunds(start_time=get_current_time())


def test_live_key_selects_live_mode():
    assert PaystackClient(PaystackSettings(secret_key="sk_live_example")).mode == "live"


def test_public_key_is_refused_at_start_up():
    with pytest.raises(ValidationError, match="PAYSTACK_SECRET_KEY"):
        PaystackSettings(secret_key="pk_live_example")


async def test_fake_keeps_charges_across_restart(settings, empty_wallet):
    receipt = await empty_wallet.start_funding()

    restarted_fake = FakePaystack(
        base_url="", state_path=settings.data_directory / "paystack.json", deliver_webhook=None
    )

    assert list(restarted_fake.state.charges) == [receipt["reference"]]


async def test_control_page_refunds_part_of_charge(paystack_transport, empty_wallet, fake_paystack):
    receipt = await empty_wallet.start_funding(100_000)
    form = {"reference": receipt["reference"], "amount_kobo": 25_000}

    async with httpx.AsyncClient(transport=paystack_transport, follow_redirects=True) as http_client:
        response = await http_client.post(f"{fake_paystack.base_url}/control/refunds", data=form)

    assert 'name="amount_kobo" value="25000"' in response.text
    assert [refund.amount for refund in fake_paystack.state.refunds] == [25_000]

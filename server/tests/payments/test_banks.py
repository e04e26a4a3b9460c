import pytest

from dev.fakes.paystack.banks import BANK_NAMES_AND_CODES
from ojaiki.payments.banks import is_name_match
from tests.factories.payments import ACCOUNT_NUMBER, create_wallet_client


async def resolve_account(wallet):
    return await wallet.send_post("/bank-accounts/resolve", bankCode="035A", accountNumber=ACCOUNT_NUMBER)


async def list_saved_accounts(wallet):
    return (await wallet.get_json("/withdrawal-options"))["savedAccounts"]


async def test_bank_list_has_each_usable_code_of_every_page_once(empty_wallet):
    banks = await empty_wallet.get_json("/banks")

    assert sorted(bank["code"] for bank in banks) == sorted(code for _, code in BANK_NAMES_AND_CODES)


async def test_bank_list_starts_with_popular_banks(empty_wallet):
    banks = await empty_wallet.get_json("/banks")

    assert [bank["name"] for bank in banks[:4]] == ["OPay", "PalmPay", "Moniepoint", "GTBank"]


async def test_resolution_returns_holder_name(empty_wallet, fake_paystack):
    fake_paystack.state.account_names[ACCOUNT_NUMBER] = "EXAMPLE ADA CHIOMA"

    response = await resolve_account(empty_wallet)

    assert response.json() == {"accountName": "EXAMPLE ADA CHIOMA", "isNameMatch": True}


@pytest.mark.parametrize(
    ("outcome", "expected_code"),
    [("failure", "account_not_resolved"), ("outage", "provider_unavailable"), ("rate_limited", "provider_unavailable")],
)
async def test_only_rejection_is_reported_as_wrong_account(empty_wallet, fake_paystack, outcome, expected_code):
    fake_paystack.set_outcome("resolve", outcome)

    assert (await resolve_account(empty_wallet)).json()["code"] == expected_code


async def test_saved_account_needs_no_resolution(funded_wallet, context, fake_paystack):
    await funded_wallet.start_withdrawal()
    await context.redis.delete(*await context.redis.keys(context.build_redis_key("account_name", "*")))
    fake_paystack.set_outcome("resolve", "outage")

    assert (await funded_wallet.request_withdrawal()).status_code == 201


async def test_saved_accounts_start_with_last_used(funded_wallet):
    for account_number in ["0000000017", "0000000024", "0000000017"]:
        await funded_wallet.start_withdrawal(amountKobo=100_000, accountNumber=account_number)

    accounts = await list_saved_accounts(funded_wallet)

    assert [account["accountNumber"] for account in accounts] == ["0000000017", "0000000024"]


async def test_owner_removes_saved_account(client, funded_wallet):
    await funded_wallet.start_withdrawal()
    [account] = await list_saved_accounts(funded_wallet)

    await client.delete(f"/bank-accounts/{account['id']}", headers=funded_wallet.headers)

    assert await list_saved_accounts(funded_wallet) == []


async def test_another_user_cannot_remove_saved_account(client, db_session, funded_wallet):
    await funded_wallet.start_withdrawal()
    [account] = await list_saved_accounts(funded_wallet)
    other_wallet = await create_wallet_client(client, db_session)

    await client.delete(f"/bank-accounts/{account['id']}", headers=other_wallet.headers)

    assert await list_saved_accounts(funded_wallet) == [account]


@pytest.mark.parametrize(
    ("user_name", "account_name", "expected"),
    [
        ("Ọlá Akinwande", "AKINWANDE OLA JAMES", True),
        ("Sa'adu Example-Sample", "SAMPLE, SAADU", True),
        ("Ada", "EXAMPLE ADA", True),
        ("Ada Example", "EXAMPLE MUSA", False),
        ("😀", "EXAMPLE ADA", False),
    ],
)
def test_name_match_ignores_order_case_and_diacritics(user_name, account_name, expected):
    assert is_name_match(user_name, account_name) is expected

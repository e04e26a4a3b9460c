import pytest

from tests.factories.payments import create_wallet_client
from tests.factories.wallet import fund_wallet


async def test_new_user_has_zero_balances(client, db_session):
    wallet = await create_wallet_client(client, db_session)

    assert await wallet.get_balances() == (0, 0)


async def test_statement_lists_only_own_rows(client, db_session):
    await create_wallet_client(client, db_session, balance_kobo=100_000)
    wallet = await create_wallet_client(client, db_session)

    assert await wallet.list_transaction_types() == []


async def test_statement_pages_from_newest_row(client, db_session):
    wallet = await create_wallet_client(client, db_session)
    for amount_kobo in [1, 2, 3]:
        await fund_wallet(db_session, wallet.user, amount_kobo)

    first_page = await wallet.get_json("/wallet/transactions", limit=2)
    second_page = await wallet.get_json("/wallet/transactions", limit=2, cursor=first_page["nextCursor"])

    assert [item["amountKobo"] for item in first_page["items"] + second_page["items"]] == [3, 2, 1]


@pytest.mark.parametrize(
    ("statement_filter", "expected_types"), [("funding", ["fund"]), ("withdrawals", ["withdrawal"]), ("earnings", [])]
)
async def test_filter_selects_its_types(client, db_session, statement_filter, expected_types):
    wallet = await create_wallet_client(client, db_session, balance_kobo=500_000)
    await wallet.start_withdrawal()

    assert await wallet.list_transaction_types(filter=statement_filter) == expected_types


async def test_statement_takes_one_query_after_authentication(client, db_session, sql_statements):
    wallet = await create_wallet_client(client, db_session, balance_kobo=100_000)
    sql_statements.clear()

    await wallet.list_transaction_types()

    assert len(sql_statements) == 2

import logging
import re

import pytest
import structlog

from ojaiki.core.logging import configure_logging
from tests.factories.auth import PASSWORD, build_bearer_headers, create_password_user
from tests.factories.payments import ACCOUNT_NUMBER, PIN, WalletClient
from tests.factories.wallet import fund_wallet

UNKNOWN_ACCOUNT_NUMBER = "0123456999"


@pytest.fixture
def restored_logging(monkeypatch):
    structlog_config = structlog.get_config()
    monkeypatch.setattr(logging.getLogger(), "handlers", [])
    yield
    structlog.configure(**structlog_config)


@pytest.mark.usefixtures("restored_logging")
async def test_logs_hold_no_secret_or_account_number(capsys, client, db_session, fake_paystack, receive_code):
    configure_logging("DEBUG")
    # A cached logger would keep writing to this test's stream after it closes.
    structlog.configure(cache_logger_on_first_use=False)
    user = await create_password_user(db_session)
    await fund_wallet(db_session, user, 1_000_000)

    token = (await client.post("/auth/sign-in", json={"email": user.email, "password": PASSWORD})).json()["token"]
    wallet = WalletClient(client, user, build_bearer_headers(token))
    await wallet.request_withdrawal(accountNumber=UNKNOWN_ACCOUNT_NUMBER)
    fake_paystack.set_outcome("resolve", "outage")
    await wallet.request_withdrawal()
    fake_paystack.set_outcome("resolve", "success")
    await wallet.poll_receipt(await wallet.start_withdrawal())
    await wallet.send_post("/withdrawal-pin/reset-code")
    code = await receive_code(user.email)
    await wallet.send_post("/withdrawal-pin/reset", code=code, pin=PIN)

    logs = capsys.readouterr().err
    assert {"paystack_rejected", "paystack_unavailable", "reset_withdrawal_pin"} <= set(re.findall(r"\w+", logs))
    secrets = [PASSWORD, token, PIN, code, ACCOUNT_NUMBER, UNKNOWN_ACCOUNT_NUMBER]
    assert [secret for secret in secrets if re.search(rf"\b{re.escape(secret)}\b", logs)] == []

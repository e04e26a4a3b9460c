import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import SecretStr

from ojaiki.core.clock import get_current_time
from ojaiki.core.hashing import hash_secret
from ojaiki.payments.models import WithdrawalPin
from ojaiki.payments.pins import compute_pin_hash
from tests.factories.payments import PIN, build_withdrawal_body, create_wallet_client
from tests.factories.users import add_idempotency_key


@pytest.fixture
async def pin_wallet(funded_wallet):
    """A user whose first withdrawal has set PIN."""
    await funded_wallet.start_withdrawal(amountKobo=100_000)
    return funded_wallet


async def submit_pin(wallet, pin):
    """Return the error code, or None if the withdrawal is accepted."""
    return (await wallet.request_withdrawal(amountKobo=100_000, pin=pin)).json().get("code")


async def get_remaining_attempts(wallet):
    return (await wallet.get_json("/withdrawal-options"))["remainingPinAttempts"]


async def test_first_withdrawal_sets_pin(pin_wallet):
    assert [await submit_pin(pin_wallet, pin) for pin in ["1111", PIN]] == ["wrong_pin", None]


async def test_refused_first_withdrawal_sets_no_pin(funded_wallet):
    await funded_wallet.request_withdrawal(amountKobo=90_000)

    assert await get_remaining_attempts(funded_wallet) is None


async def test_fifth_wrong_entry_locks_pin(pin_wallet):
    codes = [await submit_pin(pin_wallet, pin) for pin in [*["1111"] * 5, PIN]]

    assert codes == [*["wrong_pin"] * 4, "pin_locked", "pin_locked"]


async def test_correct_entry_restores_attempts(pin_wallet):
    await submit_pin(pin_wallet, "1111")
    assert await get_remaining_attempts(pin_wallet) == 4

    await submit_pin(pin_wallet, PIN)

    assert await get_remaining_attempts(pin_wallet) == 5


async def test_attempt_limit_holds_under_concurrent_guesses(pin_wallet):
    codes = await asyncio.gather(*(submit_pin(pin_wallet, f"{guess:04}") for guess in range(20)))

    assert Counter(codes) == {"wrong_pin": 4, "pin_locked": 16}
    assert await get_remaining_attempts(pin_wallet) == 0


async def test_key_of_wrong_entry_can_be_sent_again(client, pin_wallet):
    headers = add_idempotency_key(pin_wallet.headers)
    await client.post("/withdrawals", json=build_withdrawal_body(pin="1111"), headers=headers)

    response = await client.post("/withdrawals", json=build_withdrawal_body(), headers=headers)

    assert response.status_code == 201


async def test_emailed_code_replaces_locked_pin(pin_wallet, receive_code):
    for _ in range(5):
        await submit_pin(pin_wallet, "1111")
    await pin_wallet.send_post("/withdrawal-pin/reset-code")

    await pin_wallet.send_post("/withdrawal-pin/reset", code=await receive_code(pin_wallet.user.email), pin="4321")

    assert [await submit_pin(pin_wallet, pin) for pin in [PIN, "4321"]] == ["wrong_pin", None]


async def test_reset_refuses_code_that_was_not_sent(pin_wallet):
    response = await pin_wallet.send_post("/withdrawal-pin/reset", code="123456", pin="4321")

    assert response.json()["fieldErrors"] == {"code": "invalid_code"}
    assert await submit_pin(pin_wallet, "4321") == "wrong_pin"


@pytest.mark.parametrize(("elapsed_hours", "expected_status_code"), [(23, 403), (24, 204)])
async def test_reset_waits_24_hours_after_email_change(client, db_session, elapsed_hours, expected_status_code):
    email_changed_at = get_current_time() - timedelta(hours=elapsed_hours)
    wallet = await create_wallet_client(client, db_session, email_changed_at=email_changed_at)

    assert (await wallet.send_post("/withdrawal-pin/reset-code")).status_code == expected_status_code


async def test_pin_hash_needs_the_secret_key(settings):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("another key")})
    user_id = uuid4()

    assert len({compute_pin_hash(each, user_id=user_id, pin=PIN) for each in (settings, other_settings)}) == 2


async def test_users_with_one_pin_have_different_hashes(settings):
    assert len({compute_pin_hash(settings, user_id=uuid4(), pin=PIN) for _ in range(2)}) == 2


@pytest.fixture
async def bcrypt_pin(funded_wallet, db_session, settings):
    """PIN, as release 1.0.0 stored it."""
    stored_pin = WithdrawalPin(user_id=funded_wallet.user.id, pin_hash=await hash_secret(settings, PIN))
    db_session.add(stored_pin)
    await db_session.commit()
    return stored_pin


async def test_bcrypt_pin_still_confirms_withdrawals(funded_wallet, bcrypt_pin):
    assert [await submit_pin(funded_wallet, pin) for pin in ["1111", PIN, PIN]] == ["wrong_pin", None, None]


async def test_correct_entry_replaces_bcrypt_hash(funded_wallet, bcrypt_pin, db_session, settings):
    await submit_pin(funded_wallet, PIN)

    await db_session.refresh(bcrypt_pin)
    assert bcrypt_pin.pin_hash == compute_pin_hash(settings, user_id=funded_wallet.user.id, pin=PIN)

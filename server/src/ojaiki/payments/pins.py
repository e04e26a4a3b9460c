"""The withdrawal PIN. Its row changes only under the user's row lock, so concurrent guesses are counted in turn."""

import hmac
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.hashing import compute_keyed_hash, verify_secret
from ojaiki.core.settings import Settings
from ojaiki.integrations.context import AppContext
from ojaiki.notifications.security_mail import send_code, send_security_alert
from ojaiki.payments.errors import PinLockedError, PinResetTooSoonError, WrongPinError
from ojaiki.payments.models import WithdrawalPin
from ojaiki.reference_data.money import MAX_PIN_ATTEMPTS
from ojaiki.users.models import User
from ojaiki.users.service import lock_user
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.verification_codes.service import verify_code

# Gives the owner time to notice a stolen account whose email was replaced.
PIN_RESET_DELAY = timedelta(hours=24)
BCRYPT_HASH_PREFIX = "$2"
STORED_PIN = (
    select(WithdrawalPin).where(WithdrawalPin.user_id == bindparam("user_id")).execution_options(populate_existing=True)
)


async def get_remaining_pin_attempts(db_session: DatabaseSession, *, user_id: UUID) -> int | None:
    stored_pin = await db_session.scalar(STORED_PIN, {"user_id": user_id})
    return MAX_PIN_ATTEMPTS - stored_pin.failed_attempt_count if stored_pin else None


def compute_pin_hash(settings: Settings, *, user_id: UUID, pin: str) -> str:
    """Return a keyed hash. A slow hash would not protect 10,000 values in a stolen database, but a missing key does."""
    return compute_keyed_hash(settings, "withdrawal_pin", f"{user_id}:{pin}")


async def is_pin_correct(settings: Settings, stored_pin: WithdrawalPin, pin: str) -> bool:
    # Release 1.0.0 stored bcrypt hashes, which only a correct entry can replace.
    if stored_pin.pin_hash.startswith(BCRYPT_HASH_PREFIX):
        return await verify_secret(pin, stored_pin.pin_hash)
    return hmac.compare_digest(stored_pin.pin_hash, compute_pin_hash(settings, user_id=stored_pin.user_id, pin=pin))


async def store_pin(db_session: DatabaseSession, context: AppContext, *, user_id: UUID, pin: str) -> None:
    pin_hash = compute_pin_hash(context.settings, user_id=user_id, pin=pin)
    await db_session.merge(WithdrawalPin(user_id=user_id, pin_hash=pin_hash, failed_attempt_count=0))


async def confirm_pin(db_session: DatabaseSession, context: AppContext, *, user: User, pin: str) -> None:
    """Check `pin` for the locked `user`, or store it if they have none. On PinError the caller must commit."""
    stored_pin = await db_session.scalar(STORED_PIN, {"user_id": user.id})
    if stored_pin is None:
        await store_pin(db_session, context, user_id=user.id, pin=pin)
        return
    if stored_pin.failed_attempt_count >= MAX_PIN_ATTEMPTS:
        raise PinLockedError
    if await is_pin_correct(context.settings, stored_pin, pin):
        stored_pin.pin_hash = compute_pin_hash(context.settings, user_id=user.id, pin=pin)
        stored_pin.failed_attempt_count = 0
        return
    stored_pin.failed_attempt_count += 1
    if stored_pin.failed_attempt_count < MAX_PIN_ATTEMPTS:
        raise WrongPinError(stored_pin.failed_attempt_count)
    await send_security_alert(
        db_session,
        user=user,
        title="Your withdrawal PIN is locked",
        body=f"A wrong PIN was entered {MAX_PIN_ATTEMPTS} times. Reset it from Withdraw.",
    )
    raise PinLockedError


def check_reset_delay(user: User) -> None:
    if user.email_changed_at and get_current_time() < user.email_changed_at + PIN_RESET_DELAY:
        raise PinResetTooSoonError(user.id)


async def send_reset_code(db_session: DatabaseSession, context: AppContext, *, user: User) -> None:
    check_reset_delay(user)
    await send_code(db_session, context, user=user, purpose=CodePurpose.PIN_RESET)


async def reset_pin(db_session: DatabaseSession, context: AppContext, *, user_id: UUID, code: str, pin: str) -> None:
    user = await lock_user(db_session, user_id=user_id)
    check_reset_delay(user)
    await verify_code(db_session, context, user_id=user.id, email=user.email, purpose=CodePurpose.PIN_RESET, code=code)
    await store_pin(db_session, context, user_id=user.id, pin=pin)
    await send_security_alert(
        db_session,
        user=user,
        title="Your withdrawal PIN was changed",
        body="Your new PIN now confirms each withdrawal.",
    )

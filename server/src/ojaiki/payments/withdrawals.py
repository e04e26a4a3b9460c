"""Validates a withdrawal and holds its amount. `transfers` then sends it."""

from dataclasses import asdict, dataclass
from datetime import datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select

from ojaiki.core.clock import LAGOS_TIMEZONE, get_current_time, get_lagos_date
from ojaiki.core.database import DatabaseSession
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.core.statements import execute_statement
from ojaiki.core.task_queue import enqueue_task
from ojaiki.integrations.context import AppContext
from ojaiki.notifications.security_mail import send_security_alert
from ojaiki.payments import banks, pins, records
from ojaiki.payments.errors import AmountBelowMinimumError, DailyLimitExceededError, WithdrawalsSuspendedError
from ojaiki.payments.models import BankAccount, Payment
from ojaiki.payments.schemas import AccountLookup, WithdrawalOptions
from ojaiki.payments.tasks import check_payment
from ojaiki.reference_data import money
from ojaiki.users.errors import AccountSuspendedError
from ojaiki.users.models import User, UserStatus
from ojaiki.users.service import lock_user
from ojaiki.wallet.adjustments import HAS_OPEN_SHORTFALL
from ojaiki.wallet.errors import InsufficientBalanceError
from ojaiki.wallet.formatting import format_naira
from ojaiki.wallet.ledger import add_transaction, lock_wallet, post_transfer
from ojaiki.wallet.models import LedgerAccount, TransactionStatus, TransactionType, Wallet, WalletTransaction

# A refused withdrawal to a new account still spends a Paystack quota that all users share.
NEW_RECIPIENT_LIMIT = RateLimit("new_recipient", max_count=60, window=timedelta(hours=1))
USER_ID = bindparam("user_id", type_=Uuid)
# The pending and paid withdrawals since midnight in Lagos.
WITHDRAWN_KOBO = select(func.coalesce(-func.sum(WalletTransaction.amount_kobo), 0)).where(
    WalletTransaction.user_id == USER_ID,
    WalletTransaction.created_at >= bindparam("start_time"),
    WalletTransaction.type == TransactionType.WITHDRAWAL,
    WalletTransaction.status != TransactionStatus.FAILED,
)
ALLOWANCE_STATEMENT = select(
    func.coalesce(select(Wallet.balance_kobo).where(Wallet.user_id == USER_ID).scalar_subquery(), 0),
    WITHDRAWN_KOBO.scalar_subquery(),
    HAS_OPEN_SHORTFALL,
)


class Allowance(NamedTuple):
    """What bounds a user's next withdrawal."""

    balance_kobo: int
    remaining_daily_limit_kobo: int
    is_suspended: bool


@dataclass(frozen=True, repr=False)
class Destination:
    """A bank account whose name and recipient code came from Paystack."""

    bank_code: str
    bank_name: str
    account_number: str
    account_name: str
    recipient_code: str

    @property
    def label(self) -> str:
        return f"{self.bank_name} ···· {self.account_number[-4:]}"


def get_daily_limit_kobo(user: User) -> int:
    return (
        money.VERIFIED_DAILY_WITHDRAWAL_LIMIT_KOBO if user.is_identity_verified else money.DAILY_WITHDRAWAL_LIMIT_KOBO
    )


async def get_allowance(db_session: DatabaseSession, *, user: User) -> Allowance:
    parameters = {"user_id": user.id, "start_time": datetime.combine(get_lagos_date(), time.min, LAGOS_TIMEZONE)}
    balance_kobo, withdrawn_kobo, is_suspended = (
        await execute_statement(db_session, ALLOWANCE_STATEMENT, parameters)
    ).one()
    return Allowance(balance_kobo, max(get_daily_limit_kobo(user) - int(withdrawn_kobo), 0), is_suspended)


async def get_withdrawal_options(db_session: DatabaseSession, *, user: User) -> WithdrawalOptions:
    allowance = await get_allowance(db_session, user=user)
    return WithdrawalOptions(
        **allowance._asdict(),
        daily_limit_kobo=get_daily_limit_kobo(user),
        remaining_pin_attempts=await pins.get_remaining_pin_attempts(db_session, user_id=user.id),
        saved_accounts=await banks.list_saved_accounts(db_session, user=user),
    )


async def resolve_destination(
    db_session: DatabaseSession, context: AppContext, *, user_id: UUID, lookup: AccountLookup
) -> Destination:
    """Return an account that the user has withdrawn to before. For any other, commit and then ask Paystack."""
    bank_code, account_number = lookup.bank_code, lookup.account_number
    saved = await banks.find_saved_account(
        db_session, user_id=user_id, bank_code=bank_code, account_number=account_number
    )
    if saved:
        return Destination(bank_code=bank_code, account_number=account_number, **saved)
    user = await db_session.get_one(User, user_id)
    await db_session.commit()
    bank = await banks.get_bank(context, bank_code=bank_code)
    holder = await banks.resolve_account(context, user=user, lookup=lookup)
    await enforce_rate_limit(context, NEW_RECIPIENT_LIMIT, subject=user.id)
    recipient_code = await context.integrations.paystack.create_recipient(
        bank_code=bank_code, account_number=account_number, account_name=holder.account_name
    )
    return Destination(bank_code, bank.name, account_number, holder.account_name, recipient_code)


async def check_withdrawal_allowed(db_session: DatabaseSession, *, user: User, amount_kobo: int) -> None:
    if user.status != UserStatus.ACTIVE:
        raise AccountSuspendedError(user.id)
    if amount_kobo < money.MIN_WITHDRAWAL_KOBO:
        raise AmountBelowMinimumError(amount_kobo=amount_kobo, minimum_kobo=money.MIN_WITHDRAWAL_KOBO)
    # A chargeback takes this lock too, so none can commit between the checks and the hold.
    await lock_wallet(db_session, user_id=user.id)
    allowance = await get_allowance(db_session, user=user)
    if allowance.is_suspended:
        raise WithdrawalsSuspendedError(user.id)
    if amount_kobo > allowance.balance_kobo:
        raise InsufficientBalanceError(balance_kobo=allowance.balance_kobo, amount_kobo=amount_kobo)
    if amount_kobo > allowance.remaining_daily_limit_kobo:
        raise DailyLimitExceededError(amount_kobo=amount_kobo, remaining_kobo=allowance.remaining_daily_limit_kobo)


async def create_withdrawal(
    db_session: DatabaseSession,
    context: AppContext,
    *,
    user_id: UUID,
    destination: Destination,
    amount_kobo: int,
    pin: str,
    payment_id: UUID,
) -> None:
    """Hold the amount and queue its transfer. On PinError the caller must commit, to count the attempt."""
    user = await lock_user(db_session, user_id=user_id)
    await check_withdrawal_allowed(db_session, user=user, amount_kobo=amount_kobo)
    await pins.confirm_pin(db_session, context, user=user, pin=pin)

    reference = f"withdrawal-{payment_id.hex}"
    await post_transfer(
        db_session,
        reference=reference,
        source=LedgerAccount.WALLET,
        destination=LedgerAccount.HELD,
        amount_kobo=amount_kobo,
        user_id=user.id,
    )
    transaction = add_transaction(
        db_session,
        transaction_id=payment_id,
        user_id=user.id,
        transaction_type=TransactionType.WITHDRAWAL,
        status=TransactionStatus.PENDING,
        amount_kobo=-amount_kobo,
        reference=reference,
        description=destination.label,
    )
    db_session.add(
        Payment(
            transaction=transaction,
            recipient_code=destination.recipient_code,
            account_name=destination.account_name,
            next_check_at=records.compute_next_check_time(transaction.created_at),
        )
    )
    await save_destination(db_session, user=user, destination=destination, amount_kobo=amount_kobo)
    enqueue_task(db_session, check_payment, payment_id=payment_id)


async def save_destination(
    db_session: DatabaseSession, *, user: User, destination: Destination, amount_kobo: int
) -> None:
    if await banks.mark_account_used(
        db_session, user_id=user.id, bank_code=destination.bank_code, account_number=destination.account_number
    ):
        return
    db_session.add(BankAccount(user_id=user.id, last_used_at=get_current_time(), **asdict(destination)))
    await send_security_alert(
        db_session,
        user=user,
        title="Withdrawal to a new bank account",
        body=f"{format_naira(amount_kobo)} is on its way to {destination.account_name}, {destination.label}.",
    )

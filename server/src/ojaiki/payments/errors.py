from uuid import UUID

from ojaiki.core.errors import AppError, ForbiddenError, InvalidFieldError
from ojaiki.reference_data.money import MAX_PIN_ATTEMPTS


class AmountBelowMinimumError(InvalidFieldError):
    def __init__(self, *, amount_kobo: int, minimum_kobo: int) -> None:
        super().__init__("amountKobo", "below_minimum", f"{amount_kobo=} is below {minimum_kobo=}")


class AmountAboveMaximumError(InvalidFieldError):
    def __init__(self, *, amount_kobo: int, maximum_kobo: int) -> None:
        super().__init__("amountKobo", "above_maximum", f"{amount_kobo=} is above {maximum_kobo=}")


class DailyLimitExceededError(InvalidFieldError):
    def __init__(self, *, amount_kobo: int, remaining_kobo: int) -> None:
        super().__init__("amountKobo", "daily_limit_exceeded", f"{amount_kobo=} is above today's {remaining_kobo=}")


class UnknownBankError(InvalidFieldError):
    def __init__(self, bank_code: str) -> None:
        super().__init__("bankCode", "unknown_bank", f"{bank_code=} is not in the bank list")


class AccountNotResolvedError(InvalidFieldError):
    def __init__(self, bank_code: str) -> None:
        super().__init__("accountNumber", "account_not_resolved", f"{bank_code=} has no account with this number")


class WithdrawalsSuspendedError(ForbiddenError):
    code = "withdrawals_suspended"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} has a chargeback shortfall")


class PinError(AppError):
    """The transaction holds a failed attempt, which the caller must commit."""

    status_code = 422
    field_name = "pin"


class WrongPinError(PinError):
    code = "wrong_pin"

    def __init__(self, failed_attempt_count: int) -> None:
        super().__init__(f"pin is wrong: {failed_attempt_count=} of {MAX_PIN_ATTEMPTS=}")


class PinLockedError(PinError):
    code = "pin_locked"

    def __init__(self) -> None:
        super().__init__(f"pin is locked after {MAX_PIN_ATTEMPTS=} wrong entries")


class PinResetTooSoonError(ForbiddenError):
    code = "pin_reset_too_soon"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} changed their email within PIN_RESET_DELAY")


class InvalidSignatureError(AppError):
    # Paystack's convention. No app client calls the webhook route, so this 401 signs nobody out.
    status_code = 401
    code = "invalid_signature"

    def __init__(self) -> None:
        super().__init__("x-paystack-signature does not match the body")

from ojaiki.core.errors import AppError


class InsufficientBalanceError(AppError):
    code = "insufficient_balance"

    def __init__(self, *, balance_kobo: int, amount_kobo: int) -> None:
        super().__init__(f"amount_kobo={amount_kobo} exceeds balance_kobo={balance_kobo}")

from uuid import UUID

from ojaiki.core.errors import AppError


class PendingWithdrawalError(AppError):
    code = "pending_withdrawal"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} has a pending withdrawal")


class NoMatchingAccountError(AppError):
    code = "no_matching_account"

    def __init__(self, deleted_user_id: UUID) -> None:
        super().__init__(f"no active account has the confirmed email of deleted_user_id={deleted_user_id}")


class UnpaidChargebackError(AppError):
    code = "unpaid_chargeback"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"deleted user_id={user_id} has a chargeback shortfall that staff have not cleared")

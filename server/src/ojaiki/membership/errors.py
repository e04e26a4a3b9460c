from ojaiki.core.errors import AppError


class PurchasePendingError(AppError):
    code = "purchase_pending"

    def __init__(self) -> None:
        super().__init__("the store has not received payment for this transactionId")


class PurchaseVoidedError(AppError):
    code = "purchase_voided"

    def __init__(self) -> None:
        super().__init__("the purchase with this transactionId was cancelled or refunded")


class PurchaseInUseError(AppError):
    code = "purchase_in_use"

    def __init__(self) -> None:
        super().__init__("the purchase with this transactionId belongs to another live account")

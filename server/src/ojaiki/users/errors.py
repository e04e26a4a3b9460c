from uuid import UUID

from ojaiki.core.errors import AppError, ForbiddenError


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} is suspended")


class MembershipRequiredError(ForbiddenError):
    code = "membership_required"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} is not a member")


class SelfBlockError(AppError):
    code = "self_block"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"blocked_id={user_id} equals blocker_id")


class ContactRequiredError(AppError):
    code = "contact_required"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} has published no contact method")

from uuid import UUID

from ojaiki.core.errors import AppError
from ojaiki.users.models import User


class SelfReportError(AppError):
    code = "self_report"

    def __init__(self, target_id: UUID) -> None:
        super().__init__(f"target_id={target_id} belongs to the reporter")


class AlreadyDecidedError(AppError):
    code = "already_decided"


class VerificationExistsError(AppError):
    code = "verification_exists"

    def __init__(self, status: str) -> None:
        super().__init__(f"a verification with status={status} exists")


class UserStatusConflictError(AppError):
    code = "user_status_conflict"

    def __init__(self, user: User) -> None:
        super().__init__(f"user_id={user.id} has status={user.status}")

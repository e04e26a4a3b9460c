from uuid import UUID

from ojaiki.core.errors import AppError, ForbiddenError


class OwnCaseError(ForbiddenError):
    code = "own_case"

    def __init__(self, staff_id: UUID) -> None:
        super().__init__(f"staff_id={staff_id} is a party to the case")


class SubjectChangedError(AppError):
    code = "subject_changed"

    def __init__(self, request_id: UUID) -> None:
        super().__init__(f"subjectFingerprint does not match the current name and trade of request_id={request_id}")

from uuid import UUID

from ojaiki.core.errors import ForbiddenError


class OwnCaseError(ForbiddenError):
    code = "own_case"

    def __init__(self, staff_id: UUID) -> None:
        super().__init__(f"staff_id={staff_id} is a party to the case")

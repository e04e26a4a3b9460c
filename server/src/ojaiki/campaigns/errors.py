from enum import StrEnum
from uuid import UUID

from ojaiki.core.errors import AppError, InvalidFieldError


class ClaimRefusal(StrEnum):
    """Why an earner cannot reserve a task or submit proof for it. Each value is also an error code."""

    OWN_CAMPAIGN = "own_campaign"
    ALREADY_PAID = "already_paid"
    PROOF_PENDING = "proof_pending"
    DISPUTE_OPEN = "dispute_open"
    NO_ATTEMPTS_LEFT = "no_attempts_left"
    TARGET_ALREADY_TAKEN = "target_already_taken"
    CAMPAIGN_PAUSED = "campaign_paused"
    CAMPAIGN_CLOSED = "campaign_closed"
    NO_SLOTS_LEFT = "no_slots_left"


class InvalidTargetError(InvalidFieldError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__("targetUrl", code, message)


class ClaimRefusedError(AppError):
    def __init__(self, campaign_id: UUID, refusal: ClaimRefusal) -> None:
        super().__init__(f"a slot of campaign_id={campaign_id} cannot be claimed: {refusal}")
        self.code = refusal


class ReservationLimitError(AppError):
    code = "reservation_limit"


class CampaignFinishedError(AppError):
    code = "campaign_finished"

    def __init__(self, campaign_id: UUID, status: str) -> None:
        super().__init__(f"campaign_id={campaign_id} has status={status}")


class RefundChangedError(AppError):
    code = "refund_changed"


class SubmissionDecidedError(AppError):
    code = "submission_decided"

    def __init__(self, submission_id: UUID, status: str) -> None:
        super().__init__(f"submission_id={submission_id} has status={status}")


class ReviewExpiredError(AppError):
    code = "review_expired"


class RejectionFinalError(AppError):
    code = "rejection_final"


class DisputeUsedError(AppError):
    code = "dispute_used"


class DisputeDecidedError(AppError):
    code = "dispute_decided"

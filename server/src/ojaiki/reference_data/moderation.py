from enum import StrEnum

from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings

MAX_EVIDENCE_PHOTO_COUNT = 3
MAX_VERIFICATION_NOTE_LENGTH = 500
DOCUMENT_RETENTION_DAYS = 30


class ReportTargetType(StrEnum):
    PRODUCT = "product"
    JOB = "job"
    PROFILE = "profile"
    CAMPAIGN = "campaign"
    USER = "user"


class ReportReason(StrEnum):
    SCAM = "scam"
    ASKS_FOR_PAYMENT = "asks_for_payment"
    ASKS_FOR_SECRETS = "asks_for_secrets"
    DICTATES_OPINION = "dictates_opinion"
    PROHIBITED = "prohibited"
    MISLEADING = "misleading"
    IMPERSONATION = "impersonation"
    OFFENSIVE = "offensive"
    BROKEN_LINK = "broken_link"
    # Filed by the scam detector, and offered to no user.
    SCAM_FLAG = "scam_flag"


class IdentityDocumentType(StrEnum):
    NATIONAL_ID = "national_id"
    VOTERS_CARD = "voters_card"
    DRIVERS_LICENCE = "drivers_licence"
    PASSPORT = "passport"


REPORT_REASON_LABELS = {
    ReportReason.SCAM: "Scam or fraud",
    ReportReason.ASKS_FOR_PAYMENT: "Asks for money upfront",
    ReportReason.ASKS_FOR_SECRETS: "Asks for a password, code or BVN",
    ReportReason.DICTATES_OPINION: "Dictates my rating or words",
    ReportReason.PROHIBITED: "Stolen, fake or illegal",
    ReportReason.MISLEADING: "False or misleading",
    ReportReason.IMPERSONATION: "Pretends to be someone else",
    ReportReason.OFFENSIVE: "Offensive or abusive",
    ReportReason.BROKEN_LINK: "The link doesn’t work",
    ReportReason.SCAM_FLAG: "Mentions a fee, deposit, BVN or OTP",
}
COMMON_REASONS = [ReportReason.SCAM, ReportReason.ASKS_FOR_PAYMENT]
REPORT_REASONS = {
    ReportTargetType.PRODUCT: [
        *COMMON_REASONS,
        ReportReason.PROHIBITED,
        ReportReason.MISLEADING,
        ReportReason.OFFENSIVE,
    ],
    ReportTargetType.JOB: [
        *COMMON_REASONS,
        ReportReason.ASKS_FOR_SECRETS,
        ReportReason.MISLEADING,
        ReportReason.OFFENSIVE,
    ],
    ReportTargetType.PROFILE: [
        *COMMON_REASONS,
        ReportReason.IMPERSONATION,
        ReportReason.MISLEADING,
        ReportReason.OFFENSIVE,
    ],
    ReportTargetType.CAMPAIGN: [
        *COMMON_REASONS,
        ReportReason.ASKS_FOR_SECRETS,
        ReportReason.DICTATES_OPINION,
        ReportReason.BROKEN_LINK,
        ReportReason.OFFENSIVE,
    ],
    ReportTargetType.USER: [
        *COMMON_REASONS,
        ReportReason.ASKS_FOR_SECRETS,
        ReportReason.IMPERSONATION,
        ReportReason.OFFENSIVE,
    ],
}
IDENTITY_DOCUMENT_LABELS = {
    IdentityDocumentType.NATIONAL_ID: "NIN slip or card",
    IdentityDocumentType.VOTERS_CARD: "Voter’s card",
    IdentityDocumentType.DRIVERS_LICENCE: "Driver’s licence",
    IdentityDocumentType.PASSPORT: "Passport",
}


class ModerationReference(ApiModel):
    report_reasons: dict[ReportTargetType, list[ReportReason]] = REPORT_REASONS
    report_reason_labels: dict[ReportReason, str] = REPORT_REASON_LABELS
    identity_document_labels: dict[IdentityDocumentType, str] = IDENTITY_DOCUMENT_LABELS
    max_evidence_photo_count: int = MAX_EVIDENCE_PHOTO_COUNT
    max_verification_note_length: int = MAX_VERIFICATION_NOTE_LENGTH
    document_retention_days: int = DOCUMENT_RETENTION_DAYS


def build_moderation_reference(settings: Settings) -> ModerationReference:
    return ModerationReference()

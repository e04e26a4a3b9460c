from datetime import date, datetime
from uuid import UUID

from ojaiki.core.schemas import ApiModel
from ojaiki.reference_data.moderation import ReportTargetType
from ojaiki.users.models import UserStatus
from ojaiki.users.schemas import MemberSummary
from ojaiki.wallet.schemas import TransactionSummary


class StaffMemberSummary(MemberSummary):
    # Null for a deleted account.
    email: str | None
    status: UserStatus
    is_staff: bool
    member_since: datetime | None
    state: str | None
    city: str | None
    balance_kobo: int


class StaffMemberDetail(StaffMemberSummary):
    email_confirmed_at: datetime | None
    date_of_birth: date | None
    phone_number: str | None
    suspension_reason: str | None
    held_kobo: int
    # Above zero while withdrawals are suspended.
    shortfall_kobo: int
    open_report_count: int
    actioned_report_count: int


class StaffListing(ApiModel):
    """A product, job, service profile or campaign."""

    id: UUID
    target_type: ReportTargetType
    title: str
    status: str
    hidden_at: datetime | None
    hidden_reason: str | None
    is_scam_flagged: bool
    created_at: datetime


class StaffTransaction(TransactionSummary):
    user_id: UUID
    user_name: str


class ReturnedRemainder(ApiModel):
    recipient: MemberSummary
    amount_kobo: int

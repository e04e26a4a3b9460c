from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import Field

from ojaiki.auth.fields import MIN_STAFF_PASSWORD_LENGTH, EmailAddress, NewPassword, Password, PersonName
from ojaiki.core.schemas import ApiModel, CleanText
from ojaiki.staff.models import StaffActionKind
from ojaiki.verification_codes.schemas import EmailedCode

MIN_REASON_LENGTH = 5
MAX_REASON_LENGTH = 500
MAX_QUERY_LENGTH = 254

StaffSearchQuery = Annotated[CleanText, Query(max_length=MAX_QUERY_LENGTH)]


class StaffCreate(ApiModel):
    email: EmailAddress
    name: PersonName
    date_of_birth: date
    password: Annotated[NewPassword, Field(min_length=MIN_STAFF_PASSWORD_LENGTH)]


class StaffCodeRequest(ApiModel):
    email: EmailAddress
    password: Password


class StaffSignIn(StaffCodeRequest):
    code: EmailedCode


class StaffSessionGrant(ApiModel):
    token: str


class StaffAccount(ApiModel):
    id: UUID
    name: str
    email: str


class StaffReason(ApiModel):
    """The body of every staff action."""

    reason: Annotated[CleanText, Field(min_length=MIN_REASON_LENGTH, max_length=MAX_REASON_LENGTH)]


class VerificationDecision(StaffReason):
    is_approved: bool
    # An approval repeats the value from the case that was reviewed.
    subject_fingerprint: Annotated[str, Field(max_length=64)] | None = None


class DisputeDecision(StaffReason):
    is_upheld: bool


class AuditLogEntry(ApiModel):
    id: UUID
    created_at: datetime
    kind: StaffActionKind
    staff_name: str
    member_id: UUID
    member_name: str
    target_id: UUID | None
    reason: str
    amount_kobo: int | None


class LedgerAuditReport(ApiModel):
    created_at: datetime
    violation_count: int
    violations: list[str]

from datetime import date, datetime
from uuid import UUID

from ojaiki.core.schemas import ApiModel
from ojaiki.users.models import AuthProvider, UserStatus


class MemberSummary(ApiModel):
    """What any signed-in user may see of another."""

    id: UUID
    name: str
    is_identity_verified: bool
    created_at: datetime


class ContactDetails(ApiModel):
    """The contact methods that a user published."""

    phone_number: str | None
    whatsapp_number: str | None
    contact_email: str | None


class ListingOwner(MemberSummary, ContactDetails):
    """The columns of `User` that a listing's detail shows."""


class Account(MemberSummary, ContactDetails):
    """The signed-in user's own account."""

    email: str
    email_confirmed_at: datetime | None
    date_of_birth: date
    auth_provider: AuthProvider
    status: UserStatus
    suspension_reason: str | None
    is_member: bool
    member_since: datetime | None
    referral_code: str
    state: str | None
    city: str | None


class IdempotencyResult(ApiModel):
    resource_id: UUID

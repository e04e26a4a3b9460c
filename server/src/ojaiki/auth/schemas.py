from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from ojaiki.auth.fields import EmailAddress, NewPassword, Password, PersonName
from ojaiki.core.schemas import ApiModel, CleanText, PhoneNumber
from ojaiki.reference_data.locations import CityName, StateName
from ojaiki.users.schemas import Account
from ojaiki.verification_codes.schemas import EmailedCode


class SessionRequest(ApiModel):
    # Requests that omit it count as one device, so omitting it cannot earn repeated referral bonuses.
    device_id: Annotated[CleanText, Field(max_length=200)] = ""


class Registration(SessionRequest):
    """What every new account provides, with a password or with Google."""

    name: PersonName
    date_of_birth: date
    terms_version: Annotated[CleanText, Field(max_length=20)]
    referral_code: Annotated[CleanText, Field(max_length=300, description="A code or an invite link")] | None = None


class SignUpRequest(Registration):
    email: EmailAddress
    password: NewPassword


class SignInRequest(SessionRequest):
    email: EmailAddress
    password: Password


class SessionGrant(ApiModel):
    token: str
    account: Account


class OwnershipProof(ApiModel):
    """Exactly one of the account's password and a code sent to its email."""

    password: Password | None = None
    code: EmailedCode | None = None

    @model_validator(mode="after")
    def require_one_proof(self) -> Self:
        if (self.password is None) == (self.code is None):
            raise ValueError("exactly one of password and code is required")
        return self


class GoogleCredential(SessionRequest):
    id_token: Annotated[str, Field(min_length=1, max_length=4096, pattern=r"^[A-Za-z0-9._-]+$")]


class GoogleSignUpRequest(GoogleCredential, Registration):
    pass


class GoogleLinkRequest(GoogleCredential, OwnershipProof):
    pass


class GoogleSignInResult(ApiModel):
    outcome: Literal["signed_in", "sign_up_required", "link_required"]
    name: str
    email: str
    session: SessionGrant | None = None


class PasswordResetCodeRequest(ApiModel):
    email: EmailAddress


class PasswordResetRequest(PasswordResetCodeRequest, SessionRequest):
    code: EmailedCode
    new_password: NewPassword


class PasswordChangeRequest(OwnershipProof):
    new_password: NewPassword


class EmailConfirmationRequest(ApiModel):
    code: EmailedCode


class EmailChangeCodesRequest(ApiModel):
    new_email: EmailAddress
    password: Password


class EmailChangeRequest(EmailChangeCodesRequest):
    new_email_code: EmailedCode
    current_email_code: EmailedCode | None = Field(None, description="Required if the current address is confirmed")


class SecurityStatus(ApiModel):
    has_password: bool
    is_google_linked: bool
    session_count: int


class ProfileUpdate(ApiModel):
    """Replaces the profile, so an omitted field is cleared."""

    name: PersonName
    phone_number: PhoneNumber | None = None
    whatsapp_number: PhoneNumber | None = None
    contact_email: EmailAddress | None = None
    state: StateName | None = None
    city: CityName | None = None

from datetime import date
from typing import Annotated

from pydantic import Field

from ojaiki.auth.fields import EmailAddress, NewPassword, Password, PersonName
from ojaiki.core.schemas import ApiModel, CleanText
from ojaiki.users.schemas import Account


class Registration(ApiModel):
    """What every new account provides, with a password or with Google."""

    name: PersonName
    date_of_birth: date
    terms_version: Annotated[CleanText, Field(max_length=20)]
    referral_code: Annotated[CleanText, Field(max_length=300, description="A code or an invite link")] | None = None
    device_id: Annotated[CleanText, Field(min_length=1, max_length=200)] | None = None


class SignUpRequest(Registration):
    email: EmailAddress
    password: NewPassword


class SignInRequest(ApiModel):
    email: EmailAddress
    password: Password


class SessionGrant(ApiModel):
    token: str
    account: Account

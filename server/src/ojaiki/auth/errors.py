from ojaiki.core.errors import AppError, ForbiddenError, InvalidFieldError
from ojaiki.reference_data.accounts import MIN_AGE_YEARS, TERMS_VERSION


class UnderAgeError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("dateOfBirth", "under_age", f"dateOfBirth gives an age below MIN_AGE_YEARS={MIN_AGE_YEARS}")


class OutdatedTermsError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("termsVersion", "terms_outdated", f"termsVersion differs from TERMS_VERSION={TERMS_VERSION}")


class EmailTakenError(AppError):
    code = "email_taken"
    field_name = "email"

    def __init__(self) -> None:
        super().__init__("email belongs to an existing account")


class InvalidCredentialsError(ForbiddenError):
    """Not a 401, which clients treat as the end of a session."""

    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email and password match no account")


class WrongPasswordError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("password", "wrong_password", "password does not match the account's password")


class UnknownReferralCodeError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("referralCode", "unknown_referral_code", "referralCode belongs to no active account")


class GoogleTokenRefusedError(ForbiddenError):
    code = "invalid_google_token"


class LinkUnavailableError(AppError):
    code = "google_link_unavailable"

from ojaiki.core.hashing import MAX_SECRET_BYTES
from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings

# The date on which the terms and the privacy notice last changed. Each account records the version that it accepted.
TERMS_VERSION = "2027-01-11"
MIN_AGE_YEARS = 18
MAX_AGE_YEARS = 120
MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 60
MIN_PASSWORD_LENGTH = 8
MAX_EMAIL_LENGTH = 254


class AccountsReference(ApiModel):
    terms_version: str = TERMS_VERSION
    min_age_years: int = MIN_AGE_YEARS
    max_age_years: int = MAX_AGE_YEARS
    min_name_length: int = MIN_NAME_LENGTH
    max_name_length: int = MAX_NAME_LENGTH
    min_password_length: int = MIN_PASSWORD_LENGTH
    max_password_bytes: int = MAX_SECRET_BYTES
    support_email: str


def build_accounts_reference(settings: Settings) -> AccountsReference:
    return AccountsReference(support_email=settings.support_email)

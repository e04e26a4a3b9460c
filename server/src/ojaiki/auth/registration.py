from datetime import date

from sqlalchemy.exc import IntegrityError

from ojaiki.auth.errors import EmailTakenError, OutdatedTermsError, UnderAgeError, UnknownReferralCodeError
from ojaiki.auth.schemas import Registration, SignUpRequest
from ojaiki.core.clock import get_lagos_date
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError
from ojaiki.core.hashing import hash_secret
from ojaiki.integrations.context import AppContext
from ojaiki.reference_data.accounts import MAX_AGE_YEARS, MIN_AGE_YEARS, TERMS_VERSION
from ojaiki.referrals.service import find_referrer, record_referral
from ojaiki.users.models import User
from ojaiki.users.service import create_user


def compute_age_years(date_of_birth: date, today: date) -> int:
    """Return completed years. In a common year, a 29 February birthday falls on 1 March."""
    is_before_birthday = (today.month, today.day) < (date_of_birth.month, date_of_birth.day)
    return today.year - date_of_birth.year - is_before_birthday


def validate_registration(registration: Registration) -> None:
    age_years = compute_age_years(registration.date_of_birth, get_lagos_date())
    if age_years < MIN_AGE_YEARS:
        raise UnderAgeError
    if age_years > MAX_AGE_YEARS:
        raise InvalidFieldError("dateOfBirth", "invalid", f"age_years={age_years} exceeds {MAX_AGE_YEARS=}")
    if registration.terms_version != TERMS_VERSION:
        raise OutdatedTermsError


async def register_user(
    db_session: DatabaseSession,
    context: AppContext,
    *,
    registration: Registration,
    email: str,
    password_hash: str | None = None,
    google_subject: str | None = None,
) -> User:
    validate_registration(registration)
    referrer = None
    if registration.referral_code:
        referrer = await find_referrer(db_session, code_text=registration.referral_code)
        if referrer is None:
            raise UnknownReferralCodeError
    try:
        user = await create_user(
            db_session,
            name=registration.name,
            email=email,
            date_of_birth=registration.date_of_birth,
            terms_version=registration.terms_version,
            password_hash=password_hash,
            google_subject=google_subject,
        )
    except IntegrityError as error:
        raise EmailTakenError from error
    await record_referral(
        db_session, context.settings, invitee=user, referrer=referrer, device_id=registration.device_id
    )
    return user


async def sign_up(db_session: DatabaseSession, context: AppContext, *, fields: SignUpRequest) -> User:
    password_hash = await hash_secret(context.settings, fields.password)
    return await register_user(
        db_session, context, registration=fields, email=fields.email, password_hash=password_hash
    )

import re

from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.settings import Settings
from ojaiki.core.text import normalize_text
from ojaiki.referrals.fingerprints import record_device, record_email
from ojaiki.referrals.models import Referral
from ojaiki.users.models import User, UserStatus

INVITE_LINK_PATTERN = re.compile(r"invite/([A-Z0-9]+)", re.IGNORECASE)
CODE_SEPARATORS = re.compile(r"[\s-]")


def parse_referral_code(text: str) -> str:
    """Return the code in `text`, which is a typed code or any text that contains an invite link."""
    text = normalize_text(text)
    link_match = INVITE_LINK_PATTERN.search(text)
    return (link_match[1] if link_match else CODE_SEPARATORS.sub("", text)).upper()


async def find_referrer(db_session: DatabaseSession, *, code_text: str) -> User | None:
    statement = select(User).filter_by(referral_code=parse_referral_code(code_text), status=UserStatus.ACTIVE)
    return await db_session.scalar(statement)


async def record_referral(
    db_session: DatabaseSession, settings: Settings, *, invitee: User, referrer: User | None, device_id: str
) -> None:
    """Record a sign-up, with or without a `referrer`. A device or mailbox that any account has used is no referral."""
    assert invitee.email is not None
    is_new_email = await record_email(db_session, settings, email=invitee.email)
    is_new_device = await record_device(db_session, settings, device_id=device_id)
    if referrer and is_new_email and is_new_device:
        db_session.add(Referral(referrer_id=referrer.id, invitee_id=invitee.id))

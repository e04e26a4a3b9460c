from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.database import DatabaseSession
from ojaiki.core.hashing import compute_keyed_hash
from ojaiki.core.settings import Settings
from ojaiki.core.text import normalize_text
from ojaiki.referrals.models import Fingerprint

GMAIL_DOMAINS = {"gmail.com", "googlemail.com"}


def canonicalize_email(email: str) -> str:
    """Return the address without case, `+tag` or Gmail dots, so that the aliases of one mailbox are equal."""
    local_part, _, domain = normalize_text(email).lower().rpartition("@")
    local_part = local_part.partition("+")[0]
    if domain in GMAIL_DOMAINS:
        return f"{local_part.replace('.', '')}@gmail.com"
    return f"{local_part}@{domain}"


async def record_email(db_session: DatabaseSession, settings: Settings, *, email: str) -> bool:
    """Record that an account uses `email`. Return whether no account used that mailbox before."""
    return await insert_fingerprint(
        db_session, compute_keyed_hash(settings, "referral_email", canonicalize_email(email))
    )


async def record_device(db_session: DatabaseSession, settings: Settings, *, device_id: str) -> bool:
    """Record that an account uses `device_id`. Return whether no account used that device before."""
    return await insert_fingerprint(db_session, compute_keyed_hash(settings, "referral_device", device_id))


async def insert_fingerprint(db_session: DatabaseSession, keyed_hash: str) -> bool:
    # The primary key admits one of several concurrent sign-ups.
    statement = insert(Fingerprint).values(keyed_hash=keyed_hash).on_conflict_do_nothing()
    return await db_session.scalar(statement.returning(Fingerprint.keyed_hash)) is not None

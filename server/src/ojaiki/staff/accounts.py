"""Grants and withdraws staff access. Only the command line calls these functions."""

from sqlalchemy import delete

from ojaiki.auth.ownership import reclaim_account
from ojaiki.auth.sign_in import find_user_by_email
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.hashing import hash_secret
from ojaiki.core.settings import Settings
from ojaiki.reference_data.accounts import TERMS_VERSION
from ojaiki.staff.models import StaffSession
from ojaiki.staff.schemas import StaffCreate
from ojaiki.users.models import User
from ojaiki.users.service import create_user
from ojaiki.users.sessions import revoke_user_sessions


async def create_staff(db_session: DatabaseSession, settings: Settings, *, fields: StaffCreate) -> User:
    """Make the account of `fields.email` staff, creating it if it is absent."""
    user = await find_user_by_email(db_session, email=fields.email) or await create_user(
        db_session,
        name=fields.name,
        email=fields.email,
        date_of_birth=fields.date_of_birth,
        terms_version=TERMS_VERSION,
    )
    # Also confirms the address, which the password alone could otherwise change to redirect the sign-in codes.
    await reclaim_account(db_session, user=user)
    user.password_hash = await hash_secret(settings, fields.password)
    await revoke_user_sessions(db_session, user_id=user.id)
    user.is_staff = True
    return user


async def revoke_staff(db_session: DatabaseSession, *, email: str) -> User:
    user = await find_user_by_email(db_session, email=email)
    if user is None or not user.is_staff:
        raise NotFoundError("staff account", email)
    user.is_staff = False
    await db_session.execute(delete(StaffSession).filter_by(staff_id=user.id))
    return user

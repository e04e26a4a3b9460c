from ojaiki.auth.errors import InvalidCredentialsError
from ojaiki.auth.sign_in import authenticate_user
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.notifications.security_mail import send_code
from ojaiki.staff.sessions import create_staff_session, is_active_staff
from ojaiki.users.models import User
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.verification_codes.service import verify_code


async def authenticate_staff(db_session: DatabaseSession, context: AppContext, *, email: str, password: str) -> User:
    user = await authenticate_user(db_session, context, email=email, password=password)
    if not is_active_staff(user):
        raise InvalidCredentialsError
    return user


async def send_sign_in_code(db_session: DatabaseSession, context: AppContext, *, email: str, password: str) -> None:
    staff = await authenticate_staff(db_session, context, email=email, password=password)
    await send_code(db_session, context, user=staff, purpose=CodePurpose.STAFF_SIGN_IN)


async def sign_in_staff(
    db_session: DatabaseSession, context: AppContext, *, email: str, password: str, code: str
) -> str:
    """Check both factors and return a staff token."""
    staff = await authenticate_staff(db_session, context, email=email, password=password)
    await verify_code(db_session, context, user_id=staff.id, email=email, purpose=CodePurpose.STAFF_SIGN_IN, code=code)
    return await create_staff_session(db_session, context.settings, staff=staff)

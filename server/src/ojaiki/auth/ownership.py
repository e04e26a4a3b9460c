from sqlalchemy import select

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.users.models import User
from ojaiki.verification_codes.errors import InvalidCodeError
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.verification_codes.service import verify_code


async def lock_user_by_code(
    db_session: DatabaseSession, context: AppContext, *, email: str | None, purpose: CodePurpose, code: str
) -> tuple[User, bool]:
    """Consume a code sent to `email`, which confirms the address.

    Return the locked account, and whether its address was unconfirmed until now.
    """
    user = await db_session.scalar(
        select(User)
        .where(User.email == email, User.email.is_not(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise InvalidCodeError
    await verify_code(db_session, context, user_id=user.id, email=email, purpose=purpose, code=code)
    was_unconfirmed = user.email_confirmed_at is None
    if was_unconfirmed:
        user.email_confirmed_at = get_current_time()
    return user, was_unconfirmed

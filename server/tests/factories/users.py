from datetime import date
from uuid import uuid4

from dev.settings import DevSettings
from ojaiki.core.clock import get_current_time
from ojaiki.reference_data.accounts import TERMS_VERSION
from ojaiki.users import service
from ojaiki.users.models import Block
from ojaiki.users.sessions import create_session
from tests.settings import TEST_SECRET_KEY

TOKEN_SETTINGS = DevSettings(secret_key=TEST_SECRET_KEY)


async def create_user(db_session, **columns):
    user = await service.create_user(
        db_session,
        name="Ada Example",
        email=f"user-{uuid4().hex}@example.com",
        date_of_birth=date(1995, 5, 17),
        terms_version=TERMS_VERSION,
    )
    for column_name, value in columns.items():
        setattr(user, column_name, value)
    await db_session.commit()
    return user


async def create_member(db_session, **columns):
    return await create_user(db_session, member_since=get_current_time(), **columns)


async def create_block(db_session, *, blocker, blocked):
    db_session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
    await db_session.commit()


async def sign_in(db_session, user):
    """Create a session for `user` and return its request headers."""
    token = create_session(db_session, TOKEN_SETTINGS, user_id=user.id)
    await db_session.commit()
    return {"Authorization": f"Bearer {token}"}


def add_idempotency_key(headers):
    return {**headers, "Idempotency-Key": str(uuid4())}

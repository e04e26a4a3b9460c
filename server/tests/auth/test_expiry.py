from datetime import timedelta

import time_machine
from sqlalchemy import select

from ojaiki.auth.tasks import delete_expired_credentials
from ojaiki.core.clock import get_current_time
from ojaiki.core.side_effects import SessionRevocation
from ojaiki.users.models import AuthSession
from ojaiki.verification_codes.models import CodePurpose, VerificationCode
from ojaiki.verification_codes.service import issue_code
from tests.factories.users import create_user, sign_in


async def create_user_with_credentials(db_session, context):
    user = await create_user(db_session)
    await issue_code(db_session, context, user_id=user.id, email=user.email, purpose=CodePurpose.PASSWORD_RESET)
    await sign_in(db_session, user)
    return user


async def test_only_expired_sessions_and_codes_are_deleted(db_session, context):
    with time_machine.travel(get_current_time() - timedelta(days=31)):
        await create_user_with_credentials(db_session, context)
    active_user = await create_user_with_credentials(db_session, context)

    await delete_expired_credentials(context)

    assert list(await db_session.scalars(select(AuthSession.user_id))) == [active_user.id]
    assert list(await db_session.scalars(select(VerificationCode.user_id))) == [active_user.id]


async def test_expired_session_loses_its_sockets(db_session, context, dispatcher):
    with time_machine.travel(get_current_time() - timedelta(days=31)):
        await create_user_with_credentials(db_session, context)
    session_id = await db_session.scalar(select(AuthSession.id))

    await delete_expired_credentials(context)

    assert dispatcher.events == [SessionRevocation(session_id)]

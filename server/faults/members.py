from sqlalchemy import select

from faults.journal import Member
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.push import PushPlatform
from ojaiki.notifications.push import register_push_device
from ojaiki.uploads.models import UploadPurpose
from ojaiki.users.models import AuthSession
from tests.factories.uploads import create_upload
from tests.factories.users import create_member, sign_in


async def create_members(db_session: DatabaseSession, *, member_count: int) -> list[Member]:
    """Create signed-in members with empty wallets, so that all money enters through Paystack."""
    members = []
    for index in range(member_count):
        user = await create_member(db_session)
        upload = await create_upload(db_session, user, UploadPurpose.PROOF)
        members.append(Member(user.id, await sign_in(db_session, user), upload.id, account_number=f"{index:09d}0"))
    for session_id in (await db_session.scalars(select(AuthSession.id))).all():
        await register_push_device(
            db_session, session_id=session_id, platform=PushPlatform.ANDROID, token=session_id.hex
        )
    await db_session.commit()
    return members

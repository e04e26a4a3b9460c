from sqlalchemy import select

from dev.seed.users import SeedUsers
from ojaiki.integrations.context import AppContext
from ojaiki.notifications.inbox import mark_notifications_read
from ojaiki.notifications.models import Notification

UNREAD_COUNT = 3


async def seed_read_notifications(context: AppContext, users: SeedUsers) -> None:
    """Leave only the newest notifications of the test logins unread. It runs after the seeds that create them."""
    async with context.open_session() as db_session:
        for user in [users.earner, users.advertiser]:
            statement = select(Notification.id).filter_by(user_id=user.id).order_by(Notification.created_at.desc())
            for notification_id in await db_session.scalars(statement.offset(UNREAD_COUNT)):
                await mark_notifications_read(db_session, user_id=user.id, notification_id=notification_id)
        await db_session.commit()

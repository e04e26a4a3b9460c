from uuid import uuid4

from sqlalchemy import select

from ojaiki.notifications import service
from ojaiki.notifications.models import Notification, NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget


async def create_notification(db_session, user, **arguments):
    defaults = {
        "kind": NotificationKind.TASK_APPROVED,
        "title": "Task approved",
        "body": "You earned ₦50.",
        "target": NotificationTarget(TargetType.SUBMISSION, uuid4()),
    }
    await service.create_notification(db_session, user_id=user.id, **(defaults | arguments))
    await db_session.commit()


async def list_notifications(db_session, user):
    """Return the inbox of `user`, oldest first."""
    statement = select(Notification).filter_by(user_id=user.id).order_by(Notification.created_at)
    return list(await db_session.scalars(statement.execution_options(populate_existing=True)))

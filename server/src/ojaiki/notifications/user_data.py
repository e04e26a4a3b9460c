from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.notifications.models import MutedPushCategory, Notification
from ojaiki.notifications.push import list_push_preferences
from ojaiki.notifications.schemas import InboxItem

# Push devices belong to sessions, and are deleted with them.
USER_TABLES = {Notification.__tablename__, MutedPushCategory.__tablename__}


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    await db_session.execute(delete(Notification).filter_by(user_id=user_id))
    await db_session.execute(delete(MutedPushCategory).filter_by(user_id=user_id))


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    notifications = await db_session.scalars(
        select(Notification).filter_by(user_id=user_id).order_by(Notification.created_at)
    )
    return {
        "notifications": [InboxItem.model_validate(notification) for notification in notifications],
        "pushPreferences": await list_push_preferences(db_session, user_id=user_id),
    }

from uuid import UUID

from sqlalchemy import func, select, update

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.statements import list_schema_columns
from ojaiki.notifications.models import Notification
from ojaiki.notifications.schemas import InboxItem
from ojaiki.users.visibility import VIEWER_ID

# The app's badge stops at this number, so counting further would only cost time.
MAX_UNREAD_COUNT = 99
INBOX_COLUMNS = list_schema_columns(Notification, InboxItem)
INBOX = PagedStatement(
    select(*INBOX_COLUMNS).where(Notification.user_id == VIEWER_ID), order_by=[Notification.created_at, Notification.id]
)
UNREAD_ROWS = select(Notification.user_id).where(Notification.user_id == VIEWER_ID, Notification.read_at.is_(None))
UNREAD_COUNT = select(func.count()).select_from(UNREAD_ROWS.limit(MAX_UNREAD_COUNT).subquery())


async def list_notifications(db_session: DatabaseSession, *, user_id: UUID, page: PageRequest) -> Page[InboxItem]:
    return await INBOX.fetch_page(db_session, {"viewer_id": user_id}, page=page, build_item=InboxItem.model_validate)


async def count_unread_notifications(db_session: DatabaseSession, *, user_id: UUID) -> int:
    return (await db_session.execute(UNREAD_COUNT, {"viewer_id": user_id})).scalar_one()


async def mark_notifications_read(
    db_session: DatabaseSession, *, user_id: UUID, notification_id: UUID | None = None
) -> None:
    """Mark `notification_id` as read, or the whole inbox if it is None."""
    statement = update(Notification).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    if notification_id:
        statement = statement.where(Notification.id == notification_id)
    await db_session.execute(statement.values(read_at=get_current_time()))

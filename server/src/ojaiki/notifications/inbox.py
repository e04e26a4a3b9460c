from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select, update

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.notifications.models import Notification
from ojaiki.notifications.schemas import InboxItem

# The app's badge stops at this number, so counting further would only cost time.
MAX_UNREAD_COUNT = 99
INBOX_COLUMNS = [getattr(Notification, field_name) for field_name in InboxItem.model_fields]


async def list_notifications(db_session: DatabaseSession, *, user_id: UUID, page: PageRequest) -> Page[InboxItem]:
    return await fetch_page(
        db_session,
        select(*INBOX_COLUMNS).where(Notification.user_id == user_id),
        page=page,
        order_by=[Notification.created_at, Notification.id],
        build_item=InboxItem.model_validate,
    )


def build_unread_count(user_id: UUID | SQLColumnExpression[UUID]) -> ScalarSelect[int]:
    unread_rows = select(Notification.user_id).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    return select(func.count()).select_from(unread_rows.limit(MAX_UNREAD_COUNT).subquery()).scalar_subquery()


async def count_unread_notifications(db_session: DatabaseSession, *, user_id: UUID) -> int:
    return (await db_session.execute(select(build_unread_count(user_id)))).scalar_one()


async def mark_notifications_read(
    db_session: DatabaseSession, *, user_id: UUID, notification_id: UUID | None = None
) -> None:
    """Mark `notification_id` as read, or the whole inbox if it is None."""
    statement = update(Notification).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    if notification_id:
        statement = statement.where(Notification.id == notification_id)
    await db_session.execute(statement.values(read_at=get_current_time()))

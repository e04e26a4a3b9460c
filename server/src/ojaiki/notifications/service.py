"""Creates notifications. Every other domain calls these functions inside the transaction of the event."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Text, Uuid, any_, bindparam, case, cast, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.side_effects import RealtimeEvent
from ojaiki.core.statements import execute_statement
from ojaiki.core.task_queue import enqueue_task
from ojaiki.notifications.models import OPEN_GROUP_PREDICATE, Notification, NotificationKind, TargetType
from ojaiki.notifications.tasks import send_pushes
from ojaiki.users.models import User, UserStatus

NOTIFICATIONS_PER_PUSH_TASK = 100


@dataclass(frozen=True)
class NotificationTarget:
    """The screen that a notification opens."""

    type: TargetType
    id: UUID | None = None


def build_upsert_statement() -> Executable:
    """Its parameters are `user_ids`, `grouped_title`, and `new_<column>` for each of `columns`."""
    columns = [
        Notification.created_at,
        Notification.kind,
        Notification.title,
        Notification.body,
        Notification.target_type,
        Notification.target_id,
    ]
    values = [bindparam(f"new_{column.key}", type_=column.type) for column in columns]
    recipients = (
        select(func.gen_random_uuid(), User.id, literal(1), *values)
        .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))), User.status != UserStatus.DELETED)
        .order_by(User.id)
    )
    statement = insert(Notification).from_select(
        [Notification.id, Notification.user_id, Notification.event_count, *columns], recipients
    )
    event_count = Notification.event_count + 1
    grouped_title = bindparam("grouped_title", type_=Text)
    counted_title = func.replace(grouped_title, "{count}", cast(event_count, Text))
    return statement.on_conflict_do_update(
        index_elements=[Notification.user_id, Notification.kind, Notification.target_id],
        index_where=OPEN_GROUP_PREDICATE,
        set_={
            "created_at": statement.excluded.created_at,
            "body": statement.excluded.body,
            "event_count": event_count,
            "title": func.coalesce(counted_title, statement.excluded.title),
            "pushed_at": case((grouped_title.is_not(None), Notification.pushed_at)),
        },
    ).returning(Notification.user_id, Notification.id)


UPSERT_STATEMENT = build_upsert_statement()


async def create_notification(
    db_session: DatabaseSession,
    *,
    user_id: UUID,
    kind: NotificationKind,
    title: str,
    body: str,
    target: NotificationTarget,
    grouped_title: str | None = None,
    send_push: bool = True,
) -> None:
    await create_notifications(
        db_session,
        user_ids=[user_id],
        kind=kind,
        title=title,
        body=body,
        target=target,
        grouped_title=grouped_title,
        push_user_ids=[user_id] if send_push else [],
    )


async def create_notifications(
    db_session: DatabaseSession,
    *,
    user_ids: Collection[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    target: NotificationTarget,
    push_user_ids: Collection[UUID],
    grouped_title: str | None = None,
) -> None:
    """Add one notification to the inbox of each live user in `user_ids`, and push it to `push_user_ids`.

    A repeat of an unread notification (same `kind` and `target.id`) replaces it. With `grouped_title`, such as
    "{count} new applicants", the repeat is counted in the title and pushed at most once per `GROUP_PUSH_INTERVAL`.
    """
    parameters = {
        "user_ids": list(user_ids),
        "grouped_title": grouped_title,
        "new_created_at": get_current_time(),
        "new_kind": kind,
        "new_title": title,
        "new_body": body,
        "new_target_type": target.type,
        "new_target_id": target.id,
    }
    rows = await execute_statement(db_session, UPSERT_STATEMENT, parameters)
    notification_ids = {row.user_id: row.id for row in rows}

    push_ids = [notification_ids[user_id] for user_id in notification_ids.keys() & push_user_ids]
    for offset in range(0, len(push_ids), NOTIFICATIONS_PER_PUSH_TASK):
        enqueue_task(db_session, send_pushes, notification_ids=push_ids[offset : offset + NOTIFICATIONS_PER_PUSH_TASK])
    for user_id in notification_ids:
        db_session.add_side_effect(RealtimeEvent(user_id, "notification"))

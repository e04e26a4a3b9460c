from uuid import UUID

from ojaiki.campaigns.lifecycle import pause_user_campaigns
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.tasks import enqueue_mail
from ojaiki.moderation.errors import UserStatusConflictError
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.users.models import User, UserStatus
from ojaiki.users.service import lock_user


async def notify_status_change(db_session: DatabaseSession, user: User, *, title: str, body: str) -> None:
    enqueue_mail(db_session, to=user.email, subject=title, paragraphs=[body])
    await create_notification(
        db_session,
        user_id=user.id,
        kind=NotificationKind.MODERATION,
        title=title,
        body=body,
        target=NotificationTarget(TargetType.ACCOUNT),
    )


async def suspend_user(db_session: DatabaseSession, *, user_id: UUID, reason: str) -> None:
    """The user sees `reason`. Listing queries and `ActiveUser` read the status, so no listing row changes."""
    user = await lock_user(db_session, user_id=user_id)
    if user.status != UserStatus.ACTIVE:
        raise UserStatusConflictError(user)
    user.status = UserStatus.SUSPENDED
    user.suspension_reason = reason
    await pause_user_campaigns(db_session, advertiser_id=user_id)
    await notify_status_change(db_session, user, title="Your account is suspended", body=reason)


async def restore_user(db_session: DatabaseSession, *, user_id: UUID) -> None:
    user = await lock_user(db_session, user_id=user_id)
    if user.status != UserStatus.SUSPENDED:
        raise UserStatusConflictError(user)
    user.status = UserStatus.ACTIVE
    user.suspension_reason = None
    body = "Your listings are visible again. Any paused campaigns are waiting for you to resume them."
    await notify_status_change(db_session, user, title="Your account is restored", body=body)

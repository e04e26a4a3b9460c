from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.push import PushMessage, PushPlatform, PushSender
from ojaiki.notifications.models import MutedPushCategory, Notification, NotificationKind, PushCategory, PushDevice
from ojaiki.notifications.schemas import PushData, PushPreference
from ojaiki.users.models import AuthSession

GROUP_PUSH_INTERVAL = timedelta(hours=1)

# A kind with no category cannot be muted.
CATEGORY_BY_KIND: dict[NotificationKind, PushCategory | None] = {
    NotificationKind.TASK_APPROVED: PushCategory.TASKS,
    NotificationKind.TASK_REJECTED: PushCategory.TASKS,
    NotificationKind.DISPUTE_RESULT: PushCategory.TASKS,
    NotificationKind.PROOFS_WAITING: PushCategory.CAMPAIGNS,
    NotificationKind.REVIEW_REMINDER: PushCategory.CAMPAIGNS,
    NotificationKind.CAMPAIGN_FINISHED: PushCategory.CAMPAIGNS,
    NotificationKind.FUNDING: PushCategory.WALLET,
    NotificationKind.PAYOUT: PushCategory.WALLET,
    NotificationKind.WITHDRAWAL_FAILED: PushCategory.WALLET,
    NotificationKind.WALLET_ADJUSTMENT: PushCategory.WALLET,
    NotificationKind.REFERRAL_BONUS: PushCategory.WALLET,
    NotificationKind.NEW_JOB: PushCategory.JOB_ALERTS,
    NotificationKind.APPLICATION_UPDATE: PushCategory.APPLICATIONS,
    NotificationKind.NEW_APPLICANT: PushCategory.APPLICATIONS,
    NotificationKind.JOB_CLOSING: PushCategory.APPLICATIONS,
    NotificationKind.MEMBERSHIP: PushCategory.ACCOUNT,
    NotificationKind.VERIFICATION_RESULT: PushCategory.ACCOUNT,
    NotificationKind.MODERATION: PushCategory.ACCOUNT,
    NotificationKind.SECURITY: None,
}


async def register_push_device(
    db_session: DatabaseSession, *, session_id: UUID, platform: PushPlatform, token: str
) -> None:
    """Make `token` the only token of `session_id`, and take it from any earlier session on the same phone."""
    await db_session.execute(delete(PushDevice).where(PushDevice.session_id == session_id, PushDevice.token != token))
    values = {"session_id": session_id, "platform": platform}
    await db_session.execute(
        insert(PushDevice).values(token=token, **values).on_conflict_do_update(index_elements=["token"], set_=values)
    )


async def list_push_preferences(db_session: DatabaseSession, *, user_id: UUID) -> list[PushPreference]:
    muted_categories = set(await db_session.scalars(select(MutedPushCategory.category).filter_by(user_id=user_id)))
    return [PushPreference(category=category, is_enabled=category not in muted_categories) for category in PushCategory]


async def set_push_preference(
    db_session: DatabaseSession, *, user_id: UUID, category: PushCategory, is_enabled: bool
) -> None:
    if is_enabled:
        await db_session.execute(delete(MutedPushCategory).filter_by(user_id=user_id, category=category))
    else:
        statement = insert(MutedPushCategory).values(user_id=user_id, category=category)
        await db_session.execute(statement.on_conflict_do_nothing())


async def push_notifications(
    db_session: DatabaseSession, push_sender: PushSender, *, notification_ids: Sequence[UUID]
) -> None:
    now = get_current_time()
    muted_categories = select(MutedPushCategory.category).where(MutedPushCategory.user_id == Notification.user_id)
    rows = await db_session.execute(
        select(Notification, PushDevice, func.array(muted_categories.scalar_subquery()))
        .join(AuthSession, AuthSession.user_id == Notification.user_id)
        .join(PushDevice, PushDevice.session_id == AuthSession.id)
        .where(
            Notification.id.in_(notification_ids),
            or_(Notification.pushed_at.is_(None), Notification.pushed_at <= now - GROUP_PUSH_INTERVAL),
            AuthSession.expires_at > now,
        )
    )
    deliveries = [
        (notification, device)
        for notification, device, muted in rows
        if CATEGORY_BY_KIND[notification.kind] not in muted
    ]
    if not deliveries:
        return
    await db_session.commit()

    invalid_device_ids = await push_sender.send_messages([build_push_message(*delivery) for delivery in deliveries])

    pushed_ids = [notification.id for notification, _ in deliveries]
    await db_session.execute(update(Notification).where(Notification.id.in_(pushed_ids)).values(pushed_at=now))
    await db_session.execute(delete(PushDevice).where(PushDevice.id.in_(invalid_device_ids)))


def build_push_message(notification: Notification, device: PushDevice) -> PushMessage:
    return PushMessage(
        device_id=device.id,
        platform=device.platform,
        token=device.token,
        title=notification.title,
        body=notification.body,
        data=PushData.model_validate(notification).model_dump(mode="json", by_alias=True),
    )

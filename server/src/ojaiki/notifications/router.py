from uuid import UUID

from fastapi import APIRouter

from ojaiki.core.context import DbSession
from ojaiki.core.pagination import Page, PageQuery
from ojaiki.notifications import inbox, push
from ojaiki.notifications.models import PushCategory
from ojaiki.notifications.schemas import (
    InboxItem,
    PushDeviceRegistration,
    PushPreference,
    PushPreferenceUpdate,
    UnreadCount,
)
from ojaiki.users.dependencies import CurrentSessionId, CurrentUserId

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(user_id: CurrentUserId, page: PageQuery, db_session: DbSession) -> Page[InboxItem]:
    return await inbox.list_notifications(db_session, user_id=user_id, page=page)


@router.get("/notifications/unread-count")
async def count_unread_notifications(user_id: CurrentUserId, db_session: DbSession) -> UnreadCount:
    return UnreadCount(unread_count=await inbox.count_unread_notifications(db_session, user_id=user_id))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(user_id: CurrentUserId, db_session: DbSession) -> None:
    await inbox.mark_notifications_read(db_session, user_id=user_id)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(notification_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> None:
    await inbox.mark_notifications_read(db_session, user_id=user_id, notification_id=notification_id)


@router.put("/push/device", status_code=204)
async def register_push_device(
    body: PushDeviceRegistration, user_id: CurrentUserId, session_id: CurrentSessionId, db_session: DbSession
) -> None:
    await push.register_push_device(db_session, session_id=session_id, platform=body.platform, token=body.token)


@router.get("/push/preferences")
async def list_push_preferences(user_id: CurrentUserId, db_session: DbSession) -> list[PushPreference]:
    return await push.list_push_preferences(db_session, user_id=user_id)


@router.put("/push/preferences/{category}", status_code=204)
async def set_push_preference(
    category: PushCategory, body: PushPreferenceUpdate, user_id: CurrentUserId, db_session: DbSession
) -> None:
    await push.set_push_preference(db_session, user_id=user_id, category=category, is_enabled=body.is_enabled)

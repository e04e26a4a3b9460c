from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ojaiki.core.schemas import ApiModel
from ojaiki.integrations.push import PushPlatform
from ojaiki.notifications.models import NotificationKind, PushCategory, TargetType

MAX_PUSH_TOKEN_LENGTH = 1024


class NotificationLink(ApiModel):
    id: UUID
    kind: NotificationKind
    target_type: TargetType
    target_id: UUID | None


class PushData(NotificationLink):
    """`userId` lets the app ignore a push that an earlier account on the phone received."""

    user_id: UUID


class InboxItem(NotificationLink):
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None


class UnreadCount(ApiModel):
    unread_count: int


class PushDeviceRegistration(ApiModel):
    platform: PushPlatform
    token: Annotated[str, Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=r"^[!-~]+$")]


class PushPreferenceUpdate(ApiModel):
    is_enabled: bool


class PushPreference(PushPreferenceUpdate):
    category: PushCategory

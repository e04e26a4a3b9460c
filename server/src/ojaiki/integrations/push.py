"""Sends pushes through a self-hosted gorush relay."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Protocol
from uuid import UUID

import httpx
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ojaiki.core.settings import Settings

REQUEST_TIMEOUT_SECONDS = 30
# gorush's default `core.max_notification`.
MAX_MESSAGES_PER_REQUEST = 100
ANDROID_CHANNEL_ID = "default"
# The texts with which APNs and FCM report a token that will never work again.
INVALID_TOKEN_ERRORS = (
    "Unregistered",
    "BadDeviceToken",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    device_id: UUID
    platform: PushPlatform
    token: str
    title: str
    body: str
    data: dict[str, Any]


class PushSender(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> set[UUID]:
        """Send `messages` and return the ids of the devices whose tokens are invalid."""


class GorushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GORUSH_")

    url: str | None = None
    api_token: SecretStr | None = None
    ios_topic: str | None = None


class DisabledPushSender:
    async def send_messages(self, messages: Sequence[PushMessage]) -> set[UUID]:
        return set()


class GorushClient:
    def __init__(self, settings: GorushSettings, transport: httpx.AsyncBaseTransport | None = None) -> None:
        self._ios_topic = settings.ios_topic
        self._http_client = httpx.AsyncClient(
            base_url=settings.url or "",
            headers={"Authorization": f"Bearer {settings.api_token.get_secret_value()}"} if settings.api_token else {},
            timeout=REQUEST_TIMEOUT_SECONDS,
            transport=transport,
        )

    async def send_messages(self, messages: Sequence[PushMessage]) -> set[UUID]:
        invalid_device_ids: set[UUID] = set()
        for offset in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
            batch = messages[offset : offset + MAX_MESSAGES_PER_REQUEST]
            notifications = [self._build_notification(message) for message in batch]
            response = await self._http_client.post("/api/push", json={"notifications": notifications})
            invalid_device_ids.update(
                UUID(entry["notif_id"])
                for entry in response.raise_for_status().json().get("logs") or []
                if any(error_text in entry.get("error", "") for error_text in INVALID_TOKEN_ERRORS)
            )
        return invalid_device_ids

    def _build_notification(self, message: PushMessage) -> dict[str, Any]:
        platform_fields: dict[PushPlatform, dict[str, Any]] = {
            PushPlatform.IOS: {"platform": 1, "topic": self._ios_topic},
            PushPlatform.ANDROID: {"platform": 2, "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID}}},
        }
        return {
            # gorush masks tokens in its logs, so each notification has one token and is matched by this id.
            "notif_id": str(message.device_id),
            "tokens": [message.token],
            "title": message.title,
            "message": message.body,
            "priority": "high",
            "sound": "default",
            # On iOS, expo-notifications exposes only the top-level `body` key to the app.
            "data": {"body": message.data},
            **platform_fields[message.platform],
        }


def build_push_sender(settings: Settings) -> PushSender:
    gorush_settings = GorushSettings()
    return GorushClient(gorush_settings) if gorush_settings.url else DisabledPushSender()

"""A gorush relay in synchronous mode, which keeps what it receives instead of calling FCM or APNs."""

from collections import deque
from typing import Any

from fastapi import APIRouter, HTTPException

from dev.settings import DevSettings
from ojaiki.integrations.push import GorushClient, GorushSettings, PushSender

MAX_NOTIFICATIONS_PER_REQUEST = 100
MAX_RETAINED_NOTIFICATIONS = 1000
PLATFORM_NAMES = {1: "ios", 2: "android"}


class FakeGorush:
    def __init__(self) -> None:
        self.notifications: deque[dict[str, Any]] = deque(maxlen=MAX_RETAINED_NOTIFICATIONS)
        self.errors_by_token: dict[str, str] = {}
        self.is_available = True

    def create_router(self) -> APIRouter:
        router = APIRouter()
        router.post("/api/push")(self.push_notifications)
        router.post("/devices/{token}/receive")(self.receive_notifications)
        return router

    async def push_notifications(self, body: dict[str, list[dict[str, Any]]]) -> dict[str, Any]:
        if not self.is_available:
            raise HTTPException(503)
        notifications = body["notifications"]
        if not 0 < len(notifications) <= MAX_NOTIFICATIONS_PER_REQUEST:
            raise HTTPException(400, f"notification_count={len(notifications)} is out of range")
        logs = []
        for notification in notifications:
            if error := self.errors_by_token.get(notification["tokens"][0]):
                logs.append(
                    {
                        "type": "failed-push",
                        "notif_id": notification["notif_id"],
                        "platform": PLATFORM_NAMES[notification["platform"]],
                        "token": "**********",
                        "message": notification["message"],
                        "error": error,
                    }
                )
            else:
                self.notifications.append(notification)
        return {"success": "ok", "counts": len(notifications), "logs": logs}

    async def receive_notifications(self, token: str) -> list[dict[str, Any]]:
        """Remove and return the pushes for `token`. The app's fake push service polls this route."""
        received = [notification for notification in self.notifications if token in notification["tokens"]]
        for notification in received:
            self.notifications.remove(notification)
        return received


def create_push_router(settings: DevSettings) -> APIRouter:
    return FakeGorush().create_router()


def build_dev_push_sender(settings: DevSettings) -> PushSender:
    return GorushClient(GorushSettings(url=f"{settings.fakes_url}/push"))

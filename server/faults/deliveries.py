"""Receives the worker's mail and pushes, and checks that no committed task was lost."""

from collections import Counter
from typing import Any

from fastapi import APIRouter
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from ojaiki.integrations.mail import MailMessage

# Each member's first withdrawal goes to a new bank account, which mails a security alert.
ALERTED_EMAILS = "SELECT email FROM users WHERE id IN (SELECT user_id FROM bank_accounts)"
NOTIFICATION_IDS = "SELECT id::text FROM notifications"
UNFINISHED_TASKS = "SELECT task_name || ' id=' || id FROM outbox_tasks"


class Deliveries:
    def __init__(self) -> None:
        # By address.
        self.mail_counts: Counter[str] = Counter()
        # By notification id.
        self.push_counts: Counter[str] = Counter()

    def create_router(self) -> APIRouter:
        router = APIRouter()
        router.post("/mail/messages")(self.record_mail)
        router.post("/push/api/push")(self.record_pushes)
        return router

    async def record_mail(self, message: MailMessage) -> None:
        self.mail_counts[message.to] += 1

    async def record_pushes(self, body: dict[str, list[dict[str, Any]]]) -> dict[str, Any]:
        self.push_counts.update(push["data"]["body"]["id"] for push in body["notifications"])
        return {"counts": len(body["notifications"]), "logs": [], "success": "ok"}


async def find_delivery_violations(db_session: AsyncSession, deliveries: Deliveries) -> list[str]:
    """These checks pass only once the worker has caught up."""
    unmailed_emails = set(await db_session.scalars(text(ALERTED_EMAILS))) - deliveries.mail_counts.keys()
    unpushed_ids = set(await db_session.scalars(text(NOTIFICATION_IDS))) - deliveries.push_counts.keys()
    return [
        *(f"alert_is_mailed: {email=}" for email in unmailed_emails),
        *(f"notification_is_pushed: {notification_id=}" for notification_id in unpushed_ids),
        *(f"task_is_finished: {task}" for task in await db_session.scalars(text(UNFINISHED_TASKS))),
    ]

"""An inbox that replaces SMTP in development. `GET /mail` shows it, and `GET /mail/messages?to=` returns it."""

import re
from collections import deque
from dataclasses import asdict

import httpx
from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dev.settings import DevSettings
from ojaiki.integrations.mail import Mailer, MailMessage

MAX_STORED_MESSAGES = 1000
MAX_DISPLAYED_MESSAGES = 30

INBOX_TEMPLATE = Template(
    """<!doctype html><meta charset="utf-8"><title>Sent mail</title>
    <body style="max-width: 640px; margin: auto; padding: 16px; font: 15px/22px system-ui"><h1>Sent mail</h1>
    {% for message in messages %}
      <details {{ "open" if loop.first }}><summary><b>{{ message.subject }}</b> to {{ message.to }}</summary>
      <iframe sandbox srcdoc="{{ message.html }}" style="width: 100%; height: 480px; border: 0"></iframe></details>
    {% else %}<p>No mail has been sent.</p>{% endfor %}""",
    autoescape=True,
)


def extract_code(message: MailMessage) -> str | None:
    match = re.search(r"^Your code: ([0-9]+)$", message.text, re.MULTILINE)
    return match[1] if match else None


def create_mail_router(settings: DevSettings) -> APIRouter:
    router = APIRouter()
    messages: deque[MailMessage] = deque(maxlen=MAX_STORED_MESSAGES)

    @router.post("/messages", status_code=204)
    async def store_message(message: MailMessage) -> None:
        messages.appendleft(message)

    @router.get("/messages")
    async def list_messages(to: str | None = None) -> list[dict[str, str | None]]:
        """Return the newest message first."""
        return [{**asdict(message), "code": extract_code(message)} for message in messages if to in (None, message.to)]

    @router.get("")
    async def show_inbox() -> HTMLResponse:
        return HTMLResponse(INBOX_TEMPLATE.render(messages=list(messages)[:MAX_DISPLAYED_MESSAGES]))

    return router


class InboxMailer:
    def __init__(self, inbox_url: str) -> None:
        self._client = httpx.AsyncClient(base_url=inbox_url, trust_env=False)

    async def send_message(self, message: MailMessage) -> None:
        (await self._client.post("/messages", json=asdict(message))).raise_for_status()


def build_dev_mailer(settings: DevSettings) -> Mailer:
    return InboxMailer(f"{settings.fakes_url}/mail")

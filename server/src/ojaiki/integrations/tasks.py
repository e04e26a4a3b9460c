from collections.abc import Sequence

from ojaiki.core.database import DatabaseSession
from ojaiki.core.task_queue import enqueue_task, register_task
from ojaiki.integrations.context import AppContext
from ojaiki.integrations.mail import render_mail


@register_task()
async def send_mail(context: AppContext, *, to: str, subject: str, paragraphs: list[str], code: str | None) -> None:
    message = render_mail(context.settings, to=to, subject=subject, paragraphs=paragraphs, code=code)
    await context.integrations.mailer.send_message(message)


def enqueue_mail(
    db_session: DatabaseSession, *, to: str | None, subject: str, paragraphs: Sequence[str], code: str | None = None
) -> None:
    """Queue a branded message for the worker once `db_session` commits. `paragraphs` are plain text.

    `to` is None for a deleted account, which receives nothing.
    """
    if to is not None:
        enqueue_task(db_session, send_mail, to=to, subject=subject, paragraphs=list(paragraphs), code=code)

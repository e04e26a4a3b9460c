import asyncio
from email import message_from_bytes, policy

import pytest
from fastapi_mail.errors import ConnectionErrors

from ojaiki.integrations.mail import SmtpMailer, SmtpSettings, render_mail
from ojaiki.integrations.tasks import enqueue_mail


class SmtpRecorder:
    """A plaintext SMTP server that accepts every command."""

    def __init__(self):
        self.messages = []
        self.port = None

    async def handle_connection(self, reader, writer):
        writer.write(b"220 localhost\r\n")
        while command := await reader.readline():
            if command.startswith(b"DATA"):
                writer.write(b"354 send\r\n")
                self.messages.append(message_from_bytes(await reader.readuntil(b"\r\n.\r\n"), policy=policy.default))
            writer.write(b"221 closing\r\n" if command.startswith(b"QUIT") else b"250 ok\r\n")
        writer.close()


@pytest.fixture
async def smtp_server():
    recorder = SmtpRecorder()
    async with await asyncio.start_server(recorder.handle_connection, "127.0.0.1", 0) as server:
        recorder.port = server.sockets[0].getsockname()[1]
        yield recorder


def build_smtp_mailer(smtp_server, **fields):
    return SmtpMailer(SmtpSettings(host="127.0.0.1", port=smtp_server.port, sender_email="mail@example.com", **fields))


def build_message(settings, subject="You earned ₦50", paragraph="Well done, Ọlá."):
    return render_mail(settings, to="ada@example.com", subject=subject, paragraphs=[paragraph], code="012345")


async def test_smtp_message_has_text_and_html_alternatives(settings, smtp_server):
    await build_smtp_mailer(smtp_server, encryption="none").send_message(build_message(settings))

    [message] = smtp_server.messages
    assert [message["From"], message["To"], message["Subject"]] == [
        "Ojaiki <mail@example.com>",
        "ada@example.com",
        "You earned ₦50",
    ]
    for subtype in ["plain", "html"]:
        content = message.get_body([subtype]).get_content()
        assert "Well done, Ọlá." in content
        assert "012345" in content


async def test_server_without_starttls_receives_nothing_by_default(settings, smtp_server):
    with pytest.raises(ConnectionErrors):
        await build_smtp_mailer(smtp_server).send_message(build_message(settings))

    assert smtp_server.messages == []


def test_markup_in_a_paragraph_stays_text(settings):
    message = build_message(settings, paragraph="<b>Sa'adu & Sons</b>")

    assert "&lt;b&gt;Sa&#39;adu &amp; Sons&lt;/b&gt;" in message.html
    assert "<b>Sa'adu & Sons</b>" in message.text


def test_line_break_in_a_subject_adds_no_header(settings):
    assert build_message(settings, subject="Hello\r\nBcc: eve@example.com").subject == "Hello Bcc: eve@example.com"


async def test_rolled_back_mail_is_not_sent(db_session, run_queued_tasks, mailer):
    enqueue_mail(db_session, to="ada@example.com", subject="Discarded", paragraphs=[])
    await db_session.rollback()
    enqueue_mail(db_session, to="ada@example.com", subject="Committed", paragraphs=[])
    await db_session.commit()

    await run_queued_tasks()

    assert mailer.list_subjects("ada@example.com") == ["Committed"]

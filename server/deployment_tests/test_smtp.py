import httpx
import pytest

from dev.processes import find_free_port, run_server
from dev.settings import DevSettings
from ojaiki.integrations.mail import SmtpMailer, SmtpSettings, render_mail


@pytest.fixture
async def deliver_mail():
    """An async function that sends a message through Mailpit's SMTP port and returns what Mailpit received."""
    smtp_port, http_port = find_free_port(), find_free_port()
    command = ["mailpit", "--disable-version-check", "--smtp-disable-rdns"]
    command += [f"--smtp=127.0.0.1:{smtp_port}", f"--listen=127.0.0.1:{http_port}"]
    smtp_settings = SmtpSettings(host="127.0.0.1", port=smtp_port, encryption="none", sender_email="hi@example.com")

    async def deliver_mail(**fields):
        await SmtpMailer(smtp_settings).send_message(render_mail(DevSettings(), to="ada@example.com", **fields))
        async with httpx.AsyncClient() as client:
            return (await client.get(f"http://127.0.0.1:{http_port}/api/v1/message/latest")).json()

    with run_server(command, port=http_port):
        yield deliver_mail


async def test_message_arrives_as_text_and_html(deliver_mail):
    message = await deliver_mail(subject="₦5,000 sent", paragraphs=["Ọlá, we sent ₦5,000."])

    assert message["Subject"] == "₦5,000 sent"
    assert "Ọlá, we sent ₦5,000." in message["Text"]
    assert "Ọlá, we sent ₦5,000." in message["HTML"]


async def test_line_break_in_subject_adds_no_recipient(deliver_mail):
    message = await deliver_mail(subject="Hello\r\nCc: other@example.com", paragraphs=["Hello"])

    assert not message["Cc"]

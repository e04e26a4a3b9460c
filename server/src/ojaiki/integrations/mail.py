from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from pydantic import EmailStr, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ojaiki.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20

environment = Environment(
    loader=PackageLoader("ojaiki.integrations"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
)


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    # "none" suits only a relay on the same machine or private network.
    encryption: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender_email: EmailStr


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    async def send_message(self, message: MailMessage) -> None: ...


def render_mail(
    settings: Settings, *, to: str, subject: str, paragraphs: Sequence[str], code: str | None = None
) -> MailMessage:
    # A line break in a subject would start a new header.
    subject = " ".join(subject.split())
    values = {"subject": subject, "paragraphs": paragraphs, "code": code, "support_email": settings.support_email}
    return MailMessage(
        to=to,
        subject=subject,
        text=environment.get_template("mail.txt").render(values),
        html=environment.get_template("mail.html").render(values),
    )


class SmtpMailer:
    def __init__(self, smtp_settings: SmtpSettings) -> None:
        self._smtp_settings = smtp_settings

    async def send_message(self, message: MailMessage) -> None:
        # Only workers send mail, so API processes do not load this library.
        from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType, MultipartSubtypeEnum

        smtp_settings = self._smtp_settings
        client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=smtp_settings.host,
                MAIL_PORT=smtp_settings.port,
                MAIL_STARTTLS=smtp_settings.encryption == "starttls",
                MAIL_SSL_TLS=smtp_settings.encryption == "tls",
                MAIL_USERNAME=smtp_settings.username,
                MAIL_PASSWORD=smtp_settings.password,
                USE_CREDENTIALS=bool(smtp_settings.username),
                MAIL_FROM=smtp_settings.sender_email,
                MAIL_FROM_NAME="Ojaiki",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )
        # Mail clients prefer the last alternative, so the HTML follows the text.
        await client.send_message(
            MessageSchema(
                recipients=[NameEmail("", message.to)],
                subject=message.subject,
                body=message.text,
                alternative_body=message.html,
                subtype=MessageType.plain,
                multipart_subtype=MultipartSubtypeEnum.alternative,
            )
        )


def build_mailer(settings: Settings) -> Mailer:
    return SmtpMailer(SmtpSettings())

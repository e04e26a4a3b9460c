from fastapi import APIRouter

from dev.settings import DevSettings
from ojaiki.integrations.mail import Mailer


def create_mail_router(settings: DevSettings) -> APIRouter:
    return APIRouter()


def build_dev_mailer(settings: DevSettings) -> Mailer:
    return Mailer()

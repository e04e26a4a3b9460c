from fastapi import APIRouter

from dev.settings import DevSettings
from ojaiki.integrations.push import PushSender


def create_push_router(settings: DevSettings) -> APIRouter:
    return APIRouter()


def build_dev_push_sender(settings: DevSettings) -> PushSender:
    return PushSender()

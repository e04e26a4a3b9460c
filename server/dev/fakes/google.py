from fastapi import APIRouter

from dev.settings import DevSettings
from ojaiki.integrations.google import GoogleTokenVerifier


def create_google_router(settings: DevSettings) -> APIRouter:
    return APIRouter()


def build_dev_google(settings: DevSettings) -> GoogleTokenVerifier:
    return GoogleTokenVerifier()

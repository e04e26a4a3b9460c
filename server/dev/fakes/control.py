from fastapi import APIRouter

from dev.settings import DevSettings


def create_control_router(settings: DevSettings) -> APIRouter:
    return APIRouter()

from fastapi import APIRouter

from dev.settings import DevSettings
from ojaiki.integrations.stores import StoreVerifiers


def create_stores_router(settings: DevSettings) -> APIRouter:
    return APIRouter()


def build_dev_stores(settings: DevSettings) -> StoreVerifiers:
    return StoreVerifiers()

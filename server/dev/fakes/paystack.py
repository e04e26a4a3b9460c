from fastapi import APIRouter

from dev.settings import DevSettings
from ojaiki.integrations.paystack import PaystackClient


def create_paystack_router(settings: DevSettings) -> APIRouter:
    return APIRouter()


def build_dev_paystack(settings: DevSettings) -> PaystackClient:
    return PaystackClient()

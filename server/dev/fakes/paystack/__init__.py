"""A fake Paystack that speaks its HTTP contract, so that development and tests run the production client."""

from contextlib import suppress

import httpx
from fastapi import APIRouter

from dev.fakes.paystack.api import create_api_router
from dev.fakes.paystack.checkout import create_checkout_router
from dev.fakes.paystack.controls import create_controls_router
from dev.fakes.paystack.simulator import SECRET_KEY, FakePaystack, Webhook
from dev.settings import DevSettings
from ojaiki.integrations.paystack import PaystackClient, PaystackSettings

CLIENT_TIMEOUT_SECONDS = 5


def create_fake_router(fake: FakePaystack) -> APIRouter:
    router = APIRouter()
    router.include_router(create_api_router(fake))
    router.include_router(create_checkout_router(fake), prefix="/checkout")
    router.include_router(create_controls_router(fake), prefix="/control")
    return router


def create_paystack_router(settings: DevSettings) -> APIRouter:
    http_client = httpx.AsyncClient(base_url=settings.public_url, trust_env=False)

    async def deliver_webhook(webhook: Webhook) -> None:
        # The API is not running during seeding. Its polling covers an undelivered event.
        with suppress(httpx.TransportError):
            await http_client.post("/api/v1/webhooks/paystack", content=webhook.body, headers=webhook.headers)

    return create_fake_router(
        FakePaystack(
            base_url=f"{settings.fakes_url}/paystack",
            state_path=settings.data_directory / "paystack.json",
            deliver_webhook=deliver_webhook,
        )
    )


def build_dev_paystack(settings: DevSettings, transport: httpx.AsyncBaseTransport | None = None) -> PaystackClient:
    paystack_settings = PaystackSettings(
        secret_key=SECRET_KEY, base_url=f"{settings.fakes_url}/paystack", timeout_seconds=CLIENT_TIMEOUT_SECONDS
    )
    return PaystackClient(paystack_settings, transport)

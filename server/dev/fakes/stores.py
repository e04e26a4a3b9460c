"""Google Play's token and purchase endpoints, with routes that stand for the phone's purchase sheet and a refund."""

from functools import cache
from secrets import token_urlsafe
from typing import Annotated, Any

import httpx
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter, Depends, Form, Header, HTTPException, Query
from google.auth import crypt, jwt

from dev.settings import DevSettings
from ojaiki.core.clock import get_current_time
from ojaiki.integrations.google_play import GooglePlayClient
from ojaiki.integrations.stores import StoreVerifiers
from ojaiki.reference_data.membership import MEMBERSHIP_SKU

PACKAGE_NAME = "com.ojaiki.app"
ACCESS_TOKEN = "fake-access-token"
VOIDED_PAGE_SIZE = 2
MAX_VOIDED_AGE_MILLISECONDS = 30 * 24 * 3600 * 1000


class FakeGooglePlay:
    def __init__(self) -> None:
        self.purchases: dict[str, dict[str, Any]] = {}
        self.voided_tokens: list[str] = []
        self.assertions: list[str] = []
        self.failure_status_code: int | None = None

    def create_router(self) -> APIRouter:
        api_router = APIRouter(dependencies=[Depends(self.authorize_request)])
        api_router.get("/products/{product_id}/tokens/{token}")(self.get_purchase)
        api_router.post("/products/{product_id}/tokens/{token}:acknowledge", status_code=204)(self.acknowledge_purchase)
        api_router.get("/voidedpurchases")(self.list_voided_purchases)
        router = APIRouter()
        router.include_router(api_router, prefix=f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases")
        router.post("/token")(self.issue_access_token)
        router.post("/purchases")(self.create_purchase)
        router.post("/purchases/{token}/refund", status_code=204)(self.refund_purchase)
        return router

    def create_purchase(self, fields: dict[str, Any]) -> dict[str, str]:
        """Create an ordinary purchase with `fields` in place of its defaults, and return the app's receipt."""
        token = f"fake.{token_urlsafe(24)}"
        self.purchases[token] = {"productId": MEMBERSHIP_SKU, "purchaseState": 0, "acknowledgementState": 0} | fields
        return {"store": "google_play", "transactionId": token}

    def refund_purchase(self, token: str) -> None:
        self.purchases[token]["purchaseState"] = 1
        self.voided_tokens.append(token)

    async def issue_access_token(
        self, grant_type: Annotated[str, Form()], assertion: Annotated[str, Form()]
    ) -> dict[str, Any]:
        scope = jwt.decode(assertion, verify=False)["scope"]
        if grant_type != "urn:ietf:params:oauth:grant-type:jwt-bearer" or not scope.endswith("/auth/androidpublisher"):
            raise HTTPException(400, "invalid_grant")
        self.assertions.append(assertion)
        return {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    async def authorize_request(self, authorization: Annotated[str, Header()]) -> None:
        if self.failure_status_code:
            raise HTTPException(self.failure_status_code)
        if authorization != f"Bearer {ACCESS_TOKEN}":
            raise HTTPException(401)

    async def get_purchase(self, token: str) -> dict[str, Any]:
        if token not in self.purchases:
            raise HTTPException(400, "Invalid Value")
        return self.purchases[token]

    async def acknowledge_purchase(self, token: str) -> None:
        purchase = await self.get_purchase(token)
        if purchase["purchaseState"] != 0 or purchase["acknowledgementState"] != 0:
            raise HTTPException(400, "The purchase is not in a valid state")
        purchase["acknowledgementState"] = 1

    async def list_voided_purchases(
        self, start_time: Annotated[int, Query(alias="startTime")], token: int = 0
    ) -> dict[str, Any]:
        if get_current_time().timestamp() * 1000 - start_time > MAX_VOIDED_AGE_MILLISECONDS:
            raise HTTPException(400, "startTime must be within the last 30 days")
        end_index = token + VOIDED_PAGE_SIZE
        body: dict[str, Any] = {}
        if page_tokens := self.voided_tokens[token:end_index]:
            body["voidedPurchases"] = [{"purchaseToken": purchase_token} for purchase_token in page_tokens]
        if end_index < len(self.voided_tokens):
            body["tokenPagination"] = {"nextPageToken": str(end_index)}
        return body


@cache
def get_service_account_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_fake_store_verifiers(base_url: str, transport: httpx.AsyncBaseTransport | None = None) -> StoreVerifiers:
    google_play = GooglePlayClient(
        package_name=PACKAGE_NAME,
        service_account_email="billing@example.com",
        signer=crypt.RSASigner(get_service_account_key()),
        token_url=f"{base_url}/token",
        api_url=base_url,
        transport=transport,
    )
    return StoreVerifiers(google_play=google_play)


def create_stores_router(settings: DevSettings) -> APIRouter:
    return FakeGooglePlay().create_router()


def build_dev_stores(settings: DevSettings) -> StoreVerifiers:
    return build_fake_store_verifiers(f"{settings.fakes_url}/stores")

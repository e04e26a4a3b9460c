"""A client of the Google Play Developer API's one-time purchases."""

from datetime import datetime, timedelta
from typing import Any

import httpx
from google.auth import crypt, jwt

from ojaiki.core.clock import get_current_time
from ojaiki.integrations.store_purchases import (
    InvalidPurchaseError,
    PurchaseKind,
    Store,
    StorePurchase,
    StorePurchaseState,
    StoreUnavailableError,
)

TOKEN_URL = "https://oauth2.googleapis.com/token"
API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
TOKEN_EXPIRY_MARGIN_SECONDS = 60
REQUEST_TIMEOUT_SECONDS = 15
UNKNOWN_PURCHASE_STATUS_CODES = {400, 404, 410}
STATE_BY_CODE = {0: StorePurchaseState.PURCHASED, 1: StorePurchaseState.VOIDED, 2: StorePurchaseState.PENDING}
KIND_BY_PURCHASE_TYPE = {None: PurchaseKind.ORDINARY, 0: PurchaseKind.TEST}


class GooglePlayClient:
    def __init__(
        self,
        *,
        package_name: str,
        service_account_email: str,
        signer: crypt.Signer,
        token_url: str = TOKEN_URL,
        api_url: str = API_URL,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._service_account_email = service_account_email
        self._signer = signer
        self._token_url = token_url
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._http_client = httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, transport=transport)
        self._access_token = ""
        self._token_expires_at = get_current_time()

    async def fetch_purchase(self, *, product_sku: str, transaction_id: str) -> StorePurchase:
        response = await self._call_api("GET", f"/products/{product_sku}/tokens/{transaction_id}")
        if response.status_code in UNKNOWN_PURCHASE_STATUS_CODES:
            raise InvalidPurchaseError(f"Google Play refused the token with status_code={response.status_code}")
        body = require_success(response).json()
        return StorePurchase(
            store=Store.GOOGLE_PLAY,
            transaction_id=transaction_id,
            product_sku=body.get("productId", product_sku),
            state=STATE_BY_CODE[body["purchaseState"]],
            kind=KIND_BY_PURCHASE_TYPE.get(body.get("purchaseType"), PurchaseKind.PROMOTIONAL),
            account_id=body.get("obfuscatedExternalAccountId"),
            needs_acknowledgement=body.get("acknowledgementState") != 1,
        )

    async def acknowledge_purchase(self, *, product_sku: str, transaction_id: str) -> None:
        path = f"/products/{product_sku}/tokens/{transaction_id}:acknowledge"
        require_success(await self._call_api("POST", path, json={}))

    async def list_voided_transaction_ids(self, *, start_time: datetime) -> list[str]:
        transaction_ids: list[str] = []
        parameters = {"startTime": int(start_time.timestamp() * 1000)}
        while True:
            body = require_success(await self._call_api("GET", "/voidedpurchases", params=parameters)).json()
            transaction_ids.extend(purchase["purchaseToken"] for purchase in body.get("voidedPurchases", []))
            if not (page_token := body.get("tokenPagination", {}).get("nextPageToken")):
                return transaction_ids
            parameters["token"] = page_token

    async def _call_api(self, method: str, path: str, **options: Any) -> httpx.Response:
        try:
            if get_current_time() >= self._token_expires_at or not self._access_token:
                await self._refresh_access_token()
            headers = {"Authorization": f"Bearer {self._access_token}"}
            return await self._http_client.request(method, self._purchases_url + path, headers=headers, **options)
        except httpx.TransportError as error:
            raise StoreUnavailableError(f"the request to Google Play failed with {type(error).__name__}") from error

    async def _refresh_access_token(self) -> None:
        now = get_current_time()
        claims = {
            "iss": self._service_account_email,
            "scope": OAUTH_SCOPE,
            "aud": self._token_url,
            "iat": int(now.timestamp()),
            "exp": int(now.timestamp()) + ASSERTION_LIFETIME_SECONDS,
        }
        assertion = jwt.encode(self._signer, claims).decode()  # type: ignore[no-untyped-call]
        form = {"grant_type": JWT_GRANT_TYPE, "assertion": assertion}
        body = require_success(await self._http_client.post(self._token_url, data=form)).json()
        self._access_token = body["access_token"]
        self._token_expires_at = now + timedelta(seconds=body["expires_in"] - TOKEN_EXPIRY_MARGIN_SECONDS)


def require_success(response: httpx.Response) -> httpx.Response:
    # The message of `raise_for_status` would put the URL, which contains the purchase token, in the logs.
    if not response.is_success:
        raise StoreUnavailableError(f"Google Play answered with status_code={response.status_code}")
    return response

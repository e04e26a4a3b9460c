"""Verifies one-time purchases with the App Store Server API."""

from pathlib import Path

import httpx
from appstoreserverlibrary.api_client import APIError, APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.InAppOwnershipType import InAppOwnershipType
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.Type import Type
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException
from pydantic_settings import BaseSettings, SettingsConfigDict

from ojaiki.integrations.store_purchases import (
    InvalidPurchaseError,
    PurchaseKind,
    Store,
    StorePurchase,
    StorePurchaseState,
    StoreUnavailableError,
)

# App Review buys in the sandbox, so a production server asks both, in this order.
ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX]
UNKNOWN_TRANSACTION_ERRORS = {APIError.TRANSACTION_ID_NOT_FOUND, APIError.INVALID_TRANSACTION_ID}


class AppStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    signing_key_file: Path
    key_id: str
    issuer_id: str
    bundle_id: str
    app_apple_id: int
    # Holds Apple's root certificates as DER `.cer` files. The root inside a signed transaction is never trusted.
    root_certificate_directory: Path


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings) -> None:
        signing_key = settings.signing_key_file.read_bytes()
        root_certificates = [path.read_bytes() for path in settings.root_certificate_directory.glob("*.cer")]
        if not root_certificates:
            raise ValueError(f"root_certificate_directory={settings.root_certificate_directory} has no .cer file")
        self._api_clients = {
            environment: AsyncAppStoreServerAPIClient(
                signing_key, settings.key_id, settings.issuer_id, settings.bundle_id, environment
            )
            for environment in ENVIRONMENTS
        }
        self._verifiers = {
            environment: SignedDataVerifier(
                root_certificates,
                # Certificates are checked at the signing date. The online check would block the event loop.
                enable_online_checks=False,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.app_apple_id,
            )
            for environment in ENVIRONMENTS
        }

    async def fetch_purchase(self, *, product_sku: str, transaction_id: str) -> StorePurchase:
        is_key_refused = False
        for environment in ENVIRONMENTS:
            try:
                return build_purchase(await self._fetch_transaction(environment, transaction_id))
            except APIException as error:
                # Production answers 401 until the app's first release.
                if error.http_status_code == httpx.codes.UNAUTHORIZED:
                    is_key_refused = True
                elif error.api_error not in UNKNOWN_TRANSACTION_ERRORS:
                    message = f"the App Store answered with status_code={error.http_status_code}"
                    raise StoreUnavailableError(message) from error
        if is_key_refused:
            raise StoreUnavailableError("the App Store answered with status_code=401")
        raise InvalidPurchaseError("the App Store has no transaction with this transactionId")

    async def _fetch_transaction(self, environment: Environment, transaction_id: str) -> JWSTransactionDecodedPayload:
        try:
            response = await self._api_clients[environment].get_transaction_info(transaction_id)
            return self._verifiers[environment].verify_and_decode_signed_transaction(
                response.signedTransactionInfo or ""
            )
        except httpx.TransportError as error:
            raise StoreUnavailableError(f"the request to the App Store failed with {type(error).__name__}") from error
        except VerificationException as error:
            raise InvalidPurchaseError(f"the signed transaction failed with status={error.status.name}") from error


def build_purchase(transaction: JWSTransactionDecodedPayload) -> StorePurchase:
    if transaction.type != Type.NON_CONSUMABLE or transaction.inAppOwnershipType != InAppOwnershipType.PURCHASED:
        raise InvalidPurchaseError(
            f"type={transaction.rawType} with inAppOwnershipType={transaction.rawInAppOwnershipType} is not accepted"
        )
    assert transaction.originalTransactionId is not None
    assert transaction.productId is not None
    return StorePurchase(
        store=Store.APP_STORE,
        transaction_id=transaction.originalTransactionId,
        product_sku=transaction.productId,
        state=StorePurchaseState.VOIDED if transaction.revocationDate else StorePurchaseState.PURCHASED,
        kind=get_purchase_kind(transaction),
        account_id=transaction.appAccountToken,
        needs_acknowledgement=False,
    )


def get_purchase_kind(transaction: JWSTransactionDecodedPayload) -> PurchaseKind:
    if transaction.environment != Environment.PRODUCTION:
        return PurchaseKind.TEST
    if transaction.rawOfferType is not None or transaction.price == 0:
        return PurchaseKind.PROMOTIONAL
    return PurchaseKind.ORDINARY

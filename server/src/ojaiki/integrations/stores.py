import json
from dataclasses import dataclass
from pathlib import Path

from google.auth import crypt
from pydantic_settings import BaseSettings, SettingsConfigDict

from ojaiki.core.settings import Settings
from ojaiki.integrations.app_store import AppStoreClient, AppStoreSettings
from ojaiki.integrations.google_play import GooglePlayClient
from ojaiki.integrations.store_purchases import Store, StoreUnavailableError, StoreVerifier


class StoreSettings(BaseSettings):
    """A store is configured when its key file is set. Its other settings are then required."""

    google_play_service_account_file: Path | None = None
    app_store_signing_key_file: Path | None = None


class GooglePlaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_")

    service_account_file: Path
    package_name: str


@dataclass(frozen=True)
class StoreVerifiers:
    google_play: GooglePlayClient | None = None
    app_store: AppStoreClient | None = None

    def get_configured_verifiers(self) -> dict[Store, StoreVerifier]:
        verifiers: dict[Store, StoreVerifier | None] = {
            Store.GOOGLE_PLAY: self.google_play,
            Store.APP_STORE: self.app_store,
        }
        return {store: verifier for store, verifier in verifiers.items() if verifier}

    def get_verifier(self, store: Store) -> StoreVerifier:
        if verifier := self.get_configured_verifiers().get(store):
            return verifier
        raise StoreUnavailableError(f"store={store} is not configured")


def build_google_play_client(settings: GooglePlaySettings) -> GooglePlayClient:
    service_account = json.loads(settings.service_account_file.read_bytes())
    return GooglePlayClient(
        package_name=settings.package_name,
        service_account_email=service_account["client_email"],
        signer=crypt.RSASigner.from_service_account_info(service_account),  # type: ignore[no-untyped-call]
    )


def build_stores(settings: Settings) -> StoreVerifiers:
    key_files = StoreSettings()
    return StoreVerifiers(
        google_play=build_google_play_client(GooglePlaySettings())
        if key_files.google_play_service_account_file
        else None,
        app_store=AppStoreClient(AppStoreSettings()) if key_files.app_store_signing_key_file else None,
    )

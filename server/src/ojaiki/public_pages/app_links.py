"""The files that let Android and iOS open this server's links in the app."""

from typing import Annotated, Any

from fastapi import APIRouter, Depends
from pydantic_settings import BaseSettings, SettingsConfigDict

LINK_PATH_PATTERNS = ["/products/*", "/jobs/*", "/profiles/*", "/invite/*", "/wallet"]

router = APIRouter(prefix="/.well-known")


class AppLinkSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APP_LINK_")

    android_package_name: str = "ng.ojaiki.app"
    # SHA-256 fingerprints of the signing certificates, as colon-separated hexadecimal.
    android_certificate_fingerprints: list[str] = []
    # Each is "<team id>.<bundle id>".
    ios_app_ids: list[str] = []
    play_store_url: str | None = None
    app_store_url: str | None = None


async def load_app_link_settings() -> AppLinkSettings:
    return AppLinkSettings()


AppLinks = Annotated[AppLinkSettings, Depends(load_app_link_settings)]


@router.get("/assetlinks.json")
async def get_android_asset_links(app_links: AppLinks) -> list[dict[str, Any]]:
    target = {
        "namespace": "android_app",
        "package_name": app_links.android_package_name,
        "sha256_cert_fingerprints": app_links.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]


@router.get("/apple-app-site-association")
async def get_apple_site_association(app_links: AppLinks) -> dict[str, Any]:
    components = [{"/": pattern} for pattern in LINK_PATH_PATTERNS]
    return {"applinks": {"details": [{"appIDs": app_links.ios_app_ids, "components": components}]}}

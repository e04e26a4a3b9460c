"""Validates Google ID tokens against Google's published keys."""

import re
from datetime import datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel, Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from ojaiki.core.clock import get_current_time
from ojaiki.core.errors import ProviderUnavailableError
from ojaiki.core.settings import Settings

ISSUERS = ["accounts.google.com", "https://accounts.google.com"]
CLOCK_SKEW = timedelta(seconds=300)
# Bounds the requests to Google that tokens with an unknown key id can cause.
MIN_KEY_REFRESH_INTERVAL = timedelta(minutes=1)
REQUEST_TIMEOUT_SECONDS = 10


class GoogleSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_")

    # The web and iOS OAuth client ids, as a JSON list.
    client_ids: list[str] = Field(min_length=1)
    certs_url: str = "https://www.googleapis.com/oauth2/v3/certs"


class InvalidGoogleTokenError(Exception):
    pass


class GoogleIdentity(BaseModel):
    subject: str = Field(validation_alias="sub")
    email: str
    email_verified: bool = False
    name: str = ""
    hosted_domain: str | None = Field(None, validation_alias="hd")

    @property
    def is_email_authoritative(self) -> bool:
        """Whether Google hosts the mailbox. Any other address may have changed owner since Google verified it."""
        return self.email.lower().endswith("@gmail.com") or self.hosted_domain is not None


class GoogleTokenVerifier:
    def __init__(self, google_settings: GoogleSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = google_settings
        self._http_client = http_client
        self._keys: dict[str | None, jwt.PyJWK] = {}
        self._keys_expire_at: datetime = get_current_time()
        self._next_refresh_at: datetime = get_current_time()

    async def verify_id_token(self, id_token: str) -> GoogleIdentity:
        try:
            claims = jwt.decode(
                id_token,
                await self._get_key(jwt.get_unverified_header(id_token).get("kid")),
                algorithms=["RS256"],
                audience=self._settings.client_ids,
                issuer=ISSUERS,
                leeway=CLOCK_SKEW,
                options={"require": ["exp"]},
            )
            identity = GoogleIdentity.model_validate(claims)
        except (jwt.InvalidTokenError, ValidationError) as error:
            raise InvalidGoogleTokenError(f"id_token is invalid: {type(error).__name__}") from error
        if not identity.email_verified:
            raise InvalidGoogleTokenError("id_token lacks email_verified=true")
        return identity

    async def _get_key(self, key_id: str | None) -> jwt.PyJWK:
        current_time = get_current_time()
        if current_time >= (self._keys_expire_at if key_id in self._keys else self._next_refresh_at):
            await self._refresh_keys()
        if key_id not in self._keys:
            raise InvalidGoogleTokenError("id_token has a kid that Google does not publish")
        return self._keys[key_id]

    async def _refresh_keys(self) -> None:
        try:
            response = (await self._http_client.get(self._settings.certs_url)).raise_for_status()
            self._keys = {key.key_id: key for key in jwt.PyJWKSet.from_json(response.text)}
        except (httpx.HTTPError, jwt.PyJWKSetError, ValueError) as error:
            raise ProviderUnavailableError("Google's signing keys could not be fetched") from error
        max_age_match = re.search(r"max-age=([0-9]+)", response.headers.get("Cache-Control", ""))
        self._keys_expire_at = get_current_time() + timedelta(seconds=int(max_age_match[1]) if max_age_match else 0)
        self._next_refresh_at = get_current_time() + MIN_KEY_REFRESH_INTERVAL


def build_google(settings: Settings) -> GoogleTokenVerifier:
    return GoogleTokenVerifier(GoogleSettings(), httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS))

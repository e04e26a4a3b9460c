"""An OpenID issuer with Google's claims and real RS256 keys, so that the production verifier is what runs."""

from datetime import timedelta
from hashlib import sha256
from secrets import token_hex
from typing import Any

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter
from fastapi.responses import JSONResponse
from jwt.algorithms import RSAAlgorithm
from pydantic import BaseModel

from dev.settings import DevSettings
from ojaiki.core.clock import get_current_time
from ojaiki.integrations.google import GoogleSettings, GoogleTokenVerifier

CLIENT_ID = "ojaiki-dev.apps.googleusercontent.com"
TOKEN_LIFETIME = timedelta(hours=1)
KEY_MAX_AGE_SECONDS = 3600


class FakeGoogleIssuer:
    def __init__(self) -> None:
        self.key_id = token_hex(8)
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.signing_key = jwt.Key.load(self.private_key, "RS256")

    def build_key_set(self) -> dict[str, Any]:
        public_key = RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True)
        return {"keys": [{**public_key, "kid": self.key_id, "alg": "RS256", "use": "sig"}]}

    def build_claims(self, email: str, **overrides: Any) -> dict[str, Any]:
        return {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "sub": sha256(email.encode()).hexdigest()[:21],
            "email": email,
            "email_verified": True,
            "name": "Ada Example",
            "exp": get_current_time() + TOKEN_LIFETIME,
            **overrides,
        }

    def issue_id_token(self, email: str, **overrides: Any) -> str:
        return jwt.encode(self.build_claims(email, **overrides), self.signing_key, "RS256", {"kid": self.key_id})


class GoogleAccount(BaseModel):
    name: str
    email: str


def create_google_router(settings: DevSettings) -> APIRouter:
    router = APIRouter()
    issuer = FakeGoogleIssuer()

    @router.get("/certs")
    async def get_key_set() -> JSONResponse:
        return JSONResponse(issuer.build_key_set(), headers={"Cache-Control": f"public, max-age={KEY_MAX_AGE_SECONDS}"})

    @router.post("/id-tokens")
    async def create_id_token(account: GoogleAccount) -> dict[str, str]:
        """Issue the token of a Workspace account, whose mailbox Google hosts."""
        hosted_domain = account.email.rpartition("@")[2]
        return {"idToken": issuer.issue_id_token(account.email, name=account.name, hd=hosted_domain)}

    return router


def build_dev_google(settings: DevSettings) -> GoogleTokenVerifier:
    google_settings = GoogleSettings(client_ids=[CLIENT_ID], certs_url=f"{settings.fakes_url}/google/certs")
    return GoogleTokenVerifier(google_settings, httpx.AsyncClient(trust_env=False))

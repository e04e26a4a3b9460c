"""Bearer tokens. Each names one session row, and is valid only for the routes of its audience."""

from datetime import datetime
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from ojaiki.core.clock import get_current_time
from ojaiki.core.errors import UnauthenticatedError
from ojaiki.core.settings import Settings

TOKEN_ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 4096


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, *, audience: str, session_id: UUID, expires_at: datetime) -> str:
    claims = {"jti": str(session_id), "aud": audience, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def verify_token(secret_key: SecretStr, token: str, audience: str) -> tuple[UUID, int]:
    """Return the session id and expiry timestamp of an authentic token, which never change. A failure is not cached."""
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), [TOKEN_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"the bearer token is invalid, expired or not for audience={audience}") from error
    return UUID(claims["jti"]), claims["exp"]


def decode_token(settings: Settings, token: str, *, audience: str) -> UUID:
    """Return the session id. The caller checks that the session is not revoked."""
    session_id, expiry_timestamp = verify_token(settings.secret_key, token, audience)
    if expiry_timestamp <= get_current_time().timestamp():
        raise UnauthenticatedError(f"the bearer token of session_id={session_id} is expired")
    return session_id

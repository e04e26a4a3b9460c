"""Bearer tokens. Each names one session row, and is valid only for the routes of its audience."""

from datetime import datetime
from uuid import UUID

import jwt

from ojaiki.core.errors import UnauthenticatedError
from ojaiki.core.settings import Settings

TOKEN_ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, *, audience: str, session_id: UUID, expires_at: datetime) -> str:
    claims = {"jti": str(session_id), "aud": audience, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str, *, audience: str) -> UUID:
    """Return the session id. The caller checks that the session is not revoked."""
    try:
        claims = jwt.decode(token, load_signing_key(settings), [TOKEN_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"the bearer token is invalid, expired or not for audience={audience}") from error
    return UUID(claims["jti"])

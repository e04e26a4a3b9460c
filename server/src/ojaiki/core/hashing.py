import asyncio
import hmac

from passlib.hash import bcrypt

from ojaiki.core.settings import Settings

# bcrypt ignores input past this length, so request schemas refuse longer secrets.
MAX_SECRET_BYTES = 72


async def hash_secret(settings: Settings, secret: str) -> str:
    """Hash a password with bcrypt, in the thread pool."""
    return str(await asyncio.to_thread(bcrypt.using(rounds=settings.bcrypt_rounds).hash, secret))


async def verify_secret(secret: str, secret_hash: str) -> bool:
    return bool(await asyncio.to_thread(bcrypt.verify, secret, secret_hash))


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return an HMAC-SHA256 of `value`. `purpose` prevents a hash made for one use from matching in another."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()

import json
from base64 import urlsafe_b64encode
from typing import Any

from cryptography.fernet import Fernet
from pydantic_core import to_json

from ojaiki.core.hashing import compute_keyed_hash
from ojaiki.core.settings import Settings


class ArgumentCipher:
    """Encrypts the arguments of stored tasks, which include emailed codes and addresses."""

    def __init__(self, settings: Settings) -> None:
        key = bytes.fromhex(compute_keyed_hash(settings, "encryption_key", "task_arguments"))
        self._fernet = Fernet(urlsafe_b64encode(key))

    def encrypt_arguments(self, arguments: dict[str, Any]) -> bytes:
        return self._fernet.encrypt(to_json(arguments))

    def decrypt_arguments(self, encrypted_arguments: bytes) -> dict[str, Any]:
        """Return JSON values. Raises `InvalidToken` if another `SECRET_KEY` encrypted them."""
        arguments: dict[str, Any] = json.loads(self._fernet.decrypt(encrypted_arguments))
        return arguments

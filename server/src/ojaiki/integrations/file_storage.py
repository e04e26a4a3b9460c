import asyncio
from datetime import timedelta
from pathlib import Path
from typing import Protocol

from obstore.store import S3Store
from pydantic import model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from ojaiki.core.settings import Settings

S3_TIMEOUT = timedelta(seconds=10)
# Long enough to repeat a request that timed out.
S3_RETRY_PERIOD = 3 * S3_TIMEOUT


class FileStorageSettings(BaseSettings):
    """Names one directory or one S3 bucket. obstore reads the standard AWS_* variables for its credentials."""

    model_config = SettingsConfigDict(env_prefix="FILE_STORAGE_")

    directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None

    @model_validator(mode="after")
    def require_one_backend(self) -> "FileStorageSettings":
        if (self.directory is None) == (self.s3_bucket is None):
            raise ValueError("set exactly one of FILE_STORAGE_DIRECTORY and FILE_STORAGE_S3_BUCKET")
        return self


class FileStorage(Protocol):
    async def write_file(self, key: str, content: bytes) -> None: ...

    async def read_file(self, key: str) -> bytes | None:
        """Return None if `key` does not exist."""

    async def delete_file(self, key: str) -> None:
        """Succeed also if `key` does not exist."""


class DirectoryFileStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def write_file(self, key: str, content: bytes) -> None:
        path = self.directory / key
        await asyncio.to_thread(path.parent.mkdir, parents=True, exist_ok=True)
        await asyncio.to_thread(path.write_bytes, content)

    async def read_file(self, key: str) -> bytes | None:
        try:
            return await asyncio.to_thread((self.directory / key).read_bytes)
        except FileNotFoundError:
            return None

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread((self.directory / key).unlink, missing_ok=True)


class S3FileStorage:
    """Uses obstore, which is asynchronous and takes about 15 MB less of each process's memory than boto3."""

    def __init__(self, *, bucket: str, endpoint_url: str | None) -> None:
        self._store = S3Store(
            bucket,
            config={"endpoint": endpoint_url} if endpoint_url else {},
            # Not every S3-compatible server has the bulk call.
            disable_bulk_delete=True,
            # The operator chooses the scheme. Without an endpoint it is HTTPS.
            client_options={"allow_http": True, "connect_timeout": S3_TIMEOUT, "read_timeout": S3_TIMEOUT},
            retry_config={"retry_timeout": S3_RETRY_PERIOD},
        )

    async def write_file(self, key: str, content: bytes) -> None:
        await self._store.put_async(key, content, use_multipart=False)

    async def read_file(self, key: str) -> bytes | None:
        try:
            result = await self._store.get_async(key)
        except FileNotFoundError:
            return None
        return bytes(await result.bytes_async())

    async def delete_file(self, key: str) -> None:
        await self._store.delete_async(key)


def build_file_storage(settings: Settings) -> FileStorage:
    storage_settings = FileStorageSettings()
    if storage_settings.directory:
        return DirectoryFileStorage(storage_settings.directory)
    return S3FileStorage(bucket=str(storage_settings.s3_bucket), endpoint_url=storage_settings.s3_endpoint_url)

import asyncio
from pathlib import Path
from typing import Protocol

import boto3
from botocore.config import Config
from pydantic import model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from ojaiki.core.settings import Settings

S3_TIMEOUT_SECONDS = 10


class FileStorageSettings(BaseSettings):
    """Names one directory or one S3 bucket. boto3 reads the standard AWS_* variables for its credentials."""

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
    def __init__(self, *, bucket: str, endpoint_url: str | None) -> None:
        self._bucket = bucket
        config = Config(connect_timeout=S3_TIMEOUT_SECONDS, read_timeout=S3_TIMEOUT_SECONDS)
        self._client = boto3.client("s3", endpoint_url=endpoint_url, config=config)

    async def write_file(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(self._client.put_object, Bucket=self._bucket, Key=key, Body=content)

    async def read_file(self, key: str) -> bytes | None:
        try:
            response = await asyncio.to_thread(self._client.get_object, Bucket=self._bucket, Key=key)
        except self._client.exceptions.NoSuchKey:
            return None
        return bytes(await asyncio.to_thread(response["Body"].read))

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread(self._client.delete_object, Bucket=self._bucket, Key=key)


def build_file_storage(settings: Settings) -> FileStorage:
    storage_settings = FileStorageSettings()
    if storage_settings.directory:
        return DirectoryFileStorage(storage_settings.directory)
    return S3FileStorage(bucket=str(storage_settings.s3_bucket), endpoint_url=storage_settings.s3_endpoint_url)

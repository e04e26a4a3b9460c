from io import BytesIO

import pytest
from botocore.stub import Stubber
from pydantic import ValidationError

from ojaiki.integrations.file_storage import build_file_storage

OBJECT_PARAMETERS = {"Bucket": "files", "Key": "private/cv"}


@pytest.fixture
def s3_storage(settings, monkeypatch):
    monkeypatch.setenv("FILE_STORAGE_S3_BUCKET", "files")
    # Without credentials, boto3 searches the network for them.
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "af-south-1")
    return build_file_storage(settings)


@pytest.fixture
def stubber(s3_storage):
    with Stubber(s3_storage._client) as stubber:
        yield stubber


async def test_s3_write_puts_object(s3_storage, stubber):
    stubber.add_response("put_object", {}, {**OBJECT_PARAMETERS, "Body": b"content"})

    await s3_storage.write_file("private/cv", b"content")

    stubber.assert_no_pending_responses()


async def test_s3_read_returns_object_body(s3_storage, stubber):
    stubber.add_response("get_object", {"Body": BytesIO(b"content")}, OBJECT_PARAMETERS)

    assert await s3_storage.read_file("private/cv") == b"content"


async def test_s3_read_of_missing_key_returns_none(s3_storage, stubber):
    stubber.add_client_error("get_object", "NoSuchKey", http_status_code=404)

    assert await s3_storage.read_file("private/cv") is None


async def test_s3_delete_removes_object(s3_storage, stubber):
    stubber.add_response("delete_object", {}, OBJECT_PARAMETERS)

    await s3_storage.delete_file("private/cv")

    stubber.assert_no_pending_responses()


def test_storage_requires_a_backend(settings):
    with pytest.raises(ValidationError, match="FILE_STORAGE_DIRECTORY"):
        build_file_storage(settings)

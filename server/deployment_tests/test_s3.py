import subprocess
import time

import boto3
import pytest
from botocore.exceptions import ClientError

from dev.processes import STARTUP_TIMEOUT_SECONDS, find_free_port, run_server
from ojaiki.integrations.file_storage import S3FileStorage

BUCKET = "ojaiki"


def create_bucket(endpoint_url):
    # SeaweedFS listens before it can store anything.
    client = boto3.client("s3", endpoint_url=endpoint_url)
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while True:
        try:
            return client.create_bucket(Bucket=BUCKET)
        except ClientError:
            if time.monotonic() > deadline:
                raise
            time.sleep(0.5)


@pytest.fixture(scope="module")
def storage(tmp_path_factory):
    s3_port = find_free_port()
    command = ["weed", "server", "-s3", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false"]
    command += [f"-dir={tmp_path_factory.mktemp('s3')}", "-master.volumeSizeLimitMB=16", f"-s3.port={s3_port}"]
    for option in ["master.port", "volume.port", "filer.port"]:
        command += [f"-{option}={find_free_port()}", f"-{option}.grpc={find_free_port()}"]
    command += [f"-s3.port.grpc={find_free_port()}", "-s3.port.iceberg=0"]
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test-key")
        monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test-secret")
        monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
        monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        with run_server(command, port=s3_port, stderr=subprocess.DEVNULL):
            create_bucket(f"http://127.0.0.1:{s3_port}")
            yield S3FileStorage(bucket=BUCKET, endpoint_url=f"http://127.0.0.1:{s3_port}")


async def test_written_file_is_read_back(storage):
    content = bytes(range(256)) * 20_000

    await storage.write_file("private/cv.pdf", content)

    assert await storage.read_file("private/cv.pdf") == content


async def test_deleted_file_reads_as_none(storage):
    await storage.write_file("public/photo.jpg", b"photo")

    await storage.delete_file("public/photo.jpg")

    assert await storage.read_file("public/photo.jpg") is None


async def test_deleting_an_absent_file_succeeds(storage):
    assert await storage.delete_file("public/absent.jpg") is None

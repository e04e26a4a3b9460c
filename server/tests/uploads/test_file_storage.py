from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest
from pydantic import ValidationError

from ojaiki.integrations.file_storage import build_file_storage

OBJECT_PATH = "/files/private/cv"


class ObjectHandler(BaseHTTPRequestHandler):
    """Stores objects by path. The deployment tests use a real S3 server."""

    def send_content(self, status_code, content=b""):
        self.send_response(status_code)
        self.send_header("Content-Length", str(len(content)))
        self.send_header("ETag", '"1"')
        self.end_headers()
        self.wfile.write(content)

    def do_PUT(self):
        self.server.objects[self.path] = self.rfile.read(int(self.headers["Content-Length"]))
        self.send_content(200)

    def do_GET(self):
        self.send_content(200 if self.path in self.server.objects else 404, self.server.objects.get(self.path, b""))

    def do_DELETE(self):
        del self.server.objects[self.path]
        self.send_content(204)


@pytest.fixture
def s3_server():
    with ThreadingHTTPServer(("127.0.0.1", 0), ObjectHandler) as server:
        server.objects = {}
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def s3_storage(settings, s3_server, monkeypatch):
    monkeypatch.setenv("FILE_STORAGE_S3_BUCKET", "files")
    monkeypatch.setenv("FILE_STORAGE_S3_ENDPOINT_URL", f"http://127.0.0.1:{s3_server.server_port}")
    # Without credentials, the client searches the network for them.
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    return build_file_storage(settings)


async def test_s3_write_puts_object(s3_storage, s3_server):
    await s3_storage.write_file("private/cv", b"content")

    assert s3_server.objects == {OBJECT_PATH: b"content"}


async def test_s3_read_returns_object_body(s3_storage, s3_server):
    s3_server.objects[OBJECT_PATH] = b"content"

    assert await s3_storage.read_file("private/cv") == b"content"


async def test_s3_read_of_missing_key_returns_none(s3_storage):
    assert await s3_storage.read_file("private/cv") is None


async def test_s3_delete_removes_object(s3_storage, s3_server):
    s3_server.objects[OBJECT_PATH] = b"content"

    await s3_storage.delete_file("private/cv")

    assert s3_server.objects == {}


def test_storage_requires_a_backend(settings):
    with pytest.raises(ValidationError, match="FILE_STORAGE_DIRECTORY"):
        build_file_storage(settings)

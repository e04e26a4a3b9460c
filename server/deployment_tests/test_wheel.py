import asyncio
import json
import os
import subprocess
import sys
import zipfile
from secrets import token_hex

import httpx
import pytest

from dev.databases import create_database, delete_redis_keys, drop_database, replace_database_name
from dev.processes import find_free_port, run_server
from dev.settings import REPOSITORY_DIRECTORY, SERVER_DIRECTORY, DevSettings


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    subprocess.run(
        [sys.executable, "-m", "pip", "wheel", "--no-deps", "-w", output_directory, SERVER_DIRECTORY], check=True
    )
    return next(output_directory.glob("*.whl"))


@pytest.fixture(scope="module")
def bin_directory(wheel_path, tmp_path_factory):
    """The scripts of a new virtual environment that holds only the wheel and requirements.lock."""
    venv_directory = tmp_path_factory.mktemp("venv")
    subprocess.run([sys.executable, "-m", "venv", venv_directory], check=True)
    install_arguments = [
        "install",
        "--no-deps",
        "--no-compile",
        "-r",
        SERVER_DIRECTORY / "requirements.lock",
        wheel_path,
    ]
    subprocess.run([venv_directory / "bin" / "pip", *install_arguments], check=True)
    return venv_directory / "bin"


@pytest.fixture
def production_environment(tmp_path):
    defaults = DevSettings()
    name = f"ojaiki_wheel_{token_hex(4)}"
    database_url = replace_database_name(defaults.database_url, name)
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        runner.run(create_database(database_url))
        yield {
            **os.environ,
            "DATABASE_URL": database_url,
            "REDIS_URL": defaults.redis_url,
            "REDIS_KEY_PREFIX": name,
            "SECRET_KEY": token_hex(32),
            "PUBLIC_URL": "http://127.0.0.1",
            "SUPPORT_EMAIL": "support@example.com",
            "PAYSTACK_SECRET_KEY": "sk_test_unused",
            "GOOGLE_CLIENT_IDS": '["unused"]',
            "SMTP_HOST": "127.0.0.1",
            "SMTP_SENDER_EMAIL": "hello@example.com",
            "FILE_STORAGE_DIRECTORY": str(tmp_path),
        }
        runner.run(drop_database(database_url))
    delete_redis_keys(defaults.redis_url, name)


@pytest.fixture
def api_server(bin_directory, production_environment, tmp_path):
    options = {"env": production_environment, "cwd": tmp_path}
    subprocess.run([bin_directory / "ojaiki", "migrate"], check=True, **options)
    port = find_free_port()
    with run_server([bin_directory / "uvicorn", "ojaiki.main:app", "--port", port], port=port, **options):
        yield f"http://127.0.0.1:{port}"


def test_installed_wheel_migrates_and_serves_sign_up(api_server):
    terms_version = httpx.get(f"{api_server}/api/v1/reference-data").json()["accounts"]["termsVersion"]
    body = {
        "name": "Ada Example",
        "email": "ada@example.com",
        "password": "correct horse 9",
        "dateOfBirth": "1995-05-17",
        "termsVersion": terms_version,
        "deviceId": "device-1",
    }

    response = httpx.post(f"{api_server}/api/v1/auth/sign-up", json=body, timeout=30)

    assert response.json()["account"]["email"] == "ada@example.com"


def test_installed_worker_registers_its_schedule(bin_directory, production_environment, tmp_path):
    script = "from ojaiki.worker import app; print(*app.conf.beat_schedule)"

    output = subprocess.check_output([bin_directory / "python", "-c", script], env=production_environment, cwd=tmp_path)

    assert b"ojaiki.payments.tasks." in output


@pytest.mark.parametrize("variable_name", ["SECRET_KEY", "PAYSTACK_SECRET_KEY"])
@pytest.mark.parametrize("module_name", ["ojaiki.main", "ojaiki.worker"])
def test_production_refuses_to_start_without_a_secret(
    bin_directory, production_environment, module_name, variable_name
):
    del production_environment[variable_name]

    process = subprocess.run(
        [bin_directory / "python", "-c", f"import {module_name}"], env=production_environment, capture_output=True
    )

    assert process.returncode != 0
    assert b"secret_key" in process.stderr


def test_wheel_contains_no_fake_or_test_login(wheel_path):
    login = json.loads((REPOSITORY_DIRECTORY / "dev" / "logins.json").read_text())["earner"]
    markers = [login["email"], login["password"], "class Fake", "DevSettings"]

    with zipfile.ZipFile(wheel_path) as wheel:
        matches = [
            (name, marker) for name in wheel.namelist() for marker in markers if marker.encode() in wheel.read(name)
        ]

    assert matches == []

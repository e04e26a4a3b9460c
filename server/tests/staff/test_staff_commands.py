import asyncio

import pytest
from typer.testing import CliRunner

from ojaiki.cli import cli
from tests.factories.auth import create_password_user
from tests.factories.users import sign_in
from tests.settings import TEST_SECRET_KEY

EMAIL = "funke@example.com"
NEW_PASSWORD = "a long staff password"


@pytest.fixture
def run_command(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": TEST_SECRET_KEY,
        "PUBLIC_URL": settings.public_url,
        "SUPPORT_EMAIL": settings.support_email,
        "BCRYPT_ROUNDS": "4",
    }
    # The commands start their own event loop.
    return lambda *arguments, **options: asyncio.to_thread(CliRunner(env=environment).invoke, cli, arguments, **options)


def run_create_staff(run_command, password=NEW_PASSWORD):
    options = ["--email", " Funke@Example.com", "--name", "Funke Example", "--date-of-birth", "1990-02-03"]
    return run_command("create-staff", *options, input=f"{password}\n{password}\n")


async def test_created_staff_can_request_a_code(client, run_command):
    await run_create_staff(run_command)

    response = await client.post("/staff/sign-in-code", json={"email": EMAIL, "password": NEW_PASSWORD})

    assert response.status_code == 204


async def test_create_staff_signs_out_an_existing_account(client, db_session, run_command):
    headers = await sign_in(db_session, await create_password_user(db_session, email=EMAIL))

    await run_create_staff(run_command)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_create_staff_disconnects_google_from_an_unconfirmed_account(db_session, run_command):
    user = await create_password_user(db_session, email=EMAIL, google_subject="1001")

    await run_create_staff(run_command)

    await db_session.refresh(user)
    assert user.google_subject is None


async def test_create_staff_refuses_short_password(run_command):
    result = await run_create_staff(run_command, password="eleven char")

    assert result.exit_code == 2
    assert "password" in result.stderr


async def test_revoke_staff_ends_console_access(staff, run_command):
    await run_command("revoke-staff", "--email", staff.user.email)

    assert (await staff.send_get("/me")).status_code == 401


async def test_revoke_staff_refuses_unknown_email(context, run_command):
    assert (await run_command("revoke-staff", "--email", EMAIL)).exit_code == 2

import asyncio
from collections.abc import Awaitable, Callable
from typing import Annotated

import typer
from pydantic import ValidationError

from ojaiki.core.context import CoreContext
from ojaiki.core.database import DatabaseSession
from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.core.errors import NotFoundError
from ojaiki.core.settings import Settings
from ojaiki.staff import accounts
from ojaiki.staff.schemas import StaffCreate
from ojaiki.users.models import User

cli = typer.Typer()


async def run_in_transaction(settings: Settings, operation: Callable[[DatabaseSession], Awaitable[User]]) -> User:
    context = CoreContext(settings, RedisDispatcher(settings))
    try:
        async with context.open_session() as db_session:
            user = await operation(db_session)
            await db_session.commit()
            return user
    finally:
        await context.close()


@cli.command("create-staff")
def create_staff(
    email: Annotated[str, typer.Option(prompt=True)],
    name: Annotated[str, typer.Option(prompt=True)],
    date_of_birth: Annotated[str, typer.Option(prompt="Date of birth (YYYY-MM-DD)")],
) -> None:
    """Create a staff account, or make an existing account staff and replace its password."""
    settings = Settings()
    # Not an option, which would leave the password in the shell's history.
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        fields = StaffCreate.model_validate(
            {"email": email, "name": name, "date_of_birth": date_of_birth, "password": password}
        )
    except ValidationError as error:
        message = "; ".join(f"{issue['loc'][0]}: {issue['msg']}" for issue in error.errors())
        raise typer.BadParameter(message) from error
    staff = asyncio.run(
        run_in_transaction(settings, lambda db_session: accounts.create_staff(db_session, settings, fields=fields))
    )
    typer.echo(f"{staff.email} is staff")


@cli.command("revoke-staff")
def revoke_staff(email: Annotated[str, typer.Option(prompt=True)]) -> None:
    """Withdraw an account's staff access and end its console sessions."""
    try:
        user = asyncio.run(
            run_in_transaction(
                Settings(), lambda db_session: accounts.revoke_staff(db_session, email=email.strip().lower())
            )
        )
    except NotFoundError as error:
        raise typer.BadParameter(str(error)) from error
    typer.echo(f"{user.email} is no longer staff")

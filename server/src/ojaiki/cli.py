from typing import Annotated

import typer

from ojaiki.core.migration import upgrade_database
from ojaiki.ledger_audit.commands import cli as ledger_audit_cli
from ojaiki.staff.commands import cli as staff_cli

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(ledger_audit_cli)
cli.add_typer(staff_cli)


@cli.command("migrate")
def migrate_database(database_url: Annotated[str, typer.Option(envvar="DATABASE_URL")]) -> None:
    """Upgrade the database to this release's schema."""
    upgrade_database(database_url)

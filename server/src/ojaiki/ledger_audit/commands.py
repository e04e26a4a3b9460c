import asyncio
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.pool import NullPool

from ojaiki.core.database import create_database_engine
from ojaiki.ledger_audit.service import Violation, audit_ledger

cli = typer.Typer()


async def audit_database(database_url: str) -> list[Violation]:
    async with AsyncSession(create_database_engine(database_url, poolclass=NullPool)) as db_session:
        return await audit_ledger(db_session)


@cli.command("audit-ledger")
def print_ledger_violations(database_url: Annotated[str, typer.Option(envvar="DATABASE_URL")]) -> None:
    """Print each violation of the ledger's invariants. Exit with status 1 if there is any."""
    violations = asyncio.run(audit_database(database_url))
    for violation in violations:
        typer.echo(violation)
    typer.echo(f"violation_count={len(violations)}")
    raise typer.Exit(1 if violations else 0)

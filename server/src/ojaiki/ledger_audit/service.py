from dataclasses import dataclass
from decimal import Decimal

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ojaiki.core.database import DatabaseSession
from ojaiki.ledger_audit.campaign_checks import CAMPAIGN_CHECKS
from ojaiki.ledger_audit.models import LedgerAuditRun
from ojaiki.ledger_audit.payment_checks import PAYMENT_CHECKS
from ojaiki.ledger_audit.referral_checks import REFERRAL_CHECKS
from ojaiki.ledger_audit.wallet_checks import WALLET_CHECKS

CHECKS = [*WALLET_CHECKS, *PAYMENT_CHECKS, *CAMPAIGN_CHECKS, *REFERRAL_CHECKS]
MAX_STORED_VIOLATIONS = 100

logger = structlog.get_logger()


@dataclass(frozen=True)
class Violation:
    check_name: str
    detail: str

    def __str__(self) -> str:
        return f"{self.check_name}: {self.detail}"


def format_column(column_name: str, value: object) -> str:
    # SQL sums arrive as decimals, whose default form can be 1.0E+5.
    return f"{column_name}={value:f}" if isinstance(value, Decimal) else f"{column_name}={value}"


async def audit_ledger(db_session: AsyncSession) -> list[Violation]:
    """Return every violation of the ledger's invariants."""
    return [
        Violation(check.name, " ".join(format_column(column_name, value) for column_name, value in row.items()))
        for check in CHECKS
        for row in (await db_session.execute(check.statement)).mappings()
    ]


async def record_audit_run(db_session: DatabaseSession) -> LedgerAuditRun:
    violations = await audit_ledger(db_session)
    if violations:
        logger.error("ledger_audit_failed", violation_count=len(violations))
    audit_run = LedgerAuditRun(
        violation_count=len(violations), violations=[str(violation) for violation in violations[:MAX_STORED_VIOLATIONS]]
    )
    db_session.add(audit_run)
    await db_session.flush()
    return audit_run


async def get_latest_audit_run(db_session: DatabaseSession) -> LedgerAuditRun | None:
    return await db_session.scalar(select(LedgerAuditRun).order_by(LedgerAuditRun.created_at.desc()).limit(1))

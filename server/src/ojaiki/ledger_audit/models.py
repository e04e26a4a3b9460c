from sqlalchemy.orm import Mapped

from ojaiki.core.models import Record


class LedgerAuditRun(Record):
    __tablename__ = "ledger_audit_runs"

    violation_count: Mapped[int]
    # At most MAX_STORED_VIOLATIONS of them.
    violations: Mapped[list[str]]

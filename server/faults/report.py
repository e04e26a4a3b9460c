from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass

from faults.journal import Journal
from faults.paystack import FaultyPaystack
from faults.provider_checks import get_paid_amounts

MAX_PRINTED_VIOLATIONS = 10


def format_counts(counts: Mapping[str, int]) -> str:
    return ", ".join(f"{name} {count:,}" for name, count in sorted(counts.items()))


@dataclass(frozen=True)
class Report:
    journal: Journal
    paystack: FaultyPaystack
    violations: list[str]
    load_seconds: float
    recovery_seconds: float

    def format_summary(self) -> str:
        journal = self.journal
        operation_counts = {kind.value: len(ids) for kind, ids in journal.acknowledged_ids.items()}
        payouts = get_paid_amounts(self.paystack.state.transfers)
        violation_counts = Counter(violation.partition(":")[0] for violation in self.violations)
        rows = {
            "Operations": f"{journal.operation_count:,} acknowledged: {format_counts(operation_counts)}",
            "Requests": format_counts(journal.request_counts),
            "Process faults": format_counts(journal.process_fault_counts),
            "Paystack faults": format_counts(self.paystack.fault_counts),
            "Paystack paid": f"{len(payouts):,} transfers, {sum(payouts.values()):,} kobo",
            "Duration": f"load {self.load_seconds:.0f} s, recovery {self.recovery_seconds:.0f} s",
            "Violations": format_counts(violation_counts) or "none",
        }
        lines = [f"{label:<17}{value}" for label, value in rows.items()]
        return "\n".join([*lines, *(f"  {violation}" for violation in self.violations[:MAX_PRINTED_VIOLATIONS])])

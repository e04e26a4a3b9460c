from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass

from faults.deliveries import Deliveries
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
    deliveries: Deliveries
    violations: list[str]
    load_seconds: float
    recovery_seconds: float

    def format_summary(self) -> str:
        journal = self.journal
        operation_counts = {kind.value: len(ids) for kind, ids in journal.acknowledged_ids.items()}
        payouts = get_paid_amounts(self.paystack.state.transfers)
        mail_counts, push_counts = self.deliveries.mail_counts, self.deliveries.push_counts
        violation_counts = Counter(violation.partition(":")[0] for violation in self.violations)
        rows = {
            "Operations": f"{journal.operation_count:,} acknowledged: {format_counts(operation_counts)}",
            "Requests": format_counts(journal.request_counts),
            "Process faults": format_counts(journal.process_fault_counts),
            "Paystack faults": format_counts(self.paystack.fault_counts),
            "Paystack paid": f"{len(payouts):,} transfers, {sum(payouts.values()):,} kobo",
            "Deliveries": (
                f"{mail_counts.total():,} mails to {len(mail_counts):,} addresses, "
                f"{push_counts.total():,} pushes of {len(push_counts):,} notifications"
            ),
            "Duration": f"load {self.load_seconds:.0f} s, recovery {self.recovery_seconds:.0f} s",
            "Violations": format_counts(violation_counts) or "none",
        }
        lines = [f"{label:<17}{value}" for label, value in rows.items()]
        return "\n".join([*lines, *(f"  {violation}" for violation in self.violations[:MAX_PRINTED_VIOLATIONS])])

"""Computes how much of a charge Paystack has returned, which its status `reversed` does not say."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from ojaiki.core.errors import ProviderUnavailableError
from ojaiki.integrations.paystack import Charge, Dispute, PaystackClient, Refund

ACCEPTED_RESOLUTIONS = {"merchant-accepted", "auto-accepted"}
KNOWN_RESOLUTIONS = {*ACCEPTED_RESOLUTIONS, "declined"}
FINAL_REFUND_STATUSES = {"processed", "failed"}
# Covers a difference between Paystack's clock or time zone and ours.
START_TIME_MARGIN = timedelta(days=1)


@dataclass(frozen=True)
class RefundTotal:
    # Paystack has returned at least this much.
    minimum_kobo: int
    # Paystack may have returned more than `minimum_kobo`.
    is_uncertain: bool
    # False while a later check can find another result.
    is_final: bool
    # None if Paystack listed no dispute.
    is_dispute_open: bool | None = None


async def fetch_refund_total(paystack: PaystackClient, charge: Charge, *, created_at: datetime) -> RefundTotal:
    try:
        disputes = await paystack.list_charge_disputes(charge.id)
        refunds = await paystack.list_refunds(start_time=created_at - START_TIME_MARGIN)
    except ProviderUnavailableError:
        return RefundTotal(minimum_kobo=0, is_uncertain=charge.status == "reversed", is_final=False)
    return compute_refund_total(
        charge,
        refunds=[refund for refund in refunds if refund.charge_id == charge.id],
        disputes=[dispute for dispute in disputes if dispute.charge.id == charge.id],
    )


def compute_refund_total(charge: Charge, *, refunds: list[Refund], disputes: list[Dispute]) -> RefundTotal:
    """Count an accepted dispute through the refunds that name it, or by its own amount if none does."""
    accepted_ids = {dispute.id for dispute in disputes if dispute.resolution in ACCEPTED_RESOLUTIONS}
    returned_refunds = [
        refund
        for refund in refunds
        if refund.status == "processed" or (refund.dispute_id in accepted_ids and refund.status != "failed")
    ]
    unlinked_dispute_ids = accepted_ids - {refund.dispute_id for refund in refunds}
    unlinked_disputes = [dispute for dispute in disputes if dispute.id in unlinked_dispute_ids]

    linked_refund_kobo = sum(refund.amount_kobo for refund in returned_refunds if refund.dispute_id)
    unlinked_refund_kobo = sum(refund.amount_kobo for refund in returned_refunds if not refund.dispute_id)
    unlinked_dispute_kobo = sum(dispute.refund_kobo or 0 for dispute in unlinked_disputes)
    # An unlinked refund may be the payment of an unlinked dispute, so their sum could count one amount twice.
    minimum_kobo = linked_refund_kobo + max(unlinked_refund_kobo, unlinked_dispute_kobo)

    is_dispute_open = any(not dispute.is_resolved for dispute in disputes)
    return RefundTotal(
        minimum_kobo=minimum_kobo,
        is_uncertain=(
            (unlinked_refund_kobo > 0 and unlinked_dispute_kobo > 0)
            or any(not dispute.refund_kobo for dispute in unlinked_disputes)
            or any(dispute.is_resolved and dispute.resolution not in KNOWN_RESOLUTIONS for dispute in disputes)
            or (charge.status == "reversed" and minimum_kobo == 0)
        ),
        is_final=not is_dispute_open and all(refund.status in FINAL_REFUND_STATUSES for refund in refunds),
        is_dispute_open=is_dispute_open if disputes else None,
    )

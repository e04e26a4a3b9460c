from ojaiki.core.schemas import ApiModel


class DeletionSummary(ApiModel):
    """What a user leaves behind by deleting their account now."""

    balance_kobo: int
    # Deletion is refused while this is not zero.
    pending_withdrawal_kobo: int
    live_campaign_count: int
    pending_proof_count: int

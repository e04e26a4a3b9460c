"""Every movement of a campaign's money. The caller holds the campaign's lock."""

from ojaiki.campaigns.labels import format_campaign_title, format_task_title
from ojaiki.campaigns.models import Campaign, Submission
from ojaiki.core.database import DatabaseSession
from ojaiki.reference_data.campaigns import FEE_PERCENT
from ojaiki.wallet.errors import InsufficientBalanceError
from ojaiki.wallet.formatting import format_naira
from ojaiki.wallet.ledger import credit_wallet, debit_wallet, lock_wallet, post_transfer
from ojaiki.wallet.models import LedgerAccount, TransactionType


def compute_fee_kobo(campaign: Campaign, slot_count: int) -> int:
    """Return the fee for `slot_count` slots. Rewards are whole naira, so the division is exact."""
    return campaign.reward_kobo * slot_count * FEE_PERCENT // 100


def compute_cost_kobo(campaign: Campaign, slot_count: int) -> int:
    return campaign.reward_kobo * slot_count + compute_fee_kobo(campaign, slot_count)


async def fund_escrow(db_session: DatabaseSession, campaign: Campaign) -> None:
    budget_kobo = campaign.reward_kobo * campaign.quantity
    total_kobo = compute_cost_kobo(campaign, campaign.quantity)
    wallet = await lock_wallet(db_session, user_id=campaign.advertiser_id)
    if wallet.balance_kobo < total_kobo:
        raise InsufficientBalanceError(balance_kobo=wallet.balance_kobo, amount_kobo=total_kobo)
    await debit_wallet(
        db_session,
        user_id=campaign.advertiser_id,
        transaction_type=TransactionType.FEE,
        destination=LedgerAccount.FEE_REVENUE,
        amount_kobo=compute_fee_kobo(campaign, campaign.quantity),
        reference=f"fee-{campaign.id}",
        description=f"{FEE_PERCENT}% of {format_naira(budget_kobo)}",
        campaign_id=campaign.id,
    )
    await debit_wallet(
        db_session,
        user_id=campaign.advertiser_id,
        transaction_type=TransactionType.CAMPAIGN_DEBIT,
        destination=LedgerAccount.ESCROW,
        amount_kobo=budget_kobo,
        reference=f"campaign-{campaign.id}",
        description=format_campaign_title(campaign),
        campaign_id=campaign.id,
    )


async def pay_reward(db_session: DatabaseSession, campaign: Campaign, submission: Submission) -> None:
    await credit_wallet(
        db_session,
        user_id=submission.earner_id,
        transaction_type=TransactionType.TASK_EARNING,
        source=LedgerAccount.ESCROW,
        amount_kobo=campaign.reward_kobo,
        reference=f"earning-{submission.id}",
        description=format_task_title(campaign),
        campaign_id=campaign.id,
    )


async def refund_free_slots(db_session: DatabaseSession, campaign: Campaign) -> None:
    """Return the reward and the fee of each free slot to the advertiser, as one statement row."""
    slot_count = campaign.slots_left
    if slot_count == 0:
        return
    campaign.refunded_count += slot_count
    # `refunded_count` only grows, so it identifies this refund among the campaign's refunds.
    refund_key = f"{campaign.id}-{campaign.refunded_count}"
    await post_transfer(
        db_session,
        reference=f"fee-refund-{refund_key}",
        source=LedgerAccount.FEE_REVENUE,
        destination=LedgerAccount.ESCROW,
        amount_kobo=compute_fee_kobo(campaign, slot_count),
        user_id=campaign.advertiser_id,
        campaign_id=campaign.id,
    )
    await credit_wallet(
        db_session,
        user_id=campaign.advertiser_id,
        transaction_type=TransactionType.CAMPAIGN_REFUND,
        source=LedgerAccount.ESCROW,
        amount_kobo=compute_cost_kobo(campaign, slot_count),
        reference=f"refund-{refund_key}",
        description=f"{slot_count:,} of {format_campaign_title(campaign)}, with the fee",
        campaign_id=campaign.id,
    )

"""The notifications of this domain. They name no user and no target, so deleting an account leaves nothing in them."""

from datetime import timedelta

from ojaiki.campaigns.labels import format_campaign_title, format_task_title
from ojaiki.campaigns.locks import Proof
from ojaiki.campaigns.models import Campaign, Submission
from ojaiki.core.database import DatabaseSession
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.reference_data.campaigns import AUTO_APPROVAL_DELAY, REJECTION_HOLD_DURATION
from ojaiki.wallet.formatting import format_naira


def format_hours(duration: timedelta) -> str:
    return f"{duration // timedelta(hours=1)} hours"


async def notify_earner(
    db_session: DatabaseSession, submission: Submission, kind: NotificationKind, title: str, body: str
) -> None:
    target = NotificationTarget(TargetType.SUBMISSION, submission.id)
    await create_notification(
        db_session, user_id=submission.earner_id, kind=kind, title=title, body=body, target=target
    )


async def notify_advertiser(
    db_session: DatabaseSession,
    campaign: Campaign,
    kind: NotificationKind,
    title: str,
    body: str,
    grouped_title: str | None = None,
) -> None:
    await create_notification(
        db_session,
        user_id=campaign.advertiser_id,
        kind=kind,
        title=title,
        body=f"{format_campaign_title(campaign)}: {body}",
        target=NotificationTarget(TargetType.CAMPAIGN, campaign.id),
        grouped_title=grouped_title,
    )


async def notify_proof_submitted(db_session: DatabaseSession, campaign: Campaign) -> None:
    body = f"proofs approve automatically after {format_hours(AUTO_APPROVAL_DELAY)}."
    await notify_advertiser(
        db_session, campaign, NotificationKind.PROOFS_WAITING, "A proof to review", body, "{count} proofs to review"
    )


async def notify_review_due(db_session: DatabaseSession, campaign: Campaign, proof_count: int, lead: timedelta) -> None:
    title = "A proof approves soon" if proof_count == 1 else f"{proof_count} proofs approve soon"
    body = f"less than {format_hours(lead)} left to review before the reward is paid."
    await notify_advertiser(db_session, campaign, NotificationKind.REVIEW_REMINDER, title, body)


async def notify_campaign_completed(db_session: DatabaseSession, campaign: Campaign) -> None:
    body = "every slot is approved."
    await notify_advertiser(db_session, campaign, NotificationKind.CAMPAIGN_FINISHED, "Campaign finished", body)


async def notify_proof_approved(db_session: DatabaseSession, proof: Proof) -> None:
    body = f"{format_naira(proof.campaign.reward_kobo)} for {format_task_title(proof.campaign)} is in your wallet."
    await notify_earner(db_session, proof.submission, NotificationKind.TASK_APPROVED, "Task approved", body)


async def notify_proof_rejected(db_session: DatabaseSession, proof: Proof) -> None:
    body = f"{format_task_title(proof.campaign)}: see why, and respond within {format_hours(REJECTION_HOLD_DURATION)}."
    await notify_earner(db_session, proof.submission, NotificationKind.TASK_REJECTED, "Proof rejected", body)


async def notify_dispute_decided(db_session: DatabaseSession, proof: Proof, *, is_upheld: bool) -> None:
    reward = format_naira(proof.campaign.reward_kobo)
    task_title = format_task_title(proof.campaign)
    if is_upheld:
        earner_title, earner_body = "You won your dispute", f"{reward} for {task_title} is in your wallet."
        advertiser_body = f"our team found a rejected proof valid and paid {reward} from your budget."
    else:
        earner_title, earner_body = "Dispute decided", f"{task_title}: the rejection stands. See why."
        advertiser_body = "our team agreed with your rejection."
    kind = NotificationKind.DISPUTE_RESULT
    await notify_earner(db_session, proof.submission, kind, earner_title, earner_body)
    await notify_advertiser(db_session, proof.campaign, kind, "Dispute decided", advertiser_body)

"""Creating, pausing, resuming and cancelling a campaign."""

from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.dialects.postgresql import insert

from ojaiki.campaigns import escrow
from ojaiki.campaigns.campaign_schemas import CampaignCreate, TargetPreview
from ojaiki.campaigns.errors import CampaignFinishedError, InvalidTargetError, RefundChangedError
from ojaiki.campaigns.locks import lock_campaign, lock_campaigns
from ojaiki.campaigns.models import LIVE_CAMPAIGN_STATUSES, AdvertiserTotals, Campaign, CampaignStatus
from ojaiki.campaigns.targets import find_target_handle, parse_target_url
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError
from ojaiki.core.scam_detection import detect_scam_request
from ojaiki.reference_data.campaigns import PLATFORM_ACTIONS, campaign_settings
from ojaiki.users.service import lock_active_user


def preview_target(text: str) -> TargetPreview:
    target = parse_target_url(text)
    if target.platform not in campaign_settings.enabled_platforms:
        raise InvalidTargetError("platform_disabled", f"platform={target.platform} is not in ENABLED_PLATFORMS")
    return TargetPreview(platform=target.platform, url=target.url, handle=find_target_handle(target))


async def create_campaign(
    db_session: DatabaseSession, *, advertiser_id: UUID, fields: CampaignCreate, campaign_id: UUID
) -> Campaign:
    target = preview_target(fields.target_url)
    if target.platform != fields.platform:
        raise InvalidTargetError("platform_mismatch", f"targetUrl is on {target.platform}, not {fields.platform}")
    if fields.action not in PLATFORM_ACTIONS[fields.platform]:
        raise InvalidFieldError("action", "unsupported_action", f"{fields.platform} has no action={fields.action}")
    await lock_active_user(db_session, user_id=advertiser_id)
    campaign = Campaign(
        id=campaign_id,
        advertiser_id=advertiser_id,
        platform=fields.platform,
        action=fields.action,
        target_url=target.url,
        target_name=fields.target_name or target.handle or target.url.removeprefix("https://"),
        target_key=uuid5(NAMESPACE_URL, f"{target.url}#{fields.action}"),
        instructions=fields.instructions,
        reward_kobo=fields.reward_kobo,
        quantity=fields.quantity,
        is_scam_flagged=detect_scam_request(fields.target_name, fields.instructions),
    )
    db_session.add(campaign)
    await db_session.execute(insert(AdvertiserTotals).values(advertiser_id=advertiser_id).on_conflict_do_nothing())
    await escrow.fund_escrow(db_session, campaign)
    return campaign


async def lock_live_campaign(db_session: DatabaseSession, *, campaign_id: UUID, advertiser_id: UUID) -> Campaign:
    campaign = await lock_campaign(db_session, campaign_id, advertiser_id=advertiser_id)
    if campaign.status not in LIVE_CAMPAIGN_STATUSES:
        raise CampaignFinishedError(campaign_id, campaign.status)
    return campaign


async def pause_campaign(db_session: DatabaseSession, *, campaign_id: UUID, advertiser_id: UUID) -> None:
    campaign = await lock_live_campaign(db_session, campaign_id=campaign_id, advertiser_id=advertiser_id)
    campaign.status = CampaignStatus.PAUSED


async def resume_campaign(db_session: DatabaseSession, *, campaign_id: UUID, advertiser_id: UUID) -> None:
    await lock_active_user(db_session, user_id=advertiser_id)
    campaign = await lock_live_campaign(db_session, campaign_id=campaign_id, advertiser_id=advertiser_id)
    campaign.status = CampaignStatus.ACTIVE


async def pause_user_campaigns(db_session: DatabaseSession, *, advertiser_id: UUID) -> None:
    is_active = Campaign.status == CampaignStatus.ACTIVE
    for campaign in await lock_campaigns(db_session, Campaign.advertiser_id == advertiser_id, is_active):
        campaign.status = CampaignStatus.PAUSED


async def cancel_locked_campaign(db_session: DatabaseSession, campaign: Campaign) -> None:
    """Refund the free slots of a live campaign. Each held slot is paid or refunded when it ends."""
    if campaign.status in LIVE_CAMPAIGN_STATUSES:
        campaign.status = CampaignStatus.CANCELLED
        await escrow.refund_free_slots(db_session, campaign)


async def cancel_campaign(
    db_session: DatabaseSession, *, campaign_id: UUID, advertiser_id: UUID, expected_refund_kobo: int = 0
) -> None:
    """Cancel, unless the refund is now less than the one that the advertiser was shown. A repeat changes nothing."""
    campaign = await lock_campaign(db_session, campaign_id, advertiser_id=advertiser_id)
    if campaign.status == CampaignStatus.COMPLETED:
        raise CampaignFinishedError(campaign_id, campaign.status)
    refund_kobo = escrow.compute_cost_kobo(campaign, campaign.slots_left)
    if campaign.status in LIVE_CAMPAIGN_STATUSES and refund_kobo < expected_refund_kobo:
        raise RefundChangedError(f"refund_kobo={refund_kobo} is below expected_refund_kobo={expected_refund_kobo}")
    await cancel_locked_campaign(db_session, campaign)


async def cancel_campaign_as_staff(db_session: DatabaseSession, *, campaign_id: UUID) -> None:
    await cancel_locked_campaign(db_session, await lock_campaign(db_session, campaign_id))

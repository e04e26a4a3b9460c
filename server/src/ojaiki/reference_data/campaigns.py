from datetime import timedelta
from enum import StrEnum

from pydantic_settings import BaseSettings

from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class Platform(StrEnum):
    INSTAGRAM = "instagram"
    TIKTOK = "tiktok"
    YOUTUBE = "youtube"
    FACEBOOK = "facebook"
    X = "x"
    WHATSAPP = "whatsapp"
    TELEGRAM = "telegram"


class TaskAction(StrEnum):
    FOLLOW = "follow"
    SUBSCRIBE = "subscribe"
    LIKE = "like"
    COMMENT = "comment"
    SHARE = "share"
    REVIEW = "review"


POST_ACTIONS = [TaskAction.LIKE, TaskAction.COMMENT, TaskAction.SHARE]
PLATFORM_ACTIONS = {
    Platform.INSTAGRAM: [TaskAction.FOLLOW, *POST_ACTIONS],
    Platform.TIKTOK: [TaskAction.FOLLOW, *POST_ACTIONS],
    Platform.YOUTUBE: [TaskAction.SUBSCRIBE, *POST_ACTIONS],
    Platform.FACEBOOK: [TaskAction.FOLLOW, *POST_ACTIONS, TaskAction.REVIEW],
    Platform.X: [TaskAction.FOLLOW, *POST_ACTIONS],
    Platform.WHATSAPP: [TaskAction.FOLLOW, TaskAction.SUBSCRIBE, TaskAction.LIKE, TaskAction.SHARE],
    Platform.TELEGRAM: [TaskAction.SUBSCRIBE, *POST_ACTIONS],
}

FEE_PERCENT = 10
MIN_REWARD_KOBO = 20 * 100
MAX_REWARD_KOBO = 10_000 * 100
MIN_QUANTITY = 10
MAX_QUANTITY = 100_000
MAX_TARGET_TEXT_LENGTH = 2000
MAX_TARGET_NAME_LENGTH = 60
MAX_INSTRUCTIONS_LENGTH = 500

RESERVATION_DURATION = timedelta(minutes=30)
MAX_RESERVATION_COUNT = 3
AUTO_APPROVAL_DELAY = timedelta(hours=72)
REJECTION_HOLD_DURATION = timedelta(hours=48)
MAX_ATTEMPT_COUNT = 2
MAX_PROOF_IMAGE_COUNT = 2
MAX_HANDLE_LENGTH = 100
MAX_NOTE_LENGTH = 500
MAX_BATCH_APPROVAL_COUNT = 50
# Below this many decisions an advertiser's approval rate and review time are not shown.
MIN_RATED_DECISION_COUNT = 10
# An earner's totals of open tasks read at most this many campaigns.
MAX_TOTALLED_CAMPAIGN_COUNT = 500


class CampaignSettings(BaseSettings):
    # A disabled platform accepts no new campaign and no new slot. Slots already held continue.
    enabled_platforms: frozenset[Platform] = frozenset(Platform)


campaign_settings = CampaignSettings()


class PlatformReference(ApiModel):
    platform: Platform
    actions: list[TaskAction]


class CampaignsReference(ApiModel):
    platforms: list[PlatformReference]
    fee_percent: int = FEE_PERCENT
    min_reward_kobo: int = MIN_REWARD_KOBO
    max_reward_kobo: int = MAX_REWARD_KOBO
    min_quantity: int = MIN_QUANTITY
    max_quantity: int = MAX_QUANTITY
    max_target_text_length: int = MAX_TARGET_TEXT_LENGTH
    max_target_name_length: int = MAX_TARGET_NAME_LENGTH
    max_instructions_length: int = MAX_INSTRUCTIONS_LENGTH
    reservation_minutes: int = RESERVATION_DURATION // timedelta(minutes=1)
    max_reservation_count: int = MAX_RESERVATION_COUNT
    auto_approval_hours: int = AUTO_APPROVAL_DELAY // timedelta(hours=1)
    rejection_hold_hours: int = REJECTION_HOLD_DURATION // timedelta(hours=1)
    max_proof_image_count: int = MAX_PROOF_IMAGE_COUNT
    max_handle_length: int = MAX_HANDLE_LENGTH
    max_note_length: int = MAX_NOTE_LENGTH
    max_batch_approval_count: int = MAX_BATCH_APPROVAL_COUNT


def build_campaigns_reference(settings: Settings) -> CampaignsReference:
    return CampaignsReference(
        platforms=[
            PlatformReference(platform=platform, actions=actions)
            for platform, actions in PLATFORM_ACTIONS.items()
            if platform in campaign_settings.enabled_platforms
        ]
    )

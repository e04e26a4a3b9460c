"""Names of tasks and campaigns in statements and notifications. They outlive an account, so they name no target."""

from ojaiki.campaigns.models import Campaign
from ojaiki.campaigns.task_schemas import TaskTerms
from ojaiki.reference_data.campaigns import Platform, TaskAction

PLATFORM_NAMES = {
    Platform.INSTAGRAM: "Instagram",
    Platform.TIKTOK: "TikTok",
    Platform.YOUTUBE: "YouTube",
    Platform.FACEBOOK: "Facebook",
    Platform.X: "X",
    Platform.WHATSAPP: "WhatsApp",
    Platform.TELEGRAM: "Telegram",
}
# The verb of an action, and the plural noun of its result.
ACTION_TERMS = {
    TaskAction.FOLLOW: ("Follow", "followers"),
    TaskAction.SUBSCRIBE: ("Subscribe", "subscribers"),
    TaskAction.LIKE: ("Like", "likes"),
    TaskAction.COMMENT: ("Comment", "comments"),
    TaskAction.SHARE: ("Share", "shares"),
    TaskAction.REVIEW: ("Review", "reviews"),
}
PLATFORM_ACTION_TERMS = {
    (Platform.X, TaskAction.SHARE): ("Repost", "reposts"),
    (Platform.WHATSAPP, TaskAction.SUBSCRIBE): ("Join", "members"),
    (Platform.WHATSAPP, TaskAction.LIKE): ("React", "reactions"),
    (Platform.TELEGRAM, TaskAction.SUBSCRIBE): ("Join", "members"),
    (Platform.TELEGRAM, TaskAction.LIKE): ("React", "reactions"),
}


def get_action_terms(campaign: Campaign | TaskTerms) -> tuple[str, str]:
    return PLATFORM_ACTION_TERMS.get((campaign.platform, campaign.action), ACTION_TERMS[campaign.action])


def format_task_title(campaign: Campaign | TaskTerms) -> str:
    """Return the earner's name for the campaign, such as "Follow on Instagram"."""
    return f"{get_action_terms(campaign)[0]} on {PLATFORM_NAMES[campaign.platform]}"


def format_campaign_title(campaign: Campaign) -> str:
    """Return the advertiser's name for the campaign, such as "200 Instagram followers"."""
    return f"{campaign.quantity:,} {PLATFORM_NAMES[campaign.platform]} {get_action_terms(campaign)[1]}"

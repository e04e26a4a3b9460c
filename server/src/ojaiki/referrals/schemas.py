from datetime import datetime
from uuid import UUID

from ojaiki.core.schemas import ApiModel
from ojaiki.referrals.models import ReferralState


class ReferralItem(ApiModel):
    id: UUID
    invitee_name: str
    state: ReferralState
    bonus_kobo: int
    created_at: datetime


class ReferralSummary(ApiModel):
    referral_code: str
    invite_url: str
    bonus_kobo: int
    invitee_count: int
    earned_kobo: int

from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class CampaignsReference(ApiModel):
    pass


def build_campaigns_reference(settings: Settings) -> CampaignsReference:
    return CampaignsReference()

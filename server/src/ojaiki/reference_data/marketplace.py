from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class MarketplaceReference(ApiModel):
    pass


def build_marketplace_reference(settings: Settings) -> MarketplaceReference:
    return MarketplaceReference()

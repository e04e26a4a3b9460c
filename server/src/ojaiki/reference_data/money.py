from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class MoneyReference(ApiModel):
    pass


def build_money_reference(settings: Settings) -> MoneyReference:
    return MoneyReference()

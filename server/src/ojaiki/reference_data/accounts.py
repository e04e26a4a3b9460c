from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class AccountsReference(ApiModel):
    pass


def build_accounts_reference(settings: Settings) -> AccountsReference:
    return AccountsReference()

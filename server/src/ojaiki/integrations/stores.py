from ojaiki.core.settings import Settings


class StoreVerifiers:
    pass


def build_stores(settings: Settings) -> StoreVerifiers:
    return StoreVerifiers()

from ojaiki.core.settings import Settings


class PaystackClient:
    pass


def build_paystack(settings: Settings) -> PaystackClient:
    return PaystackClient()

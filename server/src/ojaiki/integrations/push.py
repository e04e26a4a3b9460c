from ojaiki.core.settings import Settings


class PushSender:
    pass


def build_push_sender(settings: Settings) -> PushSender:
    return PushSender()

from ojaiki.core.settings import Settings


class Mailer:
    pass


def build_mailer(settings: Settings) -> Mailer:
    return Mailer()

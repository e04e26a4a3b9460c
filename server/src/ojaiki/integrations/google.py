from ojaiki.core.settings import Settings


class GoogleTokenVerifier:
    pass


def build_google(settings: Settings) -> GoogleTokenVerifier:
    return GoogleTokenVerifier()

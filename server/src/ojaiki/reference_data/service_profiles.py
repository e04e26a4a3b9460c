from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class ServiceProfilesReference(ApiModel):
    pass


def build_service_profiles_reference(settings: Settings) -> ServiceProfilesReference:
    return ServiceProfilesReference()

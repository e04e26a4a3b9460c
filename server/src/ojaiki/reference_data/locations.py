from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class LocationsReference(ApiModel):
    pass


def build_locations_reference(settings: Settings) -> LocationsReference:
    return LocationsReference()

from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class UploadsReference(ApiModel):
    pass


def build_uploads_reference(settings: Settings) -> UploadsReference:
    return UploadsReference()

from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings

MAX_IMAGE_BYTES = 2**20
MAX_IMAGE_PIXELS = 16_000_000
MAX_DOCUMENT_BYTES = 5 * 2**20


class UploadsReference(ApiModel):
    max_image_bytes: int = MAX_IMAGE_BYTES
    max_document_bytes: int = MAX_DOCUMENT_BYTES


def build_uploads_reference(settings: Settings) -> UploadsReference:
    return UploadsReference()

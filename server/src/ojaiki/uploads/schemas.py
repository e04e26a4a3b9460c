from uuid import UUID

from ojaiki.core.schemas import ApiModel


class UploadSummary(ApiModel):
    id: UUID
    file_name: str
    content_type: str
    size_bytes: int


class Photo(ApiModel):
    id: UUID
    url: str
    thumbnail_url: str

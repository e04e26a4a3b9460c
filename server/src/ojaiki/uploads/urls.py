"""File URLs. Building one needs no query and no call to the file storage."""

import hmac
from datetime import timedelta
from uuid import UUID

from ojaiki.core.clock import get_current_time
from ojaiki.core.errors import NotFoundError
from ojaiki.core.hashing import compute_keyed_hash
from ojaiki.core.settings import Settings
from ojaiki.uploads.schemas import Photo

SIGNED_URL_LIFETIME = timedelta(minutes=10)


def build_image_url(settings: Settings, upload_id: UUID) -> str:
    return f"{settings.public_url}/api/v1/images/{upload_id}.jpg"


def build_thumbnail_url(settings: Settings, upload_id: UUID) -> str:
    return f"{settings.public_url}/api/v1/thumbnails/{upload_id}.webp"


def build_public_photo(settings: Settings, upload_id: UUID) -> Photo:
    return Photo(
        id=upload_id, url=build_image_url(settings, upload_id), thumbnail_url=build_thumbnail_url(settings, upload_id)
    )


def compute_signature(settings: Settings, upload_id: UUID, expires: int) -> str:
    return compute_keyed_hash(settings, "file_url", f"{upload_id}:{expires}")


def build_signed_url(settings: Settings, upload_id: UUID) -> str:
    """Return a URL that anyone can read until it expires. The caller checks that its user may read the file."""
    expires = int((get_current_time() + SIGNED_URL_LIFETIME).timestamp())
    signature = compute_signature(settings, upload_id, expires)
    return f"{settings.public_url}/api/v1/files/{upload_id}?expires={expires}&signature={signature}"


def build_signed_photo(settings: Settings, upload_id: UUID) -> Photo:
    url = build_signed_url(settings, upload_id)
    return Photo(id=upload_id, url=url, thumbnail_url=f"{url}&thumbnail=true")


def build_listing_photo(settings: Settings, upload_id: UUID, *, is_hidden: bool) -> Photo:
    """Sign the URLs of a hidden listing, which only its owner reads, because its photos may be withheld."""
    return build_signed_photo(settings, upload_id) if is_hidden else build_public_photo(settings, upload_id)


def build_listing_thumbnail_url(settings: Settings, upload_id: UUID, *, is_hidden: bool) -> str:
    if is_hidden:
        return build_signed_photo(settings, upload_id).thumbnail_url
    return build_thumbnail_url(settings, upload_id)


def verify_signed_url(settings: Settings, *, upload_id: UUID, expires: int, signature: str) -> None:
    is_authentic = hmac.compare_digest(signature.encode(), compute_signature(settings, upload_id, expires).encode())
    if not is_authentic or expires < get_current_time().timestamp():
        raise NotFoundError("file", upload_id)

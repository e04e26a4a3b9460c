import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from hashlib import sha256
from uuid import UUID, uuid4

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.text import clean_text
from ojaiki.integrations.context import AppContext
from ojaiki.reference_data.uploads import MAX_DOCUMENT_BYTES, MAX_IMAGE_BYTES
from ojaiki.uploads.documents import DOCX_CONTENT_TYPE, PDF_CONTENT_TYPE, detect_document_type
from ojaiki.uploads.errors import InvalidFileError
from ojaiki.uploads.images import reencode_image
from ojaiki.uploads.models import Upload, UploadPurpose

UNATTACHED_LIFETIME = timedelta(days=7)
MAX_FILE_STEM_LENGTH = 100
JPEG_CONTENT_TYPE = "image/jpeg"
THUMBNAIL_CONTENT_TYPE = "image/webp"
FILE_EXTENSIONS = {JPEG_CONTENT_TYPE: "jpg", PDF_CONTENT_TYPE: "pdf", DOCX_CONTENT_TYPE: "docx"}
# A decoded image takes tens of megabytes and a process has one core, so images are encoded in turn.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="encode_image")


def build_storage_key(upload_id: UUID, *, is_public: bool, is_thumbnail: bool = False) -> str:
    return f"{'public' if is_public else 'private'}/{upload_id}{'-thumbnail' if is_thumbnail else ''}"


def build_file_name(original_name: str, content_type: str) -> str:
    """Return `original_name` without directories, and with the extension of `content_type`."""
    base_name = re.split(r"[/\\]", " ".join(clean_text(original_name).split()))[-1]
    stem = re.sub(r"\.[A-Za-z]{2,4}$", "", base_name)[:MAX_FILE_STEM_LENGTH]
    return f"{stem or 'file'}.{FILE_EXTENSIONS[content_type]}"


async def create_upload(
    db_session: DatabaseSession,
    context: AppContext,
    *,
    owner_id: UUID,
    purpose: UploadPurpose,
    content: bytes,
    file_name: str = "",
) -> Upload:
    """Validate and store a file. Commits `db_session`, so that no connection is held while encoding or storing."""
    max_bytes = MAX_IMAGE_BYTES if purpose.is_image else MAX_DOCUMENT_BYTES
    if len(content) > max_bytes:
        raise InvalidFileError("file_too_large", f"size_bytes={len(content)} exceeds max_bytes={max_bytes}")
    await db_session.commit()

    upload_id = uuid4()
    file_key = build_storage_key(upload_id, is_public=purpose.is_public)
    if purpose.is_image:
        image = await asyncio.get_running_loop().run_in_executor(IMAGE_EXECUTOR, reencode_image, content)
        content_type = JPEG_CONTENT_TYPE
        thumbnail_key = build_storage_key(upload_id, is_public=purpose.is_public, is_thumbnail=True)
        content_by_key = {file_key: image.jpeg, thumbnail_key: image.webp_thumbnail}
    else:
        content_type = await asyncio.to_thread(detect_document_type, content)
        content_by_key = {file_key: content}

    upload = Upload(
        id=upload_id,
        owner_id=owner_id,
        purpose=purpose,
        file_name=build_file_name(file_name, content_type),
        content_type=content_type,
        size_bytes=len(content_by_key[file_key]),
        sha256=sha256(content).hexdigest(),
        expires_at=get_current_time() + UNATTACHED_LIFETIME,
    )
    # The row is committed first, so that the clean-up task finds the files of an interrupted upload.
    db_session.add(upload)
    await db_session.commit()
    for key, stored_content in content_by_key.items():
        await context.integrations.file_storage.write_file(key, stored_content)
    return upload

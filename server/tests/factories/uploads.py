from io import BytesIO
from secrets import token_hex
from uuid import uuid4

from PIL import Image

from ojaiki.core.clock import get_current_time
from ojaiki.uploads import service
from ojaiki.uploads.models import Upload, UploadPurpose


def build_image_bytes(size=(64, 48), *, color="green", image_format="JPEG", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_pdf_bytes(size_bytes=1024):
    return b"%PDF-1.7\n".ljust(size_bytes, b" ")


async def create_upload(db_session, owner, purpose=UploadPurpose.PRODUCT_PHOTO, **columns):
    """Create an unattached upload row that has no stored file. Pass `is_attached=True` for one reference."""
    is_attached = columns.pop("is_attached", False)
    is_image = UploadPurpose(purpose).is_image
    defaults = {
        "id": uuid4(),
        "file_name": "photo.jpg" if is_image else "cv.pdf",
        "content_type": "image/jpeg" if is_image else "application/pdf",
        "size_bytes": 1024,
        "sha256": token_hex(32),
        "reference_count": int(is_attached),
        "expires_at": None if is_attached else get_current_time() + service.UNATTACHED_LIFETIME,
    }
    upload = Upload(owner_id=owner.id, purpose=UploadPurpose(purpose), **defaults | columns)
    db_session.add(upload)
    await db_session.commit()
    return upload


async def store_upload(db_session, context, owner, purpose=UploadPurpose.PRODUCT_PHOTO, content=None):
    """Create an unattached upload with its files, for a test that reads them."""
    purpose = UploadPurpose(purpose)
    content = content or (build_image_bytes() if purpose.is_image else build_pdf_bytes())
    return await service.create_upload(db_session, context, owner_id=owner.id, purpose=purpose, content=content)

from datetime import timedelta
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response, UploadFile
from sqlalchemy import bindparam, select

from ojaiki.core.context import DbSession
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.integrations.context import AppContext, Context
from ojaiki.uploads import service
from ojaiki.uploads.models import Upload, UploadPurpose
from ojaiki.uploads.schemas import UploadSummary
from ojaiki.uploads.service import JPEG_CONTENT_TYPE, THUMBNAIL_CONTENT_TYPE, build_storage_key
from ojaiki.uploads.urls import SIGNED_URL_LIFETIME, verify_signed_url
from ojaiki.users.dependencies import ActiveUserId

UPLOAD_LIMIT = RateLimit("upload", max_count=300, window=timedelta(hours=1))
# s-maxage limits how long a CDN serves a photo after it is withheld or deleted.
PUBLIC_HEADERS = {"Cache-Control": "public, max-age=31536000, s-maxage=86400, immutable"}
PRIVATE_CACHE_CONTROL = f"private, max-age={SIGNED_URL_LIFETIME.seconds}"
IS_WITHHELD_STATEMENT = select(Upload.is_withheld).where(Upload.id == bindparam("upload_id"))

router = APIRouter(tags=["uploads"])


async def build_file_response(context: AppContext, key: str, content_type: str, headers: dict[str, str]) -> Response:
    content = await context.integrations.file_storage.read_file(key)
    if content is None:
        raise NotFoundError("file", key)
    return Response(content, media_type=content_type, headers=headers)


async def reject_withheld_upload(db_session: DatabaseSession, upload_id: UUID) -> None:
    if await db_session.scalar(IS_WITHHELD_STATEMENT, {"upload_id": upload_id}):
        raise NotFoundError("file", upload_id)
    # Releases the connection before the file is read.
    await db_session.commit()


@router.post("/uploads", status_code=201)
async def create_upload(
    purpose: Annotated[UploadPurpose, Form()],
    file: UploadFile,
    user_id: ActiveUserId,
    db_session: DbSession,
    context: Context,
) -> UploadSummary:
    await enforce_rate_limit(context, UPLOAD_LIMIT, subject=user_id)
    upload = await service.create_upload(
        db_session, context, owner_id=user_id, purpose=purpose, content=await file.read(), file_name=file.filename or ""
    )
    return UploadSummary.model_validate(upload)


@router.get("/images/{upload_id}.jpg", response_class=Response)
async def get_public_image(upload_id: UUID, db_session: DbSession, context: Context) -> Response:
    await reject_withheld_upload(db_session, upload_id)
    key = build_storage_key(upload_id, is_public=True)
    return await build_file_response(context, key, JPEG_CONTENT_TYPE, PUBLIC_HEADERS)


@router.get("/thumbnails/{upload_id}.webp", response_class=Response)
async def get_public_thumbnail(upload_id: UUID, db_session: DbSession, context: Context) -> Response:
    await reject_withheld_upload(db_session, upload_id)
    key = build_storage_key(upload_id, is_public=True, is_thumbnail=True)
    return await build_file_response(context, key, THUMBNAIL_CONTENT_TYPE, PUBLIC_HEADERS)


@router.get("/files/{upload_id}", response_class=Response)
async def get_signed_file(
    upload_id: UUID,
    expires: Annotated[int, Query(ge=0, lt=2**63)],
    signature: Annotated[str, Query(max_length=64)],
    db_session: DbSession,
    context: Context,
    thumbnail: bool = False,
) -> Response:
    verify_signed_url(context.settings, upload_id=upload_id, expires=expires, signature=signature)
    upload = await db_session.get(Upload, upload_id)
    if upload is None:
        raise NotFoundError("file", upload_id)
    await db_session.commit()
    headers = {
        # An identity document must not stay in the disk cache of a reviewer's browser.
        "Cache-Control": "no-store" if upload.purpose == UploadPurpose.VERIFICATION else PRIVATE_CACHE_CONTROL,
        "Content-Disposition": f"inline; filename*=UTF-8''{quote(upload.file_name)}",
    }
    key = build_storage_key(upload_id, is_public=upload.purpose.is_public, is_thumbnail=thumbnail)
    return await build_file_response(
        context, key, THUMBNAIL_CONTENT_TYPE if thumbnail else upload.content_type, headers
    )

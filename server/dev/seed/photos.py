"""Uploads the sample photographs that the @vendure/create package ships."""

import asyncio
from uuid import UUID

from dev.settings import REPOSITORY_DIRECTORY
from ojaiki.integrations.context import AppContext
from ojaiki.uploads.models import UploadPurpose
from ojaiki.uploads.service import create_upload

PHOTO_DIRECTORY = REPOSITORY_DIRECTORY / "node_modules" / "@vendure" / "create" / "assets" / "images"


async def upload_photos(
    context: AppContext, *, owner_id: UUID, purpose: UploadPurpose, photo_names: list[str]
) -> list[UUID]:
    upload_ids = []
    async with context.open_session() as db_session:
        for photo_name in photo_names:
            content = await asyncio.to_thread((PHOTO_DIRECTORY / f"{photo_name}-unsplash.jpg").read_bytes)
            upload = await create_upload(db_session, context, owner_id=owner_id, purpose=purpose, content=content)
            upload_ids.append(upload.id)
    return upload_ids

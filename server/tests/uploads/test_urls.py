from datetime import timedelta

import pytest
import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.uploads.urls import build_public_photo, build_signed_photo, build_signed_url
from tests.factories.uploads import build_pdf_bytes, store_upload
from tests.factories.users import create_user


@pytest.fixture
async def proof(db_session, context):
    return await store_upload(db_session, context, await create_user(db_session), "proof")


async def test_public_photo_is_cached_as_immutable(client, db_session, context):
    upload = await store_upload(db_session, context, await create_user(db_session))

    response = await client.get(build_public_photo(context.settings, upload.id).url)

    assert "immutable" in response.headers["Cache-Control"]


async def test_shared_cache_keeps_public_photo_for_one_day(client, db_session, context):
    upload = await store_upload(db_session, context, await create_user(db_session))

    response = await client.get(build_public_photo(context.settings, upload.id).url)

    assert "s-maxage=86400" in response.headers["Cache-Control"]


async def test_identity_document_is_not_cached(client, db_session, context):
    upload = await store_upload(db_session, context, await create_user(db_session), "verification")

    response = await client.get(build_signed_url(context.settings, upload.id))

    assert response.headers["Cache-Control"] == "no-store"


async def test_private_image_has_no_public_url(client, settings, proof):
    photo = build_public_photo(settings, proof.id)

    assert [(await client.get(url)).status_code for url in (photo.url, photo.thumbnail_url)] == [404, 404]


async def test_signed_photo_serves_image_and_thumbnail(client, settings, proof):
    photo = build_signed_photo(settings, proof.id)

    content_types = [(await client.get(url)).headers["Content-Type"] for url in (photo.url, photo.thumbnail_url)]

    assert content_types == ["image/jpeg", "image/webp"]


async def test_signed_url_serves_document_unchanged(client, db_session, context):
    cv = await store_upload(db_session, context, await create_user(db_session), "cv", build_pdf_bytes())

    response = await client.get(build_signed_url(context.settings, cv.id))

    assert response.content == build_pdf_bytes()


async def test_signed_url_expires_after_10_minutes(client, settings, proof):
    url = build_signed_url(settings, proof.id)

    with time_machine.travel(get_current_time() + timedelta(minutes=10, seconds=1)):
        response = await client.get(url)

    assert response.status_code == 404


async def test_signature_does_not_open_another_file(client, db_session, context, proof):
    other_proof = await store_upload(db_session, context, await create_user(db_session), "proof")

    response = await client.get(
        build_signed_url(context.settings, proof.id).replace(str(proof.id), str(other_proof.id))
    )

    assert response.status_code == 404


async def test_signature_does_not_cover_another_expiry(client, settings, proof):
    response = await client.get(build_signed_url(settings, proof.id).replace("expires=", "expires=9"))

    assert response.status_code == 404

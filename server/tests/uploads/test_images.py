import random
from hashlib import sha256
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageFilter, ImageOps

from ojaiki.reference_data.uploads import MAX_IMAGE_BYTES
from ojaiki.uploads.images import MAX_THUMBNAIL_BYTES, decode_image, encode_image, reencode_image
from tests.factories.uploads import build_image_bytes, build_pdf_bytes, store_upload
from tests.factories.users import create_user, sign_in


@pytest.fixture
async def post_photo(client, db_session):
    headers = await sign_in(db_session, await create_user(db_session))
    return lambda content: client.post(
        "/uploads", data={"purpose": "product_photo"}, files={"file": ("photo.jpg", content)}, headers=headers
    )


async def fetch_image(client, path):
    return Image.open(BytesIO((await client.get(path)).content))


def build_detailed_image(size):
    noise = Image.frombytes("RGB", size, random.Random(1).randbytes(size[0] * size[1] * 3))
    return noise.filter(ImageFilter.GaussianBlur(1))


@pytest.mark.parametrize("path", ["/images/{}.jpg", "/thumbnails/{}.webp"])
async def test_stored_image_has_no_gps_data_or_other_metadata(client, post_photo, path):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (6.0, 27.0, 11.0)
    content = build_image_bytes(exif=exif, comment="12 Example Street", xmp=b"<x:xmpmeta/>")
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    response = await post_photo(content)

    image = await fetch_image(client, path.format(response.json()["id"]))
    assert image.info.keys().isdisjoint({"exif", "comment", "xmp"})


async def test_image_rotated_by_exif_is_stored_upright(client, post_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = await post_photo(build_image_bytes((64, 48), exif=exif))

    assert (await fetch_image(client, f"/images/{response.json()['id']}.jpg")).size == (48, 64)


async def test_rotated_image_with_a_mistyped_exif_field_is_stored_upright(client, post_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Example"
    # Gives the text of Make the tag of XResolution, whose value must be a number.
    exif_bytes = exif.tobytes().replace(ExifTags.Base.Make.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2))

    response = await post_photo(build_image_bytes((64, 48), exif=exif_bytes))

    assert (await fetch_image(client, f"/images/{response.json()['id']}.jpg")).size == (48, 64)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_each_exif_orientation_is_applied(orientation):
    exif, buffer = Image.Exif(), BytesIO()
    exif[ExifTags.Base.Orientation] = orientation
    build_detailed_image((6, 4)).save(buffer, "PNG", exif=exif)

    image = decode_image(buffer.getvalue())

    assert image.tobytes() == ImageOps.exif_transpose(Image.open(buffer)).convert("RGB").tobytes()


def test_transparent_pixels_become_white():
    image = reencode_image(encode_image(Image.new("RGBA", (8, 8)), "PNG", 100))

    assert Image.open(BytesIO(image.jpeg)).getpixel((4, 4)) == (255, 255, 255)


def test_long_screenshot_keeps_its_resolution():
    image = reencode_image(build_image_bytes((720, 9000), image_format="PNG"))

    assert Image.open(BytesIO(image.jpeg)).size == (720, 9000)


def test_thumbnail_of_detailed_image_fits_byte_limit():
    image = reencode_image(encode_image(build_detailed_image((400, 400)), "JPEG", 90))

    assert len(image.webp_thumbnail) <= MAX_THUMBNAIL_BYTES


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(
            encode_image(build_detailed_image((200, 200)), "JPEG", 90)[:3000], "corrupt_image", id="truncated"
        ),
        pytest.param(build_pdf_bytes(), "unsupported_image_type", id="renamed_pdf"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", "unsupported_image_type", id="svg"),
        pytest.param(b"", "unsupported_image_type", id="empty"),
        pytest.param(encode_image(Image.new("1", (5000, 5000)), "PNG", 100), "too_many_pixels", id="pixel_count"),
        pytest.param(encode_image(Image.new("1", (1, 70_000)), "PNG", 100), "too_many_pixels", id="side_length"),
        pytest.param(build_image_bytes().ljust(MAX_IMAGE_BYTES + 1), "file_too_large", id="byte_count"),
    ],
)
async def test_invalid_image_is_refused_and_not_stored(post_photo, list_stored_files, content, expected_code):
    response = await post_photo(content)

    assert response.json()["fieldErrors"] == {"file": expected_code}
    assert list_stored_files() == []


async def test_hash_is_of_received_bytes(db_session, context):
    content = build_image_bytes(image_format="PNG")

    upload = await store_upload(db_session, context, await create_user(db_session), "proof", content)

    assert upload.sha256 == sha256(content).hexdigest()

from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from ojaiki.reference_data.uploads import MAX_IMAGE_PIXELS
from ojaiki.uploads.errors import InvalidFileError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
# The JPEG encoder refuses a side of more than 65,500 pixels.
MAX_SIDE_PIXELS = 30_000
JPEG_QUALITY = 80
THUMBNAIL_SIZE = (360, 360)
# Twenty thumbnails, one page of a feed, total at most 270,000 bytes.
MAX_THUMBNAIL_BYTES = 13_500
THUMBNAIL_QUALITIES = (75, 60, 45, 30, 15, 5)
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class EncodedImage:
    jpeg: bytes
    webp_thumbnail: bytes


def remove_transparency(image: Image.Image) -> Image.Image:
    """Return RGB pixels, white where `image` is transparent. A copy takes 4 bytes a pixel, so a photo needs none."""
    if image.mode == "RGB" and not image.has_transparency_data:
        return image
    layer = image if image.mode == "RGBA" else image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(layer, mask=layer)
    return background


def decode_image(content: bytes) -> Image.Image:
    """Return the upright RGB pixels of `content`. The dimensions are checked from the header, before decoding."""
    too_many_pixels = InvalidFileError("too_many_pixels", f"the image exceeds MAX_IMAGE_PIXELS={MAX_IMAGE_PIXELS}")
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS or max(image.size) > MAX_SIDE_PIXELS:
            raise too_many_pixels
        image.load()
        pixels = remove_transparency(image)
        # `ImageOps.exif_transpose` also rewrites the other EXIF fields, and raises on a malformed one.
        transposition = TRANSPOSITION_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
        return pixels if transposition is None else pixels.transpose(transposition)
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except UnidentifiedImageError as error:
        raise InvalidFileError("unsupported_image_type", f"the content is none of {ACCEPTED_FORMATS}") from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise InvalidFileError("corrupt_image", "the image is truncated or malformed") from error


def encode_image(image: Image.Image, image_format: str, quality: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=quality)
    return buffer.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = ImageOps.fit(image, THUMBNAIL_SIZE)
    for quality in THUMBNAIL_QUALITIES:
        content = encode_image(thumbnail, "WEBP", quality)
        if len(content) <= MAX_THUMBNAIL_BYTES:
            break
    return content


def reencode_image(content: bytes) -> EncodedImage:
    image = decode_image(content)
    # The encoders would copy metadata from here.
    image.info.clear()
    return EncodedImage(encode_image(image, "JPEG", JPEG_QUALITY), encode_thumbnail(image))

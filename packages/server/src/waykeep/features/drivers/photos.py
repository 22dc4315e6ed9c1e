"""Validation, re-encoding and replacement of driver photos."""

from io import BytesIO
from typing import IO
from uuid import uuid4

from gevent.threadpool import ThreadPoolExecutor
from gevent.util import wrap_errors
from PIL import ExifTags, Image, ImageOps

from waykeep.core.database import db
from waykeep.core.errors import InvalidInputError
from waykeep.features.accounts.models import User
from waykeep.features.drivers.service import discard_photo, lock_own_profile
from waykeep.gateways import photo_storage

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 65_000_000
# Bounds memory use. A JPEG is decoded at a reduced scale, so only other formats reach it.
MAX_DECODED_PIXEL_COUNT = 25_000_000
OUTPUT_SIZE = (800, 800)
JPEG_QUALITY = 85


def replace_photo(user: User, upload: IO[bytes]) -> None:
    jpeg_data = encode_photo_in_thread(upload)
    driver = lock_own_profile(user)
    discard_photo(driver)
    # A new id gives a new URL, so clients can cache each photo indefinitely.
    photo_id = driver.photo_id = uuid4()
    try:
        photo_storage.save_photo(photo_id, jpeg_data)
        db.session.flush()
    except Exception:
        photo_storage.delete_photo(photo_id)
        raise
    db.session.commit()


def remove_photo(user: User) -> None:
    discard_photo(lock_own_profile(user))
    db.session.commit()


def encode_photo_in_thread(upload: IO[bytes]) -> bytes:
    """Use a native thread, so that the event loop keeps serving panic requests meanwhile."""
    with ThreadPoolExecutor(max_workers=1) as executor:
        # The error is passed as a value, because gevent logs each exception that ends a task.
        result = executor.submit(wrap_errors((InvalidInputError,), encode_photo), upload).result()
    if isinstance(result, InvalidInputError):
        raise result
    return bytes(result)


def encode_photo(upload: IO[bytes]) -> bytes:
    """Return an upright JPEG that fits `OUTPUT_SIZE` and has none of the upload's metadata."""
    try:
        image = decode_photo(upload)
    except Image.DecompressionBombError as error:
        raise InvalidInputError("photo_too_many_pixels", str(error), field="photo") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "photo_invalid", "photo is not a complete JPEG, PNG or WebP image", field="photo"
        ) from error
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def decode_photo(upload: IO[bytes]) -> Image.Image:
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        validate_pixel_count(image, MAX_PIXEL_COUNT)
        image.draft("RGB", OUTPUT_SIZE)
        validate_pixel_count(image, MAX_DECODED_PIXEL_COUNT)
        pixels = image.convert("RGBA")
        orientation = read_orientation(image)
    pixels.thumbnail(OUTPUT_SIZE)
    # A new image has no metadata, and gives transparent pixels a background.
    result = Image.new("RGB", pixels.size, "white")
    result.paste(pixels, mask=pixels)
    # exif_transpose rewrites every EXIF tag and fails on a malformed one, so it gets only this.
    result.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(result)


def read_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except IndexError:
        # Pillow raises this for a tag that has no values.
        return None


def validate_pixel_count(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count:
        raise Image.DecompressionBombError(
            f"size={image.width}x{image.height} exceeds max_pixel_count={max_pixel_count}"
        )

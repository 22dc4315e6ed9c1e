"""Validation, re-encoding and replacement of driver photos."""

from io import BytesIO
from typing import IO
from uuid import uuid4

from gevent.threadpool import ThreadPoolExecutor
from PIL import Image, ImageOps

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
    # A native thread keeps the event loop, and with it panic requests, running meanwhile.
    with ThreadPoolExecutor(max_workers=1) as executor:
        jpeg_data = executor.submit(encode_photo, upload).result()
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
    # A new image has no metadata, and gives transparent pixels a background.
    result = Image.new("RGB", image.size, "white")
    result.paste(image, mask=image)
    output = BytesIO()
    result.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def decode_photo(upload: IO[bytes]) -> Image.Image:
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        validate_pixel_count(image, MAX_PIXEL_COUNT)
        image.draft("RGB", OUTPUT_SIZE)
        validate_pixel_count(image, MAX_DECODED_PIXEL_COUNT)
        ImageOps.exif_transpose(image, in_place=True)
        result = image.convert("RGBA")
    result.thumbnail(OUTPUT_SIZE)
    return result


def validate_pixel_count(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count:
        raise Image.DecompressionBombError(
            f"size={image.width}x{image.height} exceeds max_pixel_count={max_pixel_count}"
        )

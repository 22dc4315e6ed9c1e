"""Driver photos, as JPEG files under `data_directory`."""

from pathlib import Path
from uuid import UUID

from waykeep.core.config import get_settings


def get_photo_path(photo_id: UUID) -> Path:
    return get_settings().data_directory.absolute() / "driver-photos" / f"{photo_id}.jpg"


def save_photo(photo_id: UUID, jpeg_data: bytes) -> None:
    path = get_photo_path(photo_id)
    path.parent.mkdir(exist_ok=True)
    path.write_bytes(jpeg_data)


def delete_photo(photo_id: UUID) -> None:
    get_photo_path(photo_id).unlink(missing_ok=True)

from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories.photos import encode_image, upload_photo
from waykeep.features.drivers.photos import MAX_UPLOAD_BYTES

ROTATE_CLOCKWISE_ORIENTATION = 6


def upload_and_download(client, data):
    return client.get(upload_photo(client, data).json["photoUrl"]).data


def list_photo_files(settings):
    return list(settings.data_directory.rglob("*.jpg"))


def test_twelve_megapixel_photo_is_scaled_down(driver_client):
    photo = encode_image(Image.effect_noise((4032, 3024), 20).convert("RGB"), quality=85)

    assert Image.open(BytesIO(upload_and_download(driver_client, photo))).size == (800, 600)


def test_rotated_photo_is_stored_upright(driver_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION
    photo = encode_image(Image.new("RGB", (64, 48)), exif=exif)

    assert Image.open(BytesIO(upload_and_download(driver_client, photo))).size == (48, 64)


@pytest.mark.parametrize(
    ("valid_hex", "malformed_hex"),
    [("010f 0002", "011a 0002"), ("0112 0003 00000001", "0112 0003 00000000")],
    ids=["text as resolution", "orientation without a value"],
)
def test_photo_with_a_malformed_exif_tag_is_accepted(driver_client, valid_hex, malformed_hex):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION
    exif[ExifTags.Base.Make] = "Phone"
    malformed_exif = exif.tobytes().replace(bytes.fromhex(valid_hex), bytes.fromhex(malformed_hex))

    assert upload_photo(driver_client, encode_image(exif=malformed_exif)).status_code == 200


def test_metadata_is_removed(driver_client):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    photo = encode_image(exif=exif, comment="private", xmp=b"private")

    assert b"private" not in upload_and_download(driver_client, photo)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_transparent_pixels_become_white(driver_client, image_format):
    photo = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), image_format)

    result = Image.open(BytesIO(upload_and_download(driver_client, photo)))

    assert result.getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg></svg>", encode_image()[:-40], encode_image(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_file_that_is_not_a_supported_image_is_refused(driver_client, data):
    assert upload_photo(driver_client, data).json["code"] == "photo_invalid"


def test_request_without_a_file_names_the_field(driver_client):
    assert "photo" in driver_client.put("/api/me/driver-profile/photo").json["fields"]


def test_oversize_file_is_refused(driver_client):
    response = upload_photo(driver_client, bytes(MAX_UPLOAD_BYTES + 1))

    assert response.json["code"] == "request_too_large"


@pytest.mark.parametrize("side_pixels", [6000, 14000])
def test_decompression_bomb_is_refused(driver_client, side_pixels):
    photo = encode_image(Image.new("1", (side_pixels, side_pixels)), "PNG")

    assert upload_photo(driver_client, photo).json["code"] == "photo_too_many_pixels"


def test_refused_upload_keeps_the_current_photo(driver_client):
    photo_url = upload_photo(driver_client, encode_image()).json["photoUrl"]

    upload_photo(driver_client, b"not an image")

    assert driver_client.get(photo_url).status_code == 200


def test_upload_without_a_profile_stores_nothing(user_client, settings):
    response = upload_photo(user_client, encode_image())

    assert (response.json["code"], list_photo_files(settings)) == ("no_driver_profile", [])


def test_photo_is_served_without_a_token_and_cached(client, driver_client):
    response = client.get(upload_photo(driver_client, encode_image()).json["photoUrl"])

    assert (response.mimetype, response.cache_control.immutable) == ("image/jpeg", True)


def test_replaced_photo_is_no_longer_served(driver_client):
    first_url = upload_photo(driver_client, encode_image()).json["photoUrl"]

    upload_photo(driver_client, encode_image())

    assert driver_client.get(first_url).status_code == 404


@pytest.mark.parametrize("url", ["/api/me/driver-profile/photo", "/api/me/driver-profile"])
def test_deletion_removes_the_file(driver_client, settings, url):
    assert upload_photo(driver_client, encode_image()).status_code == 200

    driver_client.delete(url)

    assert list_photo_files(settings) == []

from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "teal")).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, data):
    return client.put("/api/me/driver-profile/photo", data={"photo": (BytesIO(data), "photo.jpg")})

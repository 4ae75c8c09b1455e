from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "orange")).save(output, image_format, **options)
    return output.getvalue()


def create_upload(content=None, name="photo.jpg"):
    return SimpleUploadedFile(name, encode_image() if content is None else content)


def upload_photo(client, parent_type, parent, content=None, headers=None, **fields):
    body = {"parentType": parent_type, "parentId": parent.id, "file": create_upload(content), **fields}
    return client.post("/media", body, format="multipart", headers=headers)

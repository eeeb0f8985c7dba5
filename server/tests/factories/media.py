from io import BytesIO

from PIL import Image

from moftah.media.images import IMAGE_CONTENT_TYPE
from moftah.media.models import MediaFile, MediaPurpose
from tests.factories.base import insert_record

PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def encode_image(*, size=(40, 30), mode="RGB", image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, format=image_format, **save_options)
    return output.getvalue()


async def upload_file(client, purpose, content=None):
    file = ("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return await client.post("/media", files={"file": file}, data={"purpose": purpose})


async def create_media_file(session, **overrides):
    """Insert the row only; no file is written."""
    defaults = {"purpose": MediaPurpose.APPLICATION_DOCUMENT, "content_type": IMAGE_CONTENT_TYPE}
    return await insert_record(session, MediaFile(**defaults | overrides))

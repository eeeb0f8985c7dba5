from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories.media import PDF_CONTENT, encode_image, upload_file
from tests.support.api import get_error


async def store_logo(client, content, url_suffix=""):
    """Upload content and return the image that the server then serves."""
    url = (await upload_file(client, "firm_logo", content)).json()["url"]
    return Image.open(BytesIO((await client.get(url + url_suffix)).content))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


async def test_image_loses_its_metadata(client):
    content = encode_image(exif=build_exif(ExifTags.Base.Model, "Phone"))

    assert dict((await store_logo(client, content)).getexif()) == {}


async def test_rotated_photo_is_stored_upright(client):
    content = encode_image(size=(40, 30), exif=build_exif(ExifTags.Base.Orientation, 6))

    assert (await store_logo(client, content)).size == (30, 40)


async def test_logo_keeps_its_transparency(client):
    content = encode_image(mode="RGBA", image_format="PNG")

    assert (await store_logo(client, content)).mode == "RGBA"


async def test_thumbnail_is_scaled_down(client):
    thumbnail = await store_logo(client, encode_image(size=(1440, 720)), "/thumbnail")

    assert thumbnail.size == (720, 360)


@pytest.mark.parametrize(
    ("purpose", "content"),
    [
        pytest.param("firm_logo", b"<svg></svg>", id="svg"),
        pytest.param("firm_logo", b"", id="empty"),
        pytest.param("firm_logo", encode_image()[:300], id="truncated"),
        pytest.param("application_document", PDF_CONTENT, id="pdf-as-image"),
        pytest.param("quote_pdf", encode_image(), id="image-as-pdf"),
    ],
)
async def test_type_is_decided_from_the_bytes(client, purpose, content):
    response = await upload_file(client, purpose, content)

    assert get_error(response) == (422, "unsupported_file_type")


async def test_image_over_50_megapixels_is_refused(client):
    content = encode_image(size=(8_000, 6_300), mode="1", image_format="PNG")

    assert get_error(await upload_file(client, "firm_logo", content)) == (422, "image_too_large")


async def test_missing_file_names_the_field(client):
    response = await client.post("/media", data={"purpose": "firm_logo"})

    assert [error["field"] for error in response.json()["fieldErrors"]] == ["file"]


async def test_signed_out_caller_cannot_upload_a_logo(anonymous_client):
    assert (await upload_file(anonymous_client, "firm_logo")).status_code == 401


async def test_member_cannot_upload_a_project_photo(client):
    assert (await upload_file(client, "project_photo")).status_code == 422

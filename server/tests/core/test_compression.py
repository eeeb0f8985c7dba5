import pytest

from tests.factories.inventory import create_units
from tests.factories.media import PDF_CONTENT, encode_image, upload_file


async def test_json_is_compressed(client, session):
    await create_units(session, unit_count=3)

    response = await client.get("/units")

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("purpose", "content"),
    [("firm_logo", encode_image(size=(1_000, 1_000))), ("quote_pdf", PDF_CONTENT * 100)],
    ids=["image", "pdf"],
)
async def test_media_is_not_compressed_again(client, purpose, content):
    upload = await upload_file(client, purpose, content)

    response = await client.get(upload.json()["url"])

    assert "Content-Encoding" not in response.headers

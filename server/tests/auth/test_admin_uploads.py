from uuid import uuid4

import pytest


@pytest.mark.parametrize("path", ["/admin/sheet-sources/{id}/file", "/admin/projects/{id}/photos"])
async def test_signed_out_upload_is_rejected_before_its_body_is_read(anonymous_client, path):
    read_chunks = []

    async def generate_chunks():
        read_chunks.append(b"--boundary--")
        yield read_chunks[-1]

    response = await anonymous_client.post(
        path.format(id=uuid4()),
        content=generate_chunks(),
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
    )

    assert (response.status_code, read_chunks) == (401, [])

"""A caller who may not upload is refused before the request body is read."""

from uuid import UUID

import pytest

parametrize_admin_paths = pytest.mark.parametrize(
    "path", [f"/admin/sheet-sources/{UUID(int=1)}/file", f"/admin/projects/{UUID(int=1)}/photos"]
)


async def start_upload(client, path):
    """Return the response's status code, and the chunks of the body that the server read."""
    read_chunks = []

    async def generate_chunks():
        read_chunks.append(b"--boundary--")
        yield read_chunks[-1]

    response = await client.post(
        path,
        content=generate_chunks(),
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
    )
    return response.status_code, read_chunks


@parametrize_admin_paths
async def test_signed_out_caller_is_refused(anonymous_client, path):
    assert await start_upload(anonymous_client, path) == (401, [])


@parametrize_admin_paths
async def test_deactivated_admin_is_refused(admin_client, admin, session, path):
    admin.is_active = False
    await session.flush()

    assert await start_upload(admin_client, path) == (403, [])


async def test_member_with_a_revoked_session_is_refused(client):
    await client.post("/auth/logout")

    assert await start_upload(client, "/media") == (401, [])


async def test_signed_out_caller_past_the_rate_limit_is_refused(anonymous_client):
    for _ in range(30):
        await start_upload(anonymous_client, "/media")

    assert await start_upload(anonymous_client, "/media") == (429, [])

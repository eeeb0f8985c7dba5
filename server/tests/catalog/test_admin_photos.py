import asyncio
from io import BytesIO
from uuid import UUID, uuid4

import pytest
from PIL import Image
from sqlalchemy import select

from moftah.catalog.jobs import delete_unused_photos
from moftah.media.models import MediaFile
from tests.factories.catalog import create_project
from tests.factories.media import create_media_file
from tests.support.api import get_error

FIRST_ID = UUID(int=1)
SECOND_ID = UUID(int=2)


@pytest.fixture
async def photos_path(session):
    project = await create_project(session, photo_ids=[FIRST_ID, SECOND_ID])
    return f"/admin/projects/{project.id}/photos"


async def upload_photo(admin_client, project):
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, format="PNG")
    files = {"file": content.getvalue()}
    return await admin_client.post(f"/admin/projects/{project.id}/photos", files=files)


async def test_first_uploaded_photo_is_served_as_the_thumbnail(admin_client, client, session):
    response = await upload_photo(admin_client, await create_project(session))

    thumbnail = await client.get(response.json()["thumbnailUrl"])
    assert thumbnail.headers["content-type"] == "image/webp"


async def test_concurrent_uploads_are_all_kept(admin_client, session):
    project = await create_project(session)

    await asyncio.gather(*(upload_photo(admin_client, project) for _ in range(3)))

    await session.refresh(project)
    assert len(project.photo_ids) == 3


async def test_upload_past_the_photo_limit_is_refused(admin_client, session):
    project = await create_project(session, photo_ids=[uuid4() for _ in range(30)])

    response = await upload_photo(admin_client, project)

    assert get_error(response) == (422, "too_many_photos")


async def test_upload_that_is_no_image_is_refused(admin_client, photos_path):
    response = await admin_client.post(photos_path, files={"file": b"plain text"})

    assert get_error(response) == (422, "unsupported_file_type")


async def test_reordering_changes_the_cover(admin_client, photos_path):
    body = {"photoIds": [str(SECOND_ID), str(FIRST_ID)]}

    response = await admin_client.put(f"{photos_path}/order", json=body)

    assert response.json()["thumbnailUrl"] == f"/media/{SECOND_ID}/thumbnail"


async def test_order_that_omits_a_photo_is_a_conflict(admin_client, photos_path):
    response = await admin_client.put(f"{photos_path}/order", json={"photoIds": [str(FIRST_ID)]})

    assert get_error(response) == (409, "photos_changed")


async def test_removed_photo_leaves_the_gallery(admin_client, photos_path):
    response = await admin_client.delete(f"{photos_path}/{FIRST_ID}")

    assert [photo["id"] for photo in response.json()["photos"]] == [str(SECOND_ID)]


async def test_removed_photo_is_no_longer_served(admin_client, client, session):
    project = await create_project(session)
    [photo] = (await upload_photo(admin_client, project)).json()["photos"]

    await admin_client.delete(f"/admin/projects/{project.id}/photos/{photo['id']}")

    assert (await client.get(photo["url"])).status_code == 404


async def test_job_deletes_only_the_photos_that_no_gallery_lists(session, job_context):
    listed_photo = await create_media_file(session, purpose="project_photo")
    await create_project(session, photo_ids=[listed_photo.id])
    await create_media_file(session, purpose="project_photo")
    logo = await create_media_file(session, purpose="firm_logo")

    await delete_unused_photos(job_context)

    assert set(await session.scalars(select(MediaFile.id))) == {listed_photo.id, logo.id}

from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from moftah.core.clock import get_now
from moftah.media.jobs import delete_uncommitted_files
from moftah.media.models import MediaPurpose
from moftah.media.service import store_image
from tests.factories.media import encode_image


@pytest.fixture
def store_logo(tmp_path):
    return lambda session: store_image(
        session,
        media_directory=tmp_path,
        content=encode_image(),
        purpose=MediaPurpose.FIRM_LOGO,
        owner_account_id=None,
    )


@pytest.fixture
def run_job_after(job_context, tmp_path):
    settings = job_context.settings.model_copy(update={"media_directory": tmp_path})

    async def run_job(*, hours):
        with time_machine.travel(get_now() + timedelta(hours=hours)):
            await delete_uncommitted_files(replace(job_context, settings=settings))

    return run_job


def list_file_names(directory):
    return sorted(path.name for path in directory.rglob("*") if path.is_file())


async def test_rolled_back_upload_leaves_no_file(job_context, store_logo, run_job_after, tmp_path):
    async with job_context.session_factory() as session:
        await store_logo(session)

    await run_job_after(hours=25)

    assert list_file_names(tmp_path) == []


async def test_committed_upload_loses_only_its_marker(session, store_logo, run_job_after, tmp_path):
    logo = await store_logo(session)

    await run_job_after(hours=25)

    assert list_file_names(tmp_path) == [logo.id.hex, f"{logo.id.hex}.thumbnail"]


async def test_upload_in_progress_keeps_its_files(job_context, store_logo, run_job_after, tmp_path):
    async with job_context.session_factory() as session:
        logo = await store_logo(session)

        await run_job_after(hours=1)

    assert list_file_names(tmp_path / "files") == [logo.id.hex, f"{logo.id.hex}.thumbnail"]

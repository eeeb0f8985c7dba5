"""Storage of media files in the directory that all servers share."""

import asyncio
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.media.images import IMAGE_CONTENT_TYPE, reencode_image
from moftah.media.models import MediaFile, MediaPurpose


def get_file_path(media_directory: Path, media_id: UUID) -> Path:
    return media_directory / "files" / media_id.hex[:2] / media_id.hex


def get_thumbnail_path(media_directory: Path, media_id: UUID) -> Path:
    return get_file_path(media_directory, media_id).with_suffix(".thumbnail")


async def store_image(
    session: AsyncSession,
    *,
    media_directory: Path,
    content: bytes,
    purpose: MediaPurpose,
    owner_account_id: UUID | None,
) -> MediaFile:
    """Re-encode content and store it with a thumbnail. The files exist before the row commits."""
    image = await asyncio.to_thread(reencode_image, content)
    media_file = MediaFile(
        purpose=purpose, content_type=IMAGE_CONTENT_TYPE, owner_account_id=owner_account_id
    )
    session.add(media_file)
    await session.flush()
    await write_file(get_file_path(media_directory, media_file.id), image.full_size)
    await write_file(get_thumbnail_path(media_directory, media_file.id), image.thumbnail)
    return media_file


async def write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)

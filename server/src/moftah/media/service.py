import asyncio
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID, uuid4

from aiofiles.os import wrap
from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.database import SessionFactory
from moftah.core.models import Base
from moftah.media import storage
from moftah.media.errors import UnknownUploadError, UnsupportedFileTypeError
from moftah.media.images import IMAGE_CONTENT_TYPE, reencode_image
from moftah.media.models import MediaFile, MediaPurpose

PDF_CONTENT_TYPE = "application/pdf"
PDF_SIGNATURE = b"%PDF-"
# A decoded image of 50 megapixels takes 200 MB, so few are decoded at once.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")

write_files = wrap(storage.write_files)
remove_files = wrap(storage.remove_files)


async def store_image(
    session: AsyncSession,
    *,
    media_directory: Path,
    content: bytes,
    purpose: MediaPurpose,
    owner_account_id: UUID | None,
) -> MediaFile:
    """Re-encode content and store it with a thumbnail. The files exist before the row commits."""
    loop = asyncio.get_running_loop()
    image = await loop.run_in_executor(IMAGE_EXECUTOR, reencode_image, content)
    media_file = MediaFile(
        id=uuid4(),
        purpose=purpose,
        content_type=IMAGE_CONTENT_TYPE,
        owner_account_id=owner_account_id,
    )
    await write_files(
        media_directory, media_file.id, content=image.full_size, thumbnail=image.thumbnail
    )
    session.add(media_file)
    await session.flush()
    return media_file


async def store_pdf(
    session: AsyncSession,
    *,
    media_directory: Path,
    content: bytes,
    owner_account_id: UUID | None,
    purpose: MediaPurpose = MediaPurpose.QUOTE_PDF,
) -> MediaFile:
    """Store content unchanged. The file exists before the row commits."""
    if not content.startswith(PDF_SIGNATURE):
        raise UnsupportedFileTypeError("file is not a PDF document", field="file")
    media_file = MediaFile(
        id=uuid4(),
        purpose=purpose,
        content_type=PDF_CONTENT_TYPE,
        owner_account_id=owner_account_id,
    )
    await write_files(media_directory, media_file.id, content=content, thumbnail=None)
    session.add(media_file)
    await session.flush()
    return media_file


async def require_upload(
    session: AsyncSession,
    *,
    media_id: UUID,
    purpose: MediaPurpose,
    owner_account_id: UUID | None,
    field: str,
) -> None:
    """Check that a request's field names the caller's own upload, and lock it against deletion."""
    upload_id = await session.scalar(
        select(MediaFile.id)
        .filter_by(id=media_id, purpose=purpose, owner_account_id=owner_account_id)
        .with_for_update(read=True, key_share=True)
    )
    if upload_id is None:
        raise UnknownUploadError(
            f"{field}={media_id} is not an upload with purpose={purpose}", field=field
        )


async def erase_unreferenced_media(
    session_factory: SessionFactory, media_directory: Path, *conditions: ColumnElement[bool]
) -> None:
    """Delete the rows that meet conditions and that no foreign key references, and their files."""
    referencing_columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is MediaFile.__table__
    ]
    async with session_factory.begin() as session:
        media_ids = await session.scalars(
            delete(MediaFile)
            .where(*conditions)
            .where(*(~exists().where(column == MediaFile.id) for column in referencing_columns))
            .returning(MediaFile.id)
        )
        # Before the commit, so that delete_unused_uploads completes an interrupted removal.
        await remove_files(media_directory, media_ids.all())

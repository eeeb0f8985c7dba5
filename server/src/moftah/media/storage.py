"""The files of the media directory, which all servers and workers share.

Files are written before their row commits, and a marker before them. The markers lead
delete_uncommitted_files to the files whose row never committed.
"""

from collections.abc import Iterable
from datetime import datetime
from pathlib import Path
from uuid import UUID

from moftah.core.files import sync_directory, write_file_durably

MARKER_DIRECTORY_NAME = "recent-uploads"


def get_file_path(media_directory: Path, media_id: UUID) -> Path:
    return media_directory / "files" / media_id.hex[:2] / media_id.hex


def get_thumbnail_path(media_directory: Path, media_id: UUID) -> Path:
    return get_file_path(media_directory, media_id).with_suffix(".thumbnail")


def write_files(
    media_directory: Path, media_id: UUID, *, content: bytes, thumbnail: bytes | None
) -> None:
    marker_directory = media_directory / MARKER_DIRECTORY_NAME
    marker_directory.mkdir(parents=True, exist_ok=True)
    (marker_directory / media_id.hex).touch()
    sync_directory(marker_directory)
    write_file_durably(get_file_path(media_directory, media_id), content)
    if thumbnail is not None:
        write_file_durably(get_thumbnail_path(media_directory, media_id), thumbnail)


def remove_files(media_directory: Path, media_ids: Iterable[UUID]) -> None:
    """Remove each file, its thumbnail, and the temporary file of an interrupted write."""
    for media_id in media_ids:
        for path in get_file_path(media_directory, media_id).parent.glob(f"{media_id.hex}*"):
            path.unlink(missing_ok=True)


def find_markers(media_directory: Path, *, written_until: datetime) -> dict[UUID, Path]:
    return {
        UUID(path.name): path
        for path in (media_directory / MARKER_DIRECTORY_NAME).glob("[0-9a-f]" * 32)
        if path.stat().st_mtime <= written_until.timestamp()
    }

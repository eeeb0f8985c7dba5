"""The gallery of a project. Callers lock the project's row."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, any_, exists
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.admin_schemas import MAX_PHOTO_COUNT
from moftah.catalog.errors import PhotosChangedError, TooManyPhotosError
from moftah.catalog.models import Project
from moftah.core.errors import NotFoundError
from moftah.media.models import MediaFile, MediaPurpose
from moftah.media.service import store_image

IS_IN_GALLERY = exists().where(MediaFile.id == any_(Project.photo_ids))
IS_UNUSED_PHOTO = (MediaFile.purpose == MediaPurpose.PROJECT_PHOTO) & ~IS_IN_GALLERY


async def add_photo(
    session: AsyncSession, project: Project, *, media_directory: Path, content: bytes
) -> None:
    if len(project.photo_ids) >= MAX_PHOTO_COUNT:
        raise TooManyPhotosError(
            f"project_id={project.id} has the maximum of {MAX_PHOTO_COUNT} photos", field="file"
        )
    photo = await store_image(
        session,
        media_directory=media_directory,
        content=content,
        purpose=MediaPurpose.PROJECT_PHOTO,
        owner_account_id=None,
    )
    project.photo_ids = [*project.photo_ids, photo.id]


def reorder_photos(project: Project, photo_ids: list[UUID]) -> None:
    if sorted(photo_ids) != sorted(project.photo_ids):
        raise PhotosChangedError(f"photoIds differs from the photos of project_id={project.id}")
    project.photo_ids = photo_ids


def remove_photo(project: Project, photo_id: UUID) -> None:
    if photo_id not in project.photo_ids:
        raise NotFoundError(f"project_id={project.id} has no photo_id={photo_id}")
    project.photo_ids = [other_id for other_id in project.photo_ids if other_id != photo_id]


def build_unused_photos_condition(photo_ids: list[UUID]) -> ColumnElement[bool]:
    """Return a condition for those of photo_ids that no gallery lists."""
    return IS_UNUSED_PHOTO & MediaFile.id.in_(photo_ids)

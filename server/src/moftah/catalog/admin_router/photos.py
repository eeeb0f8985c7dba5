from uuid import UUID

from fastapi import APIRouter, UploadFile

from moftah.auth.auditing import Audit
from moftah.auth.upload_route import AdminUploadRoute
from moftah.catalog import photos
from moftah.catalog.admin_router.dependencies import LockedProject
from moftah.catalog.admin_schemas import ProjectPhotoOrder
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.inventory.projects import get_admin_project_detail
from moftah.inventory.schemas import AdminProjectDetail
from moftah.media.dependencies import DeferredMediaEraser

router = APIRouter(prefix="/projects/{project_id}")
upload_router = APIRouter(route_class=AdminUploadRoute)


@upload_router.post("/photos", status_code=201)
async def upload_project_photo(
    project: LockedProject,
    file: UploadFile,
    audit: Audit,
    session: DatabaseSession,
    settings: AppSettings,
) -> AdminProjectDetail:
    await photos.add_photo(
        session, project, media_directory=settings.media_directory, content=await file.read()
    )
    audit.write_record("project_photo.added", project.id, {"name": project.name})
    return await get_admin_project_detail(session, project_id=project.id)


@router.put("/photos/order")
async def reorder_project_photos(
    project: LockedProject, body: ProjectPhotoOrder, audit: Audit, session: DatabaseSession
) -> AdminProjectDetail:
    photos.reorder_photos(project, body.photo_ids)
    audit.write_record("project_photo.reordered", project.id, {"name": project.name})
    return await get_admin_project_detail(session, project_id=project.id)


@router.delete("/photos/{photo_id}")
async def remove_project_photo(
    project: LockedProject,
    photo_id: UUID,
    audit: Audit,
    session: DatabaseSession,
    erase_media: DeferredMediaEraser,
) -> AdminProjectDetail:
    photos.remove_photo(project, photo_id)
    erase_media(photos.build_unused_photos_condition([photo_id]))
    audit.write_record("project_photo.removed", project.id, {"name": project.name})
    return await get_admin_project_detail(session, project_id=project.id)


router.include_router(upload_router)

from fastapi import APIRouter

from moftah.catalog.admin_router import developers, photos, plans, projects

router = APIRouter(tags=["admin-catalog"])
router.include_router(developers.router)
router.include_router(projects.router)
router.include_router(photos.router)
router.include_router(plans.router)

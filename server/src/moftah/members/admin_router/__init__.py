from fastapi import APIRouter

from moftah.members.admin_router import admins, deletion, members

router = APIRouter(tags=["admin-members"])
router.include_router(members.router)
router.include_router(deletion.router)
router.include_router(admins.router)

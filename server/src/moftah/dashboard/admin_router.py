from typing import Annotated

from fastapi import APIRouter, Query, Response

from moftah.core.clock import get_cairo_date
from moftah.core.dependencies import DatabaseSession
from moftah.dashboard import exports, overview, totals
from moftah.dashboard.admin_schemas import AdminQueues, NetworkTotals
from moftah.dashboard.workbook import MEDIA_TYPE
from moftah.deals.admin_schemas import AdminDealQuery, AdminPayoutQuery
from moftah.members.schemas import AdminMemberQuery
from moftah.sheets.schemas import SheetSourceSummary

router = APIRouter(tags=["admin-dashboard"])
export_router = APIRouter(
    prefix="/exports",
    default_response_class=Response,
    responses={200: {"content": {MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}},
)


def build_download(workbook: bytes, *, name: str) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="{name}-{get_cairo_date()}.xlsx"',
        "Cache-Control": "no-store",
    }
    return Response(workbook, media_type=MEDIA_TYPE, headers=headers)


@router.get("/queues")
async def get_queues(session: DatabaseSession) -> AdminQueues:
    return await overview.get_queues(session)


@router.get("/sheet-problems")
async def list_sheet_problems(session: DatabaseSession) -> list[SheetSourceSummary]:
    return await overview.list_sheet_problems(session)


@router.get("/totals")
async def get_network_totals(session: DatabaseSession) -> NetworkTotals:
    return NetworkTotals(
        pipeline=await totals.list_stage_totals(session),
        monthly_payouts=await totals.list_monthly_payouts(session),
    )


@export_router.get("/members")
async def export_members(
    query: Annotated[AdminMemberQuery, Query()], session: DatabaseSession
) -> Response:
    return build_download(await exports.export_members(session, query), name="members")


@export_router.get("/deals")
async def export_deals(
    query: Annotated[AdminDealQuery, Query()], session: DatabaseSession
) -> Response:
    return build_download(await exports.export_deals(session, query), name="deals")


@export_router.get("/payouts")
async def export_payouts(
    query: Annotated[AdminPayoutQuery, Query()], session: DatabaseSession
) -> Response:
    return build_download(await exports.export_payouts(session, query), name="payouts")


router.include_router(export_router)

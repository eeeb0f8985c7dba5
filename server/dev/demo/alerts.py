"""Saves searches to some leads, then syncs a sheet that gains units and lowers prices."""

from dataclasses import replace

from sqlalchemy import select

from dev.demo.context import DemoContext
from dev.demo.sheet_files import build_csv
from dev.demo.units import FEATURED_UNITS
from dev.settings import SHEET_DIRECTORY, build_sheet_url
from moftah.alerts.jobs import send_unit_alerts
from moftah.alerts.service import save_search
from moftah.inventory.enums import UnitType
from moftah.inventory.schemas import UnitFilters
from moftah.leads.models import Lead
from moftah.sheets.jobs import sync_due_sources
from moftah.sheets.models import SheetSource
from moftah.sheets.service import lock_active_source, queue_sync

FILTERS_BY_OWNER_AND_LEAD = {
    ("Nour Salem", "Mona Adel"): UnitFilters(
        down_payment_max=700_000, monthly_instalment_max=60_000, city=["New Cairo"], bedroom_count=3
    ),
    ("Nour Salem", "Karim Fathy"): UnitFilters(price_max=12_000_000, type=[UnitType.CHALET]),
    ("Rana Ezzat", "Mariam Sobhy"): UnitFilters(price_max=7_000_000, city=["New Cairo"]),
}
FIRST_PRICES_EGP = {"H-201": 5_900_000, "H-202": 6_150_000, "H-203": 6_400_000}
SECOND_PRICES_EGP = FIRST_PRICES_EGP | {"H-203": 6_100_000, "H-204": 6_350_000, "H-205": 5_600_000}


async def load_records(context: DemoContext) -> None:
    async with context.session_factory.begin() as session:
        for (owner_name, lead_name), filters in FILTERS_BY_OWNER_AND_LEAD.items():
            owner_id = context.members[owner_name].id
            leads = await session.scalars(select(Lead).filter_by(owner_id=owner_id, name=lead_name))
            await save_search(session, leads.one(), filters)
    await sync_new_phase(context)
    await send_unit_alerts(context)


async def sync_new_phase(context: DemoContext) -> None:
    template_unit = FEATURED_UNITS[0]
    path = SHEET_DIRECTORY / "phase-2.csv"
    source = SheetSource(
        developer_id=context.projects[template_unit.project].developer_id,
        name="Phase 2",
        url=build_sheet_url(path),
    )
    async with context.session_factory.begin() as session:
        session.add(source)
    for prices in (FIRST_PRICES_EGP, SECOND_PRICES_EGP):
        units = [replace(template_unit, code=code, price_egp=prices[code]) for code in prices]
        path.write_bytes(build_csv(units))
        async with context.session_factory.begin() as session:
            await queue_sync(session, await lock_active_source(session, source.id))
        await sync_due_sources(context)

"""Gives each developer a sheet, on the sheet host or uploaded, and imports it through the job."""

from dataclasses import replace
from datetime import timedelta
from itertools import cycle

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import market
from dev.demo.context import DemoContext
from dev.demo.sheet_files import (
    ARABIC_FORMAT,
    ENGLISH_FORMATS,
    REPORT_FORMAT,
    REPORT_PRICE_HEADER,
    SheetFormat,
    build_report,
)
from dev.demo.units import DemoUnit, generate_units, reprice_units
from dev.settings import SHEET_DIRECTORY, build_sheet_url
from moftah.catalog.models import Developer
from moftah.core.clock import get_now
from moftah.core.text import build_search_key
from moftah.sheets import service
from moftah.sheets.jobs import sync_due_sources
from moftah.sheets.models import SheetRun, SheetSource
from moftah.sheets.runs import confirm_run

ARABIC_DEVELOPER_NAMES = {"Bayt Al Nour", "Nakhil Square", "Qantara Build"}
REPRICING_DEVELOPER_NAMES = {"Orbit", "Horizon Homes", "Cedar Group"}
UPLOADING_DEVELOPER_NAME = "Alabaster"
REPORT_MAPPING = {"columns": {"price": [REPORT_PRICE_HEADER]}}


async def load_records(context: DemoContext) -> None:
    units_by_developer: dict[Developer, list[DemoUnit]] = {}
    for project in context.projects.values():
        units = generate_units(context.random, project)
        units_by_developer.setdefault(project.developer, []).extend(units)

    english_formats = cycle(ENGLISH_FORMATS)
    for developer, units in units_by_developer.items():
        if developer.name == UPLOADING_DEVELOPER_NAME:
            await load_upload_source(context, developer, units)
        elif developer.name in ARABIC_DEVELOPER_NAMES:
            await load_url_source(context, developer, units, ARABIC_FORMAT)
        else:
            await load_url_source(context, developer, units, next(english_formats))

    await sync_due_sources(context)
    async with context.session_factory.begin() as session:
        await make_developer_stale(
            session, developer_name=market.STALE_DEVELOPER_NAME, age=timedelta(hours=50)
        )


async def load_url_source(
    context: DemoContext, developer: Developer, units: list[DemoUnit], sheet_format: SheetFormat
) -> None:
    """Put units on the sheet host. Some developers first sync other prices, for a history."""
    path = SHEET_DIRECTORY / f"{developer.search_key}.{sheet_format.extension}"
    source = SheetSource(
        developer_id=developer.id,
        name="Live availability",
        url=build_sheet_url(path),
        mapping=REPORT_MAPPING if sheet_format is REPORT_FORMAT else {},
    )
    async with context.session_factory.begin() as session:
        session.add(source)
    if developer.name in REPRICING_DEVELOPER_NAMES:
        earlier_units = reprice_units(context.random, units, 0.94, 0.96, 1.03)
        path.write_bytes(sheet_format.build_content(earlier_units))
        await sync_due_sources(context)
        async with context.session_factory.begin() as session:
            await service.queue_sync(session, await service.lock_active_source(session, source.id))
    path.write_bytes(sheet_format.build_content(units))


async def load_upload_source(
    context: DemoContext, developer: Developer, units: list[DemoUnit]
) -> None:
    """Apply one upload, and leave a second one with every kind of change waiting for review."""
    source = SheetSource(developer_id=developer.id, name="Sales report", mapping=REPORT_MAPPING)
    async with context.session_factory.begin() as session:
        session.add(source)
    earlier_units = [unit for index, unit in enumerate(units) if index % 17]
    run = await upload_report(context, source, "availability-december.xlsx", earlier_units)
    async with context.session_factory.begin() as session:
        await confirm_run(session, run.id)
    await sync_due_sources(context)

    unsold_units = [unit for unit in units if unit.status != "Sold"]
    *later_units, last_unit = reprice_units(context.random, unsold_units, 0.97, 1.04, 1.05, 1.08)
    later_units += [
        replace(later_units[-1], price_egp=later_units[-1].price_egp + 250_000),
        replace(last_unit, price_egp=0),
        replace(last_unit, code="S-901", type="Sky Suite"),
        *(replace(unit, project="Alabaster East") for unit in units[:12]),
    ]
    await upload_report(context, source, "availability-january.xlsx", later_units)


async def upload_report(
    context: DemoContext, source: SheetSource, file_name: str, units: list[DemoUnit]
) -> SheetRun:
    async with context.session_factory.begin() as session:
        locked_source = await service.lock_active_source(session, source.id)
        run = await service.queue_upload(
            session, locked_source, file_name=file_name, content=build_report(units)
        )
    await sync_due_sources(context)
    return run


async def make_developer_stale(
    session: AsyncSession, *, developer_name: str, age: timedelta
) -> None:
    """Backdate the developer's last sync by age, and delete its sheet so that later syncs fail."""
    developers = await session.scalars(
        select(Developer).where(Developer.search_key == build_search_key(developer_name))
    )
    developer = developers.one()
    sync_time = developer.last_synced_at = get_now() - age
    await session.execute(
        update(SheetSource)
        .where(SheetSource.developer_id == developer.id)
        .values(last_synced_at=sync_time, content_changed_at=sync_time, next_sync_at=get_now())
    )
    for path in SHEET_DIRECTORY.glob(f"{developer.search_key}.*"):
        path.unlink()

"""Writes one sheet per developer to the sheet host and imports them through the sync job."""

import csv
import json
from datetime import timedelta
from itertools import cycle
from pathlib import Path

import xlsxwriter
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import market
from dev.demo.context import DemoContext
from dev.demo.units import SheetRow, generate_rows
from dev.settings import LOOPBACK_HOST, SHEET_DIRECTORY, SHEET_HOST_PORT
from moftah.catalog.models import Developer
from moftah.core.clock import get_now
from moftah.core.text import build_search_key
from moftah.sheets.jobs import sync_due_sources
from moftah.sheets.models import SheetSource


def write_xlsx(path: Path, rows: list[SheetRow]) -> None:
    with xlsxwriter.Workbook(path) as workbook:
        worksheet = workbook.add_worksheet("Availability")
        worksheet.write_row(0, 0, rows[0].keys())
        for row_index, row in enumerate(rows, start=1):
            worksheet.write_row(row_index, 0, row.values())


def write_csv(path: Path, rows: list[SheetRow]) -> None:
    with path.open("w", newline="", encoding="utf-8") as file:
        writer = csv.DictWriter(file, fieldnames=rows[0].keys())
        writer.writeheader()
        writer.writerows(rows)


def write_json(path: Path, rows: list[SheetRow]) -> None:
    path.write_text(json.dumps(rows, indent=1), encoding="utf-8")


WRITERS_BY_EXTENSION = {"xlsx": write_xlsx, "csv": write_csv, "json": write_json}


async def load_records(context: DemoContext) -> None:
    rows_by_developer: dict[Developer, list[SheetRow]] = {}
    for project in context.projects.values():
        rows = generate_rows(context.random, project)
        rows_by_developer.setdefault(project.developer, []).extend(rows)

    async with context.session_factory.begin() as session:
        for (developer, rows), extension in zip(
            rows_by_developer.items(), cycle(WRITERS_BY_EXTENSION)
        ):
            file_name = f"{developer.search_key}.{extension}"
            WRITERS_BY_EXTENSION[extension](SHEET_DIRECTORY / file_name, rows)
            url = f"http://{LOOPBACK_HOST}:{SHEET_HOST_PORT}/{file_name}"
            session.add(SheetSource(developer_id=developer.id, name="Availability", url=url))

    await sync_due_sources(context)
    async with context.session_factory.begin() as session:
        await make_developer_stale(
            session, developer_name=market.STALE_DEVELOPER_NAME, age=timedelta(hours=50)
        )


async def make_developer_stale(
    session: AsyncSession, *, developer_name: str, age: timedelta
) -> None:
    """Backdate the developer's last sync by age, and delete its sheet so that later syncs fail."""
    developers = await session.scalars(
        select(Developer).where(Developer.search_key == build_search_key(developer_name))
    )
    developer = developers.one()
    developer.last_synced_at = get_now() - age
    await session.execute(
        update(SheetSource)
        .where(SheetSource.developer_id == developer.id)
        .values(last_synced_at=developer.last_synced_at)
    )
    for path in SHEET_DIRECTORY.glob(f"{developer.search_key}.*"):
        path.unlink()

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Developer, Project
from moftah.core.clock import get_now
from moftah.core.text import build_search_key
from moftah.inventory.models import Unit
from moftah.sheets.models import SheetSource
from moftah.sheets.reader import SheetUnit


async def apply_units(
    session: AsyncSession, *, source: SheetSource, units: list[SheetUnit]
) -> None:
    """Make units the listed units of source. Raise ValueError if none has a known project."""
    projects = await session.scalars(
        select(Project).where(Project.developer_id == source.developer_id)
    )
    project_ids = {project.search_key: project.id for project in projects}
    rows = [
        unit.model_dump(exclude={"project", "status"})
        | {
            "project_id": project_id,
            "source_id": source.id,
            "search_key": build_search_key(unit.code),
            "sheet_status": unit.status,
            "is_listed": True,
        }
        for unit in units
        if (project_id := project_ids.get(build_search_key(unit.project)))
    ]
    if not rows:
        raise ValueError(f"source_id={source.id} lists no unit of a known project")

    await session.execute(update(Unit).where(Unit.source_id == source.id).values(is_listed=False))
    statement = insert(Unit)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Unit.project_id, Unit.code],
            set_={column_name: statement.excluded[column_name] for column_name in rows[0]},
        ).execution_options(render_nulls=True),
        rows,
    )
    source.last_synced_at = get_now()
    oldest_sync_time = select(func.min(SheetSource.last_synced_at)).where(
        SheetSource.developer_id == source.developer_id
    )
    await session.execute(
        update(Developer)
        .where(Developer.id == source.developer_id)
        .values(last_synced_at=oldest_sync_time.scalar_subquery())
    )

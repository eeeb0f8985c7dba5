"""The temporary tables of an import, which last until its transaction ends."""

from typing import Any, cast

from psycopg import AsyncConnection
from sqlalchemy import BigInteger, Column, MetaData, Table, Text, Uuid, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateTable

from moftah.inventory.models import Unit
from moftah.sheets.importing.batch import CSV_COLUMN_NAMES, UnitBatch


def define_temporary_table(name: str, *columns: Column[Any]) -> Table:
    return Table(name, MetaData(), *columns, prefixes=["TEMPORARY"], postgresql_on_commit="DROP")


staged_units = define_temporary_table(
    "staged_units", *(Column(name, Unit.__table__.c[name].type) for name in CSV_COLUMN_NAMES)
)
# The staged units that differ from the inventory, and the listed units that are not staged.
staged_changes = define_temporary_table(
    "staged_changes",
    Column("kind", Text),
    Column("unit_id", Uuid),
    Column("previous_price_egp", BigInteger),
    *(Column(column.name, column.type) for column in staged_units.c),
)

IS_SAME_UNIT = (Unit.project_id == staged_units.c.project_id) & (Unit.code == staged_units.c.code)


async def stage_batch(session: AsyncSession, batch: UnitBatch) -> None:
    """Create the temporary tables and load batch into staged_units."""
    await session.execute(CreateTable(staged_units))
    await session.execute(CreateTable(staged_changes))
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor().copy("COPY staged_units FROM STDIN (FORMAT csv)") as copy:
        await copy.write(batch.csv_content)
    # The statistics of `units` predict one row for a new source, so the planner may choose a
    # nested loop. Without these indexes that takes quadratic time.
    await session.execute(text("CREATE INDEX ON staged_units (project_id, code)"))
    await session.execute(
        text("CREATE INDEX ON staged_changes (unit_id) WHERE unit_id IS NOT NULL")
    )
    # Autovacuum cannot see temporary tables, so the planner has no statistics without this.
    await session.execute(text("ANALYZE staged_units (project_id)"))

"""Writes the staged changes to the inventory. Unit.hold_status belongs to deals and is not set."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.core.models import JsonObject
from moftah.inventory.models import InventoryRevision, Unit, UnitEventKind, UnitPriceChange
from moftah.sheets.importing.batch import CSV_COLUMN_NAMES, VALUE_COLUMN_NAMES
from moftah.sheets.importing.events import enqueue_staged_events, enqueue_unit_events
from moftah.sheets.importing.schemas import SheetChangeKind
from moftah.sheets.importing.staging import IS_SAME_UNIT, staged_changes, staged_units

IS_UNLISTED = staged_changes.c.kind == SheetChangeKind.UNLISTED.value
IS_CHANGED_UNIT = Unit.id == staged_changes.c.unit_id
# The session holds no Unit instances, so it need not fetch the ids of the updated rows.
UPDATE_UNITS = update(Unit).execution_options(synchronize_session=False)


async def apply_changes(session: AsyncSession, *, source_id: UUID, is_first_import: bool) -> None:
    changed_at = get_now()
    revision_number = await insert_revision(session, changed_at=changed_at)
    written_values = {
        "source_id": source_id,
        "is_listed": True,
        "revision_number": revision_number,
        "updated_at": changed_at,
    }
    await enqueue_staged_events(session)
    await insert_price_changes(session, changed_at=changed_at)
    await update_changed_units(session, written_values)
    await unlist_units(session, IS_CHANGED_UNIT & IS_UNLISTED, changed_at=changed_at)
    await refresh_derived_columns(session, source_id=source_id)
    released_at = None if is_first_import else changed_at
    await insert_new_units(
        session, written_values | {"created_at": changed_at, "released_at": released_at}
    )
    if released_at:
        is_new = (Unit.source_id == source_id) & (Unit.released_at == released_at)
        await enqueue_unit_events(session, UnitEventKind.RELEASED, is_new)


async def insert_revision(session: AsyncSession, *, changed_at: datetime) -> int | None:
    """Return the number of a new revision, or None if no change is staged."""
    values = select(literal(changed_at)).where(select(staged_changes).exists())
    return await session.scalar(
        insert(InventoryRevision)
        .from_select(["created_at"], values)
        .returning(InventoryRevision.number)
    )


async def insert_price_changes(session: AsyncSession, *, changed_at: datetime) -> None:
    change = staged_changes.c
    price_changes = select(
        func.gen_random_uuid(),
        change.unit_id,
        change.previous_price_egp,
        change.price_egp,
        literal(changed_at),
    ).where(change.previous_price_egp != change.price_egp)
    column_names = ["id", "unit_id", "previous_price_egp", "price_egp", "changed_at"]
    await session.execute(insert(UnitPriceChange).from_select(column_names, price_changes))


async def update_changed_units(session: AsyncSession, values: JsonObject) -> None:
    sheet_values = {name: staged_changes.c[name] for name in VALUE_COLUMN_NAMES}
    await session.execute(
        UPDATE_UNITS.where(IS_CHANGED_UNIT, ~IS_UNLISTED).values(**sheet_values, **values)
    )


async def unlist_units(
    session: AsyncSession, condition: ColumnElement[bool], *, changed_at: datetime
) -> None:
    await enqueue_unit_events(session, UnitEventKind.UNLISTED, condition & Unit.is_listed)
    await session.execute(
        UPDATE_UNITS.where(condition, Unit.is_listed).values(is_listed=False, updated_at=changed_at)
    )


async def refresh_derived_columns(session: AsyncSession, *, source_id: UUID) -> None:
    """Set the source and the relative delivery date of otherwise unchanged units.

    Neither is a change in the sheet, so updated_at keeps its value.
    """
    await session.execute(
        UPDATE_UNITS.where(
            IS_SAME_UNIT,
            Unit.source_id.is_distinct_from(source_id)
            | Unit.delivery_date.is_distinct_from(staged_units.c.delivery_date),
        ).values(source_id=source_id, delivery_date=staged_units.c.delivery_date)
    )


async def insert_new_units(session: AsyncSession, values: JsonObject) -> None:
    new_units = select(
        func.gen_random_uuid().label("id"),
        *(literal(value, getattr(Unit, name).type).label(name) for name, value in values.items()),
        *(staged_changes.c[name] for name in CSV_COLUMN_NAMES),
    ).where(staged_changes.c.unit_id.is_(None))
    # In price order, rows that are adjacent in the search indexes share table pages.
    new_units = new_units.order_by(staged_changes.c.price_egp)
    await session.execute(insert(Unit).from_select(new_units.selected_columns.keys(), new_units))

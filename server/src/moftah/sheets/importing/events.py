"""Enqueues unit events in the transaction of an import, so that they commit with its changes."""

from sqlalchemy import ColumnElement, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.inventory.enums import UnitStatus
from moftah.inventory.models import Unit, UnitEvent, UnitEventKind
from moftah.sheets.importing.staging import staged_changes


async def enqueue_staged_events(session: AsyncSession) -> None:
    """Enqueue the events of existing units. Call it before staged_changes is applied."""
    change = staged_changes.c
    is_staged = Unit.id == change.unit_id
    was_available = Unit.is_listed & (Unit.sheet_status == UnitStatus.AVAILABLE)
    conditions = {
        UnitEventKind.RELEASED: ~was_available & (change.sheet_status == UnitStatus.AVAILABLE),
        UnitEventKind.REPRICED: change.price_egp != change.previous_price_egp,
    }
    for kind, condition in conditions.items():
        await enqueue_unit_events(session, kind, is_staged & condition, price_egp=change.price_egp)


async def enqueue_unit_events(
    session: AsyncSession,
    kind: UnitEventKind,
    unit_condition: ColumnElement[bool],
    *,
    price_egp: ColumnElement[int] = Unit.price_egp.expression,
) -> None:
    events = select(
        func.gen_random_uuid().label("id"),
        Unit.id.label("unit_id"),
        literal(kind.value).label("kind"),
        Unit.price_egp.label("previous_price_egp"),
        price_egp.label("price_egp"),
        literal(get_now()).label("created_at"),
    ).where(unit_condition)
    await session.execute(insert(UnitEvent).from_select(events.selected_columns.keys(), events))

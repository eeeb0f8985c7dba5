"""Compares the staged units with the inventory. Writes only to the temporary tables."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Numeric, case, cast, exists, func, insert, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Project
from moftah.inventory.models import Unit
from moftah.sheets.importing.batch import VALUE_COLUMN_NAMES
from moftah.sheets.importing.schemas import SheetChange, SheetChangeKind, SheetReviewReason
from moftah.sheets.importing.staging import IS_SAME_UNIT, staged_changes, staged_units
from moftah.sheets.limits import MAX_REPORT_ITEM_COUNT

MIN_LISTED_COUNT_FOR_REVIEW = 20
MAX_UNLISTED_FRACTION = 0.5
MAX_MEDIAN_CHANGE_FRACTION = 0.5


@dataclass(frozen=True)
class Comparison:
    change_counts: Counter[str]
    listed_count: int
    listed_median_egp: float | None
    staged_median_egp: float | None


async def compare_units(session: AsyncSession, *, source_id: UUID) -> Comparison:
    """Fill staged_changes for source_id and return its statistics."""
    await stage_changed_units(session)
    await stage_unlisted_units(session, source_id=source_id)
    kind = staged_changes.c.kind
    counts = await session.execute(select(kind, func.count()).group_by(kind))
    listed_statistics = await session.execute(
        select(func.count(), func.percentile_cont(0.5).within_group(Unit.price_egp)).where(
            Unit.source_id == source_id, Unit.is_listed
        )
    )
    listed_count, listed_median_egp = listed_statistics.one()
    return Comparison(
        change_counts=Counter({row[0]: row[1] for row in counts}),
        listed_count=listed_count,
        listed_median_egp=listed_median_egp,
        staged_median_egp=await session.scalar(
            select(func.percentile_cont(0.5).within_group(staged_units.c.price_egp))
        ),
    )


async def stage_changed_units(session: AsyncSession) -> None:
    differences = {
        name: staged_units.c[name].is_distinct_from(Unit.__table__.c[name])
        for name in VALUE_COLUMN_NAMES
    }
    # The date of a label such as "4 Years" moves with the calendar, not with the sheet.
    has_other_date = differences.pop("delivery_date") & staged_units.c.delivery_label.is_(None)
    kind = case(
        (Unit.is_listed.is_not(True), SheetChangeKind.NEW.value),
        (differences["price_egp"], SheetChangeKind.REPRICED.value),
        (or_(has_other_date, *differences.values()), SheetChangeKind.UPDATED.value),
    )
    changed_units = (
        select(kind, Unit.id, Unit.price_egp.label("previous_price_egp"), *staged_units.c)
        .outerjoin_from(staged_units, Unit, IS_SAME_UNIT)
        .where(kind.is_not(None))
    )
    await session.execute(insert(staged_changes).from_select(list(staged_changes.c), changed_units))


async def stage_unlisted_units(session: AsyncSession, *, source_id: UUID) -> None:
    missing_units = select(
        literal(SheetChangeKind.UNLISTED.value), Unit.id, Unit.price_egp, Unit.project_id, Unit.code
    ).where(Unit.source_id == source_id, Unit.is_listed, ~exists().where(IS_SAME_UNIT))
    column_names = ["kind", "unit_id", "previous_price_egp", "project_id", "code"]
    await session.execute(insert(staged_changes).from_select(column_names, missing_units))


def list_review_reasons(comparison: Comparison) -> list[SheetReviewReason]:
    """Return the signs of a broken or wrong file, which an admin has to confirm."""
    if comparison.staged_median_egp is None:
        return [SheetReviewReason.NO_UNITS]
    reasons = []
    unlisted_count = comparison.change_counts[SheetChangeKind.UNLISTED]
    if (
        comparison.listed_count >= MIN_LISTED_COUNT_FOR_REVIEW
        and unlisted_count > comparison.listed_count * MAX_UNLISTED_FRACTION
    ):
        reasons.append(SheetReviewReason.MOST_UNITS_UNLISTED)
    if comparison.listed_median_egp is not None:
        median_change_egp = abs(comparison.staged_median_egp - comparison.listed_median_egp)
        if median_change_egp > comparison.listed_median_egp * MAX_MEDIAN_CHANGE_FRACTION:
            reasons.append(SheetReviewReason.MEDIAN_PRICE_MOVED)
    return reasons


async def list_changes(session: AsyncSession, kind: SheetChangeKind) -> list[SheetChange]:
    """Return the first staged changes of kind, largest relative price change first."""
    change = staged_changes.c
    price_ratio = cast(change.price_egp, Numeric) / change.previous_price_egp
    rows = await session.execute(
        select(
            change.kind,
            change.code,
            Project.name.label("project_name"),
            change.previous_price_egp,
            change.price_egp,
            func.round((price_ratio - 1) * 100, 1).label("price_change_pct"),
        )
        .join_from(staged_changes, Project, Project.id == change.project_id)
        .where(change.kind == kind.value)
        .order_by(func.abs(price_ratio - 1).desc().nulls_last(), Project.name, change.code)
        .limit(MAX_REPORT_ITEM_COUNT)
    )
    return [SheetChange.model_validate(row) for row in rows]

"""Search by what a client can pay: the SQL condition, and the plan that each result shows."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from functools import cache
from math import ceil
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Date,
    Grouping,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import NullType, TypeEngine

from moftah.catalog.models import UPFRONT_MONTHS, PaymentPlan
from moftah.catalog.price_ceilings import build_price_ceiling
from moftah.catalog.schedule import MONTHS_PER_PERIOD, split_price
from moftah.catalog.schemas import ExtraPayment, PlanSummary
from moftah.core.clock import get_cairo_date
from moftah.core.columns import Expression
from moftah.core.database import AnySelect, convert_to_dicts, fetch_rows
from moftah.inventory.models import Unit
from moftah.inventory.schemas import MatchingPlan, UnitFacts, UnitFilters, UnitSummary

SELECT_PROJECT_PLANS = (
    select(
        PaymentPlan.project_id, *(getattr(PaymentPlan, name) for name in PlanSummary.model_fields)
    )
    .where(PaymentPlan.project_id == any_(bindparam("project_ids", type_=ARRAY(Uuid))))
    .order_by(PaymentPlan.id)
)


def get_upfront_end_date() -> date:
    return get_cairo_date() + relativedelta(months=UPFRONT_MONTHS)


def select_price_ceilings(
    *, down_payment_max: Expression, monthly_instalment_max: Expression
) -> Select[int, int]:
    """Select the highest ceiling of a group of plans, for an early and for a late delivery."""

    def aggregate_ceiling(*, is_delivery_upfront: bool) -> ColumnElement[int]:
        return func.max(
            build_price_ceiling(
                down_payment_max=down_payment_max,
                monthly_instalment_max=monthly_instalment_max,
                is_delivery_upfront=is_delivery_upfront,
            )
        )

    return select(
        aggregate_ceiling(is_delivery_upfront=True).label("early_delivery_egp"),
        aggregate_ceiling(is_delivery_upfront=False).label("late_delivery_egp"),
    )


def build_ceiling_condition(
    unit: type[Unit] = Unit, *, early_delivery_egp: Expression, late_delivery_egp: Expression
) -> ColumnElement[bool]:
    is_delivered_early = unit.delivery_sort_date <= bindparam(
        None, callable_=get_upfront_end_date, type_=Date
    )
    return unit.price_egp <= case((is_delivered_early, early_delivery_egp), else_=late_delivery_egp)


def bind_array_literal(parameter_name: str, item_type: type[TypeEngine[Any]]) -> Expression:
    """Return an array parameter whose value is PostgreSQL's text, which Python does not parse."""
    return Grouping(cast(bindparam(parameter_name, type_=NullType), ARRAY(item_type)))


def look_up_ceiling(parameter_name: str) -> Expression:
    """Return a unit's ceiling from an array that is parallel to the sorted ceiling_project_ids.

    A lookup, unlike a join, leaves PostgreSQL free to scan the index of the sort order.
    width_bucket is a binary search that returns the preceding index for an absent id.
    """
    project_ids = bind_array_literal("ceiling_project_ids", Uuid)
    ceilings = bind_array_literal(parameter_name, BigInteger)
    index = func.width_bucket(Unit.project_id, project_ids)
    return case((project_ids[index] == Unit.project_id, ceilings[index]))


MATCHES_PAYMENT_LIMITS = and_(
    Unit.price_egp <= bindparam("max_ceiling_egp"),
    build_ceiling_condition(
        early_delivery_egp=look_up_ceiling("early_delivery_ceilings"),
        late_delivery_egp=look_up_ceiling("late_delivery_ceilings"),
    ),
)


@cache
def select_payment_parameters(project_ids: Select[UUID]) -> AnySelect:
    """Select the parameters of MATCHES_PAYMENT_LIMITS for the units of project_ids."""
    ceilings = (
        select_price_ceilings(
            down_payment_max=bindparam("down_payment_max", type_=BigInteger),
            monthly_instalment_max=bindparam("monthly_instalment_max", type_=BigInteger),
        )
        .add_columns(PaymentPlan.project_id)
        .where(PaymentPlan.project_id.in_(project_ids))
        .group_by(PaymentPlan.project_id)
        .subquery()
    )
    early_delivery_egp, late_delivery_egp, project_id = ceilings.c

    def aggregate_in_id_order(column: Expression) -> ColumnElement[str]:
        return cast(func.array_agg(column).aggregate_order_by(project_id), Text)

    return select(
        func.max(late_delivery_egp).label("max_ceiling_egp"),
        aggregate_in_id_order(project_id).label("ceiling_project_ids"),
        aggregate_in_id_order(early_delivery_egp).label("early_delivery_ceilings"),
        aggregate_in_id_order(late_delivery_egp).label("late_delivery_ceilings"),
    )


async def attach_matching_plans(
    session: AsyncSession, units: Sequence[UnitSummary], filters: UnitFilters
) -> None:
    """Set matching_plan on each of units, if filters has a payment limit."""
    if not (units and filters.has_payment_limit):
        return
    project_ids = list({unit.project_id for unit in units})
    rows = await fetch_rows(session, SELECT_PROJECT_PLANS, {"project_ids": project_ids})
    plans_by_project_id: dict[UUID, list[PlanSummary]] = defaultdict(list)
    for fields in convert_to_dicts(rows):
        plans_by_project_id[fields["project_id"]].append(PlanSummary.model_validate(fields))
    for unit in units:
        unit.matching_plan = choose_plan(unit, plans_by_project_id[unit.project_id], filters)


def choose_plan(
    unit: UnitFacts, plans: list[PlanSummary], filters: UnitFilters
) -> MatchingPlan | None:
    """Return the plan within the limits of filters that has the lowest total price."""
    candidates = (calculate_plan_payments(unit, plan) for plan in plans)
    return min(
        (plan for plan in candidates if is_within_limits(plan, filters)),
        key=lambda plan: (plan.total_egp, plan.monthly_instalment_egp, plan.down_payment_egp),
        default=None,
    )


def calculate_plan_payments(unit: UnitFacts, plan: PlanSummary) -> MatchingPlan:
    split = split_price(unit.price_egp, plan)
    extras_egp = sum(amount for _, amount in split.extra_amounts)
    upfront_egp = sum(amount for extra, amount in split.extra_amounts if is_upfront(extra, unit))
    return MatchingPlan(
        id=plan.id,
        name=plan.name,
        years=plan.years,
        total_egp=split.total_egp,
        down_payment_egp=split.down_payment_egp + upfront_egp,
        monthly_instalment_egp=ceil(split.instalment_egp / MONTHS_PER_PERIOD[plan.frequency]),
        later_extras_egp=extras_egp - upfront_egp,
    )


def is_upfront(extra: ExtraPayment, unit: UnitFacts) -> bool:
    if extra.after_months is not None:
        return extra.after_months <= UPFRONT_MONTHS
    return unit.is_ready_to_move or (unit.delivery_date or date.max) <= get_upfront_end_date()


def is_within_limits(plan: MatchingPlan, filters: UnitFilters) -> bool:
    monthly_max = filters.monthly_instalment_max
    if monthly_max is not None and plan.monthly_instalment_egp > monthly_max:
        return False
    if filters.down_payment_max is None:
        return plan.years > 0
    return plan.down_payment_egp <= filters.down_payment_max

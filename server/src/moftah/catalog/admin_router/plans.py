from uuid import UUID

from fastapi import APIRouter

from moftah.auth.auditing import Audit
from moftah.catalog.admin_router.dependencies import LockedProject
from moftah.catalog.admin_schemas import PaymentPlanInput, SampleScheduleRequest
from moftah.catalog.models import PaymentPlan
from moftah.catalog.schedule import calculate_schedule, validate_plan_terms
from moftah.catalog.schemas import PaymentSchedule, PlanSummary
from moftah.catalog.service import save_plan
from moftah.core.clock import get_cairo_date
from moftah.core.dependencies import DatabaseSession
from moftah.core.records import get_record

router = APIRouter()


@router.post("/projects/{project_id}/payment-plans", status_code=201)
async def create_payment_plan(
    project: LockedProject, body: PaymentPlanInput, audit: Audit, session: DatabaseSession
) -> PlanSummary:
    plan = await save_plan(session, PaymentPlan(project_id=project.id), body)
    audit.write_record("payment_plan.created", plan.id, body.model_dump(by_alias=True))
    return plan


@router.put("/payment-plans/{plan_id}")
async def update_payment_plan(
    plan_id: UUID, body: PaymentPlanInput, audit: Audit, session: DatabaseSession
) -> PlanSummary:
    plan = await get_record(session, PaymentPlan, plan_id, for_update=True)
    audit.write_record("payment_plan.updated", plan_id, body.model_dump(by_alias=True))
    return await save_plan(session, plan, body)


@router.delete("/payment-plans/{plan_id}", status_code=204)
async def delete_payment_plan(plan_id: UUID, audit: Audit, session: DatabaseSession) -> None:
    plan = await get_record(session, PaymentPlan, plan_id, for_update=True)
    await session.delete(plan)
    audit.write_record("payment_plan.deleted", plan_id, {"name": plan.name})


@router.post("/sample-schedule")
async def calculate_sample_schedule(body: SampleScheduleRequest) -> PaymentSchedule:
    """Return the schedule of unsaved terms for priceEgp, as if the contract were signed today."""
    validate_plan_terms(body)
    return calculate_schedule(price_egp=body.price_egp, terms=body, start_date=get_cairo_date())

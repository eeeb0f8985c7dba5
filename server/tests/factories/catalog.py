from decimal import Decimal
from itertools import count

from moftah.catalog.models import Developer, PaymentFrequency, PaymentPlan, Project
from moftah.core.clock import get_now
from tests.factories.base import insert_record

name_suffixes = count(1)


async def create_developer(session, **overrides):
    defaults = {"name": f"Developer {next(name_suffixes)}", "last_synced_at": get_now()}
    return await insert_record(session, Developer(**defaults | overrides))


async def create_project(session, *, developer_id=None, **overrides):
    defaults = {
        "developer_id": developer_id or (await create_developer(session)).id,
        "name": f"Project {next(name_suffixes)}",
        "city": "New Cairo",
        "commission_rate": Decimal("2.5"),
    }
    return await insert_record(session, Project(**defaults | overrides))


async def create_payment_plan(session, *, project_id, **overrides):
    defaults = {
        "project_id": project_id,
        "name": "Standard",
        "down_payment_pct": Decimal(10),
        "years": 8,
        "frequency": PaymentFrequency.QUARTERLY,
    }
    return await insert_record(session, PaymentPlan(**defaults | overrides))

from datetime import date
from decimal import Decimal
from itertools import count

from moftah.inventory.enums import UnitType
from moftah.inventory.models import Unit, UnitPriceChange
from tests.factories.base import insert_record
from tests.factories.catalog import create_project

code_suffixes = count(1)


async def create_unit(session, *, project_id=None, **overrides):
    defaults = {
        "project_id": project_id or (await create_project(session)).id,
        "code": f"U-{next(code_suffixes)}",
        "type": UnitType.APARTMENT,
        "bedroom_count": 3,
        "floor": 2,
        "area_m2": Decimal(145),
        "price_egp": 5_000_000,
        "delivery_date": date(2027, 6, 30),
    }
    return await insert_record(session, Unit(**defaults | overrides))


async def create_units(session, *, unit_count, **overrides):
    """Insert unit_count units of one project, priced 1,000,001 and up."""
    project = await create_project(session)
    for number in range(1, unit_count + 1):
        await create_unit(session, project_id=project.id, price_egp=1_000_000 + number, **overrides)


async def create_price_change(session, *, unit_id, **overrides):
    defaults = {"unit_id": unit_id, "previous_price_egp": 4_800_000, "price_egp": 5_000_000}
    return await insert_record(session, UnitPriceChange(**defaults | overrides))

from datetime import date
from decimal import Decimal
from itertools import count

from moftah.inventory.models import Unit, UnitType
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

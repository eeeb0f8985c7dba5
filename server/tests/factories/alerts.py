from moftah.alerts.service import save_search
from moftah.core.clock import get_now
from moftah.inventory.models import UnitEvent, UnitEventKind
from moftah.inventory.schemas import UnitFilters
from moftah.leads.models import Lead
from tests.factories.base import insert_record
from tests.factories.inventory import create_unit


async def create_saved_search(session, *, lead_id, **filters):
    await save_search(session, await session.get_one(Lead, lead_id), UnitFilters(**filters))


async def create_released_unit(session, **overrides):
    """Insert a unit with the event that a sync enqueues for a new one."""
    unit = await create_unit(session, released_at=get_now(), **overrides)
    prices = {"previous_price_egp": unit.price_egp, "price_egp": unit.price_egp}
    await insert_record(session, UnitEvent(unit_id=unit.id, kind=UnitEventKind.RELEASED, **prices))
    return unit

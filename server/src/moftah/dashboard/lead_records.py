from sqlalchemy import ColumnElement, exists, or_

from moftah.cils.conditions import build_active_condition
from moftah.cils.models import Cil
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal
from moftah.leads.models import Lead
from moftah.visits.models import Visit
from moftah.visits.service import build_upcoming_condition


def build_active_records_condition() -> ColumnElement[bool]:
    """Return a condition, correlated to Lead, for the leads with an active CIL, deal or visit."""
    return or_(
        exists().where(Cil.lead_id == Lead.id, build_active_condition()),
        exists().where(Deal.lead_id == Lead.id, Deal.stage.in_(ACTIVE_DEAL_STAGES)),
        exists().where(Visit.lead_id == Lead.id, build_upcoming_condition()),
    )

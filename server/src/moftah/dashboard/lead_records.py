from sqlalchemy import ColumnElement, or_

from moftah.cils.conditions import build_active_condition
from moftah.cils.models import Cil
from moftah.core.records import build_per_row_exists
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal
from moftah.leads.models import Lead
from moftah.visits.models import Visit
from moftah.visits.service import build_upcoming_condition


def build_active_records_condition() -> ColumnElement[bool]:
    """Return a condition, correlated to Lead, for the leads with an active CIL, deal or visit."""
    return or_(
        build_per_row_exists(Cil.lead_id == Lead.id, build_active_condition()),
        build_per_row_exists(Deal.lead_id == Lead.id, Deal.stage.in_(ACTIVE_DEAL_STAGES)),
        build_per_row_exists(Visit.lead_id == Lead.id, build_upcoming_condition()),
    )

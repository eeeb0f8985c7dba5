"""The state rules of a deal, shared by the services that enforce them and the views' actions."""

from dataclasses import dataclass
from itertools import pairwise
from uuid import UUID

from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit, DealStage, PayoutStatus
from moftah.deals.schemas import UnitConflict
from moftah.inventory.enums import UnitStatus
from moftah.inventory.models import Unit

NEXT_STAGES = dict(pairwise((*ACTIVE_DEAL_STAGES, DealStage.CLOSED)))


@dataclass(frozen=True)
class Actor:
    """The member or admin who changes a deal."""

    id: UUID
    is_admin: bool = False


def is_open(deal: Deal) -> bool:
    return deal.stage in ACTIVE_DEAL_STAGES


def can_owner_cancel(deal: Deal) -> bool:
    return is_open(deal) and deal.payout_status is not PayoutStatus.PAID


def can_edit_amounts(deal: Deal) -> bool:
    """Return whether the sale price and the shares can still change."""
    return deal.stage is DealStage.EOI or can_mark_invoiced(deal)


def can_mark_invoiced(deal: Deal) -> bool:
    return deal.payout_status is PayoutStatus.EXPECTED


def is_awaiting_payment(deal: Deal) -> bool:
    return deal.payout_status is PayoutStatus.INVOICED


def can_owner_lower_share(deal: Deal, split: DealSplit) -> bool:
    return deal.stage is DealStage.EOI and not split.is_from_board


def find_unit_conflict(unit: Unit) -> UnitConflict | None:
    """Return what prevents a deal that does not hold unit from reserving it."""
    if unit.hold_status is not None:
        return UnitConflict.HELD
    if not unit.is_listed or unit.sheet_status is not UnitStatus.AVAILABLE:
        return UnitConflict.SHEET_CHANGED
    return None

"""The state rules of a deal, shared by the services that enforce them and the views' actions."""

from dataclasses import dataclass
from itertools import pairwise
from typing import Protocol
from uuid import UUID

from moftah.deals.models import ACTIVE_DEAL_STAGES, DealStage, PayoutStatus
from moftah.deals.schemas import UnitConflict
from moftah.inventory.enums import UnitStatus
from moftah.inventory.models import Unit

NEXT_STAGES = dict(pairwise((*ACTIVE_DEAL_STAGES, DealStage.CLOSED)))


@dataclass(frozen=True)
class Actor:
    """The member or admin who changes a deal."""

    id: UUID
    is_admin: bool = False


class DealState(Protocol):
    """A deal as an entity, a row or a response body."""

    @property
    def stage(self) -> DealStage: ...

    @property
    def payout_status(self) -> PayoutStatus | None: ...


class SplitOrigin(Protocol):
    @property
    def is_from_board(self) -> bool: ...


def is_open(deal: DealState) -> bool:
    return deal.stage in ACTIVE_DEAL_STAGES


def can_owner_cancel(deal: DealState) -> bool:
    return is_open(deal) and deal.payout_status is not PayoutStatus.PAID


def can_edit_amounts(deal: DealState) -> bool:
    """Return whether the sale price and the shares can still change."""
    return deal.stage is DealStage.EOI or can_mark_invoiced(deal)


def can_mark_invoiced(deal: DealState) -> bool:
    return deal.payout_status is PayoutStatus.EXPECTED


def is_awaiting_payment(deal: DealState) -> bool:
    return deal.payout_status is PayoutStatus.INVOICED


def can_owner_lower_share(deal: DealState, split: SplitOrigin) -> bool:
    return deal.stage is DealStage.EOI and not split.is_from_board


def find_unit_conflict(unit: Unit) -> UnitConflict | None:
    """Return what prevents a deal that does not hold unit from reserving it."""
    if unit.hold_status is not None:
        return UnitConflict.HELD
    if not unit.is_listed or unit.sheet_status is not UnitStatus.AVAILABLE:
        return UnitConflict.SHEET_CHANGED
    return None

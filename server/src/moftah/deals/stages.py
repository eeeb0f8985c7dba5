"""Stage changes of a locked deal, and their effects on its unit and its payout."""

from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.deals import messages, rules
from moftah.deals.board_splits import take_board_splits, transfer_board_splits
from moftah.deals.errors import (
    DealNotOpenError,
    DealPaidError,
    SheetChangeUnconfirmedError,
    StageOrderError,
    UnitHeldError,
)
from moftah.deals.events import publish_change, publish_hold_change
from moftah.deals.locks import lock_unit
from moftah.deals.models import Deal, DealStage, PayoutStatus
from moftah.deals.rules import Actor
from moftah.deals.schemas import StageChange, StageUpdate, UnitConflict
from moftah.inventory.enums import UnitStatus
from moftah.inventory.models import Unit
from moftah.notifications.models import NotificationKind


async def change_stage(
    session: AsyncSession, deal: Deal, *, body: StageUpdate, actor: Actor
) -> None:
    """Move deal to body.stage. A repeated request changes nothing."""
    if body.stage is deal.stage:
        return
    if body.stage is DealStage.CANCELLED:
        await cancel_deal(session, deal, reason=body.reason, actor=actor)
        return

    require_open_deal(deal)
    if body.stage is not rules.NEXT_STAGES[deal.stage]:
        raise StageOrderError(
            f"target_stage={body.stage} is not the successor of stage={deal.stage}"
        )
    if body.stage is DealStage.RESERVATION:
        await take_board_splits(session, deal, actor=actor)
        await reserve_unit(session, deal, is_sheet_change_confirmed=body.is_sheet_change_confirmed)
    elif body.stage is DealStage.CLOSED:
        deal.unit.hold_status = UnitStatus.SOLD
    await record_stage(session, deal, stage=body.stage, actor=actor)


async def reserve_unit(
    session: AsyncSession, deal: Deal, *, is_sheet_change_confirmed: bool
) -> None:
    unit = deal.unit
    await lock_unit(session, unit)
    require_unheld_unit(unit)
    if rules.find_unit_conflict(unit) and not is_sheet_change_confirmed:
        raise SheetChangeUnconfirmedError(
            f"unit_id={unit.id} has sheet_status={unit.sheet_status}, is_listed={unit.is_listed}; "
            "isSheetChangeConfirmed is required"
        )
    unit.hold_status = UnitStatus.RESERVED
    await publish_hold_change(session, deal, title=messages.UNIT_HELD_TITLE)
    deal.payout_status = PayoutStatus.EXPECTED
    deal.reserved_at = get_now()


async def cancel_deal(
    session: AsyncSession, deal: Deal, *, reason: str | None, actor: Actor
) -> None:
    """Release the unit's hold and void an unpaid payout. A paid payout keeps all its shares."""
    require_open_deal(deal)
    if not (actor.is_admin or rules.can_owner_cancel(deal)):
        raise DealPaidError(f"deal_id={deal.id} is paid, so only an admin can cancel it")
    if deal.stage is not DealStage.EOI:
        deal.unit.hold_status = None
        await publish_hold_change(session, deal, title=messages.UNIT_RELEASED_TITLE)
    if deal.payout_status is not PayoutStatus.PAID:
        deal.payout_status = None
        await transfer_board_splits(session, deal, actor=actor)
    deal.cancellation_reason = reason
    await record_stage(session, deal, stage=DealStage.CANCELLED, actor=actor)


async def record_stage(
    session: AsyncSession, deal: Deal, *, stage: DealStage, actor: Actor
) -> None:
    change = StageChange(stage=stage, changed_at=get_now(), is_by_admin=actor.is_admin)
    deal.stage = stage
    deal.stage_changed_at = change.changed_at
    deal.stage_history = [*deal.stage_history, change.model_dump(mode="json")]
    await publish_change(
        session,
        deal,
        actor=actor,
        kind=NotificationKind.DEAL_STAGE_CHANGED,
        title=messages.STAGE_TITLES[stage],
    )


def require_open_deal(deal: Deal) -> None:
    if not rules.is_open(deal):
        raise DealNotOpenError(f"deal_id={deal.id} has stage={deal.stage}")


def require_unheld_unit(unit: Unit) -> None:
    if rules.find_unit_conflict(unit) is UnitConflict.HELD:
        raise UnitHeldError(f"unit_id={unit.id} has hold_status={unit.hold_status}")

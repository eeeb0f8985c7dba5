"""Response bodies of deals, as an owner, a partner or an admin sees them."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from moftah.catalog.payout import calculate_payout
from moftah.deals import rules
from moftah.deals.admin_schemas import AdminDeal, AdminDealActions
from moftah.deals.models import Deal, DealSplit, DealStage
from moftah.deals.schemas import (
    DealActions,
    DealDetail,
    DealFacts,
    DealHistory,
    DealSummary,
    MemberShare,
    PayoutCalculation,
    UnitConflict,
)
from moftah.deals.shares import calculate_shares
from moftah.members.models import Member
from moftah.members.schemas import MemberReference


def build_calculation(
    *,
    sale_price_egp: int,
    commission_rate: Decimal,
    owner: Member,
    partner_splits: Sequence[DealSplit],
) -> PayoutCalculation:
    payout_egp = calculate_payout(sale_price_egp=sale_price_egp, commission_rate=commission_rate)
    shares = calculate_shares(
        payout_egp=payout_egp,
        owner_id=owner.id,
        partner_pcts={split.member_id: split.share_pct for split in partner_splits},
    )
    board_member_ids = {split.member_id for split in partner_splits if split.is_from_board}
    return PayoutCalculation(
        sale_price_egp=sale_price_egp,
        commission_rate=commission_rate,
        payout_egp=payout_egp,
        splits=[
            MemberShare(
                member=MemberReference.model_validate(member),
                is_owner=member.id == owner.id,
                is_from_board=member.id in board_member_ids,
                share_pct=shares[member.id].share_pct,
                amount_egp=shares[member.id].amount_egp,
            )
            for member in [owner, *(split.member for split in partner_splits)]
        ],
    )


def build_deal_calculation(
    deal: Deal,
    *,
    sale_price_egp: int | None = None,
    partner_splits: Sequence[DealSplit] | None = None,
) -> PayoutCalculation:
    """Return the amounts of deal. The keyword arguments replace its own values for a preview."""
    return build_calculation(
        sale_price_egp=sale_price_egp or deal.sale_price_egp,
        commission_rate=deal.commission_rate,
        owner=deal.owner,
        partner_splits=partner_splits or deal.partner_splits,
    )


def build_deal_summary(deal: Deal, *, viewer_id: UUID) -> DealSummary:
    return DealSummary(
        **vars(DealFacts.model_validate(deal)),
        **vars(build_deal_calculation(deal)),
        own_share_egp=next(
            split.amount_egp for split in deal.splits if split.member_id == viewer_id
        ),
        is_owner=deal.owner_id == viewer_id,
    )


def build_deal_detail(deal: Deal, *, viewer_id: UUID) -> DealDetail:
    summary = build_deal_summary(deal, viewer_id=viewer_id)
    return DealDetail(
        **vars(summary),
        **vars(DealHistory.model_validate(deal)),
        client_phone=deal.lead.phone if deal.owner_id == deal.lead.owner_id == viewer_id else None,
        actions=build_owner_actions(deal) if summary.is_owner else DealActions(),
    )


def build_owner_actions(deal: Deal) -> DealActions:
    unit_conflict = rules.find_unit_conflict(deal.unit) if deal.stage is DealStage.EOI else None
    is_blocked = unit_conflict is UnitConflict.HELD
    return DealActions(
        next_stage=None if is_blocked else rules.NEXT_STAGES.get(deal.stage),
        unit_conflict=unit_conflict,
        can_cancel=rules.can_owner_cancel(deal),
        can_edit_price=rules.can_edit_amounts(deal),
        can_mark_invoiced=rules.can_mark_invoiced(deal),
        can_edit_shares=rules.can_edit_amounts(deal),
        removable_partner_ids=[
            split.member_id
            for split in deal.partner_splits
            if rules.can_owner_lower_share(deal, split)
        ],
    )


def build_admin_deal(deal: Deal) -> AdminDeal:
    return AdminDeal(
        **vars(DealFacts.model_validate(deal)),
        **vars(build_deal_calculation(deal)),
        **vars(DealHistory.model_validate(deal)),
        list_price_egp=deal.unit.price_egp,
        actions=AdminDealActions(
            can_cancel=rules.is_open(deal),
            can_edit_shares=rules.can_edit_amounts(deal),
            can_mark_invoiced=rules.can_mark_invoiced(deal),
            can_revert_invoice=rules.is_awaiting_payment(deal),
            can_mark_paid=rules.is_awaiting_payment(deal),
        ),
    )

"""The amounts that a deal would have after a change that is not stored."""

from collections.abc import Sequence
from decimal import Decimal

from moftah.catalog.payout import calculate_payout
from moftah.deals.models import Deal, DealSplit
from moftah.deals.schemas import MemberShare, PayoutCalculation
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
    """Return the amounts of deal. The keyword arguments replace its own values."""
    return build_calculation(
        sale_price_egp=sale_price_egp or deal.sale_price_egp,
        commission_rate=deal.commission_rate,
        owner=deal.owner,
        partner_splits=partner_splits or deal.partner_splits,
    )

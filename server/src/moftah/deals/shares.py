"""Division of a payout between the owner of a deal and its partners."""

from collections.abc import Mapping
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from moftah.catalog.payout import calculate_payout
from moftah.deals.models import Deal

TOTAL_PCT = Decimal(100)


class Share(NamedTuple):
    share_pct: Decimal
    amount_egp: int


def calculate_shares(
    *, payout_egp: int, owner_id: UUID, partner_pcts: Mapping[UUID, Decimal]
) -> dict[UUID, Share]:
    """Return the shares by member id, owner first.

    Partners' amounts are rounded down, and owner_id gets the remainder of payout_egp.
    """
    partner_shares = {
        member_id: Share(share_pct, int(payout_egp * share_pct // TOTAL_PCT))
        for member_id, share_pct in partner_pcts.items()
    }
    owner_share = Share(
        TOTAL_PCT - sum(partner_pcts.values()),
        payout_egp - sum(share.amount_egp for share in partner_shares.values()),
    )
    return {owner_id: owner_share} | partner_shares


def update_amounts(deal: Deal) -> None:
    """Recalculate the stored payout and shares after a change of the sale price or the splits."""
    deal.payout_egp = calculate_payout(
        sale_price_egp=deal.sale_price_egp, commission_rate=deal.commission_rate
    )
    shares = calculate_shares(
        payout_egp=deal.payout_egp,
        owner_id=deal.owner_id,
        partner_pcts={split.member_id: split.share_pct for split in deal.partner_splits},
    )
    for split in deal.splits:
        split.share_pct, split.amount_egp = shares[split.member_id]

from decimal import Decimal
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from moftah.core.schemas import MAX_AMOUNT_EGP
from moftah.deals.shares import calculate_shares

OWNER_ID = UUID(int=0)
PARTNER_ID = UUID(int=1)

payouts = st.integers(0, MAX_AMOUNT_EGP)


@st.composite
def draw_partner_pcts(draw):
    """Draw up to ten percentages with two decimal places that total under 100."""
    boundaries = sorted(draw(st.sets(st.integers(1, 9_999), max_size=10)))
    return {
        UUID(int=end): Decimal(end - start) / 100
        for start, end in zip([0, *boundaries], boundaries, strict=False)
    }


@pytest.mark.parametrize(
    ("payout_egp", "partner_pct", "expected_partner_egp", "expected_owner_egp"),
    [(125_000, 40, 50_000, 75_000), (125_001, 50, 62_500, 62_501)],
)
def test_partner_rounds_down_and_owner_keeps_the_remainder(
    payout_egp, partner_pct, expected_partner_egp, expected_owner_egp
):
    shares = calculate_shares(
        payout_egp=payout_egp, owner_id=OWNER_ID, partner_pcts={PARTNER_ID: Decimal(partner_pct)}
    )

    assert shares[PARTNER_ID].amount_egp == expected_partner_egp
    assert shares[OWNER_ID].amount_egp == expected_owner_egp


@given(payout_egp=payouts, partner_pcts=draw_partner_pcts())
def test_amounts_always_sum_to_the_payout(payout_egp, partner_pcts):
    shares = calculate_shares(payout_egp=payout_egp, owner_id=OWNER_ID, partner_pcts=partner_pcts)

    assert sum(share.amount_egp for share in shares.values()) == payout_egp


@given(payout_egp=payouts, partner_pcts=draw_partner_pcts())
def test_partner_amount_is_less_than_one_pound_below_the_exact_amount(payout_egp, partner_pcts):
    shares = calculate_shares(payout_egp=payout_egp, owner_id=OWNER_ID, partner_pcts=partner_pcts)

    for member_id, share_pct in partner_pcts.items():
        assert 0 <= payout_egp * share_pct / 100 - shares[member_id].amount_egp < 1

from decimal import Decimal

import pytest

from moftah.catalog.payout import calculate_payout


@pytest.mark.parametrize(
    ("sale_price_egp", "commission_rate", "expected"),
    [(5_000_000, "2.5", 125_000), (5_000_020, "2.5", 125_001), (3_001_000, "4.35", 130_544)],
)
def test_calculate_payout_rounds_half_up(sale_price_egp, commission_rate, expected):
    payout_egp = calculate_payout(
        sale_price_egp=sale_price_egp, commission_rate=Decimal(commission_rate)
    )

    assert payout_egp == expected

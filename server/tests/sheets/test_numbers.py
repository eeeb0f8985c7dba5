from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from moftah.sheets.reading.numbers import find_foreign_currency, parse_area, parse_price

NOTATIONS = st.sampled_from(
    [
        {},
        str.maketrans("", "", ","),
        str.maketrans(",.", ".,"),
        str.maketrans(",.", "\u00a0,"),
        str.maketrans("0123456789,.", "٠١٢٣٤٥٦٧٨٩٬٫"),
    ]
)
CURRENCY_TEMPLATES = st.sampled_from(["{}", "EGP {}", "{}LE", "{} L.E.", "{} جنيه", "ج.م.\u200f{}"])
ANY_CELLS = st.text() | st.floats() | st.text("0123456789,. eEMK-")


@given(st.integers(50_000, 2_000_000_000), NOTATIONS, CURRENCY_TEMPLATES)
def test_price_is_the_same_in_every_notation(price_egp, notation, template):
    assert parse_price(template.format(f"{price_egp:,}".translate(notation))) == price_egp


@given(st.integers(50_000, 2_000_000_000), st.integers(0, 99), NOTATIONS)
def test_price_rounds_half_up(pounds, piastres, notation):
    text = f"{pounds:,}.{piastres:02}".translate(notation)

    assert parse_price(text) == pounds + (piastres >= 50)


@given(st.decimals(3, 20_000, places=2), NOTATIONS, st.sampled_from(["", " m²", "sqm", " م2"]))
def test_area_is_the_same_in_every_notation(area_m2, notation, suffix):
    assert parse_area(f"{area_m2:,}".translate(notation) + suffix) == area_m2


@given(ANY_CELLS)
def test_any_cell_gives_a_price_in_range_or_none(cell):
    price_egp = parse_price(cell)

    assert price_egp is None or 50_000 <= price_egp <= 100_000_000_000


@given(ANY_CELLS)
def test_any_cell_gives_an_area_in_range_or_none(cell):
    area_m2 = parse_area(cell)

    assert area_m2 is None or 3 <= area_m2 <= 20_000


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("15,5 M", 15_500_000),
        ("1.250M", 1_250_000),
        ("EGP 4.2m", 4_200_000),
        ("٣ مليون جنيه", 3_000_000),
        ("750K", 750_000),
        ("1,250 k", 1_250_000),
        ("5E+06", 5_000_000),
    ],
)
def test_price_applies_its_multiplier(text, expected):
    assert parse_price(text) == expected


@pytest.mark.parametrize(
    "cell", ["", "On request", "-4100000", "(4,100,000)", "4M - 5M", "50,00,000", "90000/m2", 5.2]
)
def test_doubtful_price_is_unreadable(cell):
    assert parse_price(cell) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [("1,250", Decimal(1250)), ("116.125", Decimal("116.13")), ("12.500", None)],
)
def test_area_with_three_trailing_digits_takes_its_only_plausible_value(text, expected):
    assert parse_area(text) == expected


@pytest.mark.parametrize("text", ["1200 sqft", "120 + 40", "0"])
def test_doubtful_area_is_unreadable(text):
    assert parse_area(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [("$95,000", "USD"), ("95000AED", "AED"), ("السعر بالدولار", "USD"), ("Price (E£)", None)],
)
def test_foreign_currency_is_named(text, expected):
    assert find_foreign_currency(text) == expected

from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from moftah.sheets.reading.labels import parse_bedroom_count, parse_code, parse_floor, parse_type

LABELS_BY_TYPE = {
    "villa": ["Twin House", "Stand Alone", "Villas", "فيلا"],
    "townhouse": ["Town House Corner", "Quad"],
    "apartment": ["Penthouse", "Loft", "Studio", "شقه بحديقة"],
    "duplex": ["iVilla", "I-Villa Roof", "Duplex Apartment"],
    "chalet": ["Chalet Ground", "Cabin", "Penthouse Chalet"],
    "office": ["Clinic", "Administrative", "ادارى"],
    "retail": ["Shop", "Commercial", "Pharmacy", "F&B"],
    None: ["Type A", "Workshop"],
}


@pytest.mark.parametrize(
    ("label", "expected"),
    [(label, unit_type) for unit_type, labels in LABELS_BY_TYPE.items() for label in labels],
)
def test_type_is_matched_by_its_words(label, expected):
    assert parse_type(label) == expected


@given(st.integers(0, 200), st.sampled_from(["{}", "{}.0", "{:E}", "{}th Floor", "الدور {}"]))
def test_floor_is_the_same_in_every_notation(floor, template):
    assert parse_floor(template.format(floor)) == floor


@given(st.text() | st.text("0123456789,. eE-"))
def test_any_label_gives_a_floor_in_range_or_none(label):
    assert parse_floor(label) in {None, *range(-5, 201)}


@pytest.mark.parametrize(
    ("label", "expected"),
    [("G", 0), ("G.F.", 0), ("أرضى", 0), ("SeCond", 2), ("الدور الحادي عشر", 11), ("-1", -1)],
)
def test_floor_label_becomes_an_integer(label, expected):
    assert parse_floor(label) == expected


@pytest.mark.parametrize("label", ["G+1", "1+2", "1-2", "1.5", "Ground & First", "TH", "V"])
def test_several_floors_or_a_code_has_no_integer(label):
    assert parse_floor(label) is None


@pytest.mark.parametrize(
    ("label", "expected"),
    [("3BR", 3), ("3 + Maid", 3), ("٤ غرف", 4), ("غرفتين", 2), ("Studio", 0), ("2-3", None)],
)
def test_bedroom_label_becomes_a_count(label, expected):
    assert parse_bedroom_count(label) == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [(101.0, "101"), ("101.0", "101"), ("007", "007"), (" b–٢٠٤\u200f", "B-204")],
)
def test_code_is_normalized(cell, expected):
    assert parse_code(cell) == expected


@pytest.mark.parametrize("cell", ["", "-", "N/A", "#REF!", "A" * 101, date(2027, 3, 4)])
def test_placeholder_or_date_is_not_a_code(cell):
    assert parse_code(cell) is None

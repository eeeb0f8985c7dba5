from calendar import monthrange
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from moftah.sheets.reading.delivery import Delivery, detect_date_order, parse_delivery
from tests.sheets.files import IMPORT_DATE

DATES = st.dates(date(2020, 1, 1), date(2060, 12, 31))
DAY_FORMATS = [
    "%Y-%m-%d",
    "%Y/%m/%d",
    "%Y-%m-%dT00:00:00Z",
    "%d/%m/%Y",
    "%d.%m.%y",
    "%d/%m/%Y 12:00 AM",
    "%d-%b-%y",
    "%d %B %Y",
    "%B %d, %Y",
]
MONTH_FORMATS = ["%b-%y", "%b'%y", "%b%y", "%B %Y", "%m-%Y", "%m/%Y", "%Y-%m"]


def parse_column(*labels):
    date_order = detect_date_order(labels)
    return [
        parse_delivery(label, date_order=date_order, import_date=IMPORT_DATE) for label in labels
    ]


@given(DATES, st.sampled_from(DAY_FORMATS))
def test_date_is_the_same_in_every_format(expected, date_format):
    assert parse_column(expected.strftime(date_format)) == [Delivery(expected)]


@given(DATES, st.sampled_from(MONTH_FORMATS))
def test_month_means_its_last_day(day, month_format):
    expected = day.replace(day=monthrange(day.year, day.month)[1])

    assert parse_column(day.strftime(month_format)) == [Delivery(expected)]


@given(DATES)
def test_one_month_first_date_decides_the_column(expected):
    assert parse_column(f"{expected:%m/%d/%Y}", "6/30/2030")[0] == Delivery(expected)


@given(st.text(min_size=1) | st.text("0123456789/-. QYDec", min_size=1))
def test_any_label_gives_a_date_or_is_kept(label):
    assert parse_column(label) != [Delivery()]


def test_ambiguous_date_in_a_column_with_both_orders_stays_a_label():
    assert parse_column("3/4/2029", "30/6/2030", "6/30/2030") == [
        Delivery(label="3/4/2029"),
        Delivery(date(2030, 6, 30)),
        Delivery(date(2030, 6, 30)),
    ]


def test_serial_number_is_a_date():
    assert parse_column("46568") == [Delivery(date(2027, 6, 30))]


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("2028", date(2028, 12, 31)),
        ("Q2 2028", date(2028, 6, 30)),
        ("Q1-28", date(2028, 3, 31)),
        ("2028 Q3", date(2028, 9, 30)),
        ("الربع الأول ٢٠٢٩", date(2029, 3, 31)),
        ("4 Years", date(2031, 1, 31)),
        ("2.5 yrs", date(2029, 7, 31)),
        ("خلال 6 شهور", date(2027, 7, 31)),
        ("سنتين", date(2029, 1, 31)),
    ],
)
def test_period_keeps_its_label_and_means_its_last_day(label, expected):
    assert parse_column(label) == [Delivery(expected, label)]


@pytest.mark.parametrize("label", ["READY TO MOVE", "RTM", "إستلام فورى"])
def test_ready_label_sets_ready_to_move(label):
    assert parse_column(label) == [Delivery(is_ready_to_move=True)]


@pytest.mark.parametrize("label", ["Not ready", "31/02/2028", "28-Dec", "2027-2028", "3-4 Years"])
def test_unreadable_delivery_keeps_only_its_label(label):
    assert parse_column(label) == [Delivery(label=label)]

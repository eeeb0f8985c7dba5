import pytest

from moftah.sheets.failures import UnresolvedColumnsError
from tests.sheets.files import build_xlsx, read_content, read_lines

TWO_PRICE_ROWS = [["Code", "Area", "Unit Price", "Final Price"], ["A1", 120, 4_000_000, 5_200_000]]


def list_prices(sheet):
    return [unit.price_egp for unit in sheet.units]


@pytest.mark.parametrize(
    "header",
    [
        "UNIT_CODE,B.U.A (m²),Price (L.E.)",
        "Unit #,Built-up Area sq.m,Total Price in EGP",
        "كود الوحده,المساحه بالمتر المربع,اجمالى السعر (ج.م)",
    ],
)
def test_header_spelling_is_ignored(header):
    assert list_prices(read_lines(header, "A1,120,5000000")) == [5_000_000]


@pytest.mark.parametrize(
    "header", ["Price/m2", "Price per SQM", "سعر المتر", "Garage Price", "Garden Area"]
)
def test_related_amount_is_not_a_candidate(header):
    sheet = read_lines(f"Code,Area,{header},Price", "A1,120,90000,5000000")

    assert list_prices(sheet) == [5_000_000]


@pytest.mark.parametrize(
    ("header", "expected_message"),
    [
        ("Code,Area,Price,Cash Price", '"Price", "Cash Price"'),
        ("Code,Area,Price,Price incl. maintenance", "2 columns look like the price"),
        ("Code,Area,Price,Price", r'"Price \(column C\)", "Price \(column D\)"'),
        ("Code,Net Area,Gross Area,Price", "2 columns look like the area"),
        ("Code,Area,Price,Status,Sales Status", "2 columns look like the status"),
        ("Code,Area,Old Price", 'Choose "Old Price"'),
        ("Ref,Sq,Amt", "No column looks like the unit's code"),
    ],
)
def test_doubtful_column_stops_the_import(header, expected_message):
    with pytest.raises(UnresolvedColumnsError, match=expected_message):
        read_lines(header, "A1,120,5000000")


@pytest.mark.parametrize(
    "lines",
    [
        ["Code,Area,Price ($)", "A1,120,95000"],
        ["Code,Area,Price", "A1,120,$95000"],
        ["Code,Area,Price,Currency", "A1,120,95000,USD"],
        ["Code,Area,Price", ",m2,USD", "A1,120,95000"],
        ["All prices in US dollars", "Code,Area,Price", "A1,120,95000"],
        ["Code,Area,Price", "A1,120,95000", "All prices in US dollars"],
        ["Code,Area,Price,Cash Price", "A1,120,95000,90000", "All prices in US dollars"],
        ["Code,Net Area,Gross Area,Old Price", "A1,110,120,95000", "All prices in US dollars"],
        ["Ref,Sq,Amt", "A1,120,95000", "All prices in US dollars"],
        ["Code,Area,Price", "A1,120,5000000", "Villas in USD", "Code,Area,Price", "V1,300,950000"],
    ],
)
def test_foreign_currency_stops_the_import(lines):
    with pytest.raises(UnresolvedColumnsError, match="USD"):
        read_lines(*lines)


@pytest.mark.parametrize(
    "lines",
    [
        ["Prices in thousands", "Code,Area,Price", "A1,900,65000"],
        ["Amounts in EGP '000", "Code,Area,Price EGP", "A1,900,65000"],
        ["Code,Area,Price", "A1,900,65000", "الأسعار بالألف جنيه"],
        ["Code,Area,Price (000)", "A1,900,65000"],
        ["Code,Area,السعر بالآلاف", "A1,900,65000"],
    ],
)
def test_prices_in_thousands_stop_the_import(lines):
    with pytest.raises(UnresolvedColumnsError, match="in thousands"):
        read_lines(*lines)


def test_amount_in_a_note_is_not_a_scale():
    sheet = read_lines("Code,Area,Price", "A1,120,5000000", "Deposit 50'000 or EGP 1 million")

    assert list_prices(sheet) == [5_000_000]


@pytest.mark.parametrize("header", ["Price USD", "Price per m2", "Price in thousands"])
def test_choice_cannot_select_another_kind_of_price(header):
    with pytest.raises(UnresolvedColumnsError, match=header):
        read_lines(f"Code,Area,{header}", "A1,120,95000", columns={"price": [header]})


def test_choices_make_unknown_headers_readable():
    columns = {"code": ["Ref"], "area": ["Sq"], "price": ["Amt"]}

    assert list_prices(read_lines("Ref;Sq;Amt", "A1;120;5000000", columns=columns)) == [5_000_000]


def test_missing_chosen_column_is_not_replaced():
    with pytest.raises(UnresolvedColumnsError, match='"Final Price" is missing'):
        read_lines("Code,Area,Unit Price", "A1,120,4000000", columns={"price": ["Final Price"]})


def test_rejected_column_is_not_used_on_another_tab():
    content = build_xlsx({"East": TWO_PRICE_ROWS, "West": [row[:3] for row in TWO_PRICE_ROWS]})

    with pytest.raises(UnresolvedColumnsError, match='Tab "West"'):
        read_content(content, columns={"price": ["Final Price"]})


def test_another_tab_may_have_its_own_price_header():
    west_rows = [["Code", "Area", "Total Price"], ["A1", 120, 6_000_000]]
    content = build_xlsx({"East": TWO_PRICE_ROWS, "West": west_rows})

    sheet = read_content(content, columns={"price": ["Final Price"]})

    assert list_prices(sheet) == [5_200_000, 6_000_000]


def test_ignored_tab_is_not_read():
    content = build_xlsx({"East": TWO_PRICE_ROWS, "West": [row[:3] for row in TWO_PRICE_ROWS]})

    assert list_prices(read_content(content, ignored_tabs=["East"])) == [4_000_000]


@pytest.mark.parametrize(
    "header_lines",
    [["Code,Area,Price,", ",,per m2,Total"], ["Code,Details,Amounts,", ",BUA,Deposit,Total Price"]],
)
def test_header_may_span_two_rows(header_lines):
    assert list_prices(read_lines(*header_lines, "A1,120,90000,10800000")) == [10_800_000]


def test_second_header_row_remaps_the_columns():
    sheet = read_lines(
        "Code,Area,Price,Deposit",
        "A1,120,5000000,500000",
        "Code,Area,Deposit,Price",
        "A2,120,600000,6000000",
    )

    assert list_prices(sheet) == [5_000_000, 6_000_000]

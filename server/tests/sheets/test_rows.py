import pytest

from tests.sheets.files import (
    HEADER,
    build_ods,
    build_ods_cell,
    build_ods_row,
    build_xlsx,
    read_content,
    read_lines,
)

UNIT_ROW = "Lotus Park,A1,120,5000000"


@pytest.mark.parametrize(
    "line",
    [
        ",,,",
        HEADER.upper(),
        "Subtotal,,120,5000000",
        "Total,1,120,5000000",
        ",Grand Total,120,5000000",
        "Lotus Park Total,,120,5000000",
        "Total,12 units,120,5000000",
        "الإجمالي,,120,5000000",
        ",Building 2,,",
        ",,,Prices exclude maintenance",
    ],
)
def test_row_that_is_not_a_unit_is_skipped(line):
    sheet = read_lines(HEADER, UNIT_ROW, line, ",A2,120,5000000")

    assert [unit[:2] for unit in sheet.units] == [("Lotus Park", "A1"), ("Lotus Park", "A2")]
    assert sheet.row_errors == []


def test_unit_with_a_summary_word_in_its_notes_is_read():
    sheet = read_lines(f"{HEADER},Notes", "Lotus Park,101,120,5000000,Deposit is 5% of total")

    assert [unit.code for unit in sheet.units] == ["101"]


def test_row_error_names_the_tab_cell_and_value():
    [error] = read_lines("Title", "", HEADER, "Lotus Park,A1,120,On request").row_errors

    assert (error.sheet_name, error.cell, error.value) == ("units", "D4", "On request")


@pytest.mark.parametrize(
    ("line", "expected_field"),
    [
        ("Lotus Park,,120,5000000,Available", "code"),
        ("Lotus Park,A1,,,Available", "price"),
        ("Lotus Park,A1,#DIV/0!,5000000,Available", "area"),
        ("Lotus Park,A1,120,5000000,", "status"),
        ("Lotus Park,A1,120,5000000,Available soon", "status"),
    ],
)
def test_unreadable_required_value_is_a_row_error(line, expected_field):
    sheet = read_lines(f"{HEADER},Status", line)

    assert (sheet.units, [error.field for error in sheet.row_errors]) == ([], [expected_field])


def test_identical_rows_are_one_unit():
    sheet = read_lines(HEADER, UNIT_ROW, UNIT_ROW.lower())

    assert (len(sheet.units), sheet.row_errors) == (1, [])


@pytest.mark.parametrize("price", ["5100000", "On request"])
def test_code_repeated_with_other_values_is_not_listed(price):
    sheet = read_lines(HEADER, UNIT_ROW, f"Lotus Park,A1,120,{price}")

    assert (sheet.units, [error.row_number for error in sheet.row_errors]) == ([], [3])


def test_code_may_repeat_in_another_project():
    assert len(read_lines(HEADER, UNIT_ROW, "Azure Bay,A1,98,6450000").units) == 2


def test_project_column_takes_precedence_over_the_source_project():
    [unit] = read_lines(HEADER, UNIT_ROW, default_project="Azure Bay").units

    assert unit.project == "Lotus Park"


def test_unreadable_optional_values_keep_their_labels():
    [unit] = read_lines(f"{HEADER},Type,Floor,Delivery", f"{UNIT_ROW},Sky Suite,G+1,Soon").units

    assert (unit.type, unit.floor, unit.delivery_date) == (None, None, None)
    assert (unit.type_label, unit.floor_label, unit.delivery_label) == ("Sky Suite", "G+1", "Soon")


def test_merged_cell_applies_to_each_of_its_rows():
    rows = [["Code", "Area", "Price"], ["A1", 120, 5_000_000], ["A2", 120], ["A3", 120]]

    sheet = read_content(build_xlsx({"Units": rows}, merged_ranges=["C2:C3"]))

    assert {unit.code: unit.price_egp for unit in sheet.units} == {"A1": 5_000_000, "A2": 5_000_000}


def test_merged_ods_cell_applies_to_each_of_its_rows():
    blank_cells = '<table:table-cell table:number-columns-repeated="2"/>'
    merged_price = build_ods_cell("5000000", 'table:number-rows-spanned="2"')
    rows = [
        build_ods_row(blank_cells, attributes='table:number-rows-repeated="3"'),
        build_ods_row(blank_cells, "Code", "Area", "Price"),
        build_ods_row(blank_cells, "A1", "120", merged_price),
        build_ods_row(blank_cells, "A2", "120", "<table:covered-table-cell/>"),
        build_ods_row(blank_cells, "A3", "120"),
    ]

    sheet = read_content(build_ods({"Notes": [build_ods_row("January")], "Units": rows}))

    assert {unit.code: unit.price_egp for unit in sheet.units} == {"A1": 5_000_000, "A2": 5_000_000}

from io import BytesIO

import pytest
import xlsxwriter

from moftah.sheets.failures import UnresolvedColumnsError
from tests.sheets.files import build_ods, build_ods_cell, build_ods_row, read_case, read_content


def build_formatted_xlsx(number_format, price_headers=("Price",)):
    buffer = BytesIO()
    with xlsxwriter.Workbook(buffer) as workbook:
        worksheet = workbook.add_worksheet()
        worksheet.write_row("A1", ["Code", "Area", *price_headers])
        worksheet.write_row("A2", ["A1", 120])
        worksheet.write("C2", 250_000, workbook.add_format({"num_format": number_format}))
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("number_format", "currency"),
    [('"$"#,##0', "USD"), ("[$$-409]#,##0", "USD"), ("#,##0 [$€-407]", "EUR"), (5, "USD")],
)
def test_foreign_currency_format_stops_the_import(number_format, currency):
    with pytest.raises(UnresolvedColumnsError, match=f"formatted as {currency}"):
        read_content(build_formatted_xlsx(number_format))


@pytest.mark.parametrize(
    "number_format", ["[$EGP] #,##0", "[$ج.م.\u200f-C01] #,##0", r"\E\£#,##0", "[$-409]#,##0"]
)
def test_egp_or_locale_format_is_imported(number_format):
    sheet = read_content(build_formatted_xlsx(number_format))

    assert [unit.price_egp for unit in sheet.units] == [250_000]


def test_chosen_price_column_overrides_the_format():
    sheet = read_content(build_formatted_xlsx('"$"#,##0'), columns={"price": ["Price"]})

    assert [unit.price_egp for unit in sheet.units] == [250_000]


@pytest.mark.parametrize("price_headers", [["Price", "Cash Price"], ["Old Price"], ["Amt"]])
def test_request_to_choose_the_price_column_names_the_currency(price_headers):
    with pytest.raises(UnresolvedColumnsError, match="formatted as USD"):
        read_content(build_formatted_xlsx('"$"#,##0', price_headers))


def test_foreign_currency_format_stops_an_xls_import():
    with pytest.raises(UnresolvedColumnsError, match="formatted as USD"):
        read_case("dollar-format.xls")


def test_egp_format_of_an_xls_file_is_imported():
    assert [unit.price_egp for unit in read_case("egp-format.xls").units] == [250_000]


@pytest.mark.parametrize(
    ("styles", "cell_attributes"),
    [
        (
            "<number:currency-style><number:currency-symbol>$</number:currency-symbol>"
            "</number:currency-style>",
            "",
        ),
        ("<number:number-style><number:text>USD</number:text></number:number-style>", ""),
        ("", 'office:currency="USD"'),
    ],
)
def test_foreign_currency_format_stops_an_ods_import(styles, cell_attributes):
    rows = [
        build_ods_row("Code", "Area", "Price"),
        build_ods_row("A1", "120", build_ods_cell("250000", cell_attributes)),
    ]

    with pytest.raises(UnresolvedColumnsError, match="formatted as USD"):
        read_content(build_ods({"Units": rows}, styles=styles))

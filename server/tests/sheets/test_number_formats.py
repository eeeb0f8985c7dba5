from io import BytesIO
from zipfile import ZipFile

import pytest
import xlsxwriter

from moftah.sheets.failures import UnresolvedColumnsError
from moftah.sheets.reading.number_formats import find_format_currency
from tests.sheets.files import read_content


def build_formatted_xlsx(number_format):
    buffer = BytesIO()
    with xlsxwriter.Workbook(buffer) as workbook:
        worksheet = workbook.add_worksheet()
        worksheet.write_row("A1", ["Code", "Area", "Price"])
        worksheet.write_row("A2", ["A1", 120])
        worksheet.write("C2", 250_000, workbook.add_format({"num_format": number_format}))
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("number_format", "currency"),
    [('"$"#,##0', "USD"), ("[$$-409]#,##0", "USD"), ("#,##0 [$€-407]", "EUR")],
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


def test_currency_symbol_of_an_ods_style_is_found():
    with ZipFile(BytesIO(), "w") as archive:
        archive.writestr(
            "styles.xml",
            '<currency-style xmlns="urn:oasis:names:tc:opendocument:xmlns:datastyle:1.0">'
            "<currency-symbol>$</currency-symbol></currency-style>",
        )

        assert find_format_currency(archive) == "USD"

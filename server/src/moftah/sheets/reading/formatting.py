"""Reads what calamine omits: the number formats of a workbook, and the merged cells of an ods."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from io import StringIO
from xml.etree.ElementTree import Element, fromstring, iterparse
from zipfile import ZipFile

import xlrd

from moftah.sheets.failures import UnreadableFileError
from moftah.sheets.reading.numbers import find_foreign_currency

XLSX_STYLES_PATH = "xl/styles.xml"
# A workbook can use these formats by id without defining them.
XLSX_BUILT_IN_CURRENCY_FORMATS = dict.fromkeys(["5", "6", "7", "8", "42", "44"], "$")
# Excel writes a currency as [$<symbol>-<locale>], in which the first "$" is only syntax.
EXCEL_CURRENCY_TAG = re.compile(r"\[\$([^\]-]*)[^\]]*\]")

ODS_CONTENT_PATH = "content.xml"
ODS_STYLES_PATH = "styles.xml"
ODS_OFFICE = "{urn:oasis:names:tc:opendocument:xmlns:office:1.0}"
ODS_TABLE = "{urn:oasis:names:tc:opendocument:xmlns:table:1.0}"
ODS_NUMBER = "{urn:oasis:names:tc:opendocument:xmlns:datastyle:1.0}"

# The row index and the column index of the first cell, and those of the last cell.
CellRange = tuple[tuple[int, int], tuple[int, int]]


@dataclass
class Formatting:
    # The text that number formats display, such as a currency symbol.
    format_texts: set[str] = field(default_factory=set)
    merged_ranges_by_tab: dict[str, list[CellRange]] = field(default_factory=dict)

    def find_currency(self) -> str | None:
        """Return the ISO code of a currency other than EGP that a number format displays."""
        return find_foreign_currency(" ".join(sorted(self.format_texts)))


def strip_format_syntax(format_code: str) -> str:
    return EXCEL_CURRENCY_TAG.sub(r" \1 ", format_code).replace("\\", "")


def read_xlsx_formatting(archive: ZipFile) -> Formatting:
    """Read only the formats of cells: Excel also stores dollar formats that nothing uses."""
    if XLSX_STYLES_PATH not in archive.namelist():
        return Formatting()
    styles = fromstring(archive.read(XLSX_STYLES_PATH))
    codes_by_id = XLSX_BUILT_IN_CURRENCY_FORMATS | {
        number_format.get("numFmtId", ""): number_format.get("formatCode", "")
        for number_format in styles.iterfind("{*}numFmts/{*}numFmt")
    }
    format_ids = (style.get("numFmtId", "") for style in styles.iterfind("{*}cellXfs/{*}xf"))
    return Formatting({strip_format_syntax(codes_by_id.get(key, "")) for key in format_ids})


def read_xls_formatting(content: bytes) -> Formatting:
    try:
        with xlrd.open_workbook(
            file_contents=content,
            formatting_info=True,
            on_demand=True,
            ignore_workbook_corruption=True,
            logfile=StringIO(),
        ) as workbook:
            cell_styles = [style for style in workbook.xf_list if not style.is_style]
            codes = [workbook.format_map[style.format_key].format_str for style in cell_styles]
    # xlrd reports a malformed record with whichever exception its parser runs into.
    except Exception as error:
        raise UnreadableFileError(
            "The number formats of the workbook cannot be read. Save it as xlsx."
        ) from error
    return Formatting({strip_format_syntax(code) for code in codes if code})


def read_ods_formatting(archive: ZipFile) -> Formatting:
    formatting = Formatting()
    merged_ranges: list[CellRange] = []
    row_index = 0
    for element in iterate_ods_elements(archive):
        if element.tag in (f"{ODS_NUMBER}currency-style", f"{ODS_NUMBER}number-style"):
            formatting.format_texts.add("".join(element.itertext()))
        elif element.tag == f"{ODS_TABLE}table-row":
            formatting.format_texts.update(
                cell.get(f"{ODS_OFFICE}currency", "") for cell in element
            )
            merged_ranges += find_merged_ranges(element, row_index)
            row_index += get_ods_count(element, "number-rows-repeated")
            element.clear()
        elif element.tag == f"{ODS_TABLE}table":
            formatting.merged_ranges_by_tab[element.get(f"{ODS_TABLE}name", "")] = merged_ranges
            merged_ranges, row_index = [], 0
    return formatting


def iterate_ods_elements(archive: ZipFile) -> Iterator[Element]:
    """Yield each element once its end tag is read."""
    for path in {ODS_STYLES_PATH, ODS_CONTENT_PATH}.intersection(archive.namelist()):
        for _, element in iterparse(archive.open(path)):
            yield element


def find_merged_ranges(row: Element, row_index: int) -> Iterator[CellRange]:
    """Yield the first column of each range that starts in row and spans several rows."""
    column_index = 0
    for cell in row:
        if (row_count := get_ods_count(cell, "number-rows-spanned")) > 1:
            yield (row_index, column_index), (row_index + row_count - 1, column_index)
        column_index += get_ods_count(cell, "number-columns-repeated")


def get_ods_count(element: Element, attribute_name: str) -> int:
    return int(element.get(f"{ODS_TABLE}{attribute_name}", 1))

import csv
import json
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest

from moftah.sheets.failures import SheetTooLargeError, UnreadableFileError
from moftah.sheets.limits import MAX_FILE_BYTES, MAX_UNPACKED_BYTES
from tests.sheets.files import build_numbered_units, build_xlsx, read_content

ARABIC_ROWS = [
    ["بيان الوحدات, يناير"],
    [],
    ["المشروع", "رقم الوحدة", "المساحة", "السعر"],
    ["لوتس بارك", "B-204", "145,5", "5,000,000"],
]
UNIT_ROWS = [["Code", "Area", "Price"], ["A1", 120, 5_000_000]]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1256"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
@pytest.mark.parametrize("line_terminator", ["\n", "\r\n", "\r"])
def test_text_file_gives_the_same_units_in_every_dialect(encoding, delimiter, line_terminator):
    buffer = StringIO()
    csv.writer(buffer, delimiter=delimiter, lineterminator=line_terminator).writerows(ARABIC_ROWS)

    [unit] = read_content(buffer.getvalue().encode(encoding)).units

    assert (unit.project, unit.area_m2, unit.price_egp) == ("لوتس بارك", 145.5, 5_000_000)


def test_utf_8_with_symbols_is_not_read_as_windows_1256():
    content = '[{"project":"Café 👩\u200d💻 ✅","code":"A1","areaM2":120,"priceEgp":5000000}]'

    [unit] = read_content(content.encode()).units

    assert unit.project == "Café 👩💻 ✅"


def test_json_array_is_read():
    record = {"id": "u1", "project": "Lotus Park", "code": "B-204", "areaM2": 145}
    content = json.dumps([record | {"priceEgp": 5_000_000, "isReadyToMove": True}]).encode()

    [unit] = read_content(content).units

    assert (unit.code, unit.price_egp, unit.is_ready_to_move) == ("B-204", 5_000_000, True)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "empty"),
        (b"%PDF-1.7", "PDF"),
        (b"\n<!DOCTYPE html>", "HTML"),
        (b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\x01\x02\xff", "not xlsx"),
        (b'{"error": "quota"}', "not a JSON array"),
        (b"PK\x03\x04truncated", "workbook cannot be read"),
        (b'Code,Area,Price\n"A1,120,5000000\nA2,120,5000000', "quotation marks on row 2"),
        (b"Service unavailable", "No visible tab has a header"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        read_content(content)


def test_workbook_with_a_damaged_zip_version_is_refused():
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("xl/workbook.xml", "")
        archive.getinfo("xl/workbook.xml").extract_version = 200

    with pytest.raises(UnreadableFileError, match="workbook cannot be read"):
        read_content(buffer.getvalue())


def test_binary_workbook_is_refused():
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("xl/workbook.bin", "")

    with pytest.raises(UnreadableFileError, match="xlsb"):
        read_content(buffer.getvalue())


def test_file_over_the_size_limit_is_refused():
    with pytest.raises(SheetTooLargeError, match="50 MB"):
        read_content(bytes(MAX_FILE_BYTES + 1))


def test_workbook_over_the_unpacked_limit_is_refused():
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("xl/sharedStrings.xml", "")
        archive.getinfo("xl/sharedStrings.xml").file_size = MAX_UNPACKED_BYTES + 1

    with pytest.raises(SheetTooLargeError, match="500 MB unpacked"):
        read_content(buffer.getvalue())


def test_sheet_over_the_row_limit_is_refused():
    with pytest.raises(SheetTooLargeError, match="250,000 rows"):
        read_content(build_numbered_units(250_001))


def test_tab_with_a_value_in_its_last_cell_is_refused():
    with pytest.raises(SheetTooLargeError, match='Tab "Units" spans'):
        read_content(build_xlsx({"Units": UNIT_ROWS}, extra_cells=["XFD1048576"]))


def test_empty_rows_do_not_count_towards_the_row_limit():
    sheet = read_content(build_xlsx({"Units": UNIT_ROWS}, extra_cells=["A300000"]))

    assert len(sheet.units) == 1

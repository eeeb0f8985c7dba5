"""Finds a currency that a workbook shows only through number formats, which calamine omits."""

import re
from collections.abc import Iterator
from xml.etree.ElementTree import fromstring, iterparse
from zipfile import ZipFile

from moftah.sheets.reading.numbers import find_foreign_currency

XLSX_STYLES_PATH = "xl/styles.xml"
ODS_STYLE_PATHS = ("styles.xml", "content.xml")
# Excel writes a currency as [$<symbol>-<locale>], in which the first "$" is only syntax.
CURRENCY_TAG = re.compile(r"\[\$([^\]-]*)[^\]]*\]")


def find_format_currency(archive: ZipFile) -> str | None:
    """Return the ISO code of a currency other than EGP in the formats of an xlsx or ods file."""
    formats = [*read_xlsx_formats(archive), *read_ods_currency_symbols(archive)]
    return find_foreign_currency(" ".join(formats))


def read_xlsx_formats(archive: ZipFile) -> Iterator[str]:
    """Yield the number formats that cells use. Excel also stores unused dollar formats."""
    if XLSX_STYLES_PATH not in archive.namelist():
        return
    styles = fromstring(archive.read(XLSX_STYLES_PATH))
    used_format_ids = {style.get("numFmtId") for style in styles.iterfind("{*}cellXfs/{*}xf")}
    for number_format in styles.iterfind("{*}numFmts/{*}numFmt"):
        if number_format.get("numFmtId") in used_format_ids:
            yield CURRENCY_TAG.sub(r" \1 ", number_format.get("formatCode", "")).replace("\\", "")


def read_ods_currency_symbols(archive: ZipFile) -> Iterator[str]:
    for path in set(ODS_STYLE_PATHS).intersection(archive.namelist()):
        for _, element in iterparse(archive.open(path)):
            # The styles precede the first cell.
            if element.tag.endswith("}table-cell"):
                break
            if element.tag.endswith("}currency-symbol"):
                yield element.text or ""

"""Causes that stop the import of a whole sheet. Admins read the messages."""

from enum import StrEnum

from moftah.core.files import MEGABYTE
from moftah.sheets.limits import MAX_FILE_BYTES
from moftah.sheets.reading.schemas import SheetLayout


class SheetErrorCode(StrEnum):
    FETCH_FAILED = "fetch_failed"
    ADDRESS_REFUSED = "address_refused"
    TOO_LARGE = "too_large"
    UNREADABLE_FILE = "unreadable_file"
    UNRESOLVED_COLUMNS = "unresolved_columns"
    INTERNAL_ERROR = "internal_error"


class SheetError(Exception):
    code = SheetErrorCode.INTERNAL_ERROR


class FetchError(SheetError):
    code = SheetErrorCode.FETCH_FAILED


class AddressRefusedError(SheetError):
    code = SheetErrorCode.ADDRESS_REFUSED


class SheetTooLargeError(SheetError):
    code = SheetErrorCode.TOO_LARGE


class UnreadableFileError(SheetError):
    code = SheetErrorCode.UNREADABLE_FILE


class UnresolvedColumnsError(SheetError):
    """An admin has to choose columns among the headers in layouts."""

    code = SheetErrorCode.UNRESOLVED_COLUMNS

    def __init__(self, layouts: list[SheetLayout]) -> None:
        super().__init__(layouts)
        self.layouts = layouts

    def __str__(self) -> str:
        return "\n".join(
            f'Tab "{layout.sheet_name}", row {layout.header_row_number}: {column.problem}'
            for layout in self.layouts
            for column in layout.columns
            if column.problem
        )


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise SheetTooLargeError(f"The file exceeds the limit of {MAX_FILE_BYTES // MEGABYTE} MB.")

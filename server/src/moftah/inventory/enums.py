"""The types and statuses of a unit. The sheet reader imports them without SQLAlchemy."""

from enum import StrEnum


class UnitType(StrEnum):
    APARTMENT = "apartment"
    VILLA = "villa"
    TOWNHOUSE = "townhouse"
    DUPLEX = "duplex"
    CHALET = "chalet"
    OFFICE = "office"
    RETAIL = "retail"


class UnitStatus(StrEnum):
    AVAILABLE = "available"
    RESERVED = "reserved"
    SOLD = "sold"

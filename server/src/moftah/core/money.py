"""Arithmetic on whole Egyptian pounds."""

from decimal import ROUND_HALF_UP, Decimal


def round_to_pound(amount: Decimal) -> int:
    """Return amount rounded half up to whole EGP."""
    return int(amount.to_integral_value(ROUND_HALF_UP))


def calculate_percentage(amount_egp: int, percent: Decimal) -> int:
    """Return `percent` percent of amount_egp, rounded half up to whole EGP."""
    return round_to_pound(amount_egp * percent / 100)


def format_percent(percent: Decimal) -> str:
    """Return percent without trailing zeros, such as "2.5%"."""
    return f"{percent.normalize():f}%"

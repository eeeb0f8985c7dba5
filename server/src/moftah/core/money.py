"""Arithmetic on whole Egyptian pounds."""

from decimal import ROUND_HALF_UP, Decimal

from moftah.core.language import LocalizedText


def round_to_pound(amount: Decimal) -> int:
    """Return amount rounded half up to whole EGP."""
    return int(amount.to_integral_value(ROUND_HALF_UP))


def calculate_percentage(amount_egp: int, percent: Decimal) -> int:
    """Return `percent` percent of amount_egp, rounded half up to whole EGP."""
    return round_to_pound(amount_egp * percent / 100)


def format_percent(percent: Decimal) -> LocalizedText:
    """Return percent without trailing zeros, such as "2.5%"."""
    text = f"{percent.normalize():f}%"
    # Without a left-to-right isolate, digits after an Arabic letter are displayed as "%2.5".
    return LocalizedText(en=text, ar=f"\N{LEFT-TO-RIGHT ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}")

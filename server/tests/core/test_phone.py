import pytest

from moftah.core.phone import normalize_egyptian_mobile, normalize_phone


@pytest.mark.parametrize(
    "text",
    [
        "01000000001",
        "0100-000-0001",
        "+20 0100 000 0001",
        "00201000000001",
        "٠١٠٠٠٠٠٠٠٠١",
        "\u202a+20 100 000 0001\u202c",
    ],
)
def test_normalize_phone_accepts_every_egyptian_spelling(text):
    assert normalize_phone(text) == "+201000000001"


def test_normalize_phone_keeps_a_foreign_country_code():
    assert normalize_phone("+971501234567") == "+971501234567"


def test_normalize_phone_rejects_an_incomplete_number():
    with pytest.raises(ValueError, match="not a valid phone number"):
        normalize_phone("015500")


@pytest.mark.parametrize("text", ["+971501234567", "0223456789"])
def test_normalize_egyptian_mobile_rejects_other_numbers(text):
    with pytest.raises(ValueError, match="not an Egyptian mobile"):
        normalize_egyptian_mobile(text)

import pytest

from moftah.core.text import build_search_key


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Lotus  PARK", "lotuspark"),
        ("B-٢٠٤", "b204"),
        ("Café", "cafe"),
        ("أَحْمَد", "احمد"),
        ("العاصمة الإداريـــة", "العاصمهالاداريه"),
        ("منى", "مني"),
        ("50%_", "50"),
    ],
)
def test_build_search_key_removes_spelling_differences(text, expected):
    assert build_search_key(text) == expected

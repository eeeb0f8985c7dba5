"""Text normalization for search and matching."""

import unicodedata

ARABIC_DIGITS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "0123456789" * 2)
# NFKD already separates hamza and madda from their carrier letters. The tatweel is deleted.
ARABIC_LETTER_VARIANTS = str.maketrans("ٱىیةک", "اييهك", "ـ")


def strip_format_characters(text: str) -> str:
    """Remove invisible characters such as direction marks and zero-width spaces."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def build_search_key(text: str) -> str:
    """Return the letters and digits of text, ignoring case, accents and Arabic spelling variants.

    The result contains no LIKE wildcard.
    """
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unified = decomposed.translate(ARABIC_DIGITS).translate(ARABIC_LETTER_VARIANTS)
    return "".join(filter(str.isalnum, unified))

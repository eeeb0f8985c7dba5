"""The text and the words of a cell."""

import re
import unicodedata
from datetime import date, time, timedelta

from moftah.core.schemas import MAX_NAME_LENGTH
from moftah.core.text import ARABIC_DIGITS, build_search_key, strip_format_characters

Cell = str | int | float | date | time | timedelta

ARABIC_ARTICLE = re.compile(r"^ال(?=..)")
ASCII_PUNCTUATION = str.maketrans("‐‑‒–—−٫٬،’", "------.,,'")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f]")
# Arabic vowel marks are not \w, but they do not end a word.
WORD_SEPARATORS = re.compile(r"[^\w\u064b-\u0652]+|_")
PLACEHOLDER = re.compile(r"\W*|#?n/?a|null|none|nan|tb[acd]|#[a-z/0]+[!?]", re.IGNORECASE)


def format_cell(cell: Cell) -> str:
    """Return cell as one line without invisible characters. The number 101.0 becomes "101"."""
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    text = str(cell)
    if not (text.isascii() and text.isprintable()):
        text = unicodedata.normalize("NFKC", strip_format_characters(text))
        text = CONTROL_CHARACTERS.sub(" ", text)
    return " ".join(text.split())


def format_label(cell: Cell) -> str | None:
    """Return the text to display for cell, or None if it is blank or a placeholder like "N/A"."""
    text = format_cell(cell)
    return None if PLACEHOLDER.fullmatch(text) else text[:MAX_NAME_LENGTH]


def normalize_digits(text: str) -> str:
    """Replace Arabic-Indic digits, their separators and typographic dashes with ASCII."""
    return text if text.isascii() else text.translate(ARABIC_DIGITS).translate(ASCII_PUNCTUATION)


def split_words(text: str) -> list[str]:
    """Return the search key of each word in text, without the Arabic definite article."""
    search_keys = map(build_search_key, WORD_SEPARATORS.split(text))
    return [ARABIC_ARTICLE.sub("", search_key) for search_key in search_keys if search_key]


def build_phrase_key(text: str) -> str:
    """Return one key for all spellings of text. Text without words, such as "✓", is its own key."""
    return "".join(split_words(text)) or text

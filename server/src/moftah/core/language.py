"""The languages of text that members read."""

from enum import StrEnum

from pydantic import BaseModel


class Language(StrEnum):
    ENGLISH = "en"
    ARABIC = "ar"


class LocalizedText(BaseModel, frozen=True):
    en: str
    ar: str

    def get_translation(self, language: Language) -> str:
        return self.ar if language is Language.ARABIC else self.en

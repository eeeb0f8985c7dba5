"""Composition of a branded mail as plain text and HTML."""

from collections.abc import Sequence

from jinja2 import Environment, PackageLoader

from moftah.core.language import Language, LocalizedText
from moftah.outbox.schemas import MailPayload

PRODUCT_NAME = LocalizedText(en="Moftah", ar="مفتاح")
TEMPLATES = Environment(loader=PackageLoader("moftah.outbox"), autoescape=True)


def compose_mail(
    *,
    recipient: str,
    language: Language,
    subject: LocalizedText,
    paragraphs: Sequence[LocalizedText],
    code: str | None = None,
) -> MailPayload:
    """Return the mail in language. code, if given, follows the paragraphs."""
    subject_text = subject.get_translation(language)
    paragraph_texts = [paragraph.get_translation(language) for paragraph in paragraphs]
    return MailPayload(
        recipient=recipient,
        subject=subject_text,
        text_body="\n\n".join([*paragraph_texts, code] if code else paragraph_texts),
        html_body=TEMPLATES.get_template("mail.html").render(
            language=language,
            direction="rtl" if language is Language.ARABIC else "ltr",
            product_name=PRODUCT_NAME.get_translation(language),
            subject=subject_text,
            paragraphs=paragraph_texts,
            code=code,
        ),
    )

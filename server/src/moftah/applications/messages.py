from moftah.core.language import Language, LocalizedText
from moftah.outbox.composition import compose_mail
from moftah.outbox.schemas import MailPayload


def build_rejection_mail(*, recipient: str, language: Language, reason: str) -> MailPayload:
    return compose_mail(
        recipient=recipient,
        language=language,
        subject=LocalizedText(en="Your Moftah application", ar="طلب انضمامك إلى مفتاح"),
        paragraphs=[
            LocalizedText(
                en="The network team could not approve your application.",
                ar="لم يتمكن فريق الشبكة من قبول طلبك.",
            ),
            LocalizedText(en=f"Reason: {reason}", ar=f"السبب: {reason}"),
            LocalizedText(
                en="You are welcome to apply again in the Moftah app.",
                ar="يمكنك التقديم مرة أخرى من تطبيق مفتاح.",
            ),
        ],
    )

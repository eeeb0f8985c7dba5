"""The mails that carry a one-time code."""

from moftah.core.language import Language, LocalizedText
from moftah.outbox.composition import compose_mail
from moftah.outbox.schemas import MailPayload


def build_member_invitation_mail(*, recipient: str, language: Language, code: str) -> MailPayload:
    return compose_mail(
        recipient=recipient,
        language=language,
        subject=LocalizedText(en="Welcome to Moftah", ar="أهلًا بك في مفتاح"),
        paragraphs=[
            LocalizedText(
                en="The network team has approved your membership.",
                ar="وافق فريق الشبكة على عضويتك.",
            ),
            LocalizedText(
                en='To set your password, open the Moftah app, tap "Sign in", then "I have an '
                'invitation code", and enter this code. It works once, within 7 days.',
                ar='لتعيين كلمة المرور، افتح تطبيق مفتاح واضغط "تسجيل الدخول" ثم "معي كود دعوة" '
                "وأدخل هذا الكود. الكود صالح لمرة واحدة خلال 7 أيام.",
            ),
        ],
        code=code,
    )


def build_admin_invitation_mail(*, recipient: str, console_url: str, code: str) -> MailPayload:
    return MailPayload(
        recipient=recipient,
        subject="Your Moftah admin account",
        text_body=(
            f"You are now an admin of Moftah. Open {console_url} and set your password with this "
            f"code. It works once, within 7 days.\n\n{code}"
        ),
    )


def build_reset_mail(*, recipient: str, language: Language, code: str) -> MailPayload:
    return compose_mail(
        recipient=recipient,
        language=language,
        subject=LocalizedText(
            en="Reset your Moftah password", ar="إعادة تعيين كلمة المرور في مفتاح"
        ),
        paragraphs=[
            LocalizedText(
                en="Enter this code to choose a new password. It works once, within 15 minutes.",
                ar="أدخل هذا الكود لاختيار كلمة مرور جديدة. الكود صالح لمرة واحدة خلال 15 دقيقة.",
            ),
            LocalizedText(
                en="If you did not ask for it, ignore this email. Never share the code.",
                ar="إذا لم تطلب الكود فتجاهل هذه الرسالة، ولا تشاركه مع أحد.",
            ),
        ],
        code=code,
    )

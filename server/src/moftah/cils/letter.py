"""The letter that a developer receives, in English and Arabic, as plain text."""

from moftah.cils.models import Cil
from moftah.core.clock import CAIRO
from moftah.members.schemas import MemberProfile
from moftah.outbox.schemas import MailPayload

SUBJECT_TEMPLATE = "Client identification letter {reference}: {project}"
BODY_TEMPLATE = """\
CLIENT IDENTIFICATION LETTER {reference}
Date: {submitted_at} (Cairo time)
To: {developer}

Please register the client below under the broker who signs this letter.

Project: {project}
Client: {client_name}
Client's phone: {client_phone}

Broker: {broker}
Licence number: {license_no}
Broker's phone: {broker_phone}

Reply to this message to reach the broker. Sent through the Moftah network.

----------------------------------------

خطاب تعريف عميل {reference}
التاريخ: {submitted_at} بتوقيت القاهرة
السادة: {developer}

برجاء تسجيل العميل التالي باسم الوسيط الموضح أدناه.

المشروع: {project}
العميل: {client_name}
هاتف العميل: \u200e{client_phone}

الوسيط: {broker}
رقم الترخيص: {license_no}
هاتف الوسيط: \u200e{broker_phone}

للتواصل مع الوسيط يمكنكم الرد على هذه الرسالة. أُرسلت عبر شبكة مفتاح.
"""


def build_letter(cil: Cil, *, member: MemberProfile, recipient: str) -> MailPayload:
    values = {
        "reference": f"CIL-{cil.number}",
        "submitted_at": f"{cil.submitted_at.astimezone(CAIRO):%Y-%m-%d %H:%M}",
        "developer": cil.developer_name,
        "project": cil.project.name,
        "client_name": cil.client_name,
        "client_phone": cil.phone,
        "broker": ", ".join(filter(None, [member.full_name, member.firm_name])),
        "license_no": member.license_no,
        "broker_phone": member.phone,
    }
    # A line break in a value would add a line to the letter or a header to the message.
    single_line_values = {key: " ".join(value.split()) for key, value in values.items()}
    return MailPayload(
        recipient=recipient,
        reply_to=member.email,
        subject=SUBJECT_TEMPLATE.format_map(single_line_values),
        text_body=BODY_TEMPLATE.format_map(single_line_values),
    )

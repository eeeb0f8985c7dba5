from uuid import uuid4

from moftah.applications.models import Application
from moftah.members.models import MemberType
from tests.factories.base import insert_record
from tests.factories.media import create_media_file


async def create_application(session, *, document_id=None, **overrides):
    defaults = {
        "type": MemberType.BROKER,
        "full_name": "Test Applicant",
        "phone": "+201000000200",
        "email": f"{uuid4().hex}@example.com",
        "license_no": "EG-2",
        "document_id": document_id or (await create_media_file(session)).id,
    }
    return await insert_record(session, Application(**defaults | overrides))

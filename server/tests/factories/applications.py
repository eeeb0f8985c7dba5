from uuid import uuid4

from moftah.applications.models import Application
from moftah.members.models import MemberType
from tests.factories.base import insert_record
from tests.factories.media import create_media_file, upload_file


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


def build_application_body(**overrides):
    defaults = {
        "type": "broker",
        "fullName": "Test Applicant",
        "phone": "01000000200",
        "email": "applicant@example.com",
        "licenseNo": "EG-2",
    }
    return defaults | overrides


async def submit_application(client, **overrides):
    """Upload a document and apply through the API. overrides has camelCase keys."""
    document = (await upload_file(client, "application_document")).json()
    body = build_application_body(documentId=document["id"]) | overrides
    return await client.post("/applications", json=body)

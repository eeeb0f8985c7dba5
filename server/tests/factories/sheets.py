from moftah.sheets.models import SheetSource
from tests.factories.base import insert_record
from tests.factories.catalog import create_developer


async def create_sheet_source(session, *, developer_id=None, **overrides):
    defaults = {
        "developer_id": developer_id or (await create_developer(session)).id,
        "name": "Availability",
    }
    return await insert_record(session, SheetSource(**defaults | overrides))

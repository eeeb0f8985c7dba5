import httpx
from sqlalchemy import literal_column, select

from moftah.inventory.models import Unit
from moftah.sheets.jobs import process_queue
from tests.support.waiting import wait_until


class SheetDriver:
    """Acts as an admin, runs the worker after each action, and returns the resulting run."""

    def __init__(self, admin_client, session, session_factory):
        self.client = admin_client
        self.session = session
        self.session_factory = session_factory

    async def run_worker(self, handle_request=lambda _: httpx.Response(404)):
        await process_queue(self.session_factory, lambda: httpx.MockTransport(handle_request))

    async def finish_run(self, response, *worker_arguments):
        assert response.status_code == 202, response.text
        await self.run_worker(*worker_arguments)
        return await self.get_run(response.json())

    async def sync_source(self, source, content, *, status_code=200):
        response = await self.client.post(f"/admin/sheet-sources/{source.id}/sync")
        return await self.finish_run(
            response, lambda _: httpx.Response(status_code, content=content)
        )

    async def post_file(self, source, content):
        return await self.client.post(
            f"/admin/sheet-sources/{source.id}/file", files={"file": ("january.csv", content)}
        )

    async def upload_file(self, source, content):
        return await self.finish_run(await self.post_file(source, content))

    async def confirm_run(self, run):
        return await self.finish_run(
            await self.client.post(f"/admin/sheet-runs/{run['id']}/confirm")
        )

    async def update_mapping(self, source, **changes):
        return await self.finish_run(
            await self.client.patch(f"/admin/sheet-sources/{source.id}/mapping", json=changes)
        )

    async def get_run(self, run):
        return (await self.client.get(f"/admin/sheet-runs/{run['id']}")).json()

    async def wait_for_run(self, run):
        """Return run once a worker process has finished with it."""

        async def get_processed_run():
            current_run = await self.get_run(run)
            return None if current_run["status"] in {"queued", "running"} else current_run

        return await wait_until(get_processed_run)

    async def get_source(self, source):
        return (await self.client.get(f"/admin/sheet-sources/{source.id}")).json()

    async def list_runs(self, source):
        return (await self.client.get(f"/admin/sheet-sources/{source.id}/runs")).json()["items"]

    async def get_listed_prices(self):
        rows = await self.session.execute(select(Unit.code, Unit.price_egp).where(Unit.is_listed))
        return dict(rows.all())

    async def get_unit(self, code):
        row_version = literal_column("xmin::text").label("row_version")
        statement = select(Unit.__table__, row_version).where(Unit.code == code)
        return (await self.session.execute(statement)).one()

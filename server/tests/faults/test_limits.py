"""Each limit on input, against processes whose memory is capped below what the input expands to."""

import resource
import sys
from contextlib import closing
from http.client import HTTPConnection
from io import BytesIO
from uuid import uuid4
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from moftah.core.files import MEGABYTE
from tests.factories.media import encode_image, upload_file
from tests.factories.sheets import create_sheet_source
from tests.sheets.files import build_numbered_units, build_price_list, build_xlsx
from tests.support.api import get_error
from tests.support.processes import run_worker_process
from tests.support.waiting import TIMEOUT_SECONDS

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux")

MAX_MEMORY_BYTES = 480 * MEGABYTE
LEAD = {"id": str(uuid4()), "name": "Mona Adel", "phone": "01000000001"}
RECORD_ID = "00000000-0000-4000-8000-000000000000"


def cap_memory(command):
    resource.prlimit(command.process.pid, resource.RLIMIT_DATA, (MAX_MEMORY_BYTES,) * 2)


@pytest.fixture(scope="module")
def server(server):
    cap_memory(server)
    return server


@pytest.fixture
def client(server, client):
    return server.build_client(client)


@pytest.fixture(scope="module")
def worker(settings):
    with run_worker_process(settings) as worker_process:
        cap_memory(worker_process)
        yield worker_process


@pytest.fixture
def import_sheet(driver, session, worker):
    async def upload_and_wait(content):
        response = await driver.post_file(await create_sheet_source(session), content)
        return await driver.wait_for_run(response.json())

    return upload_and_wait


def build_zip_bomb(*, declared_bytes=None):
    """Return a workbook of under 5 MB with one shared string of 600 MB."""
    bomb_name = "xl/sharedStrings.xml"
    buffer = BytesIO()
    with (
        ZipFile(BytesIO(build_xlsx({"Units": [["Unit Code"]]}))) as workbook,
        ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive,
    ):
        for name in set(workbook.namelist()) - {bomb_name}:
            archive.writestr(name, workbook.read(name))
        with archive.open(bomb_name, "w") as entry:
            entry.writelines([b"<sst><si><t>", *[b"x" * MEGABYTE] * 600, b"</t></si></sst>"])
        if declared_bytes:
            archive.getinfo(bomb_name).file_size = declared_bytes
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("path", "max_megabytes"),
    [
        ("/leads", 1),
        ("/media", 10),
        (f"/admin/projects/{RECORD_ID}/photos", 10),
        (f"/admin/sheet-sources/{RECORD_ID}/file", 50),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(app, server, path, max_megabytes):
    headers = {
        "Content-Type": "multipart/form-data; boundary=part",
        "Content-Length": str((max_megabytes + 1) * MEGABYTE),
    }

    with closing(HTTPConnection("127.0.0.1", server.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, headers=headers)
        response = connection.getresponse()

        assert response.status == 413
        assert f"limit of {max_megabytes} MB" in response.read().decode()


async def test_upload_of_undeclared_size_is_refused_at_the_limit(client):
    async def generate_chunks():
        yield b'--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
        for _ in range(11):
            yield bytes(MEGABYTE)

    response = await client.post(
        "/media",
        content=generate_chunks(),
        headers={"Content-Type": "multipart/form-data; boundary=part"},
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("size", [(7_100, 7_100), (14_000, 14_000), (50_000_000, 1)])
async def test_image_bomb_is_refused(client, size):
    content = encode_image(size=size, mode="1", image_format="PNG")

    response = await upload_file(client, "firm_logo", content)

    assert get_error(response) == (422, "image_too_large")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_image_of_50_megapixels_is_accepted(client, image_format):
    content = encode_image(size=(10_000, 5_000), image_format=image_format)

    response = await upload_file(client, "firm_logo", content)

    assert response.status_code == 201


async def test_deeply_nested_json_is_refused(client):
    response = await client.post(
        "/leads", content=b"[" * 500_000, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_detail"),
    [
        ("POST", "/leads", LEAD | {"name": "x" * 201}, "at most 200"),
        ("PUT", f"/leads/{RECORD_ID}/notes/{RECORD_ID}", {"text": "x" * 5_001}, "at most 5000"),
        ("GET", "/units?limit=101", None, "less than or equal to 100"),
    ],
)
async def test_field_over_its_limit_is_refused(client, method, path, body, expected_detail):
    response = await client.request(method, path, json=body)

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]


async def test_sheet_within_the_limits_is_read(import_sheet):
    run = await import_sheet(build_price_list(A1=5_000_000))

    assert (run["status"], run["errorCode"]) == ("needs_review", None)


async def test_zip_bomb_is_refused_without_being_unpacked(import_sheet):
    run = await import_sheet(build_zip_bomb())

    assert run["errorMessage"] == "The workbook exceeds the limit of 500 MB unpacked."


async def test_zip_bomb_that_understates_its_size_is_refused(import_sheet):
    run = await import_sheet(build_zip_bomb(declared_bytes=1_000))

    assert (run["status"], run["errorCode"]) == ("failed", "unreadable_file")


async def test_sheet_over_the_row_limit_is_refused(import_sheet):
    run = await import_sheet(build_numbered_units(250_001))

    assert run["errorMessage"] == "The sheet exceeds the limit of 250,000 rows."

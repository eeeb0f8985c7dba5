"""No test here opens a socket: the transport is a mock and the resolver a dictionary."""

import asyncio
import gzip
import socket

import httpx
import pytest

from moftah.sheets.failures import AddressRefusedError, FetchError, SheetTooLargeError
from moftah.sheets.fetching import download
from moftah.sheets.fetching.guard import GuardedTransport
from moftah.sheets.fetching.links import build_download_url
from moftah.sheets.limits import MAX_FILE_BYTES

HOST = "sheets.example.com"
PUBLIC_ADDRESS = "93.184.216.34"
PUBLIC_IPV6_ADDRESS = "2606:2800:220:1::1"
GOOGLE_SHEETS = "https://docs.google.com/spreadsheets"
DRIVE_DOWNLOAD_URL = "https://drive.google.com/uc?export=download&id=ID"


class FakeNetwork:
    def __init__(self, *responses):
        self.responses = list(responses)
        self.requests = []
        self.addresses = {HOST: [PUBLIC_ADDRESS], "internal.example.com": ["10.0.0.5"]}

    async def resolve_host(self, host):
        if host not in self.addresses:
            raise socket.gaierror
        return self.addresses[host]

    def handle_request(self, request):
        self.requests.append(request)
        response = self.responses.pop(0) if self.responses else httpx.Response(200, text="units")
        if isinstance(response, Exception):
            raise response
        return response

    async def download_sheet(self, *, host=HOST, allowed_hosts=()):
        transport = GuardedTransport(
            httpx.MockTransport(self.handle_request),
            resolver=self.resolve_host,
            allowed_hosts=allowed_hosts,
        )
        return await download.download_sheet(f"https://{host}/units.csv", transport)


def build_redirect(location):
    return httpx.Response(302, headers={"Location": location})


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "0.0.0.0",
        "10.0.0.5",
        "172.16.0.5",
        "192.168.0.5",
        "169.254.0.5",
        "100.64.0.5",
        "224.0.0.5",
        "::1",
        "fd00::5",
        "fe80::5",
        "fec0::5",
        "::ffff:10.0.0.5",
        "64:ff9b::a00:5",
        "2002:a00:5::",
    ],
)
async def test_host_with_any_private_address_gets_no_request(address):
    network = FakeNetwork()
    network.addresses[HOST] = [PUBLIC_ADDRESS, address]

    with pytest.raises(AddressRefusedError):
        await network.download_sheet()

    assert network.requests == []


@pytest.mark.parametrize("location", ["http://internal.example.com/", f"ftp://{HOST}/units.csv"])
async def test_redirect_is_checked_even_from_an_allowed_host(location):
    with pytest.raises(AddressRefusedError):
        await FakeNetwork(build_redirect(location)).download_sheet(allowed_hosts=[HOST])


async def test_allowed_host_may_be_private():
    host = "internal.example.com"

    file = await FakeNetwork().download_sheet(host=host, allowed_hosts=[host])

    assert file.content == b"units"


async def test_request_goes_to_the_checked_address_under_the_host_name():
    network = FakeNetwork()

    await network.download_sheet()

    [request] = network.requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == HOST


async def test_host_that_rebinds_between_redirects_is_refused():
    network = FakeNetwork(build_redirect("/next.csv"))
    answers = iter([PUBLIC_ADDRESS, "10.0.0.5"])

    async def resolve_host(_):
        return [next(answers)]

    network.resolve_host = resolve_host
    with pytest.raises(AddressRefusedError):
        await network.download_sheet()

    assert [request.url.host for request in network.requests] == [PUBLIC_ADDRESS]


async def test_next_address_is_tried_after_a_connection_error():
    network = FakeNetwork(httpx.ConnectError("unreachable"))
    network.addresses[HOST] = [PUBLIC_IPV6_ADDRESS, PUBLIC_ADDRESS]

    assert (await network.download_sheet()).content == b"units"


async def test_file_name_comes_from_the_final_response():
    response = httpx.Response(200, headers={"Content-Disposition": 'attachment; filename="a.xlsx"'})

    file = await FakeNetwork(build_redirect("/export"), response).download_sheet()

    assert file.name == "a.xlsx"


@pytest.mark.parametrize(
    ("responses", "expected_message"),
    [
        ([httpx.Response(403)], "Share the link"),
        ([httpx.Response(404)], "HTTP 404"),
        ([httpx.ReadTimeout("")], "timed out"),
        ([build_redirect("/loop") for _ in range(11)], "more than 10 times"),
    ],
)
async def test_failed_download_names_the_cause(responses, expected_message):
    with pytest.raises(FetchError, match=expected_message):
        await FakeNetwork(*responses).download_sheet()


async def test_unknown_host_is_named():
    with pytest.raises(FetchError, match=r"missing\.example\.com was not found"):
        await FakeNetwork().download_sheet(host="missing.example.com")


async def test_endless_slow_body_times_out(monkeypatch):
    async def generate_body():
        while True:
            yield b"x"
            await asyncio.sleep(0.01)

    monkeypatch.setattr(download, "TOTAL_TIMEOUT_SECONDS", 0.05)

    with pytest.raises(FetchError, match="timed out"):
        await FakeNetwork(httpx.Response(200, content=generate_body())).download_sheet()


async def test_size_limit_applies_to_the_decompressed_body():
    content = gzip.compress(bytes(MAX_FILE_BYTES + 1), compresslevel=1)
    response = httpx.Response(200, headers={"Content-Encoding": "gzip"}, content=content)

    with pytest.raises(SheetTooLargeError):
        await FakeNetwork(response).download_sheet()


@pytest.mark.parametrize(
    ("link", "expected"),
    [
        (
            f"{GOOGLE_SHEETS}/d/ID/edit?usp=sharing#gid=0",
            f"{GOOGLE_SHEETS}/d/ID/export?format=xlsx",
        ),
        (f"{GOOGLE_SHEETS}/u/1/d/ID/htmlview", f"{GOOGLE_SHEETS}/d/ID/export?format=xlsx"),
        (f"{GOOGLE_SHEETS}/d/e/ID/pubhtml", f"{GOOGLE_SHEETS}/d/e/ID/pub?output=xlsx"),
        (f"{GOOGLE_SHEETS}/d/ID/export?gid=7", f"{GOOGLE_SHEETS}/d/ID/export?gid=7"),
        ("https://drive.google.com/file/d/ID/view?usp=drive_link", DRIVE_DOWNLOAD_URL),
        ("https://drive.google.com/open?id=ID", DRIVE_DOWNLOAD_URL),
        (
            "https://www.dropbox.com/scl/fi/ID/a.xlsx?rlkey=KEY&dl=0",
            "https://www.dropbox.com/scl/fi/ID/a.xlsx?rlkey=KEY&dl=1",
        ),
        (f"https://{HOST}/file/d/ID/view?dl=0", f"https://{HOST}/file/d/ID/view?dl=0"),
    ],
)
def test_share_link_becomes_a_download_link(link, expected):
    assert build_download_url(httpx.URL(link)) == expected

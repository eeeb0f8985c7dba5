"""Downloads a sheet within a time limit and a size limit."""

import asyncio
from collections.abc import Collection
from contextlib import aclosing
from email.message import EmailMessage
from pathlib import PurePosixPath
from typing import NamedTuple

import httpx

from moftah.core.tls import load_ssl_context
from moftah.sheets.failures import FetchError, check_file_size
from moftah.sheets.fetching.guard import GuardedTransport, resolve_host
from moftah.sheets.fetching.links import build_download_url
from moftah.sheets.reading.text import format_label

TOTAL_TIMEOUT_SECONDS = 120
NETWORK_TIMEOUT = httpx.Timeout(30, connect=10)
MAX_REDIRECT_COUNT = 10
# Other encodings, and gzip applied twice, can expand one network chunk to gigabytes.
CONTENT_ENCODINGS = ("gzip", "identity")


class SheetFile(NamedTuple):
    name: str
    content: bytes


def create_transport(allowed_hosts: Collection[str]) -> httpx.AsyncBaseTransport:
    # Connections are pooled by address, so a reused one would skip another host's certificate.
    limits = httpx.Limits(max_keepalive_connections=0)
    return GuardedTransport(
        httpx.AsyncHTTPTransport(verify=load_ssl_context(), limits=limits),
        resolver=resolve_host,
        allowed_hosts=allowed_hosts,
    )


async def download_sheet(url: str, transport: httpx.AsyncBaseTransport) -> SheetFile:
    """Return the file behind url, or raise a SheetError. No message contains the secret link."""
    client = httpx.AsyncClient(
        transport=transport,
        timeout=NETWORK_TIMEOUT,
        headers={"Accept-Encoding": ", ".join(CONTENT_ENCODINGS)},
        trust_env=False,
    )
    try:
        async with client, asyncio.timeout(TOTAL_TIMEOUT_SECONDS):
            return await follow_redirects(client, build_download_url(httpx.URL(url)))
    except (TimeoutError, httpx.TimeoutException) as error:
        raise FetchError("The download timed out.") from error
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise FetchError(f"The download failed with {type(error).__name__}.") from error


async def follow_redirects(client: httpx.AsyncClient, url: httpx.URL) -> SheetFile:
    """Follow redirects without reading their bodies, which httpx would do with no size limit."""
    request = client.build_request("GET", url)
    for _ in range(MAX_REDIRECT_COUNT + 1):
        async with aclosing(await client.send(request, stream=True)) as response:
            if response.next_request is None:
                check_response(response)
                return SheetFile(get_file_name(response), await read_body(response))
            request = response.next_request
    raise FetchError(f"The link redirects more than {MAX_REDIRECT_COUNT} times.")


def check_response(response: httpx.Response) -> None:
    host, status_code = response.url.host, response.status_code
    if status_code in {httpx.codes.UNAUTHORIZED, httpx.codes.FORBIDDEN}:
        raise FetchError(
            f"{host} denied access (HTTP {status_code}). Share the link with anyone who has it."
        )
    if status_code != httpx.codes.OK:
        raise FetchError(f"{host} answered HTTP {status_code} {response.reason_phrase}.")
    encoding = response.headers.get("Content-Encoding", "identity")
    if encoding.lower() not in CONTENT_ENCODINGS:
        raise FetchError(f"{host} answered with the unsupported Content-Encoding {encoding}.")
    check_file_size(int(response.headers.get("Content-Length", 0)))


async def read_body(response: httpx.Response) -> bytes:
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        check_file_size(len(body))
    return bytes(body)


def get_file_name(response: httpx.Response) -> str:
    headers = EmailMessage()
    headers["Content-Disposition"] = response.headers.get("Content-Disposition", "inline")
    name = headers.get_filename() or PurePosixPath(response.url.path).name
    return format_label(name) or response.url.host

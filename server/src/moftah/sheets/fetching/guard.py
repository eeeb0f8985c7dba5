"""Keeps sheet downloads away from the server's own network."""

import asyncio
import socket
from collections.abc import Awaitable, Callable, Collection
from contextlib import suppress
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

import httpx

from moftah.sheets.failures import AddressRefusedError, FetchError

NAT64_NETWORK = IPv6Network("64:ff9b::/96")

Resolver = Callable[[str], Awaitable[list[str]]]


async def resolve_host(host: str) -> list[str]:
    results = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in results]


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address):
        if address.is_site_local:
            return False
        # These IPv6 forms are routed to the IPv4 address that they embed.
        nat64_address = IPv4Address(address.packed[-4:]) if address in NAT64_NETWORK else None
        address = address.ipv4_mapped or address.sixtofour or nat64_address or address
    return address.is_global and not address.is_multicast and not address.is_reserved


class GuardedTransport(httpx.AsyncBaseTransport):
    """Sends a request only to a public address, or to one of allowed_hosts.

    The request goes to the address that was checked. The host is not resolved a second time, so
    DNS rebinding has no effect.
    """

    def __init__(
        self,
        transport: httpx.AsyncBaseTransport,
        *,
        resolver: Resolver,
        allowed_hosts: Collection[str],
    ) -> None:
        self.transport = transport
        self.resolver = resolver
        self.allowed_hosts = {host.lower() for host in allowed_hosts}

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if request.url.scheme not in {"http", "https"}:
            raise AddressRefusedError(f"The link uses {request.url.scheme}, not http or https.")
        if request.url.host in self.allowed_hosts:
            return await self.transport.handle_async_request(request)

        *first_addresses, last_address = await self.resolve_public_addresses(request.url)
        for address in first_addresses:
            with suppress(httpx.ConnectError, httpx.ConnectTimeout):
                return await self.send_to_address(request, address)
        return await self.send_to_address(request, last_address)

    async def resolve_public_addresses(self, url: httpx.URL) -> list[str]:
        try:
            addresses = await self.resolver(url.raw_host.decode())
        except (OSError, UnicodeError) as error:
            raise FetchError(f"The host {url.host} was not found.") from error
        if not all(map(is_public_address, addresses)):
            raise AddressRefusedError(
                f"The host {url.host} has a private or loopback address, "
                "and is not in MOFTAH_SHEET_ALLOWED_HOSTS."
            )
        return addresses

    async def send_to_address(self, request: httpx.Request, address: str) -> httpx.Response:
        """Send request to address. The Host header and the certificate check keep the host name."""
        pinned_request = httpx.Request(
            request.method,
            request.url.copy_with(host=address),
            headers=request.headers,
            extensions={**request.extensions, "sni_hostname": request.url.raw_host.decode()},
        )
        return await self.transport.handle_async_request(pinned_request)

    async def aclose(self) -> None:
        await self.transport.aclose()

"""Request body size limits, enforced before the body is buffered."""

import re
from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from moftah.core.error_handlers import render_error
from moftah.core.errors import PayloadTooLargeError
from moftah.core.files import MEGABYTE

MAX_JSON_BODY_BYTES = MEGABYTE
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Limit a body to 1 MB, or to the file size that upload_limits maps its path pattern to."""

    def __init__(self, app: ASGIApp, *, upload_limits: Mapping[str, int]) -> None:
        self.app = app
        self.upload_limits = upload_limits

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        try:
            self.check_size(scope["path"], int(Headers(scope=scope).get("content-length", 0)))
        except PayloadTooLargeError as error:
            await render_error(error.status_code, error.build_response())(scope, receive, send)
            return

        # A chunked body declares no length.
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            self.check_size(scope["path"], received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

    def check_size(self, path: str, body_bytes: int) -> None:
        max_bytes = self.get_max_bytes(path)
        if body_bytes > max_bytes:
            raise PayloadTooLargeError(
                f"request body exceeds the limit of {max_bytes // MEGABYTE} MB"
            )

    def get_max_bytes(self, path: str) -> int:
        for path_pattern, max_file_bytes in self.upload_limits.items():
            if re.fullmatch(path_pattern, path):
                return max_file_bytes + MULTIPART_OVERHEAD_BYTES
        return MAX_JSON_BODY_BYTES

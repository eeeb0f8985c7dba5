from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from moftah.auth.dependencies import ADMIN_COOKIE_NAME
from moftah.auth.tokens import Audience, decode_token


class AdminUploadRoute(APIRoute):
    """Rejects a request without a signed admin token before its body is read.

    FastAPI reads a whole upload before it runs the dependency that checks the session.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def verify_token_and_handle_request(request: Request) -> Response:
            decode_token(
                request.cookies.get(ADMIN_COOKIE_NAME, ""),
                audience=Audience.ADMIN,
                secret_key=request.app.state.settings.secret_key,
            )
            return await handle_request(request)

        return verify_token_and_handle_request

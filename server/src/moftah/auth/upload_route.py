"""Routes that check their caller first. FastAPI reads a whole form before any dependency runs."""

from abc import ABC, abstractmethod
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from moftah.auth import dependencies, rate_limits


class UploadRoute(APIRoute, ABC):
    @abstractmethod
    async def check_caller(self, request: Request) -> None:
        """Raise an ApiError to refuse request. Hold no database connection afterwards."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def check_and_handle_request(request: Request) -> Response:
            await self.check_caller(request)
            return await handle_request(request)

        return check_and_handle_request


class AdminUploadRoute(UploadRoute):
    async def check_caller(self, request: Request) -> None:
        token, state = await dependencies.read_admin_cookie(request), request.app.state
        await dependencies.require_detached_admin(token, state.session_factory, state.settings)


class PublicUploadRoute(UploadRoute):
    """Accepts a member, or a signed-out caller within the rate limit."""

    async def check_caller(self, request: Request) -> None:
        state = request.app.state
        if bearer := await dependencies.read_bearer(request):
            await dependencies.require_detached_member(
                bearer, state.session_factory, state.settings
            )
        else:
            client_address = await dependencies.get_client_address(request)
            await rate_limits.count_signed_out_attempt(
                state.session_factory, action="upload", client_address=client_address
            )

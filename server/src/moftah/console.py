"""Static hosting of the admin console's build."""

from collections.abc import Awaitable, Callable
from pathlib import Path

from fastapi import FastAPI, Request, Response

CONSOLE_PATH = "/console"
SECURITY_HEADERS = {
    # Mantine writes its theme to inline styles and draws some icons from data URLs.
    "Content-Security-Policy": (
        "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; "
        "object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def create_console_app(build_directory: Path) -> FastAPI:
    """Serve the files of build_directory, and its index.html for a link to a console page."""
    app = FastAPI(openapi_url=None)
    app.frontend("/", directory=build_directory, fallback="index.html")

    @app.middleware("http")
    async def add_headers(
        request: Request, call_next: Callable[[Request], Awaitable[Response]]
    ) -> Response:
        response = await call_next(request)
        response.headers.update(SECURITY_HEADERS)
        # The name of an asset contains a hash of its content; that of index.html does not.
        is_asset = request.url.path.startswith(f"{CONSOLE_PATH}/assets/")
        is_immutable = is_asset and response.status_code < 400
        response.headers["Cache-Control"] = (
            "public, max-age=31536000, immutable" if is_immutable else "no-cache"
        )
        return response

    return app

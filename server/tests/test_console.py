import pytest
from httpx import ASGITransport, AsyncClient

from moftah.app import create_app

INDEX_HTML = "<title>Moftah Admin</title>"
NAVIGATION_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def console_client(settings, tmp_path):
    build_directory = tmp_path / "dist"
    (build_directory / "assets").mkdir(parents=True)
    (build_directory / "index.html").write_text(INDEX_HTML)
    (build_directory / "assets" / "index-1a2b.js").write_text("export {};")
    (tmp_path / "outside.txt").write_text("outside")
    app = create_app(settings.model_copy(update={"console_directory": build_directory}))
    return AsyncClient(
        transport=ASGITransport(app), base_url="http://moftah.test", follow_redirects=True
    )


@pytest.mark.parametrize("path", ["/console", "/console/", "/console/projects/42/units"])
async def test_page_link_returns_index_html(console_client, path):
    response = await console_client.get(path, headers=NAVIGATION_HEADERS)

    assert response.text == INDEX_HTML


async def test_index_html_is_revalidated(console_client):
    response = await console_client.get("/console/members", headers=NAVIGATION_HEADERS)

    assert response.headers["Cache-Control"] == "no-cache"


async def test_page_cannot_be_framed(console_client):
    response = await console_client.get("/console/", headers=NAVIGATION_HEADERS)

    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]


async def test_asset_is_cached_as_immutable(console_client):
    response = await console_client.get("/console/assets/index-1a2b.js")

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_missing_asset_is_an_uncached_404(console_client):
    response = await console_client.get("/console/assets/index-0000.js")

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-cache")


async def test_file_outside_the_build_directory_is_not_served(console_client):
    response = await console_client.get("/console/%2e%2e/outside.txt")

    assert response.status_code == 404


async def test_console_is_absent_without_console_directory(anonymous_client):
    response = await anonymous_client.get("/console/", headers=NAVIGATION_HEADERS)

    assert response.status_code == 404

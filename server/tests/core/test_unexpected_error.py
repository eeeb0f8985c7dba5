from httpx import ASGITransport, AsyncClient

from moftah.app import create_app


async def test_unhandled_exception_gets_an_error_body_without_its_message(settings):
    app = create_app(settings)

    @app.get("/crash")
    async def raise_error():
        raise RuntimeError("internal state")

    transport = ASGITransport(app, raise_app_exceptions=False)
    response = await AsyncClient(transport=transport).get("http://moftah.test/crash")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_server_error",
        "detail": "the server's log has the cause",
    }

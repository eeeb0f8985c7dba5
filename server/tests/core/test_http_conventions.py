from uuid import uuid4

from tests.support.api import get_error


async def test_health_reports_ok(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_unknown_route_returns_an_error_code(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert get_error(response) == (404, "not_found")


async def test_validation_error_names_the_field(client):
    response = await client.get("/units", params={"priceMax": "abc"})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == ["priceMax"]


async def test_text_with_a_nul_byte_is_invalid_input(client):
    body = {"id": str(uuid4()), "name": "a\x00b", "phone": "01000000001"}

    response = await client.post("/leads", json=body)

    assert response.status_code == 422


async def test_json_body_over_one_megabyte_is_rejected(client):
    response = await client.post("/leads", json={"name": "x" * 1_100_000})

    assert response.status_code == 413
    assert "1 MB" in response.json()["detail"]


async def test_chunked_body_over_one_megabyte_is_rejected(client):
    async def generate_chunks():
        for _ in range(20):
            yield b" " * 100_000

    response = await client.post("/leads", content=generate_chunks())

    assert response.status_code == 413


async def test_malformed_cursor_is_invalid_input(client):
    response = await client.get("/units", params={"cursor": "not-a-cursor"})

    assert get_error(response) == (422, "invalid_cursor")


async def test_page_size_over_100_is_invalid_input(client):
    response = await client.get("/units", params={"limit": 101})

    assert response.status_code == 422

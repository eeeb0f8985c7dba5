from tests.support.api import get_error


async def test_request_without_an_upgrade_gets_426(anonymous_client):
    response = await anonymous_client.get("/ws")

    assert get_error(response) == (426, "upgrade_required")


async def test_openapi_document_lists_the_event_types(app):
    schema = app.openapi()["components"]["schemas"]["RealtimeEventType"]

    assert schema["enum"] == [
        "launch.created",
        "launch.ended",
        "notification.created",
        "deal.updated",
    ]

import pytest


@pytest.mark.parametrize("expected_text", ["Request deletion", "طلب حذف الحساب"])
async def test_page_is_in_english_and_arabic(anonymous_client, expected_text):
    response = await anonymous_client.get("/account-deletion")

    assert expected_text in response.text


async def test_page_links_to_the_support_contact(anonymous_client):
    response = await anonymous_client.get("/account-deletion")

    assert 'href="mailto:support@example.com"' in response.text
    assert 'href="tel:+201000000000"' in response.text

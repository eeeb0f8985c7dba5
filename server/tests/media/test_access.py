import pytest

from tests.factories.media import PDF_CONTENT, create_media_file, upload_file
from tests.factories.members import create_member
from tests.support.api import get_error

parametrize_sizes = pytest.mark.parametrize("url_suffix", ["", "/thumbnail"])


@pytest.fixture
async def document_url(anonymous_client):
    return (await upload_file(anonymous_client, "application_document")).json()["url"]


@pytest.fixture
async def pdf_url(client):
    return (await upload_file(client, "quote_pdf", PDF_CONTENT)).json()["url"]


async def test_admin_reads_a_document_without_caching_it(admin_client, document_url):
    response = await admin_client.get(f"/admin{document_url}")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


@parametrize_sizes
async def test_document_is_hidden_from_a_signed_out_caller(
    anonymous_client, document_url, url_suffix
):
    assert (await anonymous_client.get(document_url + url_suffix)).status_code == 404


@parametrize_sizes
async def test_document_is_hidden_from_a_member(client, document_url, url_suffix):
    assert (await client.get(document_url + url_suffix)).status_code == 404


async def test_owner_reads_a_quote_pdf(client, pdf_url):
    assert (await client.get(pdf_url)).content == PDF_CONTENT


async def test_quote_pdf_is_hidden_from_a_signed_out_caller(anonymous_client, pdf_url):
    assert (await anonymous_client.get(pdf_url)).status_code == 404


async def test_quote_pdf_is_hidden_from_another_member(sign_in, session, pdf_url):
    other_client = await sign_in(await create_member(session))

    assert (await other_client.get(pdf_url)).status_code == 404


async def test_quote_pdf_is_hidden_from_an_admin(admin_client, pdf_url):
    assert (await admin_client.get(f"/admin{pdf_url}")).status_code == 404


@parametrize_sizes
async def test_record_whose_file_is_missing_gets_404(anonymous_client, session, url_suffix):
    logo = await create_media_file(session, purpose="firm_logo")

    response = await anonymous_client.get(f"/media/{logo.id}{url_suffix}")

    assert get_error(response) == (404, "not_found")

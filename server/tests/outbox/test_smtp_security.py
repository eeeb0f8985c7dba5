import ssl

import pytest
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPException
from pydantic import SecretStr

from moftah.outbox.schemas import MailPayload
from moftah.outbox.smtp import send_mail
from tests.support.certificates import write_key_pair
from tests.support.smtp import run_smtp_server

MAIL = MailPayload(recipient="nour@example.com", subject="Welcome", text_body="Hello")
CONTEXT_OPTION_NAMES = {"starttls": "tls_context", "tls": "ssl_context"}

pytestmark = pytest.mark.filterwarnings("ignore:::aiosmtpd.smtp")


def check_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"moftah", b"smtp-password"), handled=False)


@pytest.fixture(params=["starttls", "tls"])
def tls_server(request, tmp_path):
    """A server that requires a login, and has the certificate in tmp_path."""
    write_key_pair(tmp_path)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "private-key.pem")
    with run_smtp_server(
        **{CONTEXT_OPTION_NAMES[request.param]: context},
        authenticator=check_login,
        auth_required=True,
        # aiosmtpd counts only STARTTLS as encryption.
        auth_require_tls=request.param == "starttls",
    ) as server:
        server.settings |= {
            "smtp_security": request.param,
            "smtp_username": "moftah",
            "smtp_password": SecretStr("smtp-password"),
        }
        yield server


async def test_mail_reaches_a_trusted_server(settings, tls_server, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))

    await send_mail(MAIL, settings.model_copy(update=tls_server.settings))

    assert [message["To"] for message in tls_server.messages] == ["nour@example.com"]


async def test_untrusted_certificate_is_refused(settings, tls_server):
    with pytest.raises((SMTPException, ssl.SSLError), match="CERTIFICATE_VERIFY_FAILED"):
        await send_mail(MAIL, settings.model_copy(update=tls_server.settings))


async def test_starttls_does_not_fall_back_to_plain_text(settings):
    with pytest.raises(SMTPException, match="STARTTLS extension not supported"):
        await send_mail(MAIL, settings.model_copy(update={"smtp_security": "starttls"}))

"""Files that an operator has when publishing: a key pair and an export."""

import json
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from moftah.core.clock import get_now

RUNTIME_VERSION = "1.0.0"


def write_key_pair(directory):
    """Write private-key.pem and certificate.pem to directory, and return the public key."""
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    name = x509.Name.from_rfc4514_string("CN=Test")
    certificate = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=private_key.public_key(),
        serial_number=1,
        not_valid_before=get_now(),
        not_valid_after=get_now() + timedelta(days=1),
    ).sign(private_key, SHA256())
    (directory / "private-key.pem").write_bytes(
        private_key.private_bytes(Encoding.PEM, PrivateFormat.TraditionalOpenSSL, NoEncryption())
    )
    (directory / "certificate.pem").write_bytes(certificate.public_bytes(Encoding.PEM))
    return private_key.public_key()


def write_export(directory, *, bundle_text, platforms=("ios", "android")):
    """Write the layout of `expo export`; each bundle contains `<platform> <bundle_text>`."""
    (directory / "assets").mkdir(exist_ok=True)
    (directory / "assets" / "0a1b").write_bytes(b"font")
    file_metadata = {}
    for platform in platforms:
        (directory / f"{platform}.hbc").write_text(f"{platform} {bundle_text}")
        assets = [{"path": "assets/0a1b", "ext": "ttf"}]
        file_metadata[platform] = {"bundle": f"{platform}.hbc", "assets": assets}
    metadata = {"version": 0, "bundler": "metro", "fileMetadata": file_metadata}
    (directory / "metadata.json").write_text(json.dumps(metadata))
    config = {"name": "مفتاح", "runtimeVersion": RUNTIME_VERSION}
    (directory / "app-config.json").write_text(json.dumps(config))

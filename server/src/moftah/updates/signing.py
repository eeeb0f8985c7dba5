"""Code signing. Updates are signed when they are published, so servers hold no private key."""

from base64 import b64encode
from pathlib import Path
from typing import NamedTuple

from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from cryptography.x509 import load_pem_x509_certificate

from moftah.updates.errors import ReleaseError


class KeyPaths(NamedTuple):
    private_key_path: Path
    certificate_path: Path


def load_signing_key(key_paths: KeyPaths) -> RSAPrivateKey:
    """Return the private key, after checking that apps built with the certificate accept it."""
    private_key_path, certificate_path = key_paths
    try:
        private_key = load_pem_private_key(private_key_path.read_bytes(), password=None)
        certificate = load_pem_x509_certificate(certificate_path.read_bytes())
    except (TypeError, ValueError) as error:
        raise ReleaseError(
            f"expected an unencrypted PEM key in {private_key_path} "
            f"and a PEM certificate in {certificate_path}"
        ) from error
    if (
        not isinstance(private_key, RSAPrivateKey)
        or private_key.public_key() != certificate.public_key()
    ):
        raise ReleaseError(f"{private_key_path} is not the RSA key of {certificate_path}")
    return private_key


def sign_body(body: str, signing_key: RSAPrivateKey) -> str:
    return b64encode(signing_key.sign(body.encode(), PKCS1v15(), SHA256())).decode()

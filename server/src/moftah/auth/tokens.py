"""JWTs that name a row: the session of a member or an admin, or an application."""

from enum import StrEnum
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from moftah.auth.errors import UnauthenticatedError

ALGORITHM = "HS256"
MAX_DECODED_TOKEN_COUNT = 10_000


class Audience(StrEnum):
    MEMBER = "member"
    ADMIN = "admin"
    APPLICANT = "applicant"


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(record_id: UUID, *, audience: Audience, secret_key: SecretStr) -> str:
    claims = {"sub": str(record_id), "aud": audience}
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)


@lru_cache(maxsize=MAX_DECODED_TOKEN_COUNT)
def decode_token(token: str, *, audience: Audience, secret_key: SecretStr) -> UUID:
    """Return the id of the row that token names. The row, not the token, holds any expiry."""
    try:
        claims = jwt.decode(token, load_signing_key(secret_key), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"token is not valid for audience={audience}") from error
    return UUID(claims["sub"])

"""Password hashing, off the event loop."""

import asyncio

from passlib.context import CryptContext

# Plain bcrypt ignores input after 72 bytes, which is 36 Arabic letters.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(PASSWORD_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether password matches. password_hash=None takes as long as a mismatch."""
    return await asyncio.to_thread(PASSWORD_CONTEXT.verify, password, password_hash)

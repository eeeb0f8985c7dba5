"""Password hashing, off the event loop."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Plain bcrypt ignores input after 72 bytes, which is 36 Arabic letters.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])
# A burst of sign-ins queues here, and leaves half of the cores and the default executor free.
HASHING_EXECUTOR = ThreadPoolExecutor(
    max_workers=max(1, (os.cpu_count() or 1) // 2), thread_name_prefix="password"
)


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(HASHING_EXECUTOR, PASSWORD_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether password matches. password_hash=None takes as long as a mismatch."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        HASHING_EXECUTOR, PASSWORD_CONTEXT.verify, password, password_hash
    )

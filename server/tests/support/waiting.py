import asyncio

# Far more than any step takes, so that only a failure reaches it, on a slow machine too.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.3


async def wait_until(get_value):
    """Await get_value() until its result is truthy, and return that result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if value := await get_value():
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

"""Reads each file in a child process, so that no file can stall or exhaust the worker."""

import asyncio
import gc
import multiprocessing
import os
import resource
import signal
import sys
from concurrent.futures.process import BrokenProcessPool, ProcessPoolExecutor

from moftah.core.files import MEGABYTE
from moftah.sheets.failures import SheetTooLargeError
from moftah.sheets.importing.batch import UnitBatch, build_batch
from moftah.sheets.reading.reader import ReadOptions

MAX_MEMORY_BYTES = 1_536 * MEGABYTE
TIMEOUT_SECONDS = 300
# Requests on the same machine go first, yet a busy machine still leaves the reader a share.
NICENESS = 5

PROCESS_CONTEXT = multiprocessing.get_context("forkserver")
# A child imports the main script again. With its modules preloaded, it starts in milliseconds.
PROCESS_CONTEXT.set_forkserver_preload(["moftah.cli", __name__])


async def build_batch_in_subprocess(content: bytes, options: ReadOptions) -> UnitBatch:
    try:
        return await asyncio.to_thread(run_subprocess, content, options)
    except (BrokenProcessPool, MemoryError) as error:
        raise SheetTooLargeError(
            f"Reading the file takes more than {get_memory_limit() // MEGABYTE:,} MB of memory or "
            f"{TIMEOUT_SECONDS} seconds. Delete any stray values far below or beside the table."
        ) from error


def run_subprocess(content: bytes, options: ReadOptions) -> UnitBatch:
    with ProcessPoolExecutor(1, PROCESS_CONTEXT, initializer=configure_subprocess) as executor:
        return executor.submit(build_batch, content, options).result()


def configure_subprocess() -> None:
    os.nice(NICENESS)
    # The process ends after one file, so collecting reference cycles would only cost time.
    gc.disable()
    # The default action of SIGALRM ends the process, also after its worker was killed.
    signal.alarm(TIMEOUT_SECONDS)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (get_memory_limit(),) * 2)


def get_memory_limit() -> int:
    """Return MAX_MEMORY_BYTES, or the operator's lower limit, which a process cannot raise."""
    limit_bytes, _ = resource.getrlimit(resource.RLIMIT_DATA)
    is_unlimited = limit_bytes == resource.RLIM_INFINITY
    return MAX_MEMORY_BYTES if is_unlimited else min(limit_bytes, MAX_MEMORY_BYTES)

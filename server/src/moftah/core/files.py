"""File sizes, and writing of files that a database row is about to reference."""

import os
from pathlib import Path

MEGABYTE = 1024 * 1024


def write_file_durably(path: Path, content: bytes) -> None:
    """Replace path atomically, and return once content would survive a power failure."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{path.name}.tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file)
    temporary_path.replace(path)
    sync_directory(path.parent)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)

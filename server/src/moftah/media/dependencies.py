from collections.abc import Callable, Sequence
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends

from moftah.core.dependencies import AppSettings
from moftah.media.service import remove_files

FileRemover = Callable[[Sequence[UUID]], None]


async def get_file_remover(background_tasks: BackgroundTasks, settings: AppSettings) -> FileRemover:
    """A background task runs after the commit, so a rollback loses no file."""
    return lambda media_ids: background_tasks.add_task(
        remove_files, settings.media_directory, media_ids
    )


DeferredFileRemover = Annotated[FileRemover, Depends(get_file_remover)]

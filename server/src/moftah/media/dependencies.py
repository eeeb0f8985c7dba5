from collections.abc import Callable
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from sqlalchemy import ColumnElement

from moftah.core.dependencies import AppSettings
from moftah.media.service import erase_unreferenced_media

MediaEraser = Callable[[ColumnElement[bool]], None]


async def get_media_eraser(
    request: Request, background_tasks: BackgroundTasks, settings: AppSettings
) -> MediaEraser:
    """A background task runs after the commit, so a rollback loses no file."""
    return lambda condition: background_tasks.add_task(
        erase_unreferenced_media,
        request.app.state.session_factory,
        settings.media_directory,
        condition,
    )


DeferredMediaEraser = Annotated[MediaEraser, Depends(get_media_eraser)]

"""Structured logs: one JSON object per line on standard error."""

import logging
import re
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

# The parts of an exception's message that quote a row or an input, which can hold a secret.
QUOTED_DATA_PATTERNS = (
    # PostgreSQL's details, up to the statement or the next exception of the chain.
    re.compile(
        r"(DETAIL:  |CONTEXT:  ).*?(?=\n[ |]*(?:\[SQL: |The above exception)|\Z)", re.DOTALL
    ),
    # The input of a Pydantic or FastAPI validation error.
    re.compile(r"(input_value=|'input': ).*"),
)

logger = structlog.get_logger()


def redact_quoted_data(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    for key in event.keys() & {"error", "exception"}:
        for pattern in QUOTED_DATA_PATTERNS:
            event[key] = pattern.sub(r"\1[redacted]", str(event[key]))
    return event


def configure_logging(level: int = logging.INFO) -> None:
    shared_processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_quoted_data,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(ensure_ascii=False),
            foreign_pre_chain=shared_processors,
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    # httpx logs full URLs at INFO, and a sheet's share link is a credential.
    for logger_name in ("httpx", "apscheduler"):
        logging.getLogger(logger_name).setLevel(logging.ERROR)


class AccessLogMiddleware:
    """Log each request without its query string, which can hold a client's name or phone."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )

        await self.app(scope, receive, send_and_log)

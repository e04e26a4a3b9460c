import logging
import sys

import structlog
from structlog.typing import Processor


def configure_logging(log_level: str) -> None:
    """Write this application's and its libraries' records to standard error, one JSON object per line."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    # Below WARNING, httpx logs URLs that contain account numbers and purchase tokens.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    # The access log includes query strings, which contain file signatures. RequestMiddleware replaces it.
    logging.getLogger("uvicorn.access").disabled = True

"""Routes for a load balancer and for Prometheus."""

import math
from secrets import compare_digest
from typing import Annotated

import structlog
from fastapi import APIRouter, Header, Request, Response
from prometheus_client import CONTENT_TYPE_LATEST, Gauge, Histogram, generate_latest
from sqlalchemy import select

from ojaiki.core.context import CoreContext
from ojaiki.core.errors import NotFoundError
from ojaiki.core.outbox import get_oldest_due_age

REQUEST_DURATION = Histogram(
    "ojaiki_request_duration_seconds",
    "Time to answer an HTTP request",
    labelnames=["route", "status_code"],
    buckets=[0.005, 0.025, 0.1, 0.5, 2.5, 10],
)
OLDEST_DUE_TASK_AGE = Gauge(
    "ojaiki_oldest_due_task_age_seconds", "Time that the oldest due task has waited for a worker"
)

logger = structlog.get_logger()
router = APIRouter(include_in_schema=False)


@router.get("/health/live")
async def check_liveness() -> Response:
    return Response(status_code=204)


@router.get("/health/ready")
async def check_readiness(request: Request) -> Response:
    context: CoreContext = request.app.state.context
    try:
        async with context.open_read_session() as db_session:
            await db_session.execute(select(1))
        await context.redis.ping()
    except Exception:
        logger.exception("readiness_check_failed")
        return Response(status_code=503)
    return Response(status_code=204)


@router.get("/metrics")
async def get_metrics(request: Request, authorization: Annotated[str, Header()] = "") -> Response:
    context: CoreContext = request.app.state.context
    token = context.settings.metrics_token
    if not token or not compare_digest(authorization.encode(), f"Bearer {token.get_secret_value()}".encode()):
        raise NotFoundError("route", "/metrics")
    try:
        async with context.engine.connect() as connection:
            OLDEST_DUE_TASK_AGE.set((await get_oldest_due_age(connection)).total_seconds())
    except Exception:
        # The other metrics matter most while PostgreSQL is down.
        logger.exception("outbox_metric_failed")
        OLDEST_DUE_TASK_AGE.set(math.nan)
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)

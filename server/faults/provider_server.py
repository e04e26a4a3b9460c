"""Serves the fake providers from this process, behind a network that loses Paystack's requests and responses."""

import asyncio
import socket
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass, field

import uvicorn
from fastapi import FastAPI, Request, Response
from starlette.middleware.base import RequestResponseEndpoint

from dev.fakes.paystack import CLIENT_TIMEOUT_SECONDS, create_fake_router
from faults.deliveries import Deliveries
from faults.paystack import FaultyPaystack

NETWORK_FAULT_WEIGHTS = {
    None: 94,
    "503 before processing": 2,
    "502 after processing": 2,
    "timeout before processing": 1,
    "timeout after processing": 1,
}


@dataclass
class CheckoutGate:
    """While `is_open` is clear, a checkout request sets `is_reached` and waits."""

    is_open: asyncio.Event = field(default_factory=asyncio.Event)
    is_reached: asyncio.Event = field(default_factory=asyncio.Event)


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Leave SIGINT and SIGTERM to the run, which cleans up."""
        yield


def create_provider_app(paystack: FaultyPaystack, deliveries: Deliveries, gate: CheckoutGate) -> FastAPI:
    paystack_app = FastAPI(openapi_url=None)
    paystack_app.include_router(create_fake_router(paystack))

    @paystack_app.middleware("http")
    async def inject_network_fault(request: Request, call_next: RequestResponseEndpoint) -> Response:
        if request.url.path.endswith("/initialize") and not gate.is_open.is_set():
            gate.is_reached.set()
            await gate.is_open.wait()
        fault = paystack.choose_weighted(NETWORK_FAULT_WEIGHTS) if paystack.is_faulty else None
        if fault:
            paystack.fault_counts[fault] += 1
        if fault == "503 before processing":
            return Response(status_code=503)
        if fault == "timeout before processing":
            return await process_after_timeout(request, call_next)
        response = await call_next(request)
        if fault == "timeout after processing":
            await asyncio.sleep(CLIENT_TIMEOUT_SECONDS + 1)
        return Response(status_code=502) if fault == "502 after processing" else response

    async def process_after_timeout(request: Request, call_next: RequestResponseEndpoint) -> Response:
        """Apply the request after its sender has given up, and may have found no transfer."""
        await request.body()
        paystack.delayed_request_count += 1
        try:
            await asyncio.sleep(CLIENT_TIMEOUT_SECONDS + paystack.random.uniform(1, 5))
            return await call_next(request)
        finally:
            paystack.delayed_request_count -= 1

    app = FastAPI(openapi_url=None)
    app.mount("/paystack", paystack_app)
    app.include_router(deliveries.create_router())
    return app


@asynccontextmanager
async def serve_app(app: FastAPI, listener: socket.socket) -> AsyncIterator[None]:
    # Idle connections outlast the clients' five seconds, so that only an injected fault fails a request.
    server = EmbeddedServer(
        uvicorn.Config(app, log_level="critical", lifespan="off", timeout_keep_alive=60, timeout_graceful_shutdown=1)
    )
    server_task = asyncio.create_task(server.serve([listener]))
    try:
        yield
    finally:
        server.should_exit = True
        await server_task

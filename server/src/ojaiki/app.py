from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from ojaiki.api import API_PREFIX, include_api_routers
from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.core.error_handlers import register_error_handlers
from ojaiki.core.middleware import BodyLimitMiddleware, RequestMiddleware
from ojaiki.core.monitoring import router as monitoring_router
from ojaiki.core.settings import Settings
from ojaiki.core.transactions import TransactionMiddleware
from ojaiki.integrations.context import AppContext, Integrations
from ojaiki.notifications.socket_server import mount_socket_server
from ojaiki.public_pages.router import router as public_pages_router


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def close_context_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.context.close()


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = FastAPI(
        title="Ojaiki API",
        version="1.0.0",
        openapi_url=None,
        generate_unique_id_function=build_operation_id,
        # Metrics come from Prometheus. FastAPI would otherwise look for OpenTelemetry providers on each request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        lifespan=close_context_on_shutdown,
    )
    app.state.context = AppContext(settings, RedisDispatcher(settings), integrations)
    include_api_routers(app)
    app.include_router(public_pages_router)
    app.include_router(monitoring_router)
    mount_socket_server(app)
    register_error_handlers(app)
    app.add_middleware(TransactionMiddleware)
    app.add_middleware(BodyLimitMiddleware, upload_path=f"{API_PREFIX}/uploads")
    app.add_middleware(RequestMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"], allow_headers=["*"]
        )
    return app

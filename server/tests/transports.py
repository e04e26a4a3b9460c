from functools import cache

from fastapi import FastAPI
from httpx import ASGITransport


def build_router_transport(create_router):
    """Return a transport to the router of a fake. It is built on first use, because most tests never call it."""

    @cache
    def get_app():
        app = FastAPI(openapi_url=None)
        app.include_router(create_router())
        return app

    return ASGITransport(lambda scope, receive, send: get_app()(scope, receive, send))

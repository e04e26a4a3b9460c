"""One HTTP server for every fake provider, with a control page at its root."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes.control import create_control_router
from dev.fakes.google import create_google_router
from dev.fakes.mail import create_mail_router
from dev.fakes.paystack import create_paystack_router
from dev.fakes.push import create_push_router
from dev.fakes.stores import create_stores_router
from dev.settings import DevSettings


def create_fakes_app() -> FastAPI:
    settings = DevSettings()
    app = FastAPI(openapi_url=None)
    app.add_middleware(CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"], allow_headers=["*"])
    app.include_router(create_control_router(settings))
    app.include_router(create_paystack_router(settings), prefix="/paystack")
    app.include_router(create_stores_router(settings), prefix="/stores")
    app.include_router(create_google_router(settings), prefix="/google")
    app.include_router(create_mail_router(settings), prefix="/mail")
    app.include_router(create_push_router(settings), prefix="/push")
    return app

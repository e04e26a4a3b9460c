from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.fakes.rendering import render_fake_page
from dev.settings import DevSettings


def create_control_router(settings: DevSettings) -> APIRouter:
    router = APIRouter()

    @router.get("/")
    async def show_control_page() -> HTMLResponse:
        return render_fake_page("control.html")

    return router

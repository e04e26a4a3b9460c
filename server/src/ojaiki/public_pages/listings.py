"""The pages that a shared link opens on a phone without the app, and that WhatsApp reads for its preview."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from ojaiki.core.context import DbSession
from ojaiki.core.settings import Settings
from ojaiki.integrations.context import Context
from ojaiki.public_pages.app_links import AppLinks, AppLinkSettings
from ojaiki.public_pages.app_links import router as app_links_router
from ojaiki.public_pages.listing_previews import (
    ListingPreview,
    find_job_preview,
    find_product_preview,
    find_profile_preview,
)
from ojaiki.public_pages.rendering import render_page

# No listing has the nil UUID.
UNKNOWN_ID = UUID(int=0)

router = APIRouter()
router.include_router(app_links_router)


def parse_listing_id(text: str) -> UUID:
    """Return UNKNOWN_ID for a link that was cut short, so that its visitor gets a page instead of a JSON error."""
    try:
        return UUID(text)
    except ValueError:
        return UNKNOWN_ID


def render_listing(
    settings: Settings, app_links: AppLinkSettings, preview: ListingPreview | None, *, path: str
) -> HTMLResponse:
    if preview is None:
        return render_page("listing_unavailable.html", status_code=404, app_links=app_links)
    return render_page(
        "listing.html",
        preview=preview,
        page_url=f"{settings.public_url}/{path}",
        app_url=f"ojaiki://{path}",
        app_links=app_links,
    )


@router.get("/products/{product_id}")
async def render_product_page(
    product_id: str, db_session: DbSession, context: Context, app_links: AppLinks
) -> HTMLResponse:
    preview = await find_product_preview(db_session, context.settings, parse_listing_id(product_id))
    return render_listing(context.settings, app_links, preview, path=f"products/{product_id}")


@router.get("/jobs/{job_id}")
async def render_job_page(job_id: str, db_session: DbSession, context: Context, app_links: AppLinks) -> HTMLResponse:
    preview = await find_job_preview(db_session, parse_listing_id(job_id))
    return render_listing(context.settings, app_links, preview, path=f"jobs/{job_id}")


@router.get("/profiles/{profile_id}")
async def render_profile_page(
    profile_id: str, db_session: DbSession, context: Context, app_links: AppLinks
) -> HTMLResponse:
    preview = await find_profile_preview(db_session, context.settings, parse_listing_id(profile_id))
    return render_listing(context.settings, app_links, preview, path=f"profiles/{profile_id}")

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from ojaiki.core.context import DbSession
from ojaiki.public_pages.app_links import AppLinks
from ojaiki.public_pages.rendering import render_page
from ojaiki.referrals.service import find_referrer

router = APIRouter()


@router.get("/invite/{referral_code}")
async def render_invite_page(referral_code: str, app_links: AppLinks, db_session: DbSession) -> HTMLResponse:
    """Show the code for typing, because a link does not carry it through an installation."""
    referrer = await find_referrer(db_session, code_text=referral_code)
    if referrer is None:
        return render_page("invite_not_found.html", status_code=404, app_links=app_links)
    return render_page(
        "invite.html", first_name=referrer.name.split()[0], referral_code=referrer.referral_code, app_links=app_links
    )

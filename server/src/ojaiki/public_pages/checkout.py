from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from ojaiki.payments.funding import CHECKOUT_RETURN_PATH
from ojaiki.public_pages.rendering import render_page

# Closes the in-app browser. It matches no screen, so the app stays on the receipt that opened the checkout.
APP_RETURN_URL = "ojaiki://checkout-return"

router = APIRouter()


@router.get(CHECKOUT_RETURN_PATH)
async def show_checkout_return_page() -> HTMLResponse:
    """A visit proves no payment, so the page reads nothing from its query and claims no result."""
    return render_page("checkout_return.html", app_return_url=APP_RETURN_URL)

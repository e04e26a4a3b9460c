"""Account deletion for someone who no longer has the app."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from ojaiki.account_lifecycle.deletion import delete_account_with_code
from ojaiki.account_lifecycle.errors import PendingWithdrawalError
from ojaiki.auth.dependencies import IpAddressLimit
from ojaiki.auth.fields import EmailAddress
from ojaiki.auth.ownership import request_code
from ojaiki.core.context import DbSession
from ojaiki.core.rate_limits import RateLimitedError
from ojaiki.integrations.context import Context
from ojaiki.public_pages.rendering import render_page
from ojaiki.verification_codes.errors import InvalidCodeError
from ojaiki.verification_codes.models import CodePurpose
from ojaiki.verification_codes.schemas import EmailedCode

EMAIL_ADAPTER = TypeAdapter(EmailAddress)
CODE_ADAPTER = TypeAdapter(EmailedCode)
# Validated in the route, so that a mistake shows the form again instead of a JSON error.
FormText = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account")


def render_step(step: str, *, email: str = "", error: str | None = None) -> HTMLResponse:
    return render_page("delete_account.html", status_code=422 if error else 200, step=step, email=email, error=error)


@router.get("")
async def show_deletion_form() -> HTMLResponse:
    return render_step("email")


@router.post("", dependencies=[IpAddressLimit])
async def request_deletion_code(db_session: DbSession, context: Context, email: FormText = "") -> HTMLResponse:
    try:
        email = EMAIL_ADAPTER.validate_python(email)
        await request_code(db_session, context, email=email, purpose=CodePurpose.ACCOUNT_DELETION)
    except ValidationError:
        return render_step("email", email=email, error="Enter your email address, like ada@example.com.")
    except RateLimitedError:
        return render_step("email", email=email, error="You have asked for too many codes. Try again later.")
    return render_step("code", email=email)


@router.post("/confirm", dependencies=[IpAddressLimit])
async def confirm_deletion(
    db_session: DbSession, context: Context, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        await delete_account_with_code(
            db_session, context, email=EMAIL_ADAPTER.validate_python(email), code=CODE_ADAPTER.validate_python(code)
        )
    except (ValidationError, InvalidCodeError):
        error = "That code is wrong or has expired."
    except PendingWithdrawalError:
        error = "A withdrawal is still on its way to your bank. Try again when it has finished."
    else:
        return render_step("deleted")
    await db_session.rollback()
    return render_step("code", email=email, error=error)

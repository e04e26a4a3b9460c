"""The hosted checkout page, on which the payer chooses the outcome."""

from typing import Annotated, Literal

from fastapi import APIRouter, Form, HTTPException
from fastapi.responses import HTMLResponse, RedirectResponse

from dev.fakes.paystack.simulator import SLOW_SETTLEMENT_DELAY, FakePaystack
from dev.fakes.paystack.state import FakeCharge
from dev.fakes.rendering import render_fake_page

CHARGE_STATUSES = {"success": ("success", None), "failure": ("failed", None), "slow": ("processing", "success")}
PAYABLE_STATUSES = {"abandoned", "failed"}


def create_checkout_router(fake: FakePaystack) -> APIRouter:
    router = APIRouter()

    def get_charge(reference: str) -> FakeCharge:
        if reference not in fake.state.charges:
            raise HTTPException(404, f"{reference=} was not initialized")
        return fake.state.charges[reference]

    @router.get("/{reference}")
    async def show_checkout(reference: str) -> HTMLResponse:
        charge = get_charge(reference)
        return render_fake_page(
            "checkout.html",
            charge=charge,
            is_payable=charge.status in PAYABLE_STATUSES,
            delay_seconds=SLOW_SETTLEMENT_DELAY.seconds,
        )

    @router.post("/{reference}")
    async def submit_checkout(
        reference: str, outcome: Annotated[Literal["success", "failure", "slow"], Form()]
    ) -> RedirectResponse:
        charge = get_charge(reference)
        if charge.status in PAYABLE_STATUSES:
            status, next_status = CHARGE_STATUSES[outcome]
            fake.set_status(charge, status, next_status=next_status)
        return RedirectResponse(f"{charge.callback_url}?trxref={reference}&reference={reference}", status_code=303)

    return router

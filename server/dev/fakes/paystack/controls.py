"""Switches the fake's outcomes, from its control page or from a test."""

from typing import Annotated

from fastapi import APIRouter, Form, HTTPException
from fastapi.responses import HTMLResponse, RedirectResponse

from dev.fakes.paystack.simulator import FakePaystack
from dev.fakes.paystack.state import ALL_SUBJECTS, OUTCOMES, FakeTransfer, Operation
from dev.fakes.rendering import render_fake_page

MAX_DISPLAYED_PAYMENTS = 8


def create_controls_router(fake: FakePaystack) -> APIRouter:
    router = APIRouter()
    state = fake.state

    def redirect_to_page() -> RedirectResponse:
        return RedirectResponse(f"{fake.base_url}/control", status_code=303)

    @router.get("")
    async def show_controls() -> HTMLResponse:
        return render_fake_page(
            "paystack_controls.html",
            base_url=fake.base_url,
            outcomes=OUTCOMES,
            selected_outcomes={operation: fake.get_outcome(operation, ALL_SUBJECTS) for operation in OUTCOMES},
            charges=list(reversed(state.charges.values()))[:MAX_DISPLAYED_PAYMENTS],
            transfers=list(reversed(state.transfers.values()))[:MAX_DISPLAYED_PAYMENTS],
        )

    @router.post("/outcomes")
    async def set_outcome(
        operation: Annotated[Operation, Form()],
        outcome: Annotated[str | None, Form()] = None,
        subject: Annotated[str, Form()] = ALL_SUBJECTS,
    ) -> RedirectResponse:
        """Without `outcome`, the subject follows the outcome for all subjects again."""
        if outcome and outcome not in OUTCOMES[operation]:
            raise HTTPException(422, f"{outcome=} is not one of {OUTCOMES[operation]}")
        fake.set_outcome(operation, outcome, subject=subject)
        return redirect_to_page()

    @router.post("/statuses")
    async def set_status(reference: Annotated[str, Form()], status: Annotated[str, Form()]) -> RedirectResponse:
        payment = state.charges.get(reference) or state.transfers.get(reference)
        if payment is None:
            raise HTTPException(404, f"{reference=} is neither a charge nor a transfer")
        fake.set_status(payment, status)
        return redirect_to_page()

    @router.post("/refunds")
    async def add_refund(
        reference: Annotated[str, Form()], amount_kobo: Annotated[int, Form(gt=0)]
    ) -> RedirectResponse:
        if reference not in state.charges:
            raise HTTPException(404, f"{reference=} is not a charge")
        fake.add_refund(state.charges[reference], amount_kobo)
        return redirect_to_page()

    @router.post("/accounts", status_code=204)
    async def set_account_name(account_number: Annotated[str, Form()], account_name: Annotated[str, Form()]) -> None:
        state.account_names[account_number] = account_name
        fake.save_state()

    @router.get("/transfers")
    async def list_transfers(account_number: str) -> list[FakeTransfer]:
        return [transfer for transfer in state.transfers.values() if transfer.account_number == account_number]

    return router

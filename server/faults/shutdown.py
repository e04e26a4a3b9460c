import asyncio
import signal
from uuid import UUID

import httpx

from dev.processes import is_port_open
from faults.journal import Journal, Member, OperationKind, Payment
from faults.provider_server import CheckoutGate
from faults.services import wait_until
from faults.stack import Stack
from ojaiki.reference_data.money import MIN_FUNDING_KOBO
from tests.factories.users import add_idempotency_key


async def check_graceful_shutdown(
    stack: Stack, http_client: httpx.AsyncClient, gate: CheckoutGate, journal: Journal, member: Member
) -> None:
    """Send SIGTERM to an API process while a funding waits for Paystack, and require that it completes unretried."""

    async def is_listener_closed() -> bool:
        return not await asyncio.to_thread(is_port_open, stack.api_ports[0])

    gate.is_open.clear()
    body, headers = {"amountKobo": MIN_FUNDING_KOBO}, add_idempotency_key(member.headers)
    request_task = asyncio.create_task(http_client.post(f"{stack.api_urls[0]}/fundings", json=body, headers=headers))
    gate_task = asyncio.create_task(gate.is_reached.wait())
    await asyncio.wait([request_task, gate_task], return_when=asyncio.FIRST_COMPLETED)
    if request_task.done():
        raise RuntimeError(f"the funding ended before it reached Paystack: {request_task.result().text}")
    stop_task = asyncio.create_task(stack.apis[0].stop_process(signal.SIGTERM))
    await wait_until(is_listener_closed)
    gate.is_open.set()

    (result,) = await asyncio.gather(request_task, return_exceptions=True)
    if isinstance(result, httpx.Response) and result.is_success:
        payment_id = UUID(result.json()["id"])
        journal.acknowledged_ids[OperationKind.FUND].add(payment_id)
        journal.payments[payment_id] = Payment(member, MIN_FUNDING_KOBO)
    else:
        journal.violations.append(f"graceful_shutdown: the request in flight at SIGTERM ended with {result!r}")
    await stop_task
    await stack.apis[0].start_process()

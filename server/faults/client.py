"""Sends each operation as the app does: again and again under one key, until the outcome is known."""

import asyncio
from contextlib import suppress
from random import Random
from typing import Any
from uuid import UUID, uuid4

import httpx

from faults.journal import Journal, Member, OperationKind

MAX_RETRY_DELAY_SECONDS = 1
DUPLICATE_PROBABILITY = 0.1
# The refusals that a valid request can meet when clients compete for one wallet, campaign or submission.
EXPECTED_REFUSALS = {
    "campaign_closed",
    "campaign_finished",
    "daily_limit_exceeded",
    "insufficient_balance",
    "no_slots_left",
    "rate_limited",
    "submission_decided",
    "withdrawals_suspended",
}


class RetryingClient:
    def __init__(self, http_client: httpx.AsyncClient, api_urls: list[str], journal: Journal, random: Random) -> None:
        self._http_client = http_client
        self._api_urls = api_urls
        self._journal = journal
        self._random = random

    async def send_request(self, path: str, **options: Any) -> httpx.Response:
        """POST to any API process until one answers with a status below 500."""
        while True:
            with suppress(httpx.TransportError):
                response = await self._http_client.post(self._random.choice(self._api_urls) + path, **options)
                if not response.is_server_error:
                    return response
            self._journal.request_counts["retried"] += 1
            await asyncio.sleep(self._random.uniform(0, MAX_RETRY_DELAY_SECONDS))

    async def send_operation(
        self, kind: OperationKind, member: Member, path: str, *, resource_id: UUID | None = None, **body: object
    ) -> dict[str, Any] | None:
        """Return the acknowledged response's body, or None after a refusal. `resource_id` is an existing resource."""
        options = {"json": body, "headers": {**member.headers, "Idempotency-Key": str(uuid4())}}
        if self._random.random() >= DUPLICATE_PROBABILITY:
            responses = [await self.send_request(path, **options)]
        else:
            self._journal.request_counts["duplicated"] += 1
            responses = await self._send_twice(kind, path, options)

        results: list[dict[str, Any]] = [
            response.json() if response.content else {} for response in responses if response.is_success
        ]
        for response in responses:
            if not response.is_success:
                self._record_refusal(kind, response)
        if not results:
            return None
        resource_ids = {resource_id or UUID(result["id"]) for result in results}
        if len(resource_ids) > 1:
            self._journal.violations.append(f"one_resource_per_key: {kind} returned {resource_ids=}")
        self._journal.acknowledged_ids[kind].add(resource_id or UUID(results[0]["id"]))
        return results[0]

    async def _send_twice(self, kind: OperationKind, path: str, options: dict[str, Any]) -> list[httpx.Response]:
        if kind == OperationKind.FUND:
            # A funding whose checkout fails releases its key, so a concurrent duplicate may see either funding.
            return [await self.send_request(path, **options) for _ in range(2)]
        return await asyncio.gather(*(self.send_request(path, **options) for _ in range(2)))

    def _record_refusal(self, kind: OperationKind, response: httpx.Response) -> None:
        self._journal.request_counts["refused"] += 1
        if response.json()["code"] not in EXPECTED_REFUSALS:
            self._journal.violations.append(f"expected_refusal: {kind} returned {response.text}")

"""The mixed money operations. Every client draws on the same members, campaigns and submissions."""

import asyncio
from itertools import count
from random import Random
from uuid import UUID

from faults.client import RetryingClient
from faults.journal import Campaign, Journal, Member, OperationKind, Payment, Submission
from faults.paystack import FaultyPaystack
from ojaiki.reference_data.campaigns import MIN_QUANTITY, MIN_REWARD_KOBO
from ojaiki.reference_data.money import MIN_WITHDRAWAL_KOBO

POLL_PROBABILITY = 0.3
# Spending concentrates on the members who funded last, so that requests compete for their wallets.
SPENDER_COUNT = 12
MIN_OPEN_CAMPAIGN_COUNT = 4


class Workload:
    def __init__(
        self, client: RetryingClient, paystack: FaultyPaystack, journal: Journal, members: list[Member], random: Random
    ) -> None:
        self._client = client
        self._paystack = paystack
        self._journal = journal
        self._members = members
        self._random = random
        self._target_numbers = count()
        self._funded_members: list[Member] = []
        self._open_campaigns: list[Campaign] = []
        self._pending_submissions: list[Submission] = []

    async def run_client(self, stop_event: asyncio.Event) -> None:
        while not stop_event.is_set():
            weights = {
                self.fund_wallet: 15,
                self.withdraw_balance: 14 if self._funded_members else 0,
                self.create_campaign: 6 if self._funded_members else 0,
                self.cancel_campaign: 5 if len(self._open_campaigns) > MIN_OPEN_CAMPAIGN_COUNT else 0,
                self.submit_proof: 32 if self._open_campaigns else 0,
                self.review_proof: 30 if self._pending_submissions else 0,
            }
            (run_operation,) = self._random.choices(list(weights), list(weights.values()))
            await run_operation()

    def choose_spender(self) -> Member:
        return self._random.choice(self._funded_members[-SPENDER_COUNT:])

    async def poll_payment(self, member: Member, payment_id: str) -> None:
        if self._random.random() < POLL_PROBABILITY:
            await self._client.send_request(f"/wallet/transactions/{payment_id}/verify", headers=member.headers)

    async def fund_wallet(self) -> None:
        member, amount_kobo = self._random.choice(self._members), self._random.randint(200_000, 1_500_000)
        if receipt := await self._client.send_operation(
            OperationKind.FUND, member, "/fundings", amountKobo=amount_kobo
        ):
            self._journal.payments[UUID(receipt["id"])] = Payment(member, amount_kobo)
            if receipt["checkoutUrl"]:
                self._paystack.complete_checkout(receipt["reference"])
                await self.poll_payment(member, receipt["id"])
                self._funded_members.append(member)

    async def withdraw_balance(self) -> None:
        member, amount_kobo = self.choose_spender(), self._random.randint(MIN_WITHDRAWAL_KOBO, 4 * MIN_WITHDRAWAL_KOBO)
        if receipt := await self._client.send_operation(
            OperationKind.WITHDRAW,
            member,
            "/withdrawals",
            amountKobo=amount_kobo,
            bankCode="058",
            accountNumber=member.account_number,
            pin="2580",
        ):
            self._journal.payments[UUID(receipt["id"])] = Payment(member, amount_kobo)
            await self.poll_payment(member, receipt["id"])

    async def create_campaign(self) -> None:
        advertiser = self.choose_spender()
        reward_kobo = self._random.randrange(MIN_REWARD_KOBO, 10 * MIN_REWARD_KOBO, 100)
        quantity = self._random.randint(MIN_QUANTITY, MIN_QUANTITY + 3)
        if result := await self._client.send_operation(
            OperationKind.CREATE_CAMPAIGN,
            advertiser,
            "/campaigns",
            platform="instagram",
            action="follow",
            targetUrl=f"https://www.instagram.com/shop{next(self._target_numbers)}",
            rewardKobo=reward_kobo,
            quantity=quantity,
        ):
            campaign = Campaign(UUID(result["id"]), advertiser, reward_kobo, quantity)
            self._journal.campaigns[campaign.id] = campaign
            self._open_campaigns.append(campaign)

    async def cancel_campaign(self) -> None:
        campaign = self._random.choice(self._open_campaigns)
        path = f"/campaigns/{campaign.id}/cancel"
        await self._client.send_operation(
            OperationKind.CANCEL_CAMPAIGN, campaign.advertiser, path, resource_id=campaign.id, expectedRefundKobo=0
        )
        self.close_campaign(campaign)

    def close_campaign(self, campaign: Campaign) -> None:
        self._open_campaigns = [other for other in self._open_campaigns if other is not campaign]

    async def submit_proof(self) -> None:
        campaign, earner = self._random.choice(self._open_campaigns), self._random.choice(self._members)
        if earner is campaign.advertiser or earner in campaign.earners:
            return
        campaign.earners.add(earner)
        path, image_ids = f"/tasks/{campaign.id}/submissions", [str(earner.proof_upload_id)]
        if result := await self._client.send_operation(OperationKind.SUBMIT, earner, path, imageIds=image_ids):
            submission = Submission(UUID(result["id"]), campaign, earner)
            self._journal.submissions[submission.id] = submission
            self._pending_submissions.append(submission)
        else:
            self.close_campaign(campaign)

    async def review_proof(self) -> None:
        """Approve, reject, or send both decisions at once."""
        submission = self._pending_submissions.pop(self._random.randrange(len(self._pending_submissions)))
        approve, reject = self.approve_proof, self.reject_proof
        (decisions,) = self._random.choices([[approve], [reject], [approve, reject]], [70, 20, 10])
        await asyncio.gather(*(send_decision(submission) for send_decision in decisions))

    async def approve_proof(self, submission: Submission) -> None:
        advertiser, path = submission.campaign.advertiser, f"/submissions/{submission.id}/approve"
        await self._client.send_operation(OperationKind.APPROVE, advertiser, path, resource_id=submission.id)

    async def reject_proof(self, submission: Submission) -> None:
        advertiser, path = submission.campaign.advertiser, f"/submissions/{submission.id}"
        result = await self._client.send_operation(
            OperationKind.REJECT, advertiser, f"{path}/reject", resource_id=submission.id, reason="No follow is shown."
        )
        if result is not None and self._random.random() < 0.5:
            await self._client.send_operation(
                OperationKind.ACCEPT_REJECTION, submission.earner, f"{path}/accept", resource_id=submission.id
            )

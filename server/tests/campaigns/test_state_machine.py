"""Runs generated histories against the server and against `MoneyModel`, and compares them after every step."""

import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from ojaiki.campaigns.models import Campaign, Slot, Submission
from ojaiki.campaigns.tasks import settle_expired_slots
from ojaiki.ledger_audit.service import audit_ledger
from ojaiki.wallet.models import Wallet
from tests.campaigns.money_model import HELD_STATUSES, ModelCampaign, MoneyModel
from tests.factories.campaigns import build_campaign_body, build_proof_body, decide_submission_dispute
from tests.factories.payments import WalletClient, build_withdrawal_body, complete_funding, set_transfer_status
from tests.factories.users import create_member, sign_in

START_TIME = datetime(2030, 3, 1, 9, tzinfo=UTC)
# More users than slots, so that a campaign can fill up.
USER_COUNT = 12
# Steps of time stop before the sessions expire.
MAX_MINUTE = 29 * 24 * 60

users = st.integers(0, USER_COUNT - 1)
# The first users are chosen most often, so that their histories become long.
frequent_users = st.integers(0, 3)
indexes = st.integers(0, 50)
REVIEW_REQUESTS = {
    "approve_proof": ("approve", {}),
    "reject_proof": ("reject", {"reason": "Not following"}),
    "accept_rejection": ("accept", {}),
    "open_dispute": ("dispute", {"note": "I am following"}),
}


class MoneyMachine(RuleBasedStateMachine):
    """Hypothesis runs in a thread, and each step runs on the test's event loop."""

    def __init__(self, *, loop, client, context, db_session, fake_paystack, time_machine, outcomes):
        super().__init__()
        self.run = lambda coroutine: asyncio.run_coroutine_threadsafe(coroutine, loop).result()
        self.context, self.db_session, self.fake_paystack = context, db_session, fake_paystack
        self.time_machine, self.outcomes = time_machine, outcomes
        time_machine.move_to(START_TIME, tick=False)
        self.model = MoneyModel()
        self.campaign_ids, self.submission_ids, self.withdrawals = {}, {}, []
        members = [self.run(create_member(db_session)) for _ in range(USER_COUNT)]
        self.wallets = [WalletClient(client, member, self.run(sign_in(db_session, member))) for member in members]

    def check_request(self, operation, is_expected, user, path, method="POST", **body):
        wallet = self.wallets[user]
        headers = {**wallet.headers, "Idempotency-Key": str(uuid4())}
        response = self.run(wallet.client.request(method, path, json=body, headers=headers))
        assert response.status_code < 500
        assert response.is_success == is_expected, response.text
        self.outcomes[operation if is_expected else response.json()["code"]] += 1
        return response.json() if is_expected and response.content else None

    async def settle_transfer(self, user, receipt, status):
        set_transfer_status(self.fake_paystack, receipt, status)
        await self.wallets[user].poll_receipt(receipt)

    def choose_campaign(self, index):
        return self.model.campaigns[index % len(self.model.campaigns)]

    @initialize(earner_count=st.sampled_from([5, 9, USER_COUNT]))
    def start_with_a_slot_in_each_state(self, earner_count):
        self.fund_wallet(0, 300_000)
        self.start_campaign(0, 0, 5_000)
        self.submit_proofs(0, range(1, earner_count))
        for index, operations in enumerate([["approve_proof"], ["reject_proof"], ["reject_proof", "open_dispute"]]):
            self.respond_to_proof(index, operations)
        self.change_reservation(0, USER_COUNT - 1, "reserve_slot")

    @rule(user=frequent_users, amount_kobo=st.sampled_from([10_000, 55_000, 123_456]))
    def fund_wallet(self, user, amount_kobo):
        self.run(complete_funding(self.wallets[user], self.fake_paystack, amount_kobo))
        self.model.balances_kobo[user] += amount_kobo

    @rule(advertiser=frequent_users, page=st.integers(0, 6), reward_kobo=st.sampled_from([2_000, 3_300]))
    def start_campaign(self, advertiser, page, reward_kobo):
        campaign = ModelCampaign(advertiser, page, reward_kobo)
        body = build_campaign_body(target_url=f"instagram.com/shop{page}", reward_kobo=reward_kobo)
        if created := self.check_request(
            "start", self.model.start_campaign(campaign), advertiser, "/campaigns", **body
        ):
            self.campaign_ids[campaign] = UUID(created["id"])

    @rule(index=indexes, change=st.sampled_from([("resume", "active"), ("pause", "paused"), ("cancel", "cancelled")]))
    def change_campaign_status(self, index, change):
        campaign, (action, status) = self.choose_campaign(index), change
        path = f"/campaigns/{self.campaign_ids[campaign]}/{action}"
        is_expected = self.model.set_campaign_status(campaign, status)
        self.check_request(action, is_expected, campaign.advertiser, path, expectedRefundKobo=0)

    @rule(
        index=indexes, earner=frequent_users | users, operation=st.sampled_from(["reserve_slot", "release_reservation"])
    )
    def change_reservation(self, index, earner, operation):
        campaign = self.choose_campaign(index)
        path, method = (
            f"/tasks/{self.campaign_ids[campaign]}/reservation",
            "PUT" if operation == "reserve_slot" else "DELETE",
        )
        self.check_request(operation, getattr(self.model, operation)(campaign, earner), earner, path, method)

    @rule(index=indexes, earners=st.lists(frequent_users | users, min_size=1, max_size=4))
    def submit_proofs(self, index, earners):
        campaign = self.choose_campaign(index)
        for earner in earners:
            body = self.run(build_proof_body(self.db_session, self.wallets[earner].user))
            path = f"/tasks/{self.campaign_ids[campaign]}/submissions"
            if created := self.check_request("submit", self.model.submit_proof(campaign, earner), earner, path, **body):
                self.submission_ids[campaign, earner] = UUID(created["id"])

    @rule(
        index=indexes,
        operations=st.lists(st.sampled_from(list(REVIEW_REQUESTS)), min_size=1, max_size=3)
        | st.just(["reject_proof", "open_dispute"]),
    )
    def respond_to_proof(self, index, operations):
        (campaign, earner), submission_id = list(self.submission_ids.items())[index % len(self.submission_ids)]
        for operation in operations:
            action, body = REVIEW_REQUESTS[operation]
            user = campaign.advertiser if operation.endswith("_proof") else earner
            is_expected = getattr(self.model, operation)(campaign, earner)
            self.check_request(operation, is_expected, user, f"/submissions/{submission_id}/{action}", **body)

    @rule(index=indexes, is_upheld=st.booleans())
    def decide_dispute(self, index, is_upheld):
        cases = [
            (campaign, earner)
            for campaign, earner in self.submission_ids
            if campaign.slots[earner].status == "disputed"
        ]
        if cases:
            case = cases[index % len(cases)]
            self.model.decide_dispute(*case, is_upheld)
            submission = self.run(self.db_session.get(Submission, self.submission_ids[case]))
            self.run(decide_submission_dispute(self.db_session, submission, is_upheld=is_upheld))
            self.outcomes["uphold" if is_upheld else "dismiss"] += 1

    @rule(minutes=st.sampled_from([29, 30, 47 * 60, 48 * 60, 72 * 60]), does_worker_run=st.booleans())
    def advance_time(self, minutes, does_worker_run):
        self.model.minute = min(self.model.minute + minutes, MAX_MINUTE)
        self.time_machine.move_to(START_TIME + timedelta(minutes=self.model.minute), tick=False)
        if does_worker_run:
            self.model.settle_expired_slots()
            self.run(settle_expired_slots(self.context))

    @rule(user=frequent_users, amount_kobo=st.sampled_from([99_999, 100_000, 123_456]))
    def start_withdrawal(self, user, amount_kobo):
        body = build_withdrawal_body(amountKobo=amount_kobo)
        is_expected = self.model.start_withdrawal(user, amount_kobo)
        if receipt := self.check_request("withdraw", is_expected, user, "/withdrawals", **body):
            self.run(self.wallets[user].poll_receipt(receipt))
            self.withdrawals.append((user, amount_kobo, receipt))

    @precondition(lambda self: self.withdrawals)
    @rule(is_paid=st.booleans())
    def finish_withdrawal(self, is_paid):
        user, amount_kobo, receipt = self.withdrawals.pop(0)
        self.model.finish_withdrawal(user, amount_kobo, is_paid)
        self.run(self.settle_transfer(user, receipt, "success" if is_paid else "failed"))
        self.outcomes["pay_out" if is_paid else "reverse"] += 1

    def fetch_rows(self, *columns, condition):
        rows = self.run(self.db_session.execute(select(*columns).where(condition))).all()
        self.run(self.db_session.commit())
        return {tuple(row) for row in rows}

    @invariant()
    def check_wallets(self):
        model, user_ids = self.model, [wallet.user.id for wallet in self.wallets]
        rows = self.fetch_rows(
            Wallet.user_id, Wallet.balance_kobo, Wallet.held_kobo, condition=Wallet.user_id.in_(user_ids)
        )
        expected_rows = {
            (user_id, model.balances_kobo[user], model.held_kobo[user]) for user, user_id in enumerate(user_ids)
        }
        assert {row for row in rows if any(row[1:])} == {row for row in expected_rows if any(row[1:])}

    @invariant()
    def check_campaigns(self):
        columns = (Campaign.id, Campaign.status, Campaign.approved_count, Campaign.held_count, Campaign.refunded_count)
        assert self.fetch_rows(*columns, condition=Campaign.id.in_(self.campaign_ids.values())) == {
            (
                campaign_id,
                item.status,
                item.count_slots("approved"),
                item.count_slots(*HELD_STATUSES),
                item.refunded_count,
            )
            for item, campaign_id in self.campaign_ids.items()
        }

    @invariant()
    def check_slots(self):
        condition = Slot.campaign_id.in_(self.campaign_ids.values()) & (Slot.status != "released")
        assert self.fetch_rows(Slot.campaign_id, Slot.earner_id, Slot.status, condition=condition) == {
            (campaign_id, self.wallets[earner].user.id, slot.status)
            for campaign, campaign_id in self.campaign_ids.items()
            for earner, slot in campaign.slots.items()
            if slot.status != "released"
        }

    def teardown(self):
        # The worker selects every expired slot, so this history must leave none for the next one.
        self.time_machine.move_to(START_TIME + timedelta(days=60), tick=False)
        self.run(settle_expired_slots(self.context))
        assert self.run(audit_ledger(self.db_session)) == []


async def test_server_agrees_with_the_model(client, context, db_session, fake_paystack, time_machine):
    fake_paystack.set_outcome("transfer", "slow")
    outcomes = Counter()
    dependencies = {"client": client, "context": context, "db_session": db_session, "fake_paystack": fake_paystack}
    loop = asyncio.get_running_loop()

    @seed(1)
    def create_machine():
        return MoneyMachine(loop=loop, time_machine=time_machine, outcomes=outcomes, **dependencies)

    machine_settings = settings(
        max_examples=10,
        stateful_step_count=40,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=machine_settings)

    # The agreement means little unless the histories reached these outcomes.
    assert {"submit", "approve_proof", "open_dispute", "reserve_slot", "cancel", "no_slots_left"} <= set(outcomes)

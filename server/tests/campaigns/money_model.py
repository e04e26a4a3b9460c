"""The rules of campaigns and wallets in memory, written from the documentation and sharing no code with the server.

Each operation returns whether the server should accept it. Times are minutes since the start.
"""

from collections import defaultdict
from dataclasses import dataclass, field

QUANTITY = 10
DURATIONS = {"reserved": 30, "pending": 72 * 60, "rejected": 48 * 60}
HELD_STATUSES = ("reserved", "pending", "rejected", "disputed")


@dataclass
class ModelSlot:
    status: str = "released"
    deadline: int | None = None
    attempt_count: int = 0
    has_disputed: bool = False
    is_rejected: bool = False


@dataclass(eq=False)
class ModelCampaign:
    advertiser: int
    target: int
    reward_kobo: int
    status: str = "active"
    refunded_count: int = 0
    slots: dict = field(default_factory=lambda: defaultdict(ModelSlot))

    @property
    def slot_cost_kobo(self):
        return self.reward_kobo + self.reward_kobo // 10

    def count_slots(self, *statuses):
        return sum(slot.status in statuses for slot in self.slots.values())

    def count_free_slots(self):
        return QUANTITY - self.count_slots("approved", *HELD_STATUSES) - self.refunded_count


class MoneyModel:
    def __init__(self):
        self.minute = 0
        self.balances_kobo = defaultdict(int)
        self.held_kobo = defaultdict(int)
        self.campaigns = []

    def is_expired(self, slot):
        return slot.deadline is not None and slot.deadline <= self.minute

    def is_kept(self, slot):
        return slot.status in ("reserved", "rejected") and not self.is_expired(slot)

    def move_slot(self, campaign, earner, status):
        slot = campaign.slots[earner]
        slot.status = status
        slot.deadline = self.minute + DURATIONS[status] if status in DURATIONS else None
        if status == "approved":
            slot.is_rejected = False
            self.balances_kobo[earner] += campaign.reward_kobo
            if campaign.count_slots("approved") == QUANTITY and campaign.status != "cancelled":
                campaign.status = "completed"
        self.refund_if_cancelled(campaign)

    def refund_if_cancelled(self, campaign):
        if campaign.status == "cancelled":
            self.balances_kobo[campaign.advertiser] += campaign.count_free_slots() * campaign.slot_cost_kobo
            campaign.refunded_count += campaign.count_free_slots()

    def debit_balance(self, user, amount_kobo):
        is_covered = self.balances_kobo[user] >= amount_kobo
        self.balances_kobo[user] -= amount_kobo * is_covered
        return is_covered

    def start_campaign(self, campaign):
        is_accepted = self.debit_balance(campaign.advertiser, campaign.slot_cost_kobo * QUANTITY)
        if is_accepted:
            self.campaigns.append(campaign)
        return is_accepted

    def set_campaign_status(self, campaign, status):
        if campaign.status in ("completed", "cancelled"):
            return campaign.status == status
        campaign.status = status
        self.refund_if_cancelled(campaign)
        return True

    def can_claim(self, campaign, earner):
        slot = campaign.slots[earner]
        if (
            earner == campaign.advertiser
            or slot.status in ("pending", "disputed", "approved")
            or slot.attempt_count == 2
        ):
            return False
        is_target_taken = any(
            other is not campaign and other.target == campaign.target and other.slots[earner].status != "released"
            for other in self.campaigns
        )
        has_slot = campaign.count_free_slots() > 0 or slot.status != "released"
        return self.is_kept(slot) or (campaign.status == "active" and has_slot and not is_target_taken)

    def reserve_slot(self, campaign, earner):
        if not self.can_claim(campaign, earner):
            return False
        if not self.is_kept(campaign.slots[earner]):
            slots = [other.slots[earner] for other in self.campaigns]
            if sum(slot.status == "reserved" and self.is_kept(slot) for slot in slots) == 3:
                return False
            self.move_slot(campaign, earner, "reserved")
        return True

    def release_reservation(self, campaign, earner):
        if campaign.slots[earner].status == "reserved":
            self.move_slot(campaign, earner, "released")
        return True

    def submit_proof(self, campaign, earner):
        if not self.can_claim(campaign, earner):
            return False
        campaign.slots[earner].attempt_count += 1
        campaign.slots[earner].is_rejected = False
        self.move_slot(campaign, earner, "pending")
        return True

    def approve_proof(self, campaign, earner):
        if campaign.slots[earner].status == "pending":
            self.move_slot(campaign, earner, "approved")
        return campaign.slots[earner].status == "approved"

    def reject_proof(self, campaign, earner):
        slot = campaign.slots[earner]
        if slot.status == "pending" and not self.is_expired(slot):
            slot.is_rejected = True
            self.move_slot(campaign, earner, "rejected")
        return slot.is_rejected

    def accept_rejection(self, campaign, earner):
        slot = campaign.slots[earner]
        if slot.status == "rejected" and self.is_kept(slot):
            self.move_slot(campaign, earner, "released")
        return slot.status == "released"

    def open_dispute(self, campaign, earner):
        slot = campaign.slots[earner]
        if slot.status == "rejected" and self.is_kept(slot) and not slot.has_disputed:
            slot.has_disputed = True
            self.move_slot(campaign, earner, "disputed")
        return slot.status == "disputed"

    def decide_dispute(self, campaign, earner, is_upheld):
        if campaign.slots[earner].status != "disputed":
            return False
        self.move_slot(campaign, earner, "approved" if is_upheld else "released")
        return True

    def settle_expired_slots(self):
        for campaign in self.campaigns:
            for earner, slot in campaign.slots.items():
                if self.is_expired(slot):
                    self.move_slot(campaign, earner, "approved" if slot.status == "pending" else "released")

    def start_withdrawal(self, user, amount_kobo):
        is_accepted = amount_kobo >= 100_000 and self.debit_balance(user, amount_kobo)
        self.held_kobo[user] += amount_kobo * is_accepted
        return is_accepted

    def finish_withdrawal(self, user, amount_kobo, is_paid):
        self.held_kobo[user] -= amount_kobo
        self.balances_kobo[user] += 0 if is_paid else amount_kobo

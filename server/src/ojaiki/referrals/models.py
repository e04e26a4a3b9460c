from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import Base, Record


class ReferralState(StrEnum):
    JOINED = "joined"
    # The invitee became a member through a restore, or a test or promotional purchase, which pays no bonus.
    MEMBER_PAID = "member_paid"
    BONUS_PAID = "bonus_paid"
    BONUS_REVERSED = "bonus_reversed"


class Referral(Record):
    __tablename__ = "referrals"
    __table_args__ = (
        CheckConstraint("referrer_id <> invitee_id", name="distinct_users"),
        Index(None, "referrer_id", "created_at", "id"),
    )

    referrer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    invitee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    state: Mapped[ReferralState] = mapped_column(default=ReferralState.JOINED)
    # The amount that was paid, which a later change of the bonus does not alter.
    bonus_kobo: Mapped[int] = mapped_column(default=0)


class Fingerprint(Base):
    """A keyed hash of a device id or a normalised email that any account has used. It outlives the account."""

    __tablename__ = "referral_fingerprints"

    keyed_hash: Mapped[str] = mapped_column(primary_key=True)

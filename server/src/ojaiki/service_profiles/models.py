from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import ModerationMixin, Record

IS_LISTED = text("NOT is_paused AND hidden_at IS NULL")


class ProfileKind(StrEnum):
    PROFESSIONAL = "professional"
    ARTISAN = "artisan"


class VerificationStatus(StrEnum):
    NONE = "none"
    REQUESTED = "requested"
    VERIFIED = "verified"
    REJECTED = "rejected"


class ServiceProfile(ModerationMixin, Record):
    """A member's listing in the Hire or the Artisans directory. A member has at most one of each kind."""

    __tablename__ = "service_profiles"
    __table_args__ = (
        UniqueConstraint("user_id", "kind"),
        Index(None, "kind", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "kind", "trade", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "kind", "state", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "kind", "verification_status", "created_at", "id", postgresql_where=IS_LISTED),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ProfileKind]
    # An artisan's business name, or a professional's headline.
    title: Mapped[str]
    # An entry of TRADES for an artisan, or of PROFESSIONS for a professional.
    trade: Mapped[str]
    skills: Mapped[list[str]]
    experience_years: Mapped[int]
    rate_text: Mapped[str]
    bio: Mapped[str]
    photo_keys: Mapped[list[str]]
    state: Mapped[str]
    city: Mapped[str]
    is_paused: Mapped[bool] = mapped_column(default=False)
    verification_status: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.NONE)

    @property
    def is_verified(self) -> bool:
        return self.verification_status == VerificationStatus.VERIFIED

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, UniqueConstraint, Uuid, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import ModerationMixin
from ojaiki.core.search_index import SearchIndex
from ojaiki.core.search_models import SearchableRecord, SearchSection

LISTED_ROWS = text("NOT is_paused AND hidden_at IS NULL")


class ProfileKind(StrEnum):
    PROFESSIONAL = "professional"
    ARTISAN = "artisan"


class VerificationStatus(StrEnum):
    NONE = "none"
    REQUESTED = "requested"
    VERIFIED = "verified"
    REJECTED = "rejected"


class ServiceProfile(SearchableRecord, ModerationMixin):
    """A member's listing in the Hire or the Artisans directory. A member has at most one of each kind."""

    __tablename__ = "service_profiles"
    search_index = SearchIndex(
        LISTED_ROWS,
        filter_columns={
            "owner_id": "user_id",
            "kind": "kind",
            "trade": "trade",
            "verification_status": "verification_status",
            "state": "state",
            "city": "city",
        },
    )
    __table_args__ = (
        UniqueConstraint("user_id", "kind"),
        Index(None, "created_at", "id", postgresql_where=LISTED_ROWS),
        Index(None, "kind", "created_at", "id", postgresql_where=LISTED_ROWS),
        Index(None, "kind", "trade", "created_at", "id", postgresql_where=LISTED_ROWS),
        Index(None, "kind", "state", "created_at", "id", postgresql_where=LISTED_ROWS),
        Index(None, "kind", "verification_status", "created_at", "id", postgresql_where=LISTED_ROWS),
        search_index.build_index("ix_service_profiles_period_vector"),
    )
    search_section = SearchSection.DIRECTORY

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
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    state: Mapped[str]
    city: Mapped[str]
    is_paused: Mapped[bool] = mapped_column(default=False)
    verification_status: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.NONE)

    @property
    def is_verified(self) -> bool:
        return self.verification_status == VerificationStatus.VERIFIED


# Implies LISTED_ROWS, so a query that applies it can use the partial indexes.
IS_PROFILE_LISTED = and_(~ServiceProfile.is_paused, ServiceProfile.hidden_at.is_(None))

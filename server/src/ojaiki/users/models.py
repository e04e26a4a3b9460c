from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.clock import get_current_time
from ojaiki.core.models import Base, Record


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class AuthProvider(StrEnum):
    EMAIL = "email"
    GOOGLE = "google"


class User(Record):
    """An account. Deletion keeps the row for the ledger and erases its personal columns."""

    __tablename__ = "users"
    __table_args__ = (
        Index("ix_users_inactive", "id", postgresql_where=text("status <> 'active'")),
        # Partial, because updating a column of a full unique index waits for every transaction that has inserted a row
        # referring to the user, and deadlocks with one that then locks the user.
        *(
            Index(None, column_name, unique=True, postgresql_where=text(f"{column_name} IS NOT NULL"))
            for column_name in ("email", "google_subject", "referral_code")
        ),
    )

    name: Mapped[str]
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    suspension_reason: Mapped[str | None]
    is_staff: Mapped[bool] = mapped_column(default=False)
    member_since: Mapped[datetime | None]
    is_identity_verified: Mapped[bool] = mapped_column(default=False)
    referral_code: Mapped[str | None]

    # Private: never shown to another user.
    email: Mapped[str | None]
    email_confirmed_at: Mapped[datetime | None]
    email_changed_at: Mapped[datetime | None]
    date_of_birth: Mapped[date | None]
    auth_provider: Mapped[AuthProvider] = mapped_column(default=AuthProvider.EMAIL)
    password_hash: Mapped[str | None]
    google_subject: Mapped[str | None]
    terms_version: Mapped[str]

    # Published by the user, on the detail screens of their listings.
    phone_number: Mapped[str | None]
    whatsapp_number: Mapped[str | None]
    contact_email: Mapped[str | None]
    state: Mapped[str | None]
    city: Mapped[str | None]

    @property
    def is_member(self) -> bool:
        return self.member_since is not None


class AuthSession(Record):
    """One sign-in on one device. Revocation deletes the row."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
        Index(None, "blocked_id", "blocker_id"),
    )

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

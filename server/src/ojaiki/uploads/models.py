from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import Record


class UploadPurpose(StrEnum):
    """Decides the accepted file types and who can read the file."""

    PRODUCT_PHOTO = "product_photo"
    PORTFOLIO_PHOTO = "portfolio_photo"
    PROOF = "proof"
    CV = "cv"
    VERIFICATION = "verification"

    @property
    def is_public(self) -> bool:
        return self in (UploadPurpose.PRODUCT_PHOTO, UploadPurpose.PORTFOLIO_PHOTO)

    @property
    def is_image(self) -> bool:
        return self != UploadPurpose.CV


class Upload(Record):
    """A stored file. It expires when no record refers to it."""

    __tablename__ = "uploads"
    __table_args__ = (
        CheckConstraint("reference_count >= 0", name="reference_count"),
        CheckConstraint("(reference_count = 0) = (expires_at IS NOT NULL)", name="unreferenced_expires"),
        Index("ix_uploads_expires_at", "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[UploadPurpose]
    file_name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    # Of the bytes as received, before re-encoding.
    sha256: Mapped[str] = mapped_column(index=True)
    reference_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime | None]
    # Staff removed a listing that showed it. Only a signed URL reads it, and no other record can attach it.
    is_withheld: Mapped[bool] = mapped_column(default=False, server_default=false())

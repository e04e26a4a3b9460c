from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.clock import get_current_time
from ojaiki.core.models import Base


class DeletedAccount(Base):
    """Lets the same person claim the money that stays in a deleted account's wallet."""

    __tablename__ = "deleted_accounts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    email_hash: Mapped[str] = mapped_column(index=True)
    deleted_at: Mapped[datetime] = mapped_column(default=get_current_time)

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import Base


class CodePurpose(StrEnum):
    PASSWORD_RESET = "password_reset"
    EMAIL_CONFIRMATION = "email_confirmation"
    EMAIL_CHANGE_CURRENT_ADDRESS = "email_change_current_address"
    EMAIL_CHANGE_NEW_ADDRESS = "email_change_new_address"
    GOOGLE_LINK = "google_link"
    PIN_RESET = "pin_reset"
    STAFF_SIGN_IN = "staff_sign_in"
    ACCOUNT_DELETION = "account_deletion"


class VerificationCode(Base):
    """The latest code issued to a user for one purpose. Using the code deletes the row."""

    __tablename__ = "verification_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]

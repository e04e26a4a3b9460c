import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, DateTime, Enum, MetaData, Text, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from ojaiki.core.clock import get_current_time


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        # Kobo amounts overflow 32 bits above ₦21 million.
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        # Stored as text, so that a new member needs no migration.
        enum.Enum: Enum(enum.Enum, native_enum=False, length=40, values_callable=get_enum_values),
    }


class Record(Base):
    """A table with a UUID primary key and a creation time, which together order keyset pages."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=-1)


class ModerationMixin:
    """The columns of a reportable table. Only its owner and staff see a row whose `hidden_at` is set."""

    hidden_at: Mapped[datetime | None]
    hidden_reason: Mapped[str | None]
    is_scam_flagged: Mapped[bool] = mapped_column(default=False, server_default=false())

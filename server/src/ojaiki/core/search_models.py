from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import Base, Record
from ojaiki.core.search_index import SearchIndex


class SearchSection(StrEnum):
    """Selects the synonym list and the vocabulary for typo correction."""

    JOBS = "jobs"
    MARKETPLACE = "marketplace"
    DIRECTORY = "directory"


class SearchableRecord(Record):
    """A table that `SearchStatement` can search. `index_record` writes its `search_vector`."""

    __abstract__ = True

    search_section: ClassVar[SearchSection]
    search_index: ClassVar[SearchIndex]
    search_vector: Mapped[Any] = mapped_column(TSVECTOR, deferred=True, server_default="", sort_order=1)


class SearchWord(Base):
    """The distinct words of a section's listings, against which typos are corrected."""

    __tablename__ = "search_words"
    __table_args__ = (
        Index("ix_search_words_trigrams", "word", postgresql_using="gin", postgresql_ops={"word": "gin_trgm_ops"}),
    )

    section: Mapped[SearchSection] = mapped_column(primary_key=True)
    word: Mapped[str] = mapped_column(primary_key=True)

"""Full-text search for jobs, the marketplace and the directories."""

from collections.abc import Callable, Iterable, Sequence
from typing import Annotated, Any, Generic

from pydantic import Field
from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, func, literal_column

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import ItemT, Page, PageRequest, SortColumn, fetch_page
from ojaiki.core.schemas import CleanText
from ojaiki.core.search_models import SearchableRecord, SearchSection
from ojaiki.core.search_ranking import fetch_ranked_page
from ojaiki.core.search_synonyms import expand_synonyms
from ojaiki.core.search_text import join_lexemes, split_prose_words, split_words
from ojaiki.core.search_typos import correct_typos, record_words

TEXT_SEARCH_CONFIGURATION = "english"
MAX_QUERY_LENGTH = 200
MAX_QUERY_WORDS = 12

SearchQuery = Annotated[CleanText, Field(max_length=MAX_QUERY_LENGTH)]


class SearchPage(Page[ItemT], Generic[ItemT]):
    # The words that were searched instead, when the query as typed matched nothing.
    corrected_query: str | None = None


def build_weighted_vector(words: list[str], weight: str) -> ColumnElement[Any]:
    vector = func.to_tsvector(TEXT_SEARCH_CONFIGURATION, join_lexemes(words))
    return func.setweight(vector, literal_column(f"'{weight}'"))


async def index_record(
    db_session: DatabaseSession, record: SearchableRecord, *, title: str, keywords: Iterable[str | None], body: str
) -> None:
    """Make `record` searchable, in descending weight, by `title`, `keywords` and `body`. Call it on every edit."""
    title_words = split_words(title)
    keyword_words = split_words(", ".join(filter(None, keywords)))
    body_words = split_prose_words(body)
    record.search_vector = (
        build_weighted_vector(title_words, "A")
        .concat(build_weighted_vector(keyword_words, "B"))
        .concat(build_weighted_vector(body_words, "D"))
    )
    await record_words(db_session, section=record.search_section, words=title_words + keyword_words + body_words)


def split_query(query: str) -> list[str]:
    return split_words(query)[:MAX_QUERY_WORDS]


def build_text_query(section: SearchSection, words: list[str]) -> ColumnElement[Any]:
    """Return the tsquery that requires each term of `words`, or one of its synonyms."""
    clauses = [" | ".join(join_lexemes(term, " <-> ") for term in terms) for terms in expand_synonyms(section, words)]
    return func.to_tsquery(TEXT_SEARCH_CONFIGURATION, " & ".join(f"({clause})" for clause in clauses))


def build_text_match(model: type[SearchableRecord], text_query: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return model.search_vector.bool_op("@@")(text_query)


async def fetch_search_page(
    db_session: DatabaseSession,
    statement: Select[*tuple[Any, ...]],
    *,
    model: type[SearchableRecord],
    query: str | None,
    page: PageRequest,
    build_item: Callable[[Row[*tuple[Any, ...]]], ItemT],
    order_by: Sequence[SortColumn] | None = None,
    descending: bool = True,
) -> SearchPage[ItemT]:
    """Return a page of the rows of `statement` that match `query`: one statement, or three with typo correction.

    `statement` selects uniquely named columns and has no ORDER BY. Without `order_by`, matches are ordered by
    relevance, or newest first when `query` is empty.
    """

    async def fetch_matches(words: list[str]) -> Page[ItemT]:
        matches = statement
        if words:
            text_query = build_text_query(model.search_section, words)
            matches = statement.where(build_text_match(model, text_query))
            if order_by is None:
                return await fetch_ranked_page(
                    db_session, matches, model=model, text_query=text_query, page=page, build_item=build_item
                )
        sort_columns = order_by or (model.created_at, model.id)
        return await fetch_page(
            db_session, matches, page=page, order_by=sort_columns, descending=descending, build_item=build_item
        )

    typed_words = split_query(query) if query else []
    if query and not typed_words:
        return SearchPage(items=[], next_cursor=None)
    result = await fetch_matches(typed_words)
    corrected_query = None
    if typed_words and not result.items:
        corrected_words = await correct_typos(db_session, section=model.search_section, words=typed_words)
        if corrected_words != typed_words:
            result = await fetch_matches(corrected_words)
            corrected_query = " ".join(corrected_words) if result.items else None
    return SearchPage(items=result.items, next_cursor=result.next_cursor, corrected_query=corrected_query)

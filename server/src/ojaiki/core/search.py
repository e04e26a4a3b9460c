"""Full-text search for jobs, the marketplace and the directories."""

from collections.abc import Callable, Iterable, Sequence
from functools import partial
from typing import Annotated, Any, Generic

from pydantic import Field
from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, Text, bindparam, func, literal_column, select, true

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import ItemT, Page, PagedStatement, PageRequest, SortColumn, build_cursor_filter
from ojaiki.core.schemas import CleanText
from ojaiki.core.search_models import SearchableRecord, SearchSection
from ojaiki.core.search_ranking import RankedStatement
from ojaiki.core.search_sorting import SortedStatement
from ojaiki.core.search_synonyms import expand_synonyms
from ojaiki.core.search_text import join_lexemes, split_prose_words, split_words
from ojaiki.core.search_typos import correct_typos, record_words
from ojaiki.core.statements import AnySelect, Parameters, RowFields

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


def format_text_query(section: SearchSection, words: list[str]) -> str:
    """Return the source of the tsquery that requires each term of `words`, or one of its synonyms."""
    clauses = [" | ".join(join_lexemes(term, " <-> ") for term in terms) for terms in expand_synonyms(section, words)]
    return " & ".join(f"({clause})" for clause in clauses)


def build_text_query(source: str | SQLColumnExpression[str]) -> ColumnElement[Any]:
    return func.to_tsquery(TEXT_SEARCH_CONFIGURATION, source)


def build_text_match(model: type[SearchableRecord], text_query: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return model.search_vector.bool_op("@@")(text_query)


def select_newest_matches(
    model: type[SearchableRecord], condition: ColumnElement[bool], text_query: ColumnElement[Any]
) -> AnySelect:
    """Select the matches after the cursor, newest first. With a LIMIT, older periods than it needs are not read."""
    is_listed = model.search_index.listed_condition
    is_after_cursor = build_cursor_filter([model.created_at, model.id], descending=True)
    listing_time = select(model.created_at).where(is_listed).limit(1).correlate(None)
    periods = (
        func.list_search_periods(
            listing_time.where(is_after_cursor).order_by(model.created_at.desc()).scalar_subquery(),
            listing_time.order_by(model.created_at).scalar_subquery(),
        )
        .table_valued("name", with_ordinality="ordinal")
        .render_derived()
    )
    period_matches = (
        select(model.id, model.created_at, model.search_vector)
        .where(
            is_listed,
            model.search_index.build_period_match(periods.c.name, text_query),
            # IS TRUE hides these from the planner, which could otherwise scan another index once for each period.
            (is_after_cursor & build_text_match(model, text_query) & condition).is_(true()),
        )
        .order_by(model.created_at.desc(), model.id.desc())
        .lateral()
    )
    rank = func.ts_rank(period_matches.c.search_vector, text_query)
    # A lateral join is a nested loop, which keeps each period's order. More sort keys would read one more period.
    return (
        select(period_matches.c.id, period_matches.c.created_at, rank.label("rank"))
        .join_from(periods, period_matches, true())
        .order_by(periods.c.ordinal)
    )


class SearchStatement:
    """The rows of `statement` that meet `condition`, which names only columns of `model`, and match a query.

    `statement` selects uniquely named columns, and has no WHERE or ORDER BY. Without `order_by`, matches are ordered
    by relevance, or newest first when the query is empty or `is_ranked` is false.
    """

    def __init__(
        self,
        statement: AnySelect,
        *,
        model: type[SearchableRecord],
        condition: ColumnElement[bool],
        order_by: Sequence[SortColumn] | None = None,
        descending: bool = True,
        is_ranked: bool = True,
    ) -> None:
        text_query = build_text_query(bindparam("text_query", type_=Text))
        paginate = partial(PagedStatement, order_by=order_by or (model.created_at, model.id), descending=descending)
        matches = select_newest_matches(model, condition, text_query)
        self._section = model.search_section
        self._index = model.search_index
        self._without_query = paginate(statement.where(condition))
        self._with_query: PagedStatement | RankedStatement | SortedStatement
        if order_by:
            self._with_query = SortedStatement(
                statement,
                model=model,
                condition=condition & build_text_match(model, text_query),
                matches=matches,
                order_by=order_by,
                descending=descending,
            )
        elif is_ranked:
            self._with_query = RankedStatement(statement, model=model, matches=matches)
        else:
            page = matches.limit(bindparam("row_limit", type_=Integer)).subquery()
            self._with_query = paginate(statement.join_from(model, page, page.c.id == model.id))

    async def fetch_page(
        self,
        db_session: DatabaseSession,
        parameters: Parameters,
        *,
        query: str | None,
        page: PageRequest,
        build_item: Callable[[RowFields], ItemT],
    ) -> SearchPage[ItemT]:
        """Search for `query` as typed and, if nothing matches, again with its typos corrected."""

        async def fetch_matches(words: list[str]) -> Page[ItemT]:
            statement = self._with_query if words else self._without_query
            search_parameters = {
                **parameters,
                **self._index.build_parameters(parameters),
                "text_query": format_text_query(self._section, words),
            }
            return await statement.fetch_page(db_session, search_parameters, page=page, build_item=build_item)

        typed_words = split_query(query) if query else []
        if query and not typed_words:
            return SearchPage(items=[], next_cursor=None)
        result = await fetch_matches(typed_words)
        corrected_query = None
        if typed_words and not result.items:
            corrected_words = await correct_typos(db_session, section=self._section, words=typed_words)
            if corrected_words != typed_words:
                result = await fetch_matches(corrected_words)
                corrected_query = " ".join(corrected_words) if result.items else None
        return SearchPage(items=result.items, next_cursor=result.next_cursor, corrected_query=corrected_query)

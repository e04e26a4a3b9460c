from collections.abc import Callable, Sequence

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import ItemT, Page, PagedStatement, PageRequest, SortColumn, build_cursor_parameters
from ojaiki.core.search_models import SearchableRecord
from ojaiki.core.statements import AnySelect, Parameters, RowFields, fetch_rows

MAX_PRESELECTED_MATCH_COUNT = 500


class SortedStatement:
    """Pages through the matches of a query in an order that the period index cannot supply, such as price.

    When the planner overestimates the matches, it reads the table in that order until it has a page. A rare word
    would make it read every row, so few matches are found first and sorted by themselves.
    """

    def __init__(
        self,
        statement: AnySelect,
        *,
        model: type[SearchableRecord],
        condition: ColumnElement[bool],
        matches: AnySelect,
        order_by: Sequence[SortColumn],
        descending: bool,
    ) -> None:
        """`matches` selects the `id` of each row that meets `condition`, through the period index."""
        is_preselected = model.id == any_(bindparam("match_ids", type_=ARRAY(Uuid)))
        self._match_ids = select(matches.limit(MAX_PRESELECTED_MATCH_COUNT + 1).subquery().c.id)
        self._few_matches = PagedStatement(statement.where(is_preselected), order_by=order_by, descending=descending)
        self._many_matches = PagedStatement(statement.where(condition), order_by=order_by, descending=descending)

    async def fetch_page(
        self,
        db_session: DatabaseSession,
        parameters: Parameters,
        *,
        page: PageRequest,
        build_item: Callable[[RowFields], ItemT],
    ) -> Page[ItemT]:
        rows = await fetch_rows(db_session, self._match_ids, {**parameters, **build_cursor_parameters((None, None))})
        if len(rows) > MAX_PRESELECTED_MATCH_COUNT:
            return await self._many_matches.fetch_page(db_session, parameters, page=page, build_item=build_item)
        parameters = {**parameters, "match_ids": [row["id"] for row in rows]}
        return await self._few_matches.fetch_page(db_session, parameters, page=page, build_item=build_item)

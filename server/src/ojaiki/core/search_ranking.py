from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Integer, bindparam, func, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import (
    ItemT,
    Page,
    PageRequest,
    build_cursor_parameters,
    decode_cursor,
    encode_cursor,
)
from ojaiki.core.search_models import SearchableRecord
from ojaiki.core.statements import AnySelect, Parameters, RowFields, fetch_rows

# Finding and ranking a match reads its row, so ranking every match of a common word would read most of the table.
RANKING_WINDOW_SIZE = 100
MAX_UUID = UUID(int=2**128 - 1)


class RankedStatement:
    """Pages through the newest RANKING_WINDOW_SIZE rows by relevance, then through the next newest, and so on.

    The cursor holds the exclusive upper bound of its window, which new rows do not move, and an offset within it.
    """

    def __init__(self, statement: AnySelect, *, model: type[SearchableRecord], matches: AnySelect) -> None:
        """`matches` selects `id`, `created_at` and `rank`, newest first, from the cursor on."""
        window = matches.limit(RANKING_WINDOW_SIZE).subquery()
        oldest_first = (window.c.created_at, window.c.id)
        page = (
            select(
                window,
                func.count().over().label("window_size"),
                func.first_value(window.c.created_at).over(order_by=oldest_first).label("oldest_time"),
                func.first_value(window.c.id).over(order_by=oldest_first).label("oldest_id"),
            )
            .order_by(window.c.rank.desc(), window.c.created_at.desc(), window.c.id.desc())
            .offset(bindparam("row_offset", type_=Integer))
            .limit(bindparam("row_limit", type_=Integer))
            .subquery()
        )
        # Joined last, so that the columns and subqueries of `statement` are computed for one page, not for the window.
        self._statement = (
            statement.join_from(model, page, page.c.id == model.id)
            .add_columns(page.c.window_size, page.c.oldest_time, page.c.oldest_id)
            .order_by(page.c.rank.desc(), page.c.created_at.desc(), page.c.id.desc())
        )

    async def fetch_page(
        self,
        db_session: DatabaseSession,
        parameters: Parameters,
        *,
        page: PageRequest,
        build_item: Callable[[RowFields], ItemT],
    ) -> Page[ItemT]:
        window_bound, offset = (get_current_time(), MAX_UUID), 0
        if page.cursor:
            bound_time, bound_id, offset = decode_cursor(page.cursor, (datetime, UUID, int))
            window_bound, offset = (bound_time, bound_id), min(max(offset, 0), RANKING_WINDOW_SIZE)
        cursor_parameters = build_cursor_parameters(window_bound if page.cursor else (None, None))
        rows = await fetch_rows(
            db_session,
            self._statement,
            {**parameters, **cursor_parameters, "row_offset": offset, "row_limit": page.limit},
        )
        next_cursor = None
        if rows and offset + len(rows) < rows[0]["window_size"]:
            next_cursor = encode_cursor([*window_bound, offset + len(rows)])
        elif rows and rows[0]["window_size"] == RANKING_WINDOW_SIZE:
            next_cursor = encode_cursor([rows[0]["oldest_time"], rows[0]["oldest_id"], 0])
        return Page(items=[build_item(row) for row in rows], next_cursor=next_cursor)

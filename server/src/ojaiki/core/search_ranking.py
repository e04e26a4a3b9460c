from collections.abc import Callable
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, select, tuple_

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.pagination import ItemT, Page, PageRequest, decode_cursor, encode_cursor
from ojaiki.core.search_models import SearchableRecord

# Ranking reads each row's vector, so ranking every match of a common word would read most of the table.
RANKING_WINDOW_SIZE = 200
MAX_UUID = UUID(int=2**128 - 1)


async def fetch_ranked_page(
    db_session: DatabaseSession,
    statement: Select[*tuple[Any, ...]],
    *,
    model: type[SearchableRecord],
    text_query: ColumnElement[Any],
    page: PageRequest,
    build_item: Callable[[Row[*tuple[Any, ...]]], ItemT],
) -> Page[ItemT]:
    """Return a page of the newest RANKING_WINDOW_SIZE rows by relevance, then of the next newest, and so on.

    The cursor holds the exclusive upper bound of its window, which new rows do not move, and an offset within it.
    """
    window_bound, offset = (get_current_time(), MAX_UUID), 0
    if page.cursor:
        bound_time, bound_id, offset = decode_cursor(page.cursor, (datetime, UUID, int))
        window_bound, offset = (bound_time, bound_id), max(offset, 0)
        statement = statement.where(tuple_(model.created_at, model.id) < window_bound)
    window = (
        statement.add_columns(
            func.ts_rank(model.search_vector, text_query).label("search_rank"),
            model.created_at.label("search_time"),
            model.id.label("search_id"),
        )
        .order_by(model.created_at.desc(), model.id.desc())
        .limit(RANKING_WINDOW_SIZE)
        .subquery()
    )
    oldest_first = (window.c.search_time, window.c.search_id)
    ranked_statement = (
        select(
            window,
            func.count().over().label("window_size"),
            func.first_value(window.c.search_time).over(order_by=oldest_first).label("oldest_time"),
            func.first_value(window.c.search_id).over(order_by=oldest_first).label("oldest_id"),
        )
        .order_by(window.c.search_rank.desc(), window.c.search_time.desc(), window.c.search_id.desc())
        .offset(min(offset, RANKING_WINDOW_SIZE))
        .limit(page.limit)
    )
    rows = (await db_session.execute(ranked_statement)).all()
    next_cursor = None
    if rows and offset + len(rows) < rows[0].window_size:
        next_cursor = encode_cursor([*window_bound, offset + len(rows)])
    elif rows and rows[0].window_size == RANKING_WINDOW_SIZE:
        next_cursor = encode_cursor([rows[0].oldest_time, rows[0].oldest_id, 0])
    return Page(items=[build_item(row) for row in rows], next_cursor=next_cursor)

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Integer, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError
from ojaiki.core.schemas import ApiModel, CleanText
from ojaiki.core.statements import (
    AnySelect,
    Parameters,
    RowFields,
    build_optional_filter,
    fetch_rows,
    skip_result_processing,
)

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 400

# Restricts a decoded cursor value to the range that its PostgreSQL column accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    str: CleanText,
    datetime: Annotated[AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))],
}

ItemT = TypeVar("ItemT")
SortColumn = InstrumentedAttribute[Any] | ColumnElement[Any]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


class FeedQuery(ApiModel):
    """The page parameters of a feed, whose subclass adds the filters."""

    cursor: Annotated[str, Field(max_length=MAX_CURSOR_LENGTH)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE

    @property
    def page(self) -> PageRequest:
        return PageRequest(self.cursor, self.limit)


def encode_cursor(values: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


@cache
def get_cursor_adapter(python_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    value_types = tuple(CURSOR_VALUE_TYPES.get(python_type, python_type) for python_type in python_types)
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, python_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(python_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "invalid_cursor", "cursor was not issued for this list and order") from error


def build_cursor_filter(order_by: Sequence[SortColumn], *, descending: bool) -> ColumnElement[bool]:
    """Match the rows after the values of `build_cursor_parameters`, or all rows if those are null."""
    values = [bindparam(f"cursor_{index}", type_=column.type) for index, column in enumerate(order_by)]
    sort_key, cursor_key = tuple_(*order_by), tuple_(*values)
    return build_optional_filter(values[0], sort_key < cursor_key if descending else sort_key > cursor_key)


def build_cursor_parameters(values: Sequence[Any]) -> Parameters:
    return {f"cursor_{index}": value for index, value in enumerate(values)}


class PagedStatement:
    """A statement that is read in keyset pages. `order_by` holds non-null columns, the last of which is unique."""

    def __init__(self, statement: AnySelect, *, order_by: Sequence[SortColumn], descending: bool = True) -> None:
        sort_keys = [column.label(f"sort_key_{index}") for index, column in enumerate(order_by)]
        self._sort_key_names = [sort_key.name for sort_key in sort_keys]
        self._cursor_types = tuple(column.type.python_type for column in order_by)
        self._statement = (
            skip_result_processing(statement)
            .add_columns(*sort_keys)
            .where(build_cursor_filter(order_by, descending=descending))
            .order_by(*(column.desc() if descending else column.asc() for column in order_by))
            .limit(bindparam("row_limit", type_=Integer))
        )

    async def fetch_page(
        self,
        db_session: DatabaseSession,
        parameters: Parameters,
        *,
        page: PageRequest,
        build_item: Callable[[RowFields], ItemT],
    ) -> Page[ItemT]:
        values = decode_cursor(page.cursor, self._cursor_types) if page.cursor else (None,) * len(self._cursor_types)
        rows = await fetch_rows(
            db_session, self._statement, {**parameters, **build_cursor_parameters(values), "row_limit": page.limit + 1}
        )
        page_rows = rows[: page.limit]
        next_cursor = None
        if len(rows) > page.limit:
            next_cursor = encode_cursor([page_rows[-1][name] for name in self._sort_key_names])
        return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)

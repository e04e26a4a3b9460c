"""Helpers for statements that are built once, at import, and take their values as named parameters.

Building a statement and its cache key costs SQLAlchemy more time than running it.
"""

from collections.abc import Mapping
from itertools import chain
from typing import Any, TypeVar

from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    CursorResult,
    DateTime,
    Enum,
    Executable,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    type_coerce,
)
from sqlalchemy.orm import InstrumentedAttribute, Session
from sqlalchemy.types import NullType

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession

AnySelect = Select[*tuple[Any, ...]]
SelectT = TypeVar("SelectT", bound=AnySelect)
Parameters = Mapping[str, Any]
# A result row by column name. Pydantic validates a dict several times faster than a `Row`.
RowFields = dict[str, Any]

# Evaluated on each execution.
CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True), callable_=get_current_time)


def build_optional_filter(parameter: ColumnElement[Any], condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Apply `condition` unless `parameter` is null.

    PostgreSQL plans each execution with its values (`force_custom_plan`), so the OR is gone before it picks an index.
    """
    # SQLAlchemy renders an enum parameter without a type, and PostgreSQL cannot infer one from IS NULL.
    return or_(cast(parameter, parameter.type).is_(None), condition)


def build_equality_filter(
    column: InstrumentedAttribute[Any] | ColumnElement[Any], name: str | None = None
) -> ColumnElement[bool]:
    """Compare `column` with the parameter `name`, by default the column's own name, unless the parameter is null."""
    parameter = bindparam(name or column.key, type_=column.type)
    return build_optional_filter(parameter, column == parameter)


def list_schema_columns(model: Any, schema: type[BaseModel]) -> list[InstrumentedAttribute[Any]]:
    """Return the columns of `model` that `schema` has a field for."""
    return [getattr(model, name) for name in schema.model_fields if hasattr(model, name)]


def skip_result_processing(statement: AnySelect) -> AnySelect:
    """Return enums as strings and arrays as the driver's lists. SQLAlchemy would convert each value in Python."""
    columns = [
        type_coerce(column, NullType()).label(name) if isinstance(column.type, Enum | ARRAY) else column
        for name, column in statement.selected_columns.items()
    ]
    return statement.with_only_columns(*columns, maintain_column_froms=True)


def lock_rows(statement: SelectT, *, of: Any = None) -> SelectT:
    """Make `statement` lock its rows FOR NO KEY UPDATE, and reload those that the session already holds."""
    return statement.with_for_update(key_share=True, of=of).execution_options(populate_existing=True)


def build_object_column(
    name: str, *columns: InstrumentedAttribute[Any] | ColumnElement[Any]
) -> ColumnElement[RowFields]:
    """Select `columns` as one nested dict, which is cheaper than loading their entity.

    The values have JSON types until a schema validates them: a UUID, a datetime and an enum member are strings.
    """
    pairs = [(literal_column(f"'{column.key}'", Text), column) for column in columns]
    return func.json_build_object(*chain.from_iterable(pairs), type_=JSON).label(name)


async def execute_statement(
    db_session: DatabaseSession, statement: Executable, parameters: Parameters
) -> CursorResult[*tuple[Any, ...]]:
    """Flush, then execute on the session's connection. This skips the ORM, so it neither loads nor updates entities."""

    def flush_and_execute(session: Session) -> CursorResult[*tuple[Any, ...]]:
        if session.autoflush:
            session.flush()
        return session.connection().execute(statement, parameters)

    return await db_session.run_sync(flush_and_execute)


async def fetch_rows(db_session: DatabaseSession, statement: Executable, parameters: Parameters) -> list[RowFields]:
    result = await execute_statement(db_session, statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


async def fetch_row(db_session: DatabaseSession, statement: Executable, parameters: Parameters) -> RowFields | None:
    rows = await fetch_rows(db_session, statement, parameters)
    return rows[0] if rows else None

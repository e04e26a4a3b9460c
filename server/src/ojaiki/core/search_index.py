"""An index that returns the newest matches of a query without reading the older ones.

A GIN index has no order. This one prefixes each word and filter value of a row with the row's time period, so a search
reads one period at a time, newest first, and stops when it has enough rows. Migration 0005 defines the SQL functions.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Index,
    Text,
    TextClause,
    bindparam,
    cast,
    func,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from ojaiki.core.statements import Parameters


@dataclass(frozen=True)
class AmountRange:
    """A column, and the names of the parameters that hold its inclusive bounds."""

    column: str
    min_parameter: str
    max_parameter: str


@dataclass(frozen=True)
class SearchIndex:
    listed_condition: TextClause
    # Column names by parameter name. A parameter that is not null must restrict its column to that value.
    filter_columns: Mapping[str, str]
    amount_range: AmountRange | None = None

    def format_expression(self) -> str:
        filter_values = ", ".join(f"{column}::text" for column in self.filter_columns.values())
        amount = self.amount_range.column if self.amount_range else "NULL"
        return f"build_period_vector(search_vector, created_at, ARRAY[{filter_values}], {amount})"

    def build_index(self, name: str) -> Index:
        return Index(
            name,
            text(self.format_expression()),
            postgresql_using="gin",
            postgresql_where=self.listed_condition,
            # A search scans the index once for each period, and each scan would read the whole pending list.
            postgresql_with={"fastupdate": "off"},
        )

    def build_period_match(self, period: ColumnElement[str], text_query: ColumnElement[Any]) -> ColumnElement[bool]:
        """Match a superset of the rows of `period` that match `text_query` and the values of `build_parameters`."""
        template = func.format_period_query(
            text_query,
            bindparam("filter_values", type_=ARRAY(Text)),
            bindparam("min_amount_kobo", type_=BigInteger),
            bindparam("max_amount_kobo", type_=BigInteger),
        )
        period_query = cast(func.replace(template, "@", period), TSQUERY)
        return literal_column(self.format_expression()).bool_op("@@")(period_query)

    def build_parameters(self, parameters: Parameters) -> Parameters:
        values = [parameters.get(name) for name in self.filter_columns]
        return {
            "filter_values": [None if value is None else str(value) for value in values],
            "min_amount_kobo": self.amount_range and parameters.get(self.amount_range.min_parameter),
            "max_amount_kobo": self.amount_range and parameters.get(self.amount_range.max_parameter),
        }

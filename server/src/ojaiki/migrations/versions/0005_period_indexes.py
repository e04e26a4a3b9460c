"""Index listings by word and time period. `ojaiki.core.search_index` uses the functions."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

FUNCTIONS = [
    """
    CREATE OR REPLACE FUNCTION get_epoch_day(instant timestamptz) RETURNS integer IMMUTABLE STRICT
    RETURN (instant AT TIME ZONE 'UTC')::date - DATE '1970-01-01'
    """,
    # A row is in two periods: its day, and its block of 16 days. A period's name is a prefix for lexemes.
    """
    CREATE OR REPLACE FUNCTION list_row_periods(created_at timestamptz) RETURNS text[] IMMUTABLE STRICT
    RETURN ARRAY['d' || get_epoch_day(created_at)::text || ':', 'b' || (get_epoch_day(created_at) / 16)::text || ':']
    """,
    # Covers the range once, newest first: 9 to 24 single days, then blocks.
    """
    CREATE OR REPLACE FUNCTION list_search_periods(newest_time timestamptz, oldest_time timestamptz) RETURNS SETOF text
    LANGUAGE plpgsql IMMUTABLE STRICT ROWS 10 AS $$
    DECLARE
        newest_day integer := get_epoch_day(newest_time);
        oldest_day integer := get_epoch_day(oldest_time);
        last_daily_block integer := (newest_day - 8) / 16;
    BEGIN
        FOR day IN REVERSE newest_day..greatest(last_daily_block * 16, oldest_day) LOOP
            RETURN NEXT 'd' || day || ':';
        END LOOP;
        FOR block IN REVERSE last_daily_block - 1..oldest_day / 16 LOOP
            RETURN NEXT 'b' || block || ':';
        END LOOP;
    END $$
    """,
    # The base-2 logarithm, limited to the range from 2^16 to 2^34 kobo.
    """
    CREATE OR REPLACE FUNCTION get_amount_band(amount_kobo bigint) RETURNS integer IMMUTABLE
    RETURN 64 - position(B'1' IN least(greatest(amount_kobo, 65536), 17179869184)::bit(64))
    """,
    # The hash needs no quoting in a tsquery. lower() makes Python's True equal to PostgreSQL's true.
    """
    CREATE OR REPLACE FUNCTION list_filter_lexemes(filter_values text[]) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT AS $$
    DECLARE
        lexemes text[] := '{}';
    BEGIN
        FOR index IN 1..cardinality(filter_values) LOOP
            CONTINUE WHEN filter_values[index] IS NULL;
            lexemes := lexemes || ('f_' || left(md5(index || lower(filter_values[index] COLLATE "C")), 8));
        END LOOP;
        RETURN lexemes;
    END $$
    """,
    # COST keeps the planner from computing this for each row instead of reading the index.
    # A lexeme must stay under 2,047 bytes with its prefix. No query has a word of that length.
    """
    CREATE OR REPLACE FUNCTION build_period_vector(
        words tsvector, created_at timestamptz, filter_values text[], amount_kobo bigint
    )
    RETURNS tsvector LANGUAGE plpgsql IMMUTABLE COST 10000 SET search_path FROM CURRENT AS $$
    DECLARE
        periods text[] := list_row_periods(created_at);
        lexemes text[] :=
            tsvector_to_array(words) || list_filter_lexemes(filter_values) || ('a_' || get_amount_band(amount_kobo));
    BEGIN
        RETURN array_to_tsvector(ARRAY(
            SELECT period || left(lexeme, 2000) FROM unnest(periods) AS period, unnest(lexemes) AS lexeme
        ));
    END $$
    """,
    # The source of a tsquery with @ in place of the period, or null if `words` is empty. The index has no positions,
    # so a phrase becomes a conjunction. If `min_kobo` is above `max_kobo`, the clause is a_0, which no row has.
    r"""
    CREATE OR REPLACE FUNCTION format_period_query(words tsquery, filter_values text[], min_kobo bigint, max_kobo bigint)
    RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
    DECLARE
        clauses text[] := ARRAY[regexp_replace(words::text, '<(-|\d+)>', '&', 'g')] || list_filter_lexemes(filter_values);
    BEGIN
        IF numnode(words) = 0 THEN
            RETURN NULL;
        END IF;
        IF coalesce(min_kobo, max_kobo) IS NOT NULL THEN
            clauses := clauses || (
                SELECT string_agg('a_' || band, ' | ')
                FROM generate_series(get_amount_band(min_kobo), get_amount_band(coalesce(max_kobo, 1::bigint << 62))) AS band
            );
        END IF;
        RETURN regexp_replace(('(' || array_to_string(clauses, ') & (', 'a_0') || ')')::tsquery::text, '''(\w)', '''@\1', 'g');
    END $$
    """,
]
# Table name, listed rows, filter values and amount.
INDEXES = [
    (
        "jobs",
        "status = 'open' AND hidden_at IS NULL",
        ["poster_id", "kind", "type", "is_remote", "category", "state", "city"],
        "monthly_pay_kobo",
    ),
    (
        "products",
        "status = 'active' AND hidden_at IS NULL",
        ["seller_id", "category", "condition", "state", "city"],
        "price_kobo",
    ),
    (
        "service_profiles",
        "NOT is_paused AND hidden_at IS NULL",
        ["user_id", "kind", "trade", "verification_status", "state", "city"],
        "NULL",
    ),
]
REPLACED_INDEX_NAMES = ["ix_jobs_search_vector_category_state", "ix_service_profiles_search_vector_kind_state"]


def upgrade() -> None:
    """Can run again after an interruption, because its statements commit before its revision does."""
    for function in FUNCTIONS:
        op.get_bind().exec_driver_sql(function)
    # The previous release is still serving. Table locks would block its writes for the whole build, and deadlock
    # with a request that has read one of the tables.
    with op.get_context().autocommit_block():
        for table_name, listed_condition, filter_columns, amount_column in INDEXES:
            index_name = f"ix_{table_name}_period_vector"
            filter_values = ", ".join(f"{column}::text" for column in filter_columns)
            # An interrupted build leaves an invalid index.
            op.drop_index(index_name, if_exists=True, postgresql_concurrently=True)
            op.create_index(
                index_name,
                table_name,
                [sa.text(f"build_period_vector(search_vector, created_at, ARRAY[{filter_values}], {amount_column})")],
                postgresql_using="gin",
                postgresql_where=sa.text(listed_condition),
                postgresql_with={"fastupdate": "off"},
                postgresql_concurrently=True,
            )
        for index_name in REPLACED_INDEX_NAMES:
            op.drop_index(index_name, if_exists=True, postgresql_concurrently=True)

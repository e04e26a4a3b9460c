"""Query plans and statement counts on 200,000 jobs and 100,000 alerts, which the module loads once."""

import pytest
from sqlalchemy import event, func, select, text

from ojaiki.core.clock import get_lagos_date
from ojaiki.core.database import create_database_engine
from ojaiki.integrations.context import AppContext
from ojaiki.jobs.models import Job, JobAlert
from ojaiki.jobs.tasks import match_job_alerts
from ojaiki.notifications.models import Notification
from ojaiki.reference_data.jobs import JobCategory
from ojaiki.reference_data.locations import STATE_NAMES
from tests.factories.jobs import build_job_body, create_job
from tests.factories.users import add_idempotency_key

TITLES = ["driver", "cashier", "accountant", "teacher", "carpenter", "nurse", "delivery rider"]
LOAD_STATEMENTS = [
    """INSERT INTO users (id, created_at, name, status, is_staff, is_identity_verified, auth_provider, terms_version)
    SELECT md5(n::text)::uuid, now(), 'Member', 'active', false, false, 'email', '1'
    FROM generate_series(0, 19999) n""",
    # One job in 10,007 mentions a rare word, and two in five are in Lagos.
    """INSERT INTO jobs (id, created_at, poster_id, kind, type, category, title, description, skills, is_remote, state,
        city, salary_max_kobo, salary_period, deadline, status, search_vector)
    SELECT lpad(to_hex(n), 32, '0')::uuid, now() - n * interval '10 seconds', md5((n % 5000)::text)::uuid,
        CASE WHEN n % 9 = 0 THEN 'gig' ELSE 'job' END,
        CASE WHEN n % 9 = 0 THEN 'project' WHEN n % 13 = 0 THEN 'contract' ELSE 'full_time' END,
        (CAST(:categories AS text[]))[1 + n % 22], title, 'Join our team.', '{}', n % 17 = 0,
        CASE WHEN n % 5 < 2 THEN 'Lagos' ELSE (CAST(:states AS text[]))[1 + n % 37] END, 'Town ' || n % 41,
        (30 + n % 571) * 100000, 'month', CAST(:today AS date) + 1 + n % 60,
        CASE WHEN n % 19 = 0 THEN 'closed' ELSE 'open' END,
        CASE WHEN n % 10007 = 0 THEN vector || to_tsvector('english', 'beekeeper') ELSE vector END
    FROM generate_series(1, 200000) n
    JOIN (
        SELECT index, title, to_tsvector('english', title || ' join our team') AS vector
        FROM unnest(CAST(:titles AS text[])) WITH ORDINALITY AS titles (title, index)
    ) titles ON index = 1 + n % 7""",
    # Each of 20,000 users has five alerts. Only the first 10,000 alerts ask for a welder.
    """INSERT INTO job_alerts (id, created_at, user_id, query, text_query)
    SELECT lpad(to_hex(n), 32, '0')::uuid, now(), md5((n % 20000)::text)::uuid, query, query::tsquery
    FROM generate_series(0, 99999) n, LATERAL (SELECT CASE WHEN n < 10000 THEN 'welder' ELSE 'pilot' END AS query) q""",
    "INSERT INTO search_words SELECT 'jobs', unnest(CAST(:titles AS text[]))",
]


@pytest.fixture(scope="module")
async def large_tables(base_settings):
    engine = create_database_engine(base_settings.database_url)
    values = {"titles": TITLES, "states": STATE_NAMES, "categories": list(JobCategory), "today": get_lagos_date()}
    indexes = Job.__table__.indexes | JobAlert.__table__.indexes
    async with engine.begin() as connection:
        # Skipping foreign key checks and building each index once make the load several times faster.
        await connection.execute(text("SET LOCAL session_replication_role = replica"))
        for index in indexes:
            await connection.run_sync(index.drop)
        for statement in LOAD_STATEMENTS:
            await connection.execute(text(statement), values)
        for index in indexes:
            await connection.run_sync(index.create)
        await connection.execute(text("ANALYZE users, jobs, job_alerts, search_words"))
    yield
    async with engine.begin() as connection:
        # Disables the append-only triggers of the empty tables that the cascade reaches.
        await connection.execute(text("SET LOCAL session_replication_role = replica"))
        await connection.execute(text("TRUNCATE users, search_words CASCADE"))
    await engine.dispose()


@pytest.fixture
async def context(large_tables, settings, dispatcher, integrations):
    """Replaces the usual context, which empties the database after each test."""
    context = AppContext(settings, dispatcher, integrations)
    yield context
    await context.close()


@pytest.fixture
def executions(context):
    """Each executed statement with its parameters."""
    executions = []

    @event.listens_for(context.engine.sync_engine, "before_cursor_execute", named=True)
    def record_execution(statement, parameters, **_):
        executions.append((statement, parameters))

    return executions


def list_sequentially_scanned_tables(node):
    own_tables = [node["Relation Name"]] if node["Node Type"] == "Seq Scan" else []
    return own_tables + [table for child in node.get("Plans", []) for table in list_sequentially_scanned_tables(child)]


async def explain_statement(db_session, statement, parameters):
    connection = await db_session.connection()
    [plan] = (await connection.exec_driver_sql(f"EXPLAIN (FORMAT JSON) {statement}", parameters)).scalar_one()
    return plan["Plan"]


@pytest.mark.parametrize(
    ("params", "max_statement_count"),
    [
        ({}, 2),
        ({"kind": "gig"}, 2),
        ({"type": "remote"}, 2),
        ({"type": "internship"}, 2),
        ({"isRemote": True, "category": "design"}, 2),
        ({"state": "Lagos", "city": "Town 7"}, 2),
        ({"minSalaryKobo": 20_000_000, "maxSalaryKobo": 30_000_000}, 2),
        ({"minSalaryKobo": 900_000_000}, 2),
        ({"state": "Yobe", "category": "legal", "type": "contract", "minSalaryKobo": 50_000_000}, 2),
        ({"query": "team"}, 2),
        ({"query": "beekeeper"}, 2),
        ({"query": "dispatch rider", "state": "Kano", "category": "logistics"}, 2),
        ({"query": "astronaut"}, 3),
        ({"query": "capenter"}, 4),
    ],
    ids=str,
)
async def test_search_runs_few_statements_and_no_sequential_scan(
    client, db_session, seeker_headers, executions, params, max_statement_count
):
    cursor_params = {}
    for _page_number in (1, 2):
        executions.clear()
        response = await client.get("/jobs", params=params | cursor_params, headers=seeker_headers)
        page_executions = list(executions)
        cursor_params = {"cursor": response.json()["nextCursor"] or ""}

        assert len(page_executions) <= max_statement_count
        for statement, parameters in page_executions:
            assert "jobs" not in list_sequentially_scanned_tables(
                await explain_statement(db_session, statement, parameters)
            )


@pytest.mark.parametrize("query", ["team", "beekeeper", "dispatch rider", "work from home"])
async def test_search_reads_the_period_index(client, db_session, seeker_headers, executions, query):
    await client.get("/jobs", params={"query": query, "state": "Lagos"}, headers=seeker_headers)

    assert "ix_jobs_period_vector" in str(await explain_statement(db_session, *executions[1]))


async def test_post_matching_10000_alerts_fills_each_inbox_once(db_session, context, poster):
    job = await create_job(db_session, poster, title="Welder")

    await match_job_alerts(context, job_id=job.id)
    await match_job_alerts(context, job_id=job.id)

    totals = select(func.count(Notification.user_id.distinct()), func.sum(Notification.event_count))
    assert (await db_session.execute(totals.filter_by(target_id=job.id))).one() == (10_000, 10_000)


async def test_matching_alerts_add_no_statement_to_the_posting_request(client, poster_headers, sql_statements):
    statements_by_title = {}
    for title in ("Welder", "Librarian"):
        sql_statements.clear()
        response = await client.post(
            "/jobs", json=build_job_body(title=title), headers=add_idempotency_key(poster_headers)
        )
        assert response.status_code == 201
        statements_by_title[title] = list(sql_statements)

    assert statements_by_title["Welder"] == statements_by_title["Librarian"]
    assert not any("job_alerts" in statement for statement in statements_by_title["Welder"])

import pytest
from fastapi import FastAPI, Response
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select

from ojaiki.core.context import DbSession
from ojaiki.core.search_models import SearchSection, SearchWord
from ojaiki.core.transactions import TransactionMiddleware


@pytest.fixture
async def writer_client(context):
    """A client of one route, which inserts a row and then answers with `status_code`, or raises without it."""
    app = FastAPI()
    app.state.context = context
    app.add_middleware(TransactionMiddleware)

    @app.post("/")
    async def insert_row(db_session: DbSession, status_code: int | None = None):
        db_session.add(SearchWord(section=SearchSection.JOBS, word="driver"))
        await db_session.flush()
        if status_code is None:
            raise RuntimeError("status_code is unset")
        return Response(status_code=status_code)

    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False), base_url="http://test") as client:
        yield client


@pytest.mark.parametrize(
    ("query_string", "expected_row_count"), [("status_code=204", 1), ("status_code=409", 0), ("", 0)]
)
async def test_only_a_successful_request_commits(writer_client, db_session, query_string, expected_row_count):
    await writer_client.post(f"/?{query_string}")

    assert await db_session.scalar(select(func.count(SearchWord.word))) == expected_row_count


@pytest.mark.parametrize("query_string", ["status_code=204", "status_code=409", ""])
async def test_request_returns_its_connection(writer_client, context, query_string):
    await writer_client.post(f"/?{query_string}")

    assert context.engine.pool.checkedout() == 0

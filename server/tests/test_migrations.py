from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from sqlalchemy import text

from ojaiki.core.clock import get_current_time
from ojaiki.core.migration import build_alembic_config
from ojaiki.core.models import Base
from ojaiki.moderation.reports import PENDING_REVIEW_REASON
from tests.factories.marketplace import create_product
from tests.factories.service_profiles import create_service_profile
from tests.factories.uploads import create_upload
from tests.factories.users import create_member


def run_upgrade(session, database_url, revision):
    script = ScriptDirectory.from_config(build_alembic_config(database_url)).get_revision(revision)
    with Operations.context(MigrationContext.configure(session.connection())):
        script.module.upgrade()


async def test_migrations_match_the_models(context):
    async with context.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []


async def test_0004_keeps_uploads_and_withholds_those_of_removed_listings(db_session, settings):
    removal = {"hidden_at": get_current_time(), "hidden_reason": "Our team removed it: A scam."}
    owner = await create_member(db_session)
    portfolio_photo = await create_upload(db_session, owner, "portfolio_photo")
    await create_service_profile(db_session, owner, photo_ids=[portfolio_photo.id], **removal)
    removed_product = await create_product(db_session, **removal)
    await create_product(db_session, hidden_at=get_current_time(), hidden_reason=PENDING_REVIEW_REASON)
    await create_product(db_session)
    # Returns the table to revision 0003, in a transaction that is never committed.
    await db_session.execute(text("ALTER TABLE uploads DROP COLUMN is_withheld"))
    rows = (await db_session.execute(text("SELECT * FROM uploads ORDER BY id"))).mappings().all()

    await db_session.run_sync(run_upgrade, settings.database_url, "0004")

    expected_ids = {portfolio_photo.id, *removed_product.photo_ids}
    migrated_rows = (await db_session.execute(text("SELECT uploads.* FROM uploads ORDER BY id"))).mappings().all()
    assert migrated_rows == [{**row, "is_withheld": row["id"] in expected_ids} for row in rows]

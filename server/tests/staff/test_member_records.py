import pytest
from sqlalchemy import select, text

from ojaiki.core.clock import get_current_time
from ojaiki.staff.members import build_search_filter
from ojaiki.users.models import User
from tests.factories.moderation import create_listing, create_report
from tests.factories.staff import REASON, create_deleted_account, create_shortfall
from tests.factories.users import create_user
from tests.factories.wallet import fund_wallet, get_balance_kobo

EMAIL = "ola.shop@example.com"


@pytest.mark.parametrize("query", ["ola", "ỌLÁ", "saadu ola", " Sa’adu  ", " Ola.Shop@Example.com ", "shop@"])
async def test_search_finds_a_member_by_name_or_email(staff, db_session, query):
    await create_user(db_session, name="Ọlá Sa'adu", email=EMAIL)

    assert await staff.list_values("/members", "email", query=query) == [EMAIL]


@pytest.mark.parametrize("path", ["/members", "/transactions"])
@pytest.mark.parametrize("query", ["%", "_", "\\", "'", "\u0301", "😀", "z\0z"])
async def test_search_treats_symbols_as_text(staff, db_session, path, query):
    await fund_wallet(db_session, staff.user, 100_000)

    assert await staff.list_values(path, "id", query=query) == []


async def insert_many_users(db_session):
    """On an empty table, reading any index in full costs less than searching one."""
    await db_session.execute(
        text("""
            INSERT INTO users (id, created_at, name, email, status, auth_provider, terms_version, is_staff,
                is_identity_verified)
            SELECT gen_random_uuid(), now(), 'Member ' || number, number || '@example.com', 'active', 'email', '1',
                false, false
            FROM generate_series(1, 10000) AS number
        """)
    )
    await db_session.execute(text("SELECT gin_clean_pending_list('ix_users_search')"))
    await db_session.execute(text("ANALYZE users"))


async def test_member_search_can_use_its_index(db_session, settings):
    await insert_many_users(db_session)
    statement = select(User.id).where(await build_search_filter(db_session, settings, query="musa"))
    sql = statement.compile(db_session.bind, compile_kwargs={"literal_binds": True})
    await db_session.execute(text("SET LOCAL enable_seqscan = off"))

    plan = await (await db_session.connection()).exec_driver_sql(f"EXPLAIN {sql}")

    assert "\n".join(plan.scalars()).count("ix_users_search") == 2


async def test_search_filters_by_status(staff, db_session):
    await create_user(db_session, email=EMAIL, status="suspended")

    assert await staff.list_values("/members", "email", status="suspended") == [EMAIL]


async def test_detail_has_the_shortfall_and_the_report_counts(staff, db_session):
    member = await create_user(db_session)
    await create_shortfall(db_session, member)
    await create_report(db_session, target=member)

    detail = await staff.get_json(f"/members/{member.id}")

    assert (detail["shortfallKobo"], detail["openReportCount"], detail["actionedReportCount"]) == (55_000, 1, 0)


async def test_listings_cover_every_section_of_that_member(staff, db_session):
    member = await create_user(db_session)
    await create_listing(db_session, "product", staff.user)
    for target_type in ["product", "job", "profile", "campaign"]:
        await create_listing(db_session, target_type, member)

    target_types = await staff.list_values(f"/members/{member.id}/listings", "targetType")

    assert target_types == ["campaign", "profile", "job", "product"]


async def test_transaction_search_matches_part_of_a_reference(staff, db_session):
    transaction = await fund_wallet(db_session, await create_user(db_session), 100_000)
    await fund_wallet(db_session, staff.user, 100_000)

    references = await staff.list_values("/transactions", "reference", query=f" {transaction.reference[-12:].upper()} ")

    assert references == [transaction.reference]


async def test_transactions_filter_by_member_and_type(staff, db_session):
    member = await create_user(db_session)
    await create_listing(db_session, "campaign", member)
    await create_listing(db_session, "campaign", staff.user)

    assert await staff.list_values("/transactions", "amountKobo", memberId=str(member.id), type="fee") == [-5_000]


async def test_suspension_stores_its_reason(staff, db_session):
    member = await create_user(db_session)

    await staff.send_action(f"/members/{member.id}/suspend")

    detail = await staff.get_json(f"/members/{member.id}")
    assert (detail["status"], detail["suspensionReason"]) == ("suspended", REASON)


async def test_restore_reactivates_the_member(staff, db_session):
    member = await create_user(db_session, status="suspended")

    await staff.send_action(f"/members/{member.id}/restore")

    assert (await staff.get_json(f"/members/{member.id}"))["status"] == "active"


async def test_whole_email_finds_a_deleted_account(staff, db_session, context):
    await create_deleted_account(db_session, context, email=EMAIL, balance_kobo=70_000)

    [account] = (await staff.get_json("/members", query=EMAIL.upper()))["items"]

    assert (account["status"], account["email"], account["balanceKobo"]) == ("deleted", None, 70_000)


@pytest.mark.usefixtures("audited_ledger")
@pytest.mark.parametrize(("is_confirmed", "expected_balance_kobo"), [(True, 70_000), (False, 0)])
async def test_remainder_moves_only_to_a_confirmed_email(
    staff, db_session, context, is_confirmed, expected_balance_kobo
):
    deleted_user = await create_deleted_account(db_session, context, email=EMAIL, balance_kobo=70_000)
    new_user = await create_user(
        db_session, email=EMAIL, email_confirmed_at=get_current_time() if is_confirmed else None
    )

    await staff.send_action(f"/members/{deleted_user.id}/return-remainder")

    assert await get_balance_kobo(db_session, new_user) == expected_balance_kobo

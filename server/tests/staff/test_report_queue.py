import asyncio

import pytest

from tests.factories.marketplace import create_product
from tests.factories.moderation import create_listing, create_report
from tests.factories.notifications import list_notifications
from tests.factories.staff import REASON, create_staff_client
from tests.factories.users import create_user


@pytest.fixture
async def seller(db_session):
    return await create_user(db_session, name="Musa Example")


@pytest.fixture
async def product(db_session, seller):
    product = await create_product(db_session, seller, title="Used generator")
    await create_report(db_session, target=product)
    return product


async def test_reports_of_one_target_are_one_case(staff, db_session, product):
    await create_report(db_session, target=product, reason="misleading")
    await create_report(db_session, target=product, reason="scam_flag")

    [case] = (await staff.get_json("/reports"))["items"]

    assert (case["title"], case["reporterCount"], case["isScamFlagged"]) == ("Used generator", 2, True)
    assert case["reasonLabels"] == ["False or misleading", "Scam or fraud", "Mentions a fee, deposit, BVN or OTP"]


async def test_queue_pages_from_the_oldest_case(staff, db_session, product, seller):
    await create_report(db_session, target=seller)

    first_page = await staff.get_json("/reports", limit=1)

    assert first_page["items"][0]["targetType"] == "product"
    assert await staff.list_values("/reports", "targetType", cursor=first_page["nextCursor"]) == ["user"]


@pytest.mark.parametrize(
    ("params", "expected_type"),
    [({"targetType": "job"}, "job"), ({"source": "scam_detector"}, "job"), ({"source": "members"}, "product")],
)
async def test_queue_filters(staff, db_session, product, seller, params, expected_type):
    await create_report(db_session, target=await create_listing(db_session, "job", seller), reason="scam_flag")

    assert await staff.list_values("/reports", "targetType", **params) == [expected_type]


async def test_case_keeps_the_reported_version_of_an_edited_listing(staff, db_session, product):
    product.title = "Harmless title"
    await db_session.commit()

    case = await staff.get_json(f"/reports/{product.id}")

    assert case["reports"][0]["snapshot"]["title"] == "Used generator"
    assert case["currentSnapshot"]["title"] == "Harmless title"


@pytest.mark.parametrize(
    ("outcome", "is_hidden", "expected_status"),
    [("dismiss", False, "active"), ("remove", True, "active"), ("suspend", True, "suspended")],
)
async def test_decision_applies_its_outcome(staff, db_session, product, seller, outcome, is_hidden, expected_status):
    await staff.send_action(f"/reports/{product.id}/decision", outcome=outcome)

    await db_session.refresh(product)
    await db_session.refresh(seller)
    assert (product.hidden_at is not None, seller.status) == (is_hidden, expected_status)
    assert await staff.list_values("/reports", "targetId") == []


async def test_owner_is_told_the_reason_for_a_removal(staff, db_session, product, seller):
    await staff.send_action(f"/reports/{product.id}/decision", outcome="remove")

    [notification] = await list_notifications(db_session, seller)
    assert REASON in notification.body


async def test_suspend_closes_the_case_of_an_already_suspended_owner(staff, product, seller):
    await staff.send_action(f"/members/{seller.id}/suspend")

    response = await staff.send_action(f"/reports/{product.id}/decision", outcome="suspend")

    assert response.status_code == 204


async def test_staff_cannot_decide_a_case_that_they_reported(staff, db_session, product):
    await create_report(db_session, target=product, reporter=staff.user)

    response = await staff.send_action(f"/reports/{product.id}/decision", outcome="remove")

    assert response.json()["code"] == "own_case"


async def test_concurrent_decisions_apply_once(staff, client, db_session, product):
    other_staff = await create_staff_client(client, db_session)
    path = f"/reports/{product.id}/decision"

    responses = await asyncio.gather(
        staff.send_action(path, outcome="remove"), other_staff.send_action(path, outcome="dismiss")
    )

    assert [response.is_success for response in responses].count(True) == 1
    assert len(await staff.list_values("/audit-log", "id")) == 1

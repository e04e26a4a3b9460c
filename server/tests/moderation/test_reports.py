import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from ojaiki.campaigns.models import CampaignStatus
from ojaiki.moderation.errors import AlreadyDecidedError
from ojaiki.moderation.models import Report, ReportStatus
from ojaiki.moderation.reports import ReportDecision, resolve_reports
from ojaiki.moderation.targets import LISTING_DEFINITIONS
from ojaiki.moderation.tasks import queue_scam_flags
from ojaiki.users.models import UserStatus
from tests.factories.marketplace import create_product
from tests.factories.moderation import TARGET_TYPE_BY_MODEL, create_listing, create_report
from tests.factories.notifications import list_notifications
from tests.factories.uploads import store_upload
from tests.factories.users import create_member, create_user, sign_in

LISTING_TYPES = [target_type.value for target_type in LISTING_DEFINITIONS]


@pytest.fixture
async def owner(db_session):
    return await create_member(db_session)


@pytest.fixture
async def product(db_session, owner):
    return await create_product(db_session, owner)


@pytest.fixture
async def headers(db_session):
    return await sign_in(db_session, await create_user(db_session))


async def post_report(client, headers, target, **fields):
    body = {"targetType": TARGET_TYPE_BY_MODEL[type(target)], "targetId": str(target.id), "reason": "scam", **fields}
    return await client.post("/reports", json=body, headers=headers)


async def report_concurrently(client, db_session, target, *, reporter_count):
    all_headers = [await sign_in(db_session, await create_user(db_session)) for _ in range(reporter_count)]
    await asyncio.gather(*(post_report(client, headers, target) for headers in all_headers))
    await db_session.refresh(target)


async def commit_decision(db_session, target, decision):
    target_type = TARGET_TYPE_BY_MODEL[type(target)]
    await resolve_reports(db_session, target_type=target_type, target_id=target.id, decision=decision, reason="A scam.")
    await db_session.commit()


async def list_reports(db_session):
    return (await db_session.scalars(select(Report).order_by(Report.created_at))).all()


@pytest.mark.parametrize("target_type", LISTING_TYPES)
async def test_three_reporters_hide_listing(client, db_session, owner, target_type):
    listing = await create_listing(db_session, target_type, owner)

    await report_concurrently(client, db_session, listing, reporter_count=3)

    assert listing.hidden_at is not None


async def test_two_reporters_and_scam_flag_do_not_hide_listing(client, db_session, product):
    await create_report(db_session, target=product, reason="scam_flag")

    await report_concurrently(client, db_session, product, reporter_count=2)

    assert product.hidden_at is None


async def test_owner_is_told_once_that_listing_is_hidden(client, db_session, owner, product):
    await report_concurrently(client, db_session, product, reporter_count=4)

    notifications = await list_notifications(db_session, owner)

    assert [(notification.title, notification.event_count) for notification in notifications] == [
        ("“Leather sofa” is hidden", 1)
    ]


async def test_reports_do_not_suspend_member(client, db_session, owner):
    await report_concurrently(client, db_session, owner, reporter_count=3)

    assert (owner.status, len(await list_reports(db_session))) == (UserStatus.ACTIVE, 3)


async def test_repeated_report_counts_once(client, db_session, headers, product):
    responses = await asyncio.gather(*(post_report(client, headers, product) for _ in range(3)))

    assert [response.status_code for response in responses] == [204] * 3
    assert len(await list_reports(db_session)) == 1


async def test_eleventh_report_in_a_day_is_refused(client, db_session, headers):
    responses = [await post_report(client, headers, await create_user(db_session)) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]


async def test_own_listing_cannot_be_reported(client, db_session, owner, product):
    response = await post_report(client, await sign_in(db_session, owner), product)

    assert response.json()["code"] == "self_report"


@pytest.mark.parametrize("reason", ["scam_flag", "dictates_opinion"])
async def test_reason_must_apply_to_target_type(client, headers, product, reason):
    response = await post_report(client, headers, product, reason=reason)

    assert response.json()["fieldErrors"] == {"reason": "invalid"}


async def test_unknown_target_is_not_found(client, headers, product):
    response = await post_report(client, headers, product, targetId=str(uuid4()))

    assert response.status_code == 404


async def test_snapshot_survives_edit(client, db_session, headers, product):
    await post_report(client, headers, product)

    product.title = "Edited title"
    await db_session.commit()

    assert [report.snapshot["title"] for report in await list_reports(db_session)] == ["Leather sofa"]


async def test_photo_of_deleted_product_is_kept_until_decision(client, db_session, context, owner, run_queued_tasks):
    photo = await store_upload(db_session, context, owner)
    product = await create_product(db_session, owner, photo_ids=[photo.id])
    await create_report(db_session, target=product)
    await client.delete(f"/products/{product.id}", headers=await sign_in(db_session, owner))
    await run_queued_tasks()
    assert (await client.get(f"/images/{photo.id}.jpg")).status_code == 200

    await commit_decision(db_session, product, ReportDecision.REMOVE)
    await run_queued_tasks()

    assert (await client.get(f"/images/{photo.id}.jpg")).status_code == 404


async def test_dismissal_restores_listing(client, db_session, product):
    await report_concurrently(client, db_session, product, reporter_count=3)

    await commit_decision(db_session, product, ReportDecision.DISMISS)

    assert product.hidden_at is None
    assert {report.status for report in await list_reports(db_session)} == {ReportStatus.DISMISSED}


async def test_dismissal_does_not_restore_removed_listing(db_session, product):
    await create_report(db_session, target=product)
    await commit_decision(db_session, product, ReportDecision.REMOVE)
    await create_report(db_session, target=product)

    await commit_decision(db_session, product, ReportDecision.DISMISS)

    assert product.hidden_reason == "Our team removed it: A scam."


@pytest.mark.usefixtures("audited_ledger")
async def test_removal_cancels_campaign(db_session, owner):
    campaign = await create_listing(db_session, "campaign", owner)
    await create_report(db_session, target=campaign)

    await commit_decision(db_session, campaign, ReportDecision.REMOVE)

    assert (campaign.status, campaign.refunded_count) == (CampaignStatus.CANCELLED, campaign.quantity)


async def test_second_decision_is_refused(db_session, product):
    await create_report(db_session, target=product)
    await commit_decision(db_session, product, ReportDecision.DISMISS)

    with pytest.raises(AlreadyDecidedError):
        await commit_decision(db_session, product, ReportDecision.REMOVE)


@pytest.mark.parametrize("target_type", LISTING_TYPES)
async def test_flagged_listing_enters_queue_once(db_session, context, owner, target_type):
    listing = await create_listing(db_session, target_type, owner)
    listing.is_scam_flagged = True
    await db_session.commit()

    await asyncio.gather(queue_scam_flags(context), queue_scam_flags(context))

    assert [(report.target_id, report.reason) for report in await list_reports(db_session)] == [
        (listing.id, "scam_flag")
    ]


async def test_dismissed_flag_does_not_return_to_queue(db_session, context, owner):
    product = await create_product(db_session, owner, description="Pay a ₦5,000 deposit to reserve it.")
    await queue_scam_flags(context)

    await commit_decision(db_session, product, ReportDecision.DISMISS)
    await queue_scam_flags(context)

    assert [report.status for report in await list_reports(db_session)] == [ReportStatus.DISMISSED]

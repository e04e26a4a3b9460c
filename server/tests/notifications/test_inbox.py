import asyncio
from datetime import timedelta
from uuid import uuid4

import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.core.side_effects import RealtimeEvent
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notifications
from ojaiki.notifications.tasks import delete_expired_notifications
from ojaiki.users.models import UserStatus
from tests.factories.notifications import create_notification, list_notifications
from tests.factories.users import create_user, sign_in


def build_proof_arguments():
    return {
        "kind": NotificationKind.PROOFS_WAITING,
        "title": "A proof is waiting",
        "grouped_title": "{count} proofs are waiting",
        "target": NotificationTarget(TargetType.CAMPAIGN, uuid4()),
    }


async def get_unread_count(client, headers):
    return (await client.get("/notifications/unread-count", headers=headers)).json()["unreadCount"]


async def test_inbox_lists_own_notifications_newest_first(client, db_session):
    user = await create_user(db_session)
    await create_notification(db_session, user, title="First")
    await create_notification(db_session, user, title="Second")
    await create_notification(db_session, await create_user(db_session), title="Another user's")

    response = await client.get("/notifications", headers=await sign_in(db_session, user))

    assert [item["title"] for item in response.json()["items"]] == ["Second", "First"]


async def test_inbox_item_names_its_target(client, db_session):
    user, job_id = await create_user(db_session), uuid4()
    await create_notification(db_session, user, target=NotificationTarget(TargetType.JOB, job_id))

    [item] = (await client.get("/notifications", headers=await sign_in(db_session, user))).json()["items"]

    assert (item["targetType"], item["targetId"]) == ("job", str(job_id))


async def test_notification_emits_realtime_event(db_session, dispatcher):
    user = await create_user(db_session)

    await create_notification(db_session, user)

    assert dispatcher.events == [RealtimeEvent(user.id, "notification")]


async def test_deleted_user_receives_no_notification(db_session):
    user = await create_user(db_session, status=UserStatus.DELETED)

    await create_notification(db_session, user)

    assert await list_notifications(db_session, user) == []


async def test_marking_one_notification_read_leaves_the_others(client, db_session):
    user = await create_user(db_session)
    headers = await sign_in(db_session, user)
    await create_notification(db_session, user)
    await create_notification(db_session, user)
    notification, _ = await list_notifications(db_session, user)

    await client.post(f"/notifications/{notification.id}/read", headers=headers)

    assert await get_unread_count(client, headers) == 1


async def test_marking_all_read_affects_only_own_inbox(client, db_session):
    users = [await create_user(db_session), await create_user(db_session)]
    headers = [await sign_in(db_session, user) for user in users]
    for user in users:
        await create_notification(db_session, user)

    await client.post("/notifications/read", headers=headers[0])

    assert [await get_unread_count(client, user_headers) for user_headers in headers] == [0, 1]


async def test_another_user_cannot_mark_notification_read(client, db_session):
    owner = await create_user(db_session)
    await create_notification(db_session, owner)
    [notification] = await list_notifications(db_session, owner)

    other_headers = await sign_in(db_session, await create_user(db_session))
    await client.post(f"/notifications/{notification.id}/read", headers=other_headers)

    assert await get_unread_count(client, await sign_in(db_session, owner)) == 1


async def test_concurrent_repeats_for_one_target_form_one_counted_group(context, db_session):
    user, arguments = await create_user(db_session), build_proof_arguments()

    async def create_repeat():
        async with context.open_session() as concurrent_session:
            await create_notification(concurrent_session, user, **arguments)

    await asyncio.gather(*(create_repeat() for _ in range(10)))

    assert [item.title for item in await list_notifications(db_session, user)] == ["10 proofs are waiting"]


async def test_repeat_after_reading_starts_a_new_group(client, db_session):
    user, arguments = await create_user(db_session), build_proof_arguments()
    await create_notification(db_session, user, **arguments)
    await client.post("/notifications/read", headers=await sign_in(db_session, user))

    await create_notification(db_session, user, **arguments)

    assert [item.event_count for item in await list_notifications(db_session, user)] == [1, 1]


async def test_targets_without_id_are_not_grouped(db_session):
    user = await create_user(db_session)

    for title in ["Password changed", "New bank account"]:
        target = NotificationTarget(TargetType.SECURITY)
        await create_notification(db_session, user, kind=NotificationKind.SECURITY, title=title, target=target)

    assert len(await list_notifications(db_session, user)) == 2


async def test_bulk_creation_takes_one_statement(db_session, sql_statements):
    user_ids = [(await create_user(db_session)).id for _ in range(5)]
    sql_statements.clear()

    await create_notifications(db_session, user_ids=user_ids, push_user_ids=[], body="", **build_proof_arguments())

    assert len(sql_statements) == 1


async def test_only_expired_notifications_are_deleted(context, db_session):
    user = await create_user(db_session)
    with time_machine.travel(get_current_time() - timedelta(days=181)):
        await create_notification(db_session, user, title="Expired")
    await create_notification(db_session, user, title="Recent")

    await delete_expired_notifications(context)

    assert [item.title for item in await list_notifications(db_session, user)] == ["Recent"]

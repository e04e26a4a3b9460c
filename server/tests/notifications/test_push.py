from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
import time_machine
from sqlalchemy import select

from ojaiki.core.clock import get_current_time
from ojaiki.integrations.push import DisabledPushSender, PushMessage, PushPlatform, build_push_sender
from ojaiki.notifications.models import NotificationKind, PushCategory, PushDevice, TargetType
from ojaiki.notifications.push import CATEGORY_BY_KIND
from ojaiki.notifications.service import NotificationTarget
from ojaiki.notifications.tasks import send_pushes
from ojaiki.users.sessions import revoke_user_sessions
from tests.factories.notifications import create_notification, list_notifications
from tests.factories.users import create_user, sign_in


@pytest.fixture
async def user(db_session):
    return await create_user(db_session)


@pytest.fixture
async def headers(client, db_session, user):
    """The headers of a session of `user` that has registered the token "token-1"."""
    headers = await sign_in(db_session, user)
    await client.put("/push/device", json={"platform": "android", "token": "token-1"}, headers=headers)
    return headers


async def list_tokens(db_session):
    return list(await db_session.scalars(select(PushDevice.token)))


def test_every_kind_has_a_category_entry():
    assert set(CATEGORY_BY_KIND) == set(NotificationKind)


def test_push_is_disabled_without_relay_url(settings, monkeypatch):
    monkeypatch.delenv("GORUSH_URL", raising=False)

    assert isinstance(build_push_sender(settings), DisabledPushSender)


async def test_push_carries_text_and_target(db_session, user, headers, fake_gorush, run_queued_tasks):
    await create_notification(db_session, user)
    [notification] = await list_notifications(db_session, user)

    await run_queued_tasks()

    [push] = fake_gorush.notifications
    assert (push["platform"], push["tokens"], push["message"]) == (2, ["token-1"], "You earned ₦50.")
    assert push["data"]["body"] == {
        "id": str(notification.id),
        "userId": str(user.id),
        "kind": "task_approved",
        "targetType": "submission",
        "targetId": str(notification.target_id),
    }


async def test_ios_push_names_the_topic(push_sender, fake_gorush):
    await push_sender.send_messages([PushMessage(uuid4(), PushPlatform.IOS, "token-1", "Title", "Body", {})])

    assert [(push["platform"], push["topic"]) for push in fake_gorush.notifications] == [(1, "com.ojaiki.app")]


async def test_messages_are_split_at_the_relay_limit(push_sender, fake_gorush):
    messages = [PushMessage(uuid4(), PushPlatform.ANDROID, f"token-{index}", "", "", {}) for index in range(201)]

    await push_sender.send_messages(messages)

    assert len(fake_gorush.notifications) == 201


async def test_muted_category_fills_inbox_without_push(
    client, db_session, user, headers, fake_gorush, run_queued_tasks
):
    await client.put("/push/preferences/tasks", json={"isEnabled": False}, headers=headers)

    await create_notification(db_session, user)
    await run_queued_tasks()

    assert (len(await list_notifications(db_session, user)), len(fake_gorush.notifications)) == (1, 0)


async def test_security_push_ignores_toggles(client, db_session, user, headers, fake_gorush, run_queued_tasks):
    for category in PushCategory:
        await client.put(f"/push/preferences/{category}", json={"isEnabled": False}, headers=headers)

    await create_notification(db_session, user, kind=NotificationKind.SECURITY)
    await run_queued_tasks()

    assert len(fake_gorush.notifications) == 1


async def test_preferences_report_the_last_toggle_state(client, headers):
    for category, is_enabled in [("tasks", False), ("wallet", False), ("wallet", False), ("tasks", True)]:
        await client.put(f"/push/preferences/{category}", json={"isEnabled": is_enabled}, headers=headers)

    preferences = (await client.get("/push/preferences", headers=headers)).json()

    assert [preference["category"] for preference in preferences if not preference["isEnabled"]] == ["wallet"]


async def test_send_push_false_queues_no_task(db_session, user, dispatcher):
    await create_notification(db_session, user, send_push=False)

    assert dispatcher.task_messages == []


async def test_counted_repeats_are_pushed_once_per_hour(db_session, user, headers, fake_gorush, run_queued_tasks):
    target, start_time = NotificationTarget(TargetType.CAMPAIGN, uuid4()), get_current_time()

    for minutes in [0, 30, 61]:
        with time_machine.travel(start_time + timedelta(minutes=minutes)):
            await create_notification(db_session, user, title="1 proof", grouped_title="{count} proofs", target=target)
            await run_queued_tasks()

    assert [push["title"] for push in fake_gorush.notifications] == ["1 proof", "3 proofs"]


@pytest.mark.parametrize(
    ("error", "expected_tokens"),
    [("Unregistered", []), ("Requested entity was not found.", []), ("Internal error", ["token-1"])],
)
async def test_only_invalid_tokens_are_removed(
    db_session, user, headers, fake_gorush, run_queued_tasks, error, expected_tokens
):
    fake_gorush.errors_by_token["token-1"] = error

    await create_notification(db_session, user)
    await run_queued_tasks()

    assert await list_tokens(db_session) == expected_tokens


async def test_retries_after_relay_outage_deliver_once(context, db_session, user, headers, fake_gorush):
    await create_notification(db_session, user)
    notification_ids = [notification.id for notification in await list_notifications(db_session, user)]
    fake_gorush.is_available = False
    with pytest.raises(httpx.HTTPStatusError):
        await send_pushes(context, notification_ids=notification_ids)
    fake_gorush.is_available = True

    await send_pushes(context, notification_ids=notification_ids)
    await send_pushes(context, notification_ids=notification_ids)

    assert len(fake_gorush.notifications) == 1


async def test_revoking_session_removes_its_token(db_session, user, headers):
    await revoke_user_sessions(db_session, user_id=user.id)

    assert await list_tokens(db_session) == []


async def test_expired_session_receives_no_push(db_session, user, headers, fake_gorush, run_queued_tasks):
    with time_machine.travel(get_current_time() + timedelta(days=31)):
        await create_notification(db_session, user)
        await run_queued_tasks()

    assert not fake_gorush.notifications


async def test_token_moves_to_the_latest_account(client, db_session, user, headers, fake_gorush, run_queued_tasks):
    other_headers = await sign_in(db_session, await create_user(db_session))
    await client.put("/push/device", json={"platform": "android", "token": "token-1"}, headers=other_headers)

    await create_notification(db_session, user)
    await run_queued_tasks()

    assert not fake_gorush.notifications


async def test_rotated_token_replaces_the_previous_one(client, db_session, headers):
    await client.put("/push/device", json={"platform": "android", "token": "token-2"}, headers=headers)

    assert await list_tokens(db_session) == ["token-2"]


@pytest.mark.parametrize("token", ["", "a\x00b", "x" * 1025])
async def test_malformed_token_is_refused(client, headers, token):
    response = await client.put("/push/device", json={"platform": "ios", "token": token}, headers=headers)

    assert response.status_code == 422

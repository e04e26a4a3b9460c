import asyncio
from datetime import timedelta

import pytest
import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.moderation.errors import AlreadyDecidedError
from ojaiki.moderation.tasks import erase_verification_documents
from ojaiki.moderation.verification import decide_verification
from ojaiki.uploads.models import Upload
from tests.factories.moderation import create_verification_request
from tests.factories.notifications import list_notifications
from tests.factories.service_profiles import create_service_profile
from tests.factories.uploads import create_upload
from tests.factories.users import create_member, sign_in

IDENTITY_PATH = "/verifications/identity"


@pytest.fixture
async def user(db_session):
    return await create_member(db_session)


@pytest.fixture
async def headers(db_session, user):
    return await sign_in(db_session, user)


async def build_identity_body(db_session, owner):
    document, selfie = [await create_upload(db_session, owner, "verification") for _ in range(2)]
    return {"documentType": "passport", "documentUploadId": str(document.id), "selfieUploadId": str(selfie.id)}


async def commit_decision(db_session, request, *, is_approved):
    await decide_verification(
        db_session, request_id=request.id, is_approved=is_approved, reason="The photo is blurred."
    )
    await db_session.commit()


async def test_identity_request_is_shown_as_requested(client, db_session, user, headers):
    await client.post(IDENTITY_PATH, json=await build_identity_body(db_session, user), headers=headers)

    assert (await client.get(IDENTITY_PATH, headers=headers)).json()["status"] == "requested"


async def test_concurrent_requests_create_one(client, db_session, user, headers):
    body = await build_identity_body(db_session, user)

    responses = await asyncio.gather(*(client.post(IDENTITY_PATH, json=body, headers=headers) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_request_refuses_another_users_document(client, db_session, headers):
    body = await build_identity_body(db_session, await create_member(db_session))

    response = await client.post(IDENTITY_PATH, json=body, headers=headers)

    assert response.json()["code"] == "upload_not_found"


async def test_approval_grants_identity_badge(client, db_session, user, headers):
    await commit_decision(db_session, await create_verification_request(db_session, user=user), is_approved=True)

    assert (await client.get("/me", headers=headers)).json()["isIdentityVerified"]
    assert [notification.title for notification in await list_notifications(db_session, user)] == [
        "Your identity is verified"
    ]


async def test_rejection_shows_reason(client, db_session, user, headers):
    await commit_decision(db_session, await create_verification_request(db_session, user=user), is_approved=False)

    state = (await client.get(IDENTITY_PATH, headers=headers)).json()

    assert (state["status"], state["rejectionReason"]) == ("rejected", "The photo is blurred.")


async def test_rejected_user_can_retry(client, db_session, user, headers):
    await commit_decision(db_session, await create_verification_request(db_session, user=user), is_approved=False)

    response = await client.post(IDENTITY_PATH, json=await build_identity_body(db_session, user), headers=headers)

    assert response.json()["status"] == "requested"


async def test_removed_badge_allows_new_request(client, db_session, user, headers):
    await commit_decision(db_session, await create_verification_request(db_session, user=user), is_approved=True)

    user.is_identity_verified = False
    await db_session.commit()

    assert (await client.get(IDENTITY_PATH, headers=headers)).json()["status"] == "none"


async def test_second_decision_is_refused(db_session, user):
    request = await create_verification_request(db_session, user=user)
    await commit_decision(db_session, request, is_approved=True)

    with pytest.raises(AlreadyDecidedError):
        await commit_decision(db_session, request, is_approved=False)


async def test_listing_approval_verifies_only_the_listing(client, db_session, user, headers):
    profile = await create_service_profile(db_session, user)

    await commit_decision(
        db_session, await create_verification_request(db_session, user=user, profile=profile), is_approved=True
    )

    paths = [f"/verifications/listings/{profile.id}", IDENTITY_PATH]
    assert [(await client.get(path, headers=headers)).json()["status"] for path in paths] == ["verified", "none"]


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_another_users_listing_is_not_found(client, db_session, user, headers, method):
    profile = await create_service_profile(db_session)
    body = {"uploadIds": [str((await create_upload(db_session, user, "verification")).id)]}

    response = await client.request(method, f"/verifications/listings/{profile.id}", json=body, headers=headers)

    assert response.status_code == 404


@pytest.mark.parametrize(("elapsed_days", "is_erased"), [(29, False), (30, True)])
async def test_documents_are_erased_30_days_after_decision(
    db_session, context, user, run_queued_tasks, elapsed_days, is_erased
):
    request = await create_verification_request(db_session, user=user)
    await commit_decision(db_session, request, is_approved=True)

    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        await erase_verification_documents(context)
        await run_queued_tasks()

    assert (await db_session.get(Upload, request.upload_ids[0], populate_existing=True) is None) == is_erased

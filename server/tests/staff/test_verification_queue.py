import pytest

from ojaiki.service_profiles.models import ServiceProfile
from tests.factories.moderation import create_verification_request
from tests.factories.service_profiles import create_service_profile
from tests.factories.staff import review_case
from tests.factories.users import create_member


@pytest.fixture
async def member(db_session):
    return await create_member(db_session)


@pytest.fixture
async def identity_request(db_session, member):
    return await create_verification_request(db_session, user=member)


@pytest.fixture
async def listing_request(db_session, member):
    profile = await create_service_profile(db_session, member, title="Musa Plumbing")
    return await create_verification_request(db_session, user=member, profile=profile)


async def test_each_kind_has_its_own_queue(staff, identity_request, listing_request):
    assert await staff.list_values("/verifications", "subject", kind="identity") == ["NIN slip or card"]
    assert await staff.list_values("/verifications", "subject", kind="listing") == ["Musa Plumbing"]


async def test_identity_case_has_signed_urls_of_the_document_and_the_selfie(staff, identity_request):
    case = await staff.get_json(f"/verifications/{identity_request.id}")

    assert [url.split("?expires=")[0].split("/files/")[1] for url in case["imageUrls"]] == [
        str(upload_id) for upload_id in identity_request.upload_ids
    ]


async def test_listing_case_shows_the_listing(staff, listing_request):
    case = await staff.get_json(f"/verifications/{listing_request.id}")

    assert case["listing"]["title"] == "Musa Plumbing"


@pytest.mark.parametrize("is_approved", [True, False])
async def test_decision_sets_the_badge(staff, member, identity_request, is_approved):
    await staff.send_action(**await review_case(staff, identity_request), isApproved=is_approved)

    assert (await staff.get_json(f"/members/{member.id}"))["isIdentityVerified"] == is_approved


async def test_decided_case_no_longer_shows_its_documents(staff, identity_request):
    await staff.send_action(**await review_case(staff, identity_request), isApproved=True)

    assert (await staff.send_get(f"/verifications/{identity_request.id}")).status_code == 404


async def test_retry_shows_the_earlier_rejection_of_the_same_subject(
    staff, db_session, member, identity_request, listing_request
):
    await staff.send_action(f"/verifications/{identity_request.id}/decision", isApproved=False, reason="Blurred")
    await staff.send_action(f"/verifications/{listing_request.id}/decision", isApproved=False, reason="Unrelated")
    await db_session.refresh(identity_request)

    retry = await create_verification_request(db_session, user=member)

    assert (await staff.get_json(f"/verifications/{retry.id}"))["previousRejectionReasons"] == ["Blurred"]


async def test_approval_is_refused_if_the_member_was_renamed_during_review(staff, db_session, member, identity_request):
    decision = await review_case(staff, identity_request)
    member.name = "Another Person"
    await db_session.commit()

    response = await staff.send_action(**decision, isApproved=True)

    assert response.json()["code"] == "subject_changed"
    assert not (await staff.get_json(f"/members/{member.id}"))["isIdentityVerified"]


async def test_approval_is_refused_if_the_listing_was_renamed_during_review(staff, db_session, listing_request):
    decision = await review_case(staff, listing_request)
    (await db_session.get_one(ServiceProfile, listing_request.profile_id)).title = "Another Business"
    await db_session.commit()

    response = await staff.send_action(**decision, isApproved=True)

    assert response.json()["code"] == "subject_changed"

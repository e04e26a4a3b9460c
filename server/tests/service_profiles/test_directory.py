import pytest

from ojaiki.core.clock import get_current_time
from ojaiki.users.models import UserStatus
from tests.factories.service_profiles import create_service_profile
from tests.factories.users import create_block, create_member, create_user, sign_in


@pytest.fixture
async def viewer(db_session):
    return await create_user(db_session)


@pytest.fixture
async def headers(db_session, viewer):
    return await sign_in(db_session, viewer)


@pytest.fixture
def list_names(client, headers):
    async def list_names(**params):
        response = await client.get("/service-profiles", params=params, headers=headers)
        return [profile["name"] for profile in response.json()["items"]]

    return list_names


@pytest.fixture
async def directory(db_session):
    await create_service_profile(db_session, title="Emeka Works", verification_status="verified")
    await create_service_profile(db_session, title="Aisha Styles", trade="Tailor", state="Lagos", city="Yaba")
    professional = await create_member(db_session, name="Kemi Example")
    await create_service_profile(
        db_session, professional, "professional", trade="IT support", skills=["Printers"], state="Lagos", city="Ikeja"
    )


@pytest.mark.usefixtures("directory")
@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"kind": "artisan"}, ["Aisha Styles", "Emeka Works"]),
        ({"kind": "professional"}, ["Kemi Example"]),
        ({"trade": "Tailor"}, ["Aisha Styles"]),
        ({"state": "Lagos"}, ["Kemi Example", "Aisha Styles"]),
        ({"state": "Lagos", "city": "Yaba"}, ["Aisha Styles"]),
        ({"isVerifiedOnly": True}, ["Emeka Works"]),
        ({"query": "fashion designer"}, ["Aisha Styles"]),
        ({"query": "capenter"}, ["Emeka Works"]),
        ({"query": "IT"}, ["Kemi Example"]),
        ({"query": "printer"}, ["Kemi Example"]),
        ({"query": "kemi"}, ["Kemi Example"]),
        ({"query": "emeka", "kind": "artisan", "isVerifiedOnly": True}, ["Emeka Works"]),
        ({"query": "aisha", "trade": "Tailor", "state": "Lagos", "city": "Yaba"}, ["Aisha Styles"]),
        ({"query": "%_'&\x00🙂"}, []),
    ],
)
async def test_directory_applies_filters(list_names, params, expected_names):
    assert await list_names(**params) == expected_names


@pytest.mark.usefixtures("directory")
async def test_directory_filters_by_owner(db_session, list_names):
    profile = await create_service_profile(db_session, title="Flow Right")

    assert await list_names(ownerId=str(profile.user_id)) == ["Flow Right"]


@pytest.mark.usefixtures("directory")
async def test_directory_page_is_one_statement_after_authentication(list_names, sql_statements):
    sql_statements.clear()

    await list_names(kind="artisan", state="Lagos", query="tailor")

    assert len(sql_statements) == 2


async def test_detail_has_published_contact_details_only(client, db_session, headers):
    owner = await create_member(db_session, phone_number="+2348030000002", contact_email="shop@example.com")
    profile = await create_service_profile(db_session, owner)

    response = await client.get(f"/service-profiles/{profile.id}", headers=headers)

    expected_contact = {"phoneNumber": "+2348030000002", "whatsappNumber": None, "contactEmail": "shop@example.com"}
    assert response.json()["contact"] == expected_contact
    assert owner.email not in response.text


@pytest.mark.parametrize("columns", [{"is_paused": True}, {"hidden_at": get_current_time()}])
async def test_paused_or_hidden_profile_is_not_listed(db_session, list_names, columns):
    await create_service_profile(db_session, **columns)

    assert await list_names() == []


@pytest.mark.parametrize("columns", [{"is_paused": True}, {"hidden_at": get_current_time()}])
async def test_paused_or_hidden_profile_opens_only_for_its_owner(client, db_session, headers, columns):
    owner = await create_member(db_session)
    path = f"/service-profiles/{(await create_service_profile(db_session, owner, **columns)).id}"

    assert (await client.get(path, headers=headers)).status_code == 404
    assert (await client.get(path, headers=await sign_in(db_session, owner))).status_code == 200


async def test_profile_of_member_who_blocked_the_viewer_is_absent(client, db_session, viewer, headers, list_names):
    owner = await create_member(db_session)
    profile = await create_service_profile(db_session, owner)

    await create_block(db_session, blocker=owner, blocked=viewer)

    assert await list_names() == []
    assert (await client.get(f"/service-profiles/{profile.id}", headers=headers)).status_code == 404


async def test_profile_of_suspended_member_is_absent(db_session, list_names):
    await create_service_profile(db_session, await create_member(db_session, status=UserStatus.SUSPENDED))

    assert await list_names() == []

"""Checks a block against every endpoint that shows one user's listings, profile or applications to another."""

import pytest

from tests.factories.campaigns import create_campaign, create_submission
from tests.factories.jobs import create_alert, create_application, create_job
from tests.factories.marketplace import create_product
from tests.factories.notifications import list_notifications
from tests.factories.service_profiles import create_service_profile
from tests.factories.users import create_block, create_member, sign_in

DIRECTIONS = pytest.mark.parametrize("is_viewer_blocker", [True, False], ids=["viewer_blocks", "viewer_is_blocked"])


@pytest.fixture
async def viewer(db_session):
    return await create_member(db_session)


@pytest.fixture
async def owner(db_session):
    return await create_member(db_session)


@pytest.fixture
async def headers(db_session, viewer):
    return await sign_in(db_session, viewer)


@pytest.fixture
def apply_block(db_session, viewer, owner, is_viewer_blocker):
    blocker, blocked = (viewer, owner) if is_viewer_blocker else (owner, viewer)
    return lambda: create_block(db_session, blocker=blocker, blocked=blocked)


@pytest.fixture
def create_resource(client, db_session, viewer, owner, headers):
    """An async function that creates the named resource of `owner`, and returns it."""

    async def create_saved_product():
        product = await create_product(db_session, owner)
        await client.put(f"/saved-products/{product.id}", headers=headers)
        return product

    async def create_received_application():
        return await create_application(db_session, await create_job(db_session, viewer), owner)

    async def create_sent_application():
        return await create_application(db_session, await create_job(db_session, owner), viewer)

    async def get_owner():
        return owner

    factories = {
        "product": create_saved_product,
        "job": lambda: create_job(db_session, owner),
        "artisan": lambda: create_service_profile(db_session, owner, "artisan"),
        "professional": lambda: create_service_profile(db_session, owner, "professional"),
        "campaign": lambda: create_campaign(db_session, owner),
        "received_application": create_received_application,
        "sent_application": create_sent_application,
        "member": get_owner,
    }
    return lambda resource_name: factories[resource_name]()


async def is_shown(client, headers, path, resource):
    response = await client.get(path, headers=headers)
    assert response.status_code in (200, 404)
    return response.is_success and str(resource.id) in response.text


@DIRECTIONS
@pytest.mark.parametrize(
    ("resource_name", "path_template"),
    [
        ("product", "/products"),
        ("product", "/products?query=sofa"),
        ("product", "/products?ownerId={owner.id}"),
        ("product", "/products/{resource.id}"),
        ("product", "/saved-products"),
        ("job", "/jobs"),
        ("job", "/jobs?query=assistant"),
        ("job", "/jobs?ownerId={owner.id}"),
        ("job", "/jobs/{resource.id}"),
        ("artisan", "/service-profiles?kind=artisan"),
        ("artisan", "/service-profiles?kind=artisan&query=carpenter"),
        ("artisan", "/service-profiles/{resource.id}"),
        ("professional", "/service-profiles?kind=professional"),
        ("campaign", "/tasks"),
        ("campaign", "/tasks/{resource.id}"),
        ("campaign", "/home"),
        ("member", "/members/{resource.id}"),
        ("received_application", "/jobs/{resource.job_id}/applications"),
        ("received_application", "/applications/{resource.id}"),
        ("sent_application", "/applications"),
        ("sent_application", "/applications/{resource.id}"),
    ],
)
async def test_block_hides_resource(client, owner, headers, create_resource, apply_block, resource_name, path_template):
    resource = await create_resource(resource_name)
    path = path_template.format(resource=resource, owner=owner)
    assert await is_shown(client, headers, path, resource)

    await apply_block()

    assert not await is_shown(client, headers, path, resource)


@DIRECTIONS
async def test_block_hides_applicants_cv(client, headers, create_resource, apply_block):
    path = f"/applications/{(await create_resource('received_application')).id}/cv-link"
    assert (await client.get(path, headers=headers)).status_code == 200

    await apply_block()

    assert (await client.get(path, headers=headers)).status_code == 404


@DIRECTIONS
async def test_block_silences_job_alerts(db_session, viewer, owner, apply_block, run_queued_tasks):
    await create_alert(db_session, viewer, query="assistant")
    await apply_block()

    await create_job(db_session, owner)
    unblocked_job = await create_job(db_session)
    await run_queued_tasks()

    assert [notification.target_id for notification in await list_notifications(db_session, viewer)] == [
        unblocked_job.id
    ]


@DIRECTIONS
@pytest.mark.parametrize(
    ("viewer_role", "status", "path_template"),
    [
        ("reviewer", "pending", "/campaigns/{submission.campaign_id}/proofs"),
        *(
            ("earner", status, path_template)
            for status in ("pending", "rejected", "disputed", "approved")
            for path_template in ("/submissions", "/submissions/{submission.id}")
        ),
    ],
)
async def test_block_never_hides_submitted_proof(
    client, db_session, viewer, owner, headers, apply_block, viewer_role, status, path_template
):
    advertiser, earner = (viewer, owner) if viewer_role == "reviewer" else (owner, viewer)
    submission = await create_submission(db_session, await create_campaign(db_session, advertiser), earner, status)

    await apply_block()

    assert await is_shown(client, headers, path_template.format(submission=submission), submission)

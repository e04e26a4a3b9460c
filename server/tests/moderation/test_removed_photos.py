import pytest

from ojaiki.moderation.reports import ReportDecision, resolve_reports
from ojaiki.uploads.urls import build_public_photo
from tests.factories.marketplace import PRODUCT_BODY, create_product
from tests.factories.moderation import TARGET_TYPE_BY_MODEL, create_report
from tests.factories.service_profiles import create_service_profile
from tests.factories.uploads import store_upload
from tests.factories.users import add_idempotency_key, create_member, sign_in


@pytest.fixture
async def owner(db_session):
    return await create_member(db_session)


@pytest.fixture
async def headers(db_session, owner):
    return await sign_in(db_session, owner)


@pytest.fixture
async def photo(db_session, context, owner):
    return await store_upload(db_session, context, owner)


@pytest.fixture
async def product(db_session, owner, photo):
    return await create_product(db_session, owner, photo_ids=[photo.id])


@pytest.fixture
async def profile(db_session, context, owner):
    photo = await store_upload(db_session, context, owner, "portfolio_photo")
    return await create_service_profile(db_session, owner, photo_ids=[photo.id])


@pytest.fixture
def get_public_statuses(client, settings):
    async def get_public_statuses(upload_id):
        photo = build_public_photo(settings, upload_id)
        return await get_statuses(client, [photo.url, photo.thumbnail_url])

    return get_public_statuses


async def get_statuses(client, urls):
    return [(await client.get(url)).status_code for url in urls]


async def commit_decision(db_session, listing, decision):
    target_type = TARGET_TYPE_BY_MODEL[type(listing)]
    await resolve_reports(db_session, target_type=target_type, target_id=listing.id, decision=decision, reason="Scam")
    await db_session.commit()


async def remove_listing(db_session, listing):
    await create_report(db_session, target=listing)
    await commit_decision(db_session, listing, ReportDecision.REMOVE)


async def replace_photo(client, headers, product, photo):
    body = {**PRODUCT_BODY, "photoIds": [str(photo.id)]}
    return await client.put(f"/products/{product.id}", json=body, headers=headers)


async def test_removed_product_has_no_public_photo(db_session, product, photo, get_public_statuses):
    await remove_listing(db_session, product)

    assert await get_public_statuses(photo.id) == [404, 404]


async def test_removed_profile_has_no_public_photo(db_session, profile, get_public_statuses):
    await remove_listing(db_session, profile)

    assert await get_public_statuses(profile.photo_ids[0]) == [404, 404]


async def test_dismissal_leaves_photo_public(db_session, product, photo, get_public_statuses):
    await create_report(db_session, target=product)

    await commit_decision(db_session, product, ReportDecision.DISMISS)

    assert await get_public_statuses(photo.id) == [200, 200]


async def test_removal_covers_photo_added_after_report(
    client, db_session, context, owner, headers, product, get_public_statuses
):
    await create_report(db_session, target=product)
    new_photo = await store_upload(db_session, context, owner)
    await replace_photo(client, headers, product, new_photo)

    await commit_decision(db_session, product, ReportDecision.REMOVE)

    assert await get_public_statuses(new_photo.id) == [404, 404]


async def test_removal_covers_reported_photo_moved_to_another_listing(
    client, db_session, context, owner, headers, product, photo, get_public_statuses
):
    await create_report(db_session, target=product)
    await create_product(db_session, owner, photo_ids=[photo.id])
    await replace_photo(client, headers, product, await store_upload(db_session, context, owner))

    await commit_decision(db_session, product, ReportDecision.REMOVE)

    assert await get_public_statuses(photo.id) == [404, 404]


async def test_other_listing_loses_only_shared_photo(db_session, context, owner, product, photo, get_public_statuses):
    other_photo = await store_upload(db_session, context, owner)
    await create_product(db_session, owner, photo_ids=[photo.id, other_photo.id])

    await remove_listing(db_session, product)

    assert await get_public_statuses(photo.id) == [404, 404]
    assert await get_public_statuses(other_photo.id) == [200, 200]


async def test_listing_with_shared_removed_photo_is_editable(client, db_session, owner, headers, product, photo):
    other_product = await create_product(db_session, owner, photo_ids=[photo.id])
    await remove_listing(db_session, product)

    assert (await replace_photo(client, headers, other_product, photo)).is_success


async def test_removed_photo_cannot_be_attached_again(client, db_session, headers, product, photo):
    await remove_listing(db_session, product)

    body = {**PRODUCT_BODY, "photoIds": [str(photo.id)]}
    response = await client.post("/products", json=body, headers=add_idempotency_key(headers))

    assert response.json()["fieldErrors"] == {"photoIds": "upload_not_found"}


async def test_owner_sees_photo_of_removed_product(client, db_session, headers, product):
    await remove_listing(db_session, product)

    [photo] = (await client.get(f"/products/{product.id}", headers=headers)).json()["photos"]
    [row] = (await client.get("/products/mine", headers=headers)).json()["items"]

    assert await get_statuses(client, [photo["url"], photo["thumbnailUrl"], row["thumbnailUrl"]]) == [200, 200, 200]


async def test_owner_sees_photo_of_removed_profile(client, db_session, headers, profile):
    await remove_listing(db_session, profile)

    detail = (await client.get(f"/service-profiles/{profile.id}", headers=headers)).json()

    assert await get_statuses(client, [detail["photos"][0]["url"], detail["thumbnailUrl"]]) == [200, 200]


async def test_staff_see_removed_photo_in_snapshots(client, db_session, staff, product):
    await remove_listing(db_session, product)
    await create_report(db_session, target=product)

    case = await staff.get_json(f"/reports/{product.id}")

    urls = case["reports"][0]["snapshot"]["photoUrls"] + case["currentSnapshot"]["photoUrls"]
    assert await get_statuses(client, urls) == [200, 200]


async def test_deleting_removed_product_deletes_its_photo(client, db_session, headers, product, run_queued_tasks):
    await remove_listing(db_session, product)
    [photo] = (await client.get(f"/products/{product.id}", headers=headers)).json()["photos"]

    await client.delete(f"/products/{product.id}", headers=headers)
    await run_queued_tasks()

    assert await get_statuses(client, [photo["url"]]) == [404]

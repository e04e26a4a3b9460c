import asyncio

import pytest

from ojaiki.core.clock import get_current_time
from ojaiki.marketplace.router import PRODUCT_WRITE_LIMIT
from ojaiki.users.models import UserStatus
from tests.factories.marketplace import build_product_body, create_product, create_seller
from tests.factories.uploads import create_upload, store_upload
from tests.factories.users import add_idempotency_key, create_user, sign_in


@pytest.fixture
def post_product(client, db_session):
    async def post_product(seller, **fields):
        headers = add_idempotency_key(await sign_in(db_session, seller))
        body = await build_product_body(db_session, seller, **fields)
        return await client.post("/products", json=body, headers=headers)

    return post_product


async def test_new_product_appears_in_its_category(post_product, seller, list_titles):
    await post_product(seller, title="Gas cooker", category="home")

    assert await list_titles(category="home") == ["Gas cooker"]


async def test_first_photo_is_the_thumbnail(post_product, db_session, seller):
    photo_ids = [str((await create_upload(db_session, seller)).id) for _ in range(3)]

    product = (await post_product(seller, photoIds=photo_ids)).json()

    assert [photo["id"] for photo in product["photos"]] == photo_ids
    assert product["thumbnailUrl"] == product["photos"][0]["thumbnailUrl"]


async def test_price_above_32_bits_is_stored(post_product, seller):
    assert (await post_product(seller, priceKobo=2_500_000_000)).json()["priceKobo"] == 2_500_000_000


async def test_concurrent_requests_with_one_key_create_one_product(
    client, db_session, seller, seller_headers, list_titles
):
    body, headers = await build_product_body(db_session, seller), add_idempotency_key(seller_headers)

    responses = await asyncio.gather(*(client.post("/products", json=body, headers=headers) for _ in range(4)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await list_titles() == [body["title"]]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("title", " \u200b ", "too_short"),
        ("title", "a" * 81, "too_long"),
        ("description", "a" * 2001, "too_long"),
        ("priceKobo", 0, "too_small"),
        ("priceKobo", 10**20, "too_large"),
        ("priceKobo", 19.99, "invalid"),
        ("category", "weapons", "invalid"),
        ("state", "Accra", "invalid"),
        ("photoIds", [], "required"),
        ("photoIds", [f"00000000-0000-4000-8000-00000000000{digit}" for digit in range(9)], "too_long"),
    ],
)
async def test_invalid_field_is_named(post_product, seller, field_name, value, expected_code):
    response = await post_product(seller, **{field_name: value})

    assert response.json()["fieldErrors"] == {field_name: expected_code}


async def test_photo_of_another_user_is_refused(post_product, db_session, seller, buyer):
    photo = await create_upload(db_session, buyer)

    response = await post_product(seller, photoIds=[str(photo.id)])

    assert response.json()["fieldErrors"] == {"photoIds": "upload_not_found"}


async def test_seller_without_contact_method_is_refused(post_product, db_session):
    assert (await post_product(await create_user(db_session))).json()["code"] == "contact_required"


async def test_suspended_seller_is_refused(post_product, db_session):
    seller = await create_seller(db_session, status=UserStatus.SUSPENDED)

    assert (await post_product(seller)).json()["code"] == "account_suspended"


async def test_posting_is_rate_limited(post_product, context, seller):
    counter_key = context.build_redis_key("rate_limit", PRODUCT_WRITE_LIMIT.name, seller.id)
    await context.redis.set(counter_key, PRODUCT_WRITE_LIMIT.max_count)

    assert (await post_product(seller)).status_code == 429


async def test_request_for_a_deposit_sets_the_scam_flag(post_product, seller):
    response = await post_product(seller, description="Pay a deposit first and send your BVN.")

    assert response.json()["isScamFlagged"] is True


async def test_edit_replaces_the_searchable_text(client, db_session, seller, seller_headers, list_titles):
    product = await create_product(db_session, seller, title="Leather sofa")
    body = await build_product_body(db_session, seller, title="Dining table")

    await client.put(f"/products/{product.id}", json=body, headers=seller_headers)

    assert (await list_titles(query="table"), await list_titles(query="sofa")) == (["Dining table"], [])


async def test_edit_keeps_a_product_hidden(client, db_session, seller, seller_headers, list_titles):
    product = await create_product(db_session, seller, hidden_at=get_current_time(), hidden_reason="Counterfeit")
    body = await build_product_body(db_session, seller)

    response = await client.put(f"/products/{product.id}", json=body, headers=seller_headers)

    assert response.json()["hiddenReason"] == "Counterfeit"
    assert await list_titles() == []


async def test_only_the_seller_changes_a_product(client, db_session, buyer, buyer_headers):
    path = f"/products/{(await create_product(db_session)).id}"

    responses = [
        await client.put(path, json=await build_product_body(db_session, buyer), headers=buyer_headers),
        await client.put(f"{path}/status", json={"status": "sold"}, headers=buyer_headers),
        await client.delete(path, headers=buyer_headers),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


@pytest.mark.parametrize(("status", "new_status", "expected_count"), [("active", "sold", 0), ("sold", "active", 1)])
async def test_status_decides_whether_a_product_is_in_the_feed(
    client, db_session, seller, seller_headers, list_titles, status, new_status, expected_count
):
    product = await create_product(db_session, seller, status=status)

    await client.put(f"/products/{product.id}/status", json={"status": new_status}, headers=seller_headers)

    assert len(await list_titles()) == expected_count


async def test_deleted_product_cannot_be_relisted(client, db_session, seller, seller_headers):
    product = await create_product(db_session, seller)
    await client.delete(f"/products/{product.id}", headers=seller_headers)

    response = await client.put(f"/products/{product.id}/status", json={"status": "active"}, headers=seller_headers)

    assert response.status_code == 404


async def test_delete_removes_the_photo_files(
    client, db_session, context, seller, seller_headers, run_queued_tasks, list_stored_files
):
    photo = await store_upload(db_session, context, seller)
    product = await create_product(db_session, seller, photo_ids=[photo.id])

    await client.delete(f"/products/{product.id}", headers=seller_headers)
    await run_queued_tasks()

    assert not list_stored_files()


async def test_own_list_has_sold_and_hidden_products_but_not_deleted_ones(db_session, buyer, list_titles):
    await create_product(db_session, title="Of another seller")
    await create_product(db_session, buyer, title="Deleted", status="removed")
    await create_product(db_session, buyer, title="Sold", status="sold")
    await create_product(db_session, buyer, title="Hidden", hidden_at=get_current_time())

    assert await list_titles("/products/mine") == ["Hidden", "Sold"]

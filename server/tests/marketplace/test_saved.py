from ojaiki.core.clock import get_current_time
from tests.factories.marketplace import create_product


async def test_saved_list_starts_with_the_latest_save(client, db_session, buyer_headers, list_titles):
    older, newer = await create_product(db_session, title="Older"), await create_product(db_session, title="Newer")

    for product in (newer, older):
        await client.put(f"/saved-products/{product.id}", headers=buyer_headers)

    assert await list_titles("/saved-products") == ["Older", "Newer"]


async def test_saving_twice_lists_the_product_once(client, db_session, buyer_headers, list_titles):
    product = await create_product(db_session)

    for _ in range(2):
        await client.put(f"/saved-products/{product.id}", headers=buyer_headers)

    assert await list_titles("/saved-products") == [product.title]


async def test_feed_marks_a_product_only_for_the_user_who_saved_it(client, db_session, buyer_headers, seller_headers):
    product = await create_product(db_session)

    await client.put(f"/saved-products/{product.id}", headers=buyer_headers)

    feeds = [(await client.get("/products", headers=headers)).json() for headers in (buyer_headers, seller_headers)]
    assert [feed["items"][0]["isSaved"] for feed in feeds] == [True, False]


async def test_unsave_removes_the_product(client, db_session, buyer_headers, list_titles):
    product = await create_product(db_session)
    await client.put(f"/saved-products/{product.id}", headers=buyer_headers)

    await client.delete(f"/saved-products/{product.id}", headers=buyer_headers)

    assert await list_titles("/saved-products") == []


async def test_hidden_product_cannot_be_saved(client, db_session, buyer_headers):
    product = await create_product(db_session, hidden_at=get_current_time())

    assert (await client.put(f"/saved-products/{product.id}", headers=buyer_headers)).status_code == 404

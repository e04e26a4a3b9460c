import asyncio
from datetime import timedelta
from itertools import count

import pytest

from dev.seed.marketplace import SAMPLE_PRODUCTS, create_sample_product
from ojaiki.core.clock import get_current_time
from tests.factories.marketplace import create_product, create_seller

MAX_FIRST_PAGE_BYTES = 300_000


@pytest.fixture
async def catalogue(db_session, seller):
    await create_product(db_session, seller, title="Sofa", price_kobo=300)
    await create_product(db_session, seller, title="Refrigerator", price_kobo=100, condition="new", city="Ikeja")
    await create_product(db_session, title="iPhone 13", price_kobo=200, category="phones", state="Kano", city="Kano")


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({}, ["iPhone 13", "Refrigerator", "Sofa"]),
        ({"order": "lowest_price"}, ["Refrigerator", "iPhone 13", "Sofa"]),
        ({"order": "highest_price"}, ["Sofa", "iPhone 13", "Refrigerator"]),
        ({"category": "phones"}, ["iPhone 13"]),
        ({"condition": "new"}, ["Refrigerator"]),
        ({"state": "Lagos"}, ["Refrigerator", "Sofa"]),
        ({"state": "Lagos", "city": "Lekki"}, ["Sofa"]),
        ({"minPriceKobo": 200}, ["iPhone 13", "Sofa"]),
        ({"minPriceKobo": 100, "maxPriceKobo": 200}, ["iPhone 13", "Refrigerator"]),
        ({"query": "fridge"}, ["Refrigerator"]),
        ({"query": "iphone13"}, ["iPhone 13"]),
        ({"query": "refrigarator"}, ["Refrigerator"]),
        ({"query": "tokunbo", "order": "lowest_price"}, ["iPhone 13", "Sofa"]),
        ({"query": "sofa lekki"}, ["Sofa"]),
        ({"query": "tokunbo", "order": "newest"}, ["iPhone 13", "Sofa"]),
        ({"query": "fridge", "condition": "new", "city": "Ikeja", "maxPriceKobo": 100}, ["Refrigerator"]),
        ({"query": "sofa", "state": "Kano"}, []),
        ({"query": "%_'&\x00🙂"}, []),
    ],
)
async def test_feed_applies_filters_and_order(list_titles, params, expected_titles):
    assert await list_titles(**params) == expected_titles


@pytest.mark.usefixtures("catalogue")
async def test_feed_filters_by_owner(list_titles, seller):
    assert await list_titles(ownerId=str(seller.id)) == ["Refrigerator", "Sofa"]


@pytest.mark.parametrize(
    "params",
    [{"minPriceKobo": 10**30}, {"maxPriceKobo": -1}, {"order": "random"}, {"cursor": "abc"}, {"state": "\x00"}],
)
async def test_invalid_parameter_is_named(client, buyer_headers, params):
    response = await client.get("/products", params=params, headers=buyer_headers)

    assert response.json()["fieldErrors"].keys() == params.keys()


@pytest.mark.parametrize("params", [{}, {"order": "lowest_price"}, {"order": "highest_price"}, {"query": "sofa"}])
async def test_paging_returns_each_product_once_while_others_are_inserted(
    client, db_session, seller, buyer_headers, params
):
    # Equal times and repeated prices put ties on the page boundaries.
    created_at = get_current_time() - timedelta(hours=1)
    expected_ids = {
        str((await create_product(db_session, seller, price_kobo=100 + index % 3, created_at=created_at)).id)
        for index in range(10)
    }
    received_ids, cursor_params = [], {}

    for page_index in count():
        response = await client.get("/products", params={"limit": 3, **params, **cursor_params}, headers=buyer_headers)
        received_ids += [product["id"] for product in response.json()["items"]]
        cursor_params = {"cursor": response.json()["nextCursor"]}
        if cursor_params["cursor"] is None:
            break
        await create_product(db_session, seller, price_kobo=100 + page_index % 3)

    assert len(received_ids) == len(set(received_ids))
    assert expected_ids <= set(received_ids)


async def test_first_page_with_its_thumbnails_is_at_most_300_kb(client, db_session, context, buyer_headers):
    seller = await create_seller(db_session, state="Lagos", city="Lekki")
    await asyncio.gather(
        *(create_sample_product(context, sample, seller=seller, age=timedelta()) for sample in SAMPLE_PRODUCTS[:21])
    )

    page = await client.get("/products", headers=buyer_headers)
    thumbnails = [await client.get(product["thumbnailUrl"]) for product in page.json()["items"]]

    assert [thumbnail.headers["content-type"] for thumbnail in thumbnails] == ["image/webp"] * 20
    assert sum(len(response.content) for response in [page, *thumbnails]) <= MAX_FIRST_PAGE_BYTES

import pytest

from ojaiki.core.clock import get_current_time
from ojaiki.users.models import UserStatus
from ojaiki.users.service import CONTACT_VIEW_LIMIT
from tests.factories.marketplace import create_product
from tests.factories.users import create_block


@pytest.fixture
async def saved_product(client, db_session, seller, buyer_headers):
    product = await create_product(db_session, seller)
    await client.put(f"/saved-products/{product.id}", headers=buyer_headers)
    return product


@pytest.fixture
def list_showing_views(client, buyer_headers, list_titles, saved_product):
    """An async function that names the views in which the buyer can see `saved_product`."""

    async def list_showing_views():
        is_shown_by_view = {
            "feed": await list_titles(),
            "search": await list_titles(query="sofa"),
            "saved": await list_titles("/saved-products"),
            "detail": (await client.get(f"/products/{saved_product.id}", headers=buyer_headers)).is_success,
        }
        return [view for view, is_shown in is_shown_by_view.items() if is_shown]

    return list_showing_views


async def test_active_product_is_in_every_view(list_showing_views):
    assert await list_showing_views() == ["feed", "search", "saved", "detail"]


async def test_sold_product_is_only_in_saved_and_detail(db_session, saved_product, list_showing_views):
    saved_product.status = "sold"
    await db_session.commit()

    assert await list_showing_views() == ["saved", "detail"]


async def test_deleted_product_is_in_no_view(client, seller_headers, saved_product, list_showing_views):
    await client.delete(f"/products/{saved_product.id}", headers=seller_headers)

    assert await list_showing_views() == []


async def test_hidden_product_is_in_no_view(db_session, saved_product, list_showing_views):
    saved_product.hidden_at = get_current_time()
    await db_session.commit()

    assert await list_showing_views() == []


async def test_product_of_blocked_seller_is_in_no_view(db_session, buyer, seller, list_showing_views):
    await create_block(db_session, blocker=buyer, blocked=seller)

    assert await list_showing_views() == []


async def test_product_of_seller_who_blocked_the_buyer_is_in_no_view(db_session, buyer, seller, list_showing_views):
    await create_block(db_session, blocker=seller, blocked=buyer)

    assert await list_showing_views() == []


async def test_product_of_suspended_seller_is_in_no_view(db_session, seller, list_showing_views):
    seller.status = UserStatus.SUSPENDED
    await db_session.commit()

    assert await list_showing_views() == []


async def test_detail_has_published_contact_details_only(client, seller, saved_product, buyer_headers):
    response = await client.get(f"/products/{saved_product.id}", headers=buyer_headers)

    expected_contact = {"phoneNumber": seller.phone_number, "whatsappNumber": None, "contactEmail": None}
    assert response.json()["contact"] == expected_contact
    assert seller.email not in response.text


async def test_sold_product_has_no_contact_details(client, db_session, seller, buyer_headers):
    product = await create_product(db_session, seller, status="sold")

    assert (await client.get(f"/products/{product.id}", headers=buyer_headers)).json()["contact"] is None


async def test_feed_has_no_contact_details(client, seller, saved_product, buyer_headers):
    response = await client.get("/products", headers=buyer_headers)

    assert saved_product.title in response.text
    assert seller.phone_number not in response.text


async def test_detail_requires_sign_in(client, saved_product):
    assert (await client.get(f"/products/{saved_product.id}")).status_code == 401


async def test_detail_is_rate_limited(client, context, buyer, buyer_headers, saved_product):
    counter_key = context.build_redis_key("rate_limit", CONTACT_VIEW_LIMIT.name, buyer.id)
    await context.redis.set(counter_key, CONTACT_VIEW_LIMIT.max_count)

    assert (await client.get(f"/products/{saved_product.id}", headers=buyer_headers)).status_code == 429

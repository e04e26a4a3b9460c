from sqlalchemy import func, select

from ojaiki.marketplace.models import Product, SavedProduct
from ojaiki.marketplace.service import save_product
from ojaiki.marketplace.user_data import delete_user_data, export_user_data
from ojaiki.uploads.models import Upload
from tests.factories.marketplace import create_product


async def test_deletion_removes_products_their_saves_and_the_users_saves(db_session, context, seller, buyer):
    own_product, other_product = await create_product(db_session, seller), await create_product(db_session, buyer)
    await save_product(db_session, user_id=buyer.id, product_id=own_product.id)
    await save_product(db_session, user_id=seller.id, product_id=other_product.id)

    await delete_user_data(db_session, context, user_id=seller.id)

    assert list(await db_session.scalars(select(Product.id))) == [other_product.id]
    assert await db_session.scalar(select(func.count()).select_from(SavedProduct)) == 0


async def test_deletion_releases_the_photos(db_session, context, seller):
    await create_product(db_session, seller)

    await delete_user_data(db_session, context, user_id=seller.id)

    assert await db_session.scalar(select(Upload.reference_count)) == 0


async def test_export_has_own_products_and_saves(db_session, seller):
    await create_product(db_session, seller, title="Gas cooker")
    other_product = await create_product(db_session)
    await save_product(db_session, user_id=seller.id, product_id=other_product.id)

    data = await export_user_data(db_session, user_id=seller.id)

    assert [product["title"] for product in data["products"]] == ["Gas cooker"]
    assert [save["product_id"] for save in data["saved_products"]] == [other_product.id]

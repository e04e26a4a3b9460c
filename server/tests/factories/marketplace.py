from uuid import uuid4

from ojaiki.marketplace import service
from ojaiki.marketplace.schemas import ProductFields
from tests.factories.uploads import create_upload
from tests.factories.users import create_user

PRODUCT_BODY = {
    "title": "Leather sofa",
    "description": "Seats three.",
    "priceKobo": 38_500_000,
    "category": "home",
    "condition": "used",
    "state": "Lagos",
    "city": "Lekki",
}


async def create_seller(db_session, **columns):
    return await create_user(db_session, **{"phone_number": "+2348030000001", **columns})


async def build_product_body(db_session, seller, **fields):
    photo = await create_upload(db_session, seller, "product_photo")
    return {**PRODUCT_BODY, "photoIds": [str(photo.id)], **fields}


async def create_product(db_session, seller=None, **columns):
    """Create a searchable product with one photo. A `seller` with no phone number is given one."""
    seller = seller or await create_seller(db_session)
    seller.phone_number = seller.phone_number or "+2348030000001"
    default_fields = ProductFields.model_validate(await build_product_body(db_session, seller))
    fields = ProductFields.model_validate(default_fields.model_dump() | columns)
    product = await service.create_product(db_session, product_id=uuid4(), seller=seller, fields=fields)
    for column_name in columns.keys() - ProductFields.model_fields.keys():
        setattr(product, column_name, columns[column_name])
    await db_session.commit()
    return product

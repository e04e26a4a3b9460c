import asyncio
import json
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from dev.seed.photos import upload_photos
from dev.seed.users import SeedUsers
from ojaiki.core.clock import get_current_time
from ojaiki.integrations.context import AppContext
from ojaiki.marketplace import service
from ojaiki.marketplace.models import ProductStatus
from ojaiki.marketplace.schemas import ProductFields
from ojaiki.uploads.models import UploadPurpose
from ojaiki.users.models import User

# Newest first.
SAMPLE_PRODUCTS = json.loads(Path(__file__).with_name("products.json").read_text(encoding="utf-8"))
SOLD_INDEXES = [12, 25, 28]
SAVED_INDEXES = [12, 9, 6, 0]


async def create_sample_product(context: AppContext, sample: dict[str, Any], *, seller: User, age: timedelta) -> UUID:
    photo_ids = await upload_photos(
        context, owner_id=seller.id, purpose=UploadPurpose.PRODUCT_PHOTO, photo_names=[sample["photo"]]
    )
    fields = ProductFields(
        **sample, price_kobo=sample["naira"] * 100, photo_ids=photo_ids, state=seller.state, city=seller.city
    )
    async with context.open_session() as db_session:
        product = await service.create_product(db_session, product_id=uuid4(), seller=seller, fields=fields)
        product.created_at = get_current_time() - age
        await db_session.commit()
    return product.id


async def seed_marketplace(context: AppContext, users: SeedUsers) -> None:
    seller_cycle = [*users.members[1:6], users.earner, *users.members[6:8], users.advertiser, users.members[1]]
    sellers = [seller_cycle[index % len(seller_cycle)] for index in range(len(SAMPLE_PRODUCTS))]
    product_ids = await asyncio.gather(
        *(
            create_sample_product(context, sample, seller=sellers[index], age=timedelta(hours=2 + index * 9))
            for index, sample in enumerate(SAMPLE_PRODUCTS)
        )
    )
    async with context.open_session() as db_session:
        for user in (users.earner, users.advertiser):
            for index in SAVED_INDEXES:
                await service.save_product(db_session, user_id=user.id, product_id=product_ids[index])
        for index in SOLD_INDEXES:
            await service.set_product_status(
                db_session, seller_id=sellers[index].id, product_id=product_ids[index], status=ProductStatus.SOLD
            )
        await db_session.commit()

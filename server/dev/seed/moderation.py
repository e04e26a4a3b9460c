from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageDraw
from sqlalchemy import select

from dev.seed.photos import upload_photos
from dev.seed.users import SeedUsers
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.marketplace.schemas import ProductFields
from ojaiki.marketplace.service import create_product
from ojaiki.moderation import verification
from ojaiki.moderation.models import VerificationRequest
from ojaiki.moderation.reports import create_report
from ojaiki.moderation.schemas import IdentityVerificationCreate, ListingVerificationCreate, ReportCreate
from ojaiki.moderation.tasks import queue_scam_flags
from ojaiki.service_profiles.models import ServiceProfile, VerificationStatus
from ojaiki.uploads.models import UploadPurpose
from ojaiki.uploads.service import create_upload
from ojaiki.users.blocks import block_user
from ojaiki.users.models import User

VERIFIED_MEMBER_INDEXES = [1, 2, 4, 7]
WAITING_MEMBER_INDEXES = [5, 9]


def draw_specimen(heading: str, name: str) -> bytes:
    image = Image.new("RGB", (640, 400), "#ecfdf5")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 640, 80), fill="#166534")
    draw.text((32, 22), heading, fill="white", font_size=32)
    draw.ellipse((72, 130, 162, 220), fill="#94a3b8")
    draw.pieslice((32, 230, 202, 400), 180, 360, fill="#94a3b8")
    draw.text((240, 150), f"{name}\n\nSPECIMEN", fill="#0f172a", font_size=32)
    buffer = BytesIO()
    image.save(buffer, "JPEG")
    return buffer.getvalue()


async def upload_specimen(db_session: DatabaseSession, context: AppContext, user: User, heading: str) -> UUID:
    content = draw_specimen(heading, user.name)
    upload = await create_upload(
        db_session, context, owner_id=user.id, purpose=UploadPurpose.VERIFICATION, content=content
    )
    return upload.id


async def seed_verifications(db_session: DatabaseSession, context: AppContext, users: SeedUsers) -> None:
    verified_users = [users.advertiser, *(users.members[index] for index in VERIFIED_MEMBER_INDEXES)]
    for user in [*verified_users, *(users.members[index] for index in WAITING_MEMBER_INDEXES)]:
        fields = IdentityVerificationCreate(
            document_type="national_id",
            document_upload_id=await upload_specimen(db_session, context, user, "Sample identity card"),
            selfie_upload_id=await upload_specimen(db_session, context, user, "Sample selfie"),
        )
        await verification.request_identity_verification(db_session, user_id=user.id, fields=fields)
        if user in verified_users:
            request_id = await db_session.scalar(select(VerificationRequest.id).filter_by(user_id=user.id))
            await verification.decide_verification(db_session, request_id=request_id, is_approved=True, reason="")

    artisan = users.members[0]
    statement = select(ServiceProfile.id).filter_by(user_id=artisan.id, verification_status=VerificationStatus.NONE)
    fields = ListingVerificationCreate(
        upload_ids=[await upload_specimen(db_session, context, artisan, "Sample trade certificate")],
        note="I passed my trade test in 2019.",
    )
    await verification.request_listing_verification(
        db_session, user_id=artisan.id, profile_id=await db_session.scalar(statement), fields=fields
    )


async def seed_scam_listings(db_session: DatabaseSession, context: AppContext, users: SeedUsers) -> None:
    """Add a flagged product that readers still see, and one that three reports have hidden."""
    samples = [
        ("Wooden table, relocation sale", "home", "abel-y-costa-716024", "Pay a ₦10,000 deposit to reserve it.", 1),
        ("Network cables, customs auction", "computers", "thomas-q-1229169", "Payment before delivery only.", 3),
    ]
    for index, (title, category, photo_name, description, reporter_count) in enumerate(samples):
        seller = users.members[-1 - index]
        photo_ids = await upload_photos(
            context, owner_id=seller.id, purpose=UploadPurpose.PRODUCT_PHOTO, photo_names=[photo_name]
        )
        fields = ProductFields(
            title=title,
            description=description,
            price_kobo=4_500_000,
            category=category,
            condition="used",
            photo_ids=photo_ids,
            state=seller.state,
            city=seller.city,
        )
        product = await create_product(db_session, product_id=uuid4(), seller=seller, fields=fields)
        product.created_at -= timedelta(days=4)
        for reporter in users.members[10 : 10 + reporter_count]:
            report = ReportCreate(target_type="product", target_id=product.id, reason="asks_for_payment")
            await create_report(db_session, context, reporter_id=reporter.id, fields=report)


async def seed_moderation(context: AppContext, users: SeedUsers) -> None:
    async with context.open_session() as db_session:
        await seed_verifications(db_session, context, users)
        await seed_scam_listings(db_session, context, users)
        await block_user(db_session, blocker_id=users.earner.id, blocked_id=users.members[-2].id)
        await db_session.commit()
    await queue_scam_flags(context)

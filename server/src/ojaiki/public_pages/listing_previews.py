"""What a visitor who is not signed in may see of a listing. Descriptions are left out: they often hold a number."""

import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.settings import Settings
from ojaiki.jobs.models import Job
from ojaiki.jobs.predicates import build_listed_filter
from ojaiki.marketplace.models import IS_PRODUCT_READABLE, Product, ProductStatus
from ojaiki.moderation.snapshots import format_location
from ojaiki.service_profiles.models import IS_PROFILE_LISTED, ServiceProfile
from ojaiki.service_profiles.queries import PROFILE_NAME
from ojaiki.uploads.urls import build_image_url
from ojaiki.users.models import User, UserStatus
from ojaiki.wallet.formatting import format_naira

IS_OWNER_ACTIVE = User.status == UserStatus.ACTIVE
# A Nigerian mobile number with any separators, or an email address.
CONTACT_PATTERN = re.compile(r"(?<!\d)(?:\+?234[ (0)-]*|0)?[789][01](?:[ .-]?\d){8}(?!\d)|[\w.+-]+@[\w-]+\.[\w.]+")


@dataclass
class ListingPreview:
    title: str
    summary: str
    is_scam_flagged: bool
    image_url: str | None = None

    def __post_init__(self) -> None:
        self.title = CONTACT_PATTERN.sub("…", self.title)
        self.summary = CONTACT_PATTERN.sub("…", self.summary)


def join_summary_parts(*parts: str | None) -> str:
    return " · ".join(filter(None, parts))


def format_job_pay(job: Job) -> str | None:
    if job.budget_kobo:
        return f"{format_naira(job.budget_kobo)} budget"
    amounts_kobo = sorted(set(filter(None, [job.salary_min_kobo, job.salary_max_kobo])))
    return f"{' – '.join(map(format_naira, amounts_kobo))} per {job.salary_period}" if amounts_kobo else None


async def find_product_preview(
    db_session: DatabaseSession, settings: Settings, product_id: UUID
) -> ListingPreview | None:
    product = await db_session.scalar(
        select(Product).join(User).where(Product.id == product_id, IS_PRODUCT_READABLE, IS_OWNER_ACTIVE)
    )
    if product is None:
        return None
    price = "Sold" if product.status == ProductStatus.SOLD else format_naira(product.price_kobo)
    summary = join_summary_parts(price, product.condition.capitalize(), format_location(product))
    image_url = build_image_url(settings, product.photo_ids[0])
    return ListingPreview(product.title, summary, product.is_scam_flagged, image_url)


async def find_job_preview(db_session: DatabaseSession, job_id: UUID) -> ListingPreview | None:
    job = await db_session.scalar(
        select(Job).join(User).where(Job.id == job_id, build_listed_filter(), IS_OWNER_ACTIVE)
    )
    if job is None:
        return None
    summary = join_summary_parts(
        job.company_name, "Remote" if job.is_remote else format_location(job), format_job_pay(job)
    )
    return ListingPreview(job.title, summary, job.is_scam_flagged)


async def find_profile_preview(
    db_session: DatabaseSession, settings: Settings, profile_id: UUID
) -> ListingPreview | None:
    statement = (
        select(ServiceProfile, PROFILE_NAME)
        .join_from(ServiceProfile, User)
        .where(ServiceProfile.id == profile_id, IS_PROFILE_LISTED, IS_OWNER_ACTIVE)
    )
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        return None
    profile, name = row
    summary = join_summary_parts(profile.trade, format_location(profile))
    image_url = build_image_url(settings, profile.photo_ids[0]) if profile.photo_ids else None
    return ListingPreview(name, summary, profile.is_scam_flagged, image_url)

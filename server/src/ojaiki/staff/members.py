from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    false,
    func,
    literal,
    or_,
    select,
    union_all,
)

from ojaiki.account_lifecycle.remainders import find_deleted_user_ids
from ojaiki.campaigns.models import Campaign
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.search_text import fold_text
from ojaiki.core.settings import Settings
from ojaiki.core.statements import fetch_row
from ojaiki.core.text import normalize_text
from ojaiki.jobs.models import Job
from ojaiki.marketplace.models import Product
from ojaiki.moderation.models import Report, ReportStatus
from ojaiki.reference_data.moderation import ReportTargetType
from ojaiki.service_profiles.models import ServiceProfile
from ojaiki.staff.member_schemas import StaffListing, StaffMemberDetail, StaffMemberSummary
from ojaiki.staff.models import SEARCHABLE_NAME
from ojaiki.users.models import User, UserStatus
from ojaiki.wallet.adjustments import IS_OPEN_SHORTFALL
from ojaiki.wallet.models import Chargeback, Wallet

MEMBER_ID = bindparam("member_id", type_=Uuid)
MEMBERS = select(
    User.id,
    User.name,
    User.email,
    User.status,
    User.is_staff,
    User.is_identity_verified,
    User.member_since,
    User.state,
    User.city,
    User.created_at,
    func.coalesce(Wallet.balance_kobo, 0).label("balance_kobo"),
).outerjoin(Wallet, Wallet.user_id == User.id)
REPORT_COUNT = select(func.count()).where(Report.owner_id == MEMBER_ID)
SHORTFALL_KOBO = select(func.coalesce(func.sum(Chargeback.shortfall_kobo), 0)).where(
    Chargeback.user_id == MEMBER_ID, IS_OPEN_SHORTFALL
)
MEMBER_DETAIL = MEMBERS.add_columns(
    User.email_confirmed_at,
    User.date_of_birth,
    User.phone_number,
    User.suspension_reason,
    func.coalesce(Wallet.held_kobo, 0).label("held_kobo"),
    SHORTFALL_KOBO.label("shortfall_kobo"),
    REPORT_COUNT.where(Report.status == ReportStatus.OPEN).label("open_report_count"),
    REPORT_COUNT.where(Report.status == ReportStatus.ACTIONED).label("actioned_report_count"),
).where(User.id == MEMBER_ID)


async def build_search_filter(db_session: DatabaseSession, settings: Settings, *, query: str) -> ColumnElement[bool]:
    """Match every word of `query` in a name, or `query` in an email. A whole email also finds its deleted accounts."""
    name_words = fold_text(query).split()
    if not name_words:
        return false()
    email = normalize_text(query).lower()
    return or_(
        and_(*(SEARCHABLE_NAME.contains(word, autoescape=True) for word in name_words)),
        User.email.contains(email, autoescape=True),
        User.id.in_(await find_deleted_user_ids(db_session, settings, email=email)),
    )


async def search_members(
    db_session: DatabaseSession, settings: Settings, *, query: str, status: UserStatus | None, page: PageRequest
) -> Page[StaffMemberSummary]:
    statement = MEMBERS
    if query:
        statement = statement.where(await build_search_filter(db_session, settings, query=query))
    if status:
        statement = statement.where(User.status == status)
    # Built for each request, because the number of words in `query` decides its shape.
    members = PagedStatement(statement, order_by=[User.created_at, User.id])
    return await members.fetch_page(db_session, {}, page=page, build_item=StaffMemberSummary.model_validate)


async def get_member(db_session: DatabaseSession, *, member_id: UUID) -> StaffMemberDetail:
    row = await fetch_row(db_session, MEMBER_DETAIL, {"member_id": member_id})
    if row is None:
        raise NotFoundError("user", member_id)
    return StaffMemberDetail.model_validate(row)


def build_listings_statement() -> PagedStatement:
    profile_status = case((ServiceProfile.is_paused, "paused"), else_="active")
    sources: list[tuple[ReportTargetType, Any, Any, Any, Any]] = [
        (ReportTargetType.PRODUCT, Product, Product.seller_id, Product.title, Product.status),
        (ReportTargetType.JOB, Job, Job.poster_id, Job.title, Job.status),
        (ReportTargetType.PROFILE, ServiceProfile, ServiceProfile.user_id, ServiceProfile.title, profile_status),
        (ReportTargetType.CAMPAIGN, Campaign, Campaign.advertiser_id, Campaign.target_name, Campaign.status),
    ]
    listings = union_all(
        *(
            select(
                model.id,
                literal(target_type.value).label("target_type"),
                title.label("title"),
                cast(status, Text).label("status"),
                model.hidden_at,
                model.hidden_reason,
                model.is_scam_flagged,
                model.created_at,
            ).where(owner_id == MEMBER_ID)
            for target_type, model, owner_id, title, status in sources
        )
    ).subquery()
    return PagedStatement(select(listings), order_by=[listings.c.created_at, listings.c.id])


LISTINGS = build_listings_statement()


async def list_member_listings(
    db_session: DatabaseSession, *, member_id: UUID, page: PageRequest
) -> Page[StaffListing]:
    parameters = {"member_id": member_id}
    return await LISTINGS.fetch_page(db_session, parameters, page=page, build_item=StaffListing.model_validate)

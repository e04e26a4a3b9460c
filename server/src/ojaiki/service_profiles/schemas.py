from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ojaiki.core.pagination import FeedQuery
from ojaiki.core.schemas import ApiModel, CleanText
from ojaiki.core.search import SearchQuery
from ojaiki.reference_data.locations import CityName, StateName
from ojaiki.reference_data.service_profiles import (
    MAX_EXPERIENCE_YEARS,
    MAX_PORTFOLIO_PHOTO_COUNT,
    MAX_PROFILE_BIO_LENGTH,
    MAX_PROFILE_SKILL_COUNT,
    MAX_PROFILE_SKILL_LENGTH,
    MAX_PROFILE_TITLE_LENGTH,
    MAX_RATE_TEXT_LENGTH,
    MIN_PROFILE_TITLE_LENGTH,
)
from ojaiki.service_profiles.models import ProfileKind, VerificationStatus
from ojaiki.uploads.schemas import Photo
from ojaiki.users.schemas import ContactDetails, MemberSummary

TradeName = Annotated[CleanText, Field(min_length=1, max_length=MAX_PROFILE_TITLE_LENGTH)]
SkillName = Annotated[CleanText, Field(min_length=1, max_length=MAX_PROFILE_SKILL_LENGTH)]


class ServiceProfileFilters(FeedQuery):
    kind: ProfileKind | None = None
    query: SearchQuery | None = None
    trade: TradeName | None = None
    state: StateName | None = None
    city: CityName | None = None
    is_verified_only: bool = False
    owner_id: UUID | None = None


class ServiceProfileFields(ApiModel):
    title: Annotated[CleanText, Field(min_length=MIN_PROFILE_TITLE_LENGTH, max_length=MAX_PROFILE_TITLE_LENGTH)]
    trade: TradeName
    skills: list[SkillName] = Field(min_length=1, max_length=MAX_PROFILE_SKILL_COUNT)
    experience_years: int = Field(strict=True, ge=0, le=MAX_EXPERIENCE_YEARS)
    rate_text: Annotated[CleanText, Field(max_length=MAX_RATE_TEXT_LENGTH)]
    bio: Annotated[CleanText, Field(max_length=MAX_PROFILE_BIO_LENGTH)]
    photo_ids: list[UUID] = Field(max_length=MAX_PORTFOLIO_PHOTO_COUNT)
    state: StateName
    city: CityName


class ServiceProfilePause(ApiModel):
    is_paused: bool


class ServiceProfileSummary(ApiModel):
    id: UUID
    kind: ProfileKind
    name: str = Field(description="An artisan's business name, or a professional's own name")
    title: str
    trade: str
    skills: list[str]
    experience_years: int
    rate_text: str
    state: str
    city: str
    is_verified: bool
    is_scam_flagged: bool
    thumbnail_url: str | None


class ServiceProfileDetail(ServiceProfileSummary):
    bio: str
    photos: list[Photo]
    owner: MemberSummary
    contact: ContactDetails
    is_paused: bool
    hidden_at: datetime | None
    hidden_reason: str | None


class OwnServiceProfile(ServiceProfileDetail):
    verification_status: VerificationStatus

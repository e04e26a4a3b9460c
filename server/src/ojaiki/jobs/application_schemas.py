from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ojaiki.core.schemas import ApiModel, CleanText, PhoneNumber
from ojaiki.jobs.models import ApplicationStatus
from ojaiki.reference_data.jobs import MAX_COVER_LETTER_LENGTH
from ojaiki.uploads.schemas import UploadSummary
from ojaiki.users.schemas import ContactDetails, MemberSummary


class ApplicationFields(ApiModel):
    cover_letter: Annotated[CleanText, Field(min_length=1, max_length=MAX_COVER_LETTER_LENGTH)]
    cv_id: UUID
    phone_number: PhoneNumber | None = None
    should_save_cv: bool = False


class ApplicationDecision(ApiModel):
    status: Literal[ApplicationStatus.ACCEPTED, ApplicationStatus.REJECTED]


class ApplicationSummary(ApiModel):
    id: UUID
    created_at: datetime
    status: ApplicationStatus
    viewed_at: datetime | None
    job_id: UUID
    job_title: str
    # The company name, or else the poster's name.
    employer_name: str
    is_job_open: bool


class ReceivedApplication(ApplicationSummary):
    applicant: MemberSummary
    cover_letter: str
    cv: UploadSummary


class ApplicationDetail(ReceivedApplication):
    # The other party's: the applicant's for the poster, and the poster's for an accepted applicant.
    contact: ContactDetails | None


class SavedCvFields(ApiModel):
    cv_id: UUID


class SavedCvState(ApiModel):
    cv: UploadSummary | None


class CvLink(ApiModel):
    url: str

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, SQLColumnExpression, and_, bindparam, func, or_, select, true
from sqlalchemy.orm import aliased

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.statements import build_equality_filter, build_object_column, list_schema_columns
from ojaiki.jobs.application_schemas import ApplicationDetail, ApplicationSummary, ReceivedApplication
from ojaiki.jobs.models import Application, ApplicationStatus, Job
from ojaiki.jobs.predicates import build_listed_filter
from ojaiki.uploads.models import Upload
from ojaiki.uploads.schemas import UploadSummary
from ojaiki.users.models import User, UserStatus
from ojaiki.users.schemas import ContactDetails, MemberSummary
from ojaiki.users.visibility import VIEWER_ID, build_active_filter, build_block_filter, build_visibility_filter

Poster = aliased(User, name="poster")
Applicant = aliased(User, name="applicant")
NEWEST_FIRST = (Application.created_at, Application.id)


def build_poster_filter(viewer_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the applications to `viewer_id`'s jobs. A suspended poster reads none, because they hold personal data."""
    return and_(
        Job.poster_id == viewer_id,
        # IS TRUE keeps these four subqueries out of the join search, which would take longer than the query.
        and_(build_active_filter(Job.poster_id), build_visibility_filter(viewer_id, Application.applicant_id)).is_(
            true()
        ),
    )


IS_APPLICANT = and_(Application.applicant_id == VIEWER_ID, build_block_filter(VIEWER_ID, Job.poster_id))
IS_POSTER = build_poster_filter(VIEWER_ID)
HAS_STATUS = build_equality_filter(Application.status)
SUMMARIES = (
    select(
        *list_schema_columns(Application, ApplicationSummary),
        Job.title.label("job_title"),
        func.coalesce(Job.company_name, Poster.name).label("employer_name"),
        and_(build_listed_filter(), Poster.status == UserStatus.ACTIVE).label("is_job_open"),
    )
    .join_from(Application, Job)
    .join(Poster, Poster.id == Job.poster_id)
)
CONTENTS = (
    SUMMARIES.add_columns(
        Application.cover_letter, build_object_column("cv", *list_schema_columns(Upload, UploadSummary))
    )
    .join(Applicant, Applicant.id == Application.applicant_id)
    .join(Upload, Upload.id == Application.cv_id)
)
OWN_APPLICATIONS = PagedStatement(SUMMARIES.where(IS_APPLICANT, HAS_STATUS), order_by=NEWEST_FIRST)
RECEIVED_APPLICATIONS = PagedStatement(
    CONTENTS.add_columns(build_object_column("applicant", *list_schema_columns(Applicant, MemberSummary))).where(
        Application.job_id == bindparam("job_id"), IS_POSTER, HAS_STATUS
    ),
    order_by=NEWEST_FIRST,
)
DETAIL_STATEMENT = CONTENTS.add_columns(Applicant, Poster, Application.phone_number, Job.hidden_at).where(
    Application.id == bindparam("application_id"), or_(IS_APPLICANT, IS_POSTER)
)


async def list_own_applications(
    db_session: DatabaseSession, *, applicant_id: UUID, status: ApplicationStatus | None, page: PageRequest
) -> Page[ApplicationSummary]:
    parameters = {"viewer_id": applicant_id, "status": status}
    return await OWN_APPLICATIONS.fetch_page(
        db_session, parameters, page=page, build_item=ApplicationSummary.model_validate
    )


async def list_received_applications(
    db_session: DatabaseSession, *, poster_id: UUID, job_id: UUID, status: ApplicationStatus | None, page: PageRequest
) -> Page[ReceivedApplication]:
    parameters = {"viewer_id": poster_id, "job_id": job_id, "status": status}
    applications = await RECEIVED_APPLICATIONS.fetch_page(
        db_session, parameters, page=page, build_item=ReceivedApplication.model_validate
    )
    if not applications.items and await db_session.scalar(select(Job.poster_id).filter_by(id=job_id)) != poster_id:
        raise NotFoundError("job", job_id)
    return applications


def choose_contact(row: Row[*tuple[Any, ...]], viewer_id: UUID) -> ContactDetails | None:
    if viewer_id == row.poster.id:
        return ContactDetails(
            phone_number=row.phone_number or row.applicant.phone_number,
            whatsapp_number=row.applicant.whatsapp_number or row.phone_number,
            contact_email=row.applicant.contact_email,
        )
    if row.status == ApplicationStatus.ACCEPTED and row.poster.status == UserStatus.ACTIVE and not row.hidden_at:
        return ContactDetails.model_validate(row.poster)
    return None


async def get_application_detail(
    db_session: DatabaseSession, *, viewer_id: UUID, application_id: UUID
) -> ApplicationDetail:
    """Return the application to its applicant or its job's poster. Anyone else, including staff, gets 404."""
    parameters = {"viewer_id": viewer_id, "application_id": application_id}
    row = (await db_session.execute(DETAIL_STATEMENT, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("application", application_id)
    return ApplicationDetail.model_validate({**row._asdict(), "contact": choose_contact(row, viewer_id)})

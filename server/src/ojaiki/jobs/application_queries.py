from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, or_, select
from sqlalchemy.orm import aliased

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.jobs.application_schemas import ApplicationDetail, ApplicationSummary, ReceivedApplication
from ojaiki.jobs.models import Application, ApplicationStatus, Job
from ojaiki.jobs.predicates import build_listed_filter
from ojaiki.uploads.models import Upload
from ojaiki.users.models import User, UserStatus
from ojaiki.users.schemas import ContactDetails
from ojaiki.users.visibility import build_block_filter, build_visibility_filter

Poster = aliased(User, name="poster")
Applicant = aliased(User, name="applicant")
Cv = aliased(Upload, name="cv")
NEWEST_FIRST = (Application.created_at, Application.id)


def build_applicant_filter(viewer_id: UUID) -> ColumnElement[bool]:
    return and_(Application.applicant_id == viewer_id, build_block_filter(viewer_id, Job.poster_id))


def build_poster_filter(viewer_id: UUID) -> ColumnElement[bool]:
    """Match the applications to `viewer_id`'s jobs. A suspended poster reads none, because they hold personal data."""
    return and_(
        Job.poster_id == viewer_id,
        build_visibility_filter(viewer_id, Job.poster_id),
        build_visibility_filter(viewer_id, Application.applicant_id),
    )


def build_reader_filter(viewer_id: UUID) -> ColumnElement[bool]:
    return or_(build_applicant_filter(viewer_id), build_poster_filter(viewer_id))


def select_summaries() -> Select[*tuple[Any, ...]]:
    return (
        select(
            Application.id,
            Application.created_at,
            Application.status,
            Application.viewed_at,
            Application.job_id,
            Job.title.label("job_title"),
            func.coalesce(Job.company_name, Poster.name).label("employer_name"),
            and_(build_listed_filter(), Poster.status == UserStatus.ACTIVE).label("is_job_open"),
        )
        .join_from(Application, Job)
        .join(Poster, Poster.id == Job.poster_id)
    )


def select_contents() -> Select[*tuple[Any, ...]]:
    return (
        select_summaries()
        .add_columns(Application.cover_letter, Applicant, Cv)
        .join(Applicant, Applicant.id == Application.applicant_id)
        .join(Cv, Cv.id == Application.cv_id)
    )


async def list_own_applications(
    db_session: DatabaseSession, *, applicant_id: UUID, status: ApplicationStatus | None, page: PageRequest
) -> Page[ApplicationSummary]:
    statement = select_summaries().where(build_applicant_filter(applicant_id))
    if status:
        statement = statement.where(Application.status == status)
    return await fetch_page(
        db_session, statement, page=page, order_by=NEWEST_FIRST, build_item=ApplicationSummary.model_validate
    )


async def list_received_applications(
    db_session: DatabaseSession, *, poster_id: UUID, job_id: UUID, status: ApplicationStatus | None, page: PageRequest
) -> Page[ReceivedApplication]:
    if await db_session.scalar(select(Job.poster_id).filter_by(id=job_id)) != poster_id:
        raise NotFoundError("job", job_id)
    statement = select_contents().where(Application.job_id == job_id, build_poster_filter(poster_id))
    if status:
        statement = statement.where(Application.status == status)
    return await fetch_page(
        db_session, statement, page=page, order_by=NEWEST_FIRST, build_item=ReceivedApplication.model_validate
    )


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
    statement = (
        select_contents()
        .add_columns(Poster, Application.phone_number, Job.hidden_at)
        .where(Application.id == application_id, build_reader_filter(viewer_id))
    )
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("application", application_id)
    return ApplicationDetail.model_validate({**row._asdict(), "contact": choose_contact(row, viewer_id)})

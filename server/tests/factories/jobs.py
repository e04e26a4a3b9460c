from datetime import timedelta
from uuid import uuid4

from ojaiki.core.clock import get_lagos_date
from ojaiki.jobs import alerts, applications, posting
from ojaiki.jobs.application_schemas import ApplicationFields
from ojaiki.jobs.models import Application
from ojaiki.jobs.schemas import JobFields, JobFilters
from tests.factories.uploads import create_upload
from tests.factories.users import create_member, create_user

GIG_FIELDS = {"kind": "gig", "type": "project", "category": "design", "budget_kobo": 8_500_000, "skills": ["Figma"]}


def build_job_fields(**fields):
    defaults = {
        "kind": "job",
        "type": "full_time",
        "category": "other",
        "title": "Office assistant",
        "description": "Join a friendly team of twelve people.",
        "state": "Lagos",
        "city": "Ikeja",
        "deadline": get_lagos_date() + timedelta(days=14),
    }
    return JobFields(**defaults | fields)


def build_job_body(**fields):
    return build_job_fields(**fields).model_dump(mode="json", by_alias=True)


async def create_job(db_session, poster=None, **values):
    """Post a job. `values` are request fields, or other columns such as `status` and `hidden_at`."""
    poster = poster or await create_member(db_session)
    fields = {name: values.pop(name) for name in JobFields.model_fields if name in values}
    job = await posting.create_job(db_session, poster_id=poster.id, fields=build_job_fields(**fields), job_id=uuid4())
    for column_name, value in values.items():
        setattr(job, column_name, value)
    await db_session.commit()
    return job


async def create_application(db_session, job, applicant=None, cv=None, **fields):
    applicant = applicant or await create_user(db_session)
    cv = cv or await create_upload(db_session, applicant, "cv")
    application_id = uuid4()
    await applications.create_application(
        db_session,
        applicant=applicant,
        job_id=job.id,
        fields=ApplicationFields(cover_letter="I would like this job.", cv_id=cv.id, **fields),
        application_id=application_id,
    )
    await db_session.commit()
    return await db_session.get_one(Application, application_id)


async def create_alert(db_session, user, **filters):
    alert = await alerts.create_alert(db_session, user_id=user.id, filters=JobFilters(**filters))
    await db_session.commit()
    return alert

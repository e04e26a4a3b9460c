from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw

from dev.seed.job_posts import JOB_POSTS
from dev.seed.users import SeedUsers
from ojaiki.core.clock import get_current_time, get_lagos_date
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.jobs import alerts, applications, posting
from ojaiki.jobs.alert_matching import notify_next_batch
from ojaiki.jobs.application_schemas import ApplicationFields
from ojaiki.jobs.models import Application, ApplicationStatus, Job
from ojaiki.jobs.schemas import JobFields, JobFilters
from ojaiki.uploads.models import Upload, UploadPurpose
from ojaiki.uploads.service import create_upload
from ojaiki.users.models import User

ADVERTISER_JOB_INDEXES = (0, 5, 16, 30)
EARNER_JOB_INDEXES = (26, 31)
CLOSED_JOB_INDEXES = (21, 30)
APPLICANT_COUNT = 8
# The index of each job that the earner applied to, and the poster's response.
EARNER_APPLICATIONS = {21: "viewed", 14: "rejected", 9: "accepted", 5: "viewed", 17: None}
COVER_LETTERS = [
    "Good day. I have three years of experience with {skill}, and I would love to bring it to your team. In my last "
    "role I was trusted to work on my own and never missed a deadline.\n\nI can start at once. Thank you.",
    "Hello. Your post describes the work that I enjoy most. I have built my {skill} skills since my service year, and "
    "my CV lists two clients who are happy to speak for me.",
    "Dear hiring manager,\n\nI am careful, quick to learn and strong in {skill}. I would be glad to do a short trial "
    "so that you can judge my work for yourself.",
]


def parse_job_post(line: str, index: int) -> JobFields:
    title, company, job_type, category, location, pay, skills, duties = (cell.strip() for cell in line.split("|"))
    city, _, state = location.partition(", ")
    pay_range, _, period = pay.partition(" ")
    amounts_kobo = [int(thousands) * 100_000 for thousands in pay_range.split("-") if thousands]
    is_gig = job_type == "project"
    pay_field_names = ["budget_kobo"] if is_gig else ["salary_min_kobo", "salary_max_kobo"]
    if not is_gig and len(amounts_kobo) == 1:
        amounts_kobo *= 2
    closing = "Tell us about similar work that you have done" if is_gig else "Tell us why this role suits you"
    return JobFields(
        kind="gig" if is_gig else "job",
        type=job_type,
        category=category,
        title=title,
        company_name=company,
        description=f"{duties}\n\n{closing}, and when you can start. We reply to every applicant within a week.",
        skills=skills.split(", "),
        is_remote=not location,
        state=state or None,
        city=city or None,
        salary_period=period or None,
        deadline=get_lagos_date() + timedelta(days=4 if index == 2 else 8 + index * 7 % 30),
        **dict(zip(pay_field_names, amounts_kobo, strict=False)),
    )


def build_cv_pdf(user: User) -> bytes:
    page = Image.new("RGB", (1240, 1754), "white")
    lines = f"Curriculum vitae\n{user.city}, {user.state}\n\nB.Sc. Business Administration\nNYSC completed"
    ImageDraw.Draw(page).text((120, 120), f"{user.name}\n{lines}", fill="black", font_size=44, spacing=24)
    buffer = BytesIO()
    page.save(buffer, "PDF", resolution=150)
    return buffer.getvalue()


async def upload_cv(db_session: DatabaseSession, context: AppContext, user: User) -> Upload:
    content, file_name = build_cv_pdf(user), f"{user.name} CV.pdf"
    return await create_upload(
        db_session, context, owner_id=user.id, purpose=UploadPurpose.CV, content=content, file_name=file_name
    )


async def post_jobs(db_session: DatabaseSession, users: SeedUsers) -> list[Job]:
    posters = dict.fromkeys(ADVERTISER_JOB_INDEXES, users.advertiser) | dict.fromkeys(EARNER_JOB_INDEXES, users.earner)
    employers = users.members[APPLICANT_COUNT:]
    jobs = []
    for index, line in enumerate(JOB_POSTS.strip().splitlines()):
        poster = posters.get(index, employers[index % len(employers)])
        fields = parse_job_post(line, index)
        job = await posting.create_job(db_session, poster_id=poster.id, fields=fields, job_id=uuid4())
        job.created_at = get_current_time() - timedelta(hours=2 + index * 3 + index**2 // 12)
        jobs.append(job)
    return jobs


async def seed_application(
    db_session: DatabaseSession, job: Job, applicant: User, cv: Upload, response: str | None
) -> None:
    application_id = uuid4()
    letter_index = (len(applicant.name) + len(job.title)) % len(COVER_LETTERS)
    cover_letter = COVER_LETTERS[letter_index].format(skill=job.skills[0])
    fields = ApplicationFields(cover_letter=cover_letter, cv_id=cv.id, should_save_cv=True)
    await applications.create_application(
        db_session, applicant=applicant, job_id=job.id, fields=fields, application_id=application_id
    )
    application = await db_session.get_one(Application, application_id)
    application.created_at -= (application.created_at - job.created_at) * (letter_index + 1) / 4
    identifiers = {"poster_id": job.poster_id, "application_id": application_id}
    if response == "viewed":
        await applications.mark_viewed(db_session, **identifiers)
    elif response:
        await applications.decide_application(db_session, status=ApplicationStatus(response), **identifiers)


async def seed_jobs(context: AppContext, users: SeedUsers) -> None:
    async with context.open_session() as db_session:
        jobs = await post_jobs(db_session, users)
        # Matched before any alert exists, so that the worker does not announce old jobs when it starts.
        for job in jobs[2:]:
            await notify_next_batch(db_session, job_id=job.id)
        for user, filters in [
            (users.earner, JobFilters(category="design", is_remote=True)),
            (users.earner, JobFilters(query="social media", state="Lagos", min_salary_kobo=15_000_000)),
            (users.advertiser, JobFilters(kind="gig", category="marketing")),
        ]:
            await alerts.create_alert(db_session, user_id=user.id, filters=filters)
        for job in jobs[:2]:
            while await notify_next_batch(db_session, job_id=job.id):
                await db_session.flush()

        responses = [None, None, "viewed", "accepted", None, "rejected"]
        for applicant_index, applicant in enumerate(users.members[:APPLICANT_COUNT]):
            cv = await upload_cv(db_session, context, applicant)
            for position, job_index in enumerate((*ADVERTISER_JOB_INDEXES, *EARNER_JOB_INDEXES)):
                if applicant_index < 6 - position or applicant_index == 7:
                    await seed_application(
                        db_session, jobs[job_index], applicant, cv, responses[applicant_index % len(responses)]
                    )
        earner_cv = await upload_cv(db_session, context, users.earner)
        for job_index, response in EARNER_APPLICATIONS.items():
            await seed_application(db_session, jobs[job_index], users.earner, earner_cv, response)
        await seed_application(
            db_session, jobs[1], users.advertiser, await upload_cv(db_session, context, users.advertiser), None
        )

        for job_index in CLOSED_JOB_INDEXES:
            await posting.close_job(db_session, poster_id=jobs[job_index].poster_id, job_id=jobs[job_index].id)
        await db_session.commit()

from ojaiki.campaigns.models import Campaign
from ojaiki.jobs.models import Job
from ojaiki.marketplace.models import Product
from ojaiki.moderation.schemas import ReportSnapshot
from ojaiki.service_profiles.models import ServiceProfile
from ojaiki.users.models import User


def format_location(record: Product | Job | ServiceProfile | User) -> str:
    """Return the city and the state, or one name if they are equal."""
    return ", ".join(dict.fromkeys(filter(None, [record.city, record.state])))


def build_details(**values: str | None) -> dict[str, str]:
    return {name.capitalize(): value for name, value in values.items() if value}


def build_product_snapshot(product: Product) -> ReportSnapshot:
    return ReportSnapshot(
        title=product.title,
        text=product.description,
        amount_kobo=product.price_kobo,
        details=build_details(condition=product.condition, location=format_location(product)),
        photo_ids=product.photo_ids,
    )


def build_job_snapshot(job: Job) -> ReportSnapshot:
    return ReportSnapshot(
        title=job.title,
        text=job.description,
        amount_kobo=job.budget_kobo or job.salary_max_kobo or job.salary_min_kobo,
        details=build_details(company=job.company_name, skills=", ".join(job.skills), location=format_location(job)),
    )


def build_profile_snapshot(profile: ServiceProfile) -> ReportSnapshot:
    return ReportSnapshot(
        title=profile.title,
        text=profile.bio,
        details=build_details(
            trade=profile.trade,
            skills=", ".join(profile.skills),
            rate=profile.rate_text,
            location=format_location(profile),
        ),
        photo_ids=profile.photo_ids,
    )


def build_campaign_snapshot(campaign: Campaign) -> ReportSnapshot:
    return ReportSnapshot(
        title=campaign.target_name,
        text=campaign.instructions,
        amount_kobo=campaign.reward_kobo,
        details=build_details(platform=campaign.platform, action=campaign.action, link=campaign.target_url),
    )


def build_user_snapshot(user: User) -> ReportSnapshot:
    return ReportSnapshot(title=user.name, details=build_details(location=format_location(user)))

from enum import StrEnum

from ojaiki.core.schemas import ApiModel
from ojaiki.core.search import MAX_QUERY_LENGTH
from ojaiki.core.settings import Settings

MIN_TITLE_LENGTH = 2
MAX_TITLE_LENGTH = 100
MAX_COMPANY_NAME_LENGTH = 80
MIN_DESCRIPTION_LENGTH = 20
MAX_DESCRIPTION_LENGTH = 5000
MAX_SKILL_COUNT = 10
MAX_SKILL_LENGTH = 40
MAX_DEADLINE_DAYS = 180
MAX_COVER_LETTER_LENGTH = 3000
MAX_ALERT_COUNT = 20


class JobCategory(StrEnum):
    DESIGN = "design"
    WRITING = "writing"
    WEB_DEVELOPMENT = "web_development"
    MARKETING = "marketing"
    VIDEO = "video"
    DATA = "data"
    TECHNOLOGY = "technology"
    SALES = "sales"
    FINANCE = "finance"
    ADMINISTRATION = "administration"
    CUSTOMER_SERVICE = "customer_service"
    EDUCATION = "education"
    HEALTH = "health"
    ENGINEERING = "engineering"
    LOGISTICS = "logistics"
    HOSPITALITY = "hospitality"
    TRADES = "trades"
    AGRICULTURE = "agriculture"
    SECURITY = "security"
    DOMESTIC = "domestic"
    LEGAL = "legal"
    OTHER = "other"


# A label is also a search keyword, so it names one field only.
CATEGORY_LABELS = {category: category.replace("_", " ").capitalize() for category in JobCategory} | {
    JobCategory.TECHNOLOGY: "Tech",
    JobCategory.TRADES: "Skilled trades",
    JobCategory.DOMESTIC: "Domestic work",
}
GIG_CATEGORIES = {
    JobCategory.DESIGN,
    JobCategory.WRITING,
    JobCategory.WEB_DEVELOPMENT,
    JobCategory.MARKETING,
    JobCategory.VIDEO,
    JobCategory.DATA,
    JobCategory.OTHER,
}


class JobCategoryOption(ApiModel):
    value: JobCategory
    label: str
    is_gig_category: bool


class JobsReference(ApiModel):
    categories: list[JobCategoryOption]
    min_title_length: int = MIN_TITLE_LENGTH
    max_title_length: int = MAX_TITLE_LENGTH
    max_company_name_length: int = MAX_COMPANY_NAME_LENGTH
    min_description_length: int = MIN_DESCRIPTION_LENGTH
    max_description_length: int = MAX_DESCRIPTION_LENGTH
    max_skill_count: int = MAX_SKILL_COUNT
    max_skill_length: int = MAX_SKILL_LENGTH
    max_deadline_days: int = MAX_DEADLINE_DAYS
    max_cover_letter_length: int = MAX_COVER_LETTER_LENGTH
    max_alert_count: int = MAX_ALERT_COUNT
    max_query_length: int = MAX_QUERY_LENGTH


def build_jobs_reference(settings: Settings) -> JobsReference:
    return JobsReference(
        categories=[
            JobCategoryOption(value=category, label=label, is_gig_category=category in GIG_CATEGORIES)
            for category, label in CATEGORY_LABELS.items()
        ]
    )

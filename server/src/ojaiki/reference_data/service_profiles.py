from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings

MAX_PORTFOLIO_PHOTO_COUNT = 12
MIN_PROFILE_TITLE_LENGTH = 3
MAX_PROFILE_TITLE_LENGTH = 80
MAX_PROFILE_BIO_LENGTH = 1500
MAX_RATE_TEXT_LENGTH = 40
MAX_PROFILE_SKILL_COUNT = 12
MAX_PROFILE_SKILL_LENGTH = 40
MAX_EXPERIENCE_YEARS = 60

# A profile stores one of these labels, so renaming a label needs a data migration.
PROFESSIONS = [
    "Accountant", "Architect", "Business consultant", "Data analyst", "Digital marketer", "Engineer",
    "Event planner", "Graphic designer", "IT support", "Lawyer", "Photographer", "Product designer",
    "Social media manager", "Software developer", "Translator", "Tutor", "Video editor", "Virtual assistant",
    "Voice artist", "Writer", "Other profession",
]  # fmt: skip
TRADES = [
    "A/C and fridge technician", "Barber", "Bricklayer", "Carpenter", "Caterer", "Cleaner", "Computer technician",
    "Dispatch rider", "Driver", "Electrician", "Gardener", "Generator technician", "Hairdresser", "Makeup artist",
    "Mechanic", "P.O.P installer", "Painter", "Phone technician", "Plumber", "Shoemaker", "Solar installer",
    "Tailor", "Tiler", "Upholsterer", "Vulcanizer", "Welder", "Other trade",
]  # fmt: skip


class ServiceProfilesReference(ApiModel):
    professions: list[str] = PROFESSIONS
    trades: list[str] = TRADES
    max_photo_count: int = MAX_PORTFOLIO_PHOTO_COUNT
    max_title_length: int = MAX_PROFILE_TITLE_LENGTH
    max_bio_length: int = MAX_PROFILE_BIO_LENGTH
    max_rate_text_length: int = MAX_RATE_TEXT_LENGTH
    max_skill_count: int = MAX_PROFILE_SKILL_COUNT
    max_skill_length: int = MAX_PROFILE_SKILL_LENGTH
    max_experience_years: int = MAX_EXPERIENCE_YEARS


def build_service_profiles_reference(settings: Settings) -> ServiceProfilesReference:
    return ServiceProfilesReference()

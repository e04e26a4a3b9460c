from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class JobsReference(ApiModel):
    pass


def build_jobs_reference(settings: Settings) -> JobsReference:
    return JobsReference()

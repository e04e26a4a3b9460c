from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class ModerationReference(ApiModel):
    pass


def build_moderation_reference(settings: Settings) -> ModerationReference:
    return ModerationReference()

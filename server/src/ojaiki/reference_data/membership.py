from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings


class MembershipReference(ApiModel):
    pass


def build_membership_reference(settings: Settings) -> MembershipReference:
    return MembershipReference()

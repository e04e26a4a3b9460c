from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings

# The product id in both stores, which also set its price.
MEMBERSHIP_SKU = "ojaiki_membership"
REFERRAL_BONUS_KOBO = 50_000


class MembershipReference(ApiModel):
    product_sku: str
    referral_bonus_kobo: int


def build_membership_reference(settings: Settings) -> MembershipReference:
    return MembershipReference(product_sku=MEMBERSHIP_SKU, referral_bonus_kobo=REFERRAL_BONUS_KOBO)

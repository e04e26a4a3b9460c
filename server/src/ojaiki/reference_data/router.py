from fastapi import APIRouter, Request

from ojaiki.core.schemas import ApiModel
from ojaiki.core.settings import Settings
from ojaiki.reference_data.accounts import AccountsReference, build_accounts_reference
from ojaiki.reference_data.campaigns import CampaignsReference, build_campaigns_reference
from ojaiki.reference_data.jobs import JobsReference, build_jobs_reference
from ojaiki.reference_data.locations import LocationsReference, build_locations_reference
from ojaiki.reference_data.marketplace import MarketplaceReference, build_marketplace_reference
from ojaiki.reference_data.membership import MembershipReference, build_membership_reference
from ojaiki.reference_data.moderation import ModerationReference, build_moderation_reference
from ojaiki.reference_data.money import MoneyReference, build_money_reference
from ojaiki.reference_data.service_profiles import ServiceProfilesReference, build_service_profiles_reference
from ojaiki.reference_data.uploads import UploadsReference, build_uploads_reference

router = APIRouter(tags=["reference_data"])


class ReferenceData(ApiModel):
    """The lists and limits that clients and the server share, defined once."""

    accounts: AccountsReference
    campaigns: CampaignsReference
    jobs: JobsReference
    locations: LocationsReference
    marketplace: MarketplaceReference
    membership: MembershipReference
    moderation: ModerationReference
    money: MoneyReference
    service_profiles: ServiceProfilesReference
    uploads: UploadsReference


def build_reference_data(settings: Settings) -> ReferenceData:
    return ReferenceData(
        accounts=build_accounts_reference(settings),
        campaigns=build_campaigns_reference(settings),
        jobs=build_jobs_reference(settings),
        locations=build_locations_reference(settings),
        marketplace=build_marketplace_reference(settings),
        membership=build_membership_reference(settings),
        moderation=build_moderation_reference(settings),
        money=build_money_reference(settings),
        service_profiles=build_service_profiles_reference(settings),
        uploads=build_uploads_reference(settings),
    )


@router.get("/reference-data")
async def get_reference_data(request: Request) -> ReferenceData:
    return build_reference_data(request.app.state.context.settings)

import asyncio
import json
from datetime import timedelta
from pathlib import Path
from typing import Any

from dev.seed.photos import upload_photos
from dev.seed.users import SeedUsers
from ojaiki.core.clock import get_current_time
from ojaiki.integrations.context import AppContext
from ojaiki.reference_data.service_profiles import TRADES
from ojaiki.service_profiles.models import ProfileKind, VerificationStatus
from ojaiki.service_profiles.schemas import ServiceProfileFields
from ojaiki.service_profiles.service import save_profile
from ojaiki.uploads.models import UploadPurpose
from ojaiki.users.models import User

# Newest first.
SAMPLE_PROFILES = json.loads(Path(__file__).with_name("service_profiles.json").read_text(encoding="utf-8"))


async def create_sample_profile(context: AppContext, sample: dict[str, Any], *, owner: User, index: int) -> None:
    photo_ids = await upload_photos(
        context, owner_id=owner.id, purpose=UploadPurpose.PORTFOLIO_PHOTO, photo_names=sample["photos"]
    )
    fields = ServiceProfileFields(**sample, photo_ids=photo_ids, state=owner.state, city=owner.city)
    kind = ProfileKind.ARTISAN if fields.trade in TRADES else ProfileKind.PROFESSIONAL
    async with context.open_session() as db_session:
        profile = await save_profile(db_session, user_id=owner.id, kind=kind, fields=fields)
        profile.created_at = get_current_time() - timedelta(days=index + 1)
        if index % 3 == 0:
            profile.verification_status = VerificationStatus.VERIFIED
        await db_session.commit()


async def seed_service_profiles(context: AppContext, users: SeedUsers) -> None:
    owners = [users.members[2], users.earner, users.members[0], users.advertiser, *users.members[4:]]
    await asyncio.gather(
        *(
            create_sample_profile(context, sample, owner=owners[index], index=index)
            for index, sample in enumerate(SAMPLE_PROFILES)
        )
    )

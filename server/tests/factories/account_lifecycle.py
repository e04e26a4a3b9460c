from datetime import timedelta

import time_machine

from ojaiki.campaigns.tasks import settle_expired_slots
from ojaiki.core.clock import get_current_time


async def approve_overdue_proofs(context):
    """Run the automatic approval as if 72 hours had passed."""
    with time_machine.travel(get_current_time() + timedelta(hours=72, minutes=1)):
        await settle_expired_slots(context)

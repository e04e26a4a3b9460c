from sqlalchemy import func, select

from ojaiki.campaigns.earnings import IS_AWAITING_REVIEW, OWN_SLOTS, list_reservations
from ojaiki.campaigns.feed import list_top_tasks
from ojaiki.campaigns.models import Campaign
from ojaiki.core.database import DatabaseSession
from ojaiki.core.statements import fetch_rows
from ojaiki.home.schemas import Home
from ojaiki.notifications.inbox import UNREAD_COUNT
from ojaiki.users.models import User
from ojaiki.users.schemas import Account
from ojaiki.users.visibility import VIEWER_ID
from ojaiki.wallet.models import Wallet

TOP_TASK_COUNT = 4
AWAITING_REVIEW_KOBO = OWN_SLOTS.add_columns(func.sum(Campaign.reward_kobo)).where(IS_AWAITING_REVIEW)
# One snapshot, so that a reward is never counted in both the balance and the amount awaiting review.
TOTALS_STATEMENT = (
    select(
        func.coalesce(Wallet.balance_kobo, 0).label("balance_kobo"),
        func.coalesce(Wallet.held_kobo, 0).label("held_kobo"),
        func.coalesce(AWAITING_REVIEW_KOBO.scalar_subquery(), 0).label("awaiting_review_kobo"),
        UNREAD_COUNT.label("unread_count"),
    )
    .outerjoin_from(User, Wallet)
    .where(User.id == VIEWER_ID)
)


async def get_home(db_session: DatabaseSession, *, user: User) -> Home:
    [totals] = await fetch_rows(db_session, TOTALS_STATEMENT, {"viewer_id": user.id})
    reservations = await list_reservations(db_session, earner_id=user.id)
    reserved_ids = {reservation.task.id for reservation in reservations}
    top_tasks = await list_top_tasks(db_session, viewer_id=user.id, limit=TOP_TASK_COUNT + len(reserved_ids))
    return Home(
        **totals,
        account=Account.model_validate(user),
        reservations=reservations,
        top_tasks=[task for task in top_tasks if task.id not in reserved_ids][:TOP_TASK_COUNT],
    )

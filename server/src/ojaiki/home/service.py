from sqlalchemy import func, select

from ojaiki.campaigns.earnings import IS_AWAITING_REVIEW, list_reservations, select_rewards
from ojaiki.campaigns.feed import list_top_tasks
from ojaiki.campaigns.models import Campaign
from ojaiki.core.database import DatabaseSession
from ojaiki.home.schemas import Home
from ojaiki.notifications.inbox import build_unread_count
from ojaiki.users.models import User
from ojaiki.users.schemas import Account
from ojaiki.wallet.models import Wallet

TOP_TASK_COUNT = 4


async def get_home(db_session: DatabaseSession, *, user: User) -> Home:
    awaiting_review_kobo = select_rewards(user.id, func.sum(Campaign.reward_kobo)).where(IS_AWAITING_REVIEW)
    # One snapshot, so that a reward is never counted in both the balance and the amount awaiting review.
    totals_statement = (
        select(
            func.coalesce(Wallet.balance_kobo, 0).label("balance_kobo"),
            func.coalesce(Wallet.held_kobo, 0).label("held_kobo"),
            func.coalesce(awaiting_review_kobo.scalar_subquery(), 0).label("awaiting_review_kobo"),
            build_unread_count(user.id).label("unread_count"),
        )
        .outerjoin_from(User, Wallet)
        .where(User.id == user.id)
    )
    totals = (await db_session.execute(totals_statement)).one()
    reservations = await list_reservations(db_session, earner_id=user.id)
    reserved_ids = {reservation.task.id for reservation in reservations}
    top_tasks = await list_top_tasks(db_session, viewer_id=user.id, limit=TOP_TASK_COUNT + len(reserved_ids))
    return Home(
        **totals._asdict(),
        account=Account.model_validate(user),
        reservations=reservations,
        top_tasks=[task for task in top_tasks if task.id not in reserved_ids][:TOP_TASK_COUNT],
    )

from ojaiki.campaigns.task_schemas import Reservation, TaskSummary
from ojaiki.users.schemas import Account
from ojaiki.wallet.schemas import WalletBalances


class Home(WalletBalances):
    account: Account
    awaiting_review_kobo: int
    unread_count: int
    reservations: list[Reservation]
    top_tasks: list[TaskSummary]

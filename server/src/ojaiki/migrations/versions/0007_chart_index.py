"""Index the successful transactions that the staff charts add up."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

INDEX_NAME = "ix_wallet_transactions_charted"


def upgrade() -> None:
    # A concurrent build does not block payments. An interrupted one leaves an invalid index.
    with op.get_context().autocommit_block():
        op.drop_index(INDEX_NAME, if_exists=True, postgresql_concurrently=True)
        op.create_index(
            INDEX_NAME,
            "wallet_transactions",
            ["created_at"],
            postgresql_include=["type", "amount_kobo"],
            postgresql_where=sa.text("status = 'success' AND type IN ('fund', 'withdrawal', 'fee')"),
            postgresql_concurrently=True,
        )

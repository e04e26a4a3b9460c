"""Create the outbox of queued tasks."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "outbox_tasks",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("encrypted_arguments", sa.LargeBinary(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_tasks")),
    )
    op.create_index(op.f("ix_outbox_tasks_task_name_due_at"), "outbox_tasks", ["task_name", "due_at"])
    op.create_index(
        op.f("ix_outbox_tasks_lease_id"), "outbox_tasks", ["lease_id"], postgresql_where=sa.text("lease_id IS NOT NULL")
    )

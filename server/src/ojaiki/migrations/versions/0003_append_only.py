"""Make the ledger and the staff audit log append-only."""

from alembic import op

revision = "0003"
down_revision = "0002"

APPEND_ONLY_TABLES = ["ledger_transfers", "staff_actions"]


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
        END $$
        """
    )
    for table_name in APPEND_ONLY_TABLES:
        op.execute(
            f"CREATE TRIGGER reject_row_change BEFORE UPDATE OR DELETE OR TRUNCATE ON {table_name} "
            "EXECUTE FUNCTION reject_row_change()"
        )

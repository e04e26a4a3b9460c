"""Withhold the photos of listings that staff removed."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

LISTING_TABLES = ["products", "service_profiles"]


def upgrade() -> None:
    op.add_column("uploads", sa.Column("is_withheld", sa.Boolean(), server_default=sa.false(), nullable=False))
    for table_name in LISTING_TABLES:
        op.execute(
            "UPDATE uploads SET is_withheld = true WHERE id IN ("
            f"SELECT unnest(photo_ids) FROM {table_name} WHERE starts_with(hidden_reason, 'Our team removed it: '))"
        )

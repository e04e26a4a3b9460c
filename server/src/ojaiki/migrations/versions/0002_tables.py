"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "ledger_audit_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("violation_count", sa.BigInteger(), nullable=False),
        sa.Column("violations", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_audit_runs")),
    )
    op.create_table(
        "referral_fingerprints",
        sa.Column("keyed_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("keyed_hash", name=op.f("pk_referral_fingerprints")),
    )
    op.create_table(
        "search_words",
        sa.Column(
            "section",
            sa.Enum("jobs", "marketplace", "directory", name="searchsection", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("word", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("section", "word", name=op.f("pk_search_words")),
    )
    op.create_index(
        "ix_search_words_trigrams",
        "search_words",
        ["word"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "suspended", "deleted", name="userstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("is_staff", sa.Boolean(), nullable=False),
        sa.Column("member_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_identity_verified", sa.Boolean(), nullable=False),
        sa.Column("referral_code", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("date_of_birth", sa.Date(), nullable=True),
        sa.Column(
            "auth_provider",
            sa.Enum("email", "google", name="authprovider", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("google_subject", sa.Text(), nullable=True),
        sa.Column("terms_version", sa.Text(), nullable=False),
        sa.Column("phone_number", sa.Text(), nullable=True),
        sa.Column("whatsapp_number", sa.Text(), nullable=True),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index("ix_users_created_at_id", "users", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_users_email"), "users", ["email"], unique=True, postgresql_where=sa.text("email IS NOT NULL")
    )
    op.create_index(
        op.f("ix_users_google_subject"),
        "users",
        ["google_subject"],
        unique=True,
        postgresql_where=sa.text("google_subject IS NOT NULL"),
    )
    op.create_index("ix_users_inactive", "users", ["id"], unique=False, postgresql_where=sa.text("status <> 'active'"))
    op.create_index(
        op.f("ix_users_referral_code"),
        "users",
        ["referral_code"],
        unique=True,
        postgresql_where=sa.text("referral_code IS NOT NULL"),
    )
    op.create_index(
        "ix_users_search",
        "users",
        [
            "email",
            sa.literal_column(
                "translate(lower(regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f]', '', 'g')), 'ɓɗƙƴ''’‘ʼ`', 'bdky')"
            ).label("searchable_name"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops", "searchable_name": "gin_trgm_ops"},
    )
    op.create_table(
        "advertiser_totals",
        sa.Column("advertiser_id", sa.Uuid(), nullable=False),
        sa.Column("decision_count", sa.BigInteger(), nullable=False),
        sa.Column("approval_count", sa.BigInteger(), nullable=False),
        sa.Column("review_seconds", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["advertiser_id"], ["users.id"], name=op.f("fk_advertiser_totals_advertiser_id")),
        sa.PrimaryKeyConstraint("advertiser_id", name=op.f("pk_advertiser_totals")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "bank_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("bank_code", sa.Text(), nullable=False),
        sa.Column("bank_name", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("account_name", sa.Text(), nullable=False),
        sa.Column("recipient_code", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bank_accounts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_accounts")),
        sa.UniqueConstraint(
            "user_id", "bank_code", "account_number", name=op.f("uq_bank_accounts_user_id_bank_code_account_number")
        ),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id_blocker_id"), "blocks", ["blocked_id", "blocker_id"], unique=False)
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("advertiser_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "paused", "completed", "cancelled", name="campaignstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "platform",
            sa.Enum(
                "instagram",
                "tiktok",
                "youtube",
                "facebook",
                "x",
                "whatsapp",
                "telegram",
                name="platform",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "action",
            sa.Enum(
                "follow",
                "subscribe",
                "like",
                "comment",
                "share",
                "review",
                name="taskaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_url", sa.Text(), nullable=False),
        sa.Column("target_name", sa.Text(), nullable=False),
        sa.Column("target_key", sa.Uuid(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("reward_kobo", sa.BigInteger(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=False),
        sa.Column("approved_count", sa.BigInteger(), nullable=False),
        sa.Column("held_count", sa.BigInteger(), nullable=False),
        sa.Column("refunded_count", sa.BigInteger(), nullable=False),
        sa.Column("is_advertiser_deleted", sa.Boolean(), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_reason", sa.Text(), nullable=True),
        sa.Column("is_scam_flagged", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint(
            "approved_count + held_count + refunded_count <= quantity", name=op.f("ck_campaigns_counts_within_quantity")
        ),
        sa.CheckConstraint(
            "least(approved_count, held_count, refunded_count) >= 0", name=op.f("ck_campaigns_counts_not_negative")
        ),
        sa.ForeignKeyConstraint(["advertiser_id"], ["users.id"], name=op.f("fk_campaigns_advertiser_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_index(
        op.f("ix_campaigns_advertiser_id_created_at_id"),
        "campaigns",
        ["advertiser_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_campaigns_created_at_id"),
        "campaigns",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_campaigns_platform_action_created_at_id"),
        "campaigns",
        ["platform", "action", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_campaigns_reward_kobo_created_at_id"),
        "campaigns",
        ["reward_kobo", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        "ix_campaigns_scam_flagged",
        "campaigns",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_scam_flagged AND hidden_at IS NULL"),
    )
    op.create_table(
        "chargebacks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("amount_kobo", sa.BigInteger(), nullable=False),
        sa.Column("shortfall_kobo", sa.BigInteger(), nullable=False),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "shortfall_kobo BETWEEN 0 AND amount_kobo", name=op.f("ck_chargebacks_shortfall_within_amount")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chargebacks_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chargebacks")),
        sa.UniqueConstraint("reference", name=op.f("uq_chargebacks_reference")),
    )
    op.create_index(op.f("ix_chargebacks_user_id"), "chargebacks", ["user_id"], unique=False)
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deleted_accounts_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_deleted_accounts")),
    )
    op.create_index(op.f("ix_deleted_accounts_email_hash"), "deleted_accounts", ["email_hash"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "job_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("query", sa.Text(), nullable=True),
        sa.Column("text_query", postgresql.TSQUERY(), nullable=True),
        sa.Column("kind", sa.Enum("job", "gig", name="jobkind", native_enum=False, length=40), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "full_time",
                "part_time",
                "contract",
                "internship",
                "remote",
                "project",
                name="jobtype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_remote", sa.Boolean(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "design",
                "writing",
                "web_development",
                "marketing",
                "video",
                "data",
                "technology",
                "sales",
                "finance",
                "administration",
                "customer_service",
                "education",
                "health",
                "engineering",
                "logistics",
                "hospitality",
                "trades",
                "agriculture",
                "security",
                "domestic",
                "legal",
                "other",
                name="jobcategory",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("min_salary_kobo", sa.BigInteger(), nullable=True),
        sa.Column("max_salary_kobo", sa.BigInteger(), nullable=True),
        sa.Column("last_pushed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_job_alerts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_alerts")),
    )
    op.create_index(op.f("ix_job_alerts_user_id"), "job_alerts", ["user_id"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("poster_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("job", "gig", name="jobkind", native_enum=False, length=40), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "full_time",
                "part_time",
                "contract",
                "internship",
                "remote",
                "project",
                name="jobtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "design",
                "writing",
                "web_development",
                "marketing",
                "video",
                "data",
                "technology",
                "sales",
                "finance",
                "administration",
                "customer_service",
                "education",
                "health",
                "engineering",
                "logistics",
                "hospitality",
                "trades",
                "agriculture",
                "security",
                "domestic",
                "legal",
                "other",
                name="jobcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("company_name", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("skills", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_remote", sa.Boolean(), nullable=False),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("salary_min_kobo", sa.BigInteger(), nullable=True),
        sa.Column("salary_max_kobo", sa.BigInteger(), nullable=True),
        sa.Column(
            "salary_period",
            sa.Enum("hour", "day", "week", "month", "year", name="salaryperiod", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("budget_kobo", sa.BigInteger(), nullable=True),
        sa.Column(
            "monthly_pay_kobo",
            sa.BigInteger(),
            sa.Computed(
                "coalesce(budget_kobo, coalesce(salary_max_kobo, salary_min_kobo) * CASE salary_period WHEN 'hour' THEN 2112 WHEN 'day' THEN 264 WHEN 'week' THEN 52 WHEN 'month' THEN 12 WHEN 'year' THEN 1 END / 12)",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("deadline", sa.Date(), nullable=False),
        sa.Column("reminded_deadline", sa.Date(), nullable=True),
        sa.Column("status", sa.Enum("open", "closed", name="jobstatus", native_enum=False, length=40), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_reason", sa.Text(), nullable=True),
        sa.Column("is_scam_flagged", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.CheckConstraint("is_remote OR state IS NOT NULL", name=op.f("ck_jobs_located_or_remote")),
        sa.CheckConstraint("salary_min_kobo <= salary_max_kobo", name=op.f("ck_jobs_salary_range")),
        sa.ForeignKeyConstraint(["poster_id"], ["users.id"], name=op.f("fk_jobs_poster_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(
        op.f("ix_jobs_category_created_at_id"),
        "jobs",
        ["category", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_jobs_created_at_id"),
        "jobs",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_jobs_deadline"), "jobs", ["deadline"], unique=False, postgresql_where=sa.text("status = 'open'")
    )
    op.create_index(
        op.f("ix_jobs_is_remote_created_at_id"),
        "jobs",
        ["is_remote", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_jobs_kind_created_at_id"),
        "jobs",
        ["kind", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_jobs_monthly_pay_kobo"),
        "jobs",
        ["monthly_pay_kobo"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND hidden_at IS NULL"),
    )
    op.create_index(op.f("ix_jobs_poster_id_created_at_id"), "jobs", ["poster_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_jobs_scam_flagged",
        "jobs",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_scam_flagged AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_jobs_search_vector_category_state"),
        "jobs",
        ["search_vector", "category", "state"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'open' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_jobs_state_city_created_at_id"),
        "jobs",
        ["state", "city", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_jobs_state_created_at_id"),
        "jobs",
        ["state", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_jobs_type_created_at_id"),
        "jobs",
        ["type", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open' AND hidden_at IS NULL"),
    )
    op.create_table(
        "ledger_transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "source_account",
            sa.Enum(
                "wallet",
                "held",
                "provider",
                "escrow",
                "fee_revenue",
                "referral_expense",
                "clearing",
                name="ledgeraccount",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "destination_account",
            sa.Enum(
                "wallet",
                "held",
                "provider",
                "escrow",
                "fee_revenue",
                "referral_expense",
                "clearing",
                name="ledgeraccount",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_kobo", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("amount_kobo > 0", name=op.f("ck_ledger_transfers_positive_amount")),
        sa.CheckConstraint("source_account <> destination_account", name=op.f("ck_ledger_transfers_distinct_accounts")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ledger_transfers_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_transfers")),
        sa.UniqueConstraint("reference", name=op.f("uq_ledger_transfers_reference")),
    )
    op.create_index(
        op.f("ix_ledger_transfers_campaign_id"),
        "ledger_transfers",
        ["campaign_id"],
        unique=False,
        postgresql_where=sa.text("campaign_id IS NOT NULL"),
    )
    op.create_index(
        "ix_ledger_transfers_fee_refunds",
        "ledger_transfers",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("source_account = 'fee_revenue'"),
    )
    op.create_index(op.f("ix_ledger_transfers_user_id"), "ledger_transfers", ["user_id"], unique=False)
    op.create_table(
        "muted_push_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "tasks",
                "campaigns",
                "wallet",
                "job_alerts",
                "applications",
                "account",
                name="pushcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_muted_push_categories_user_id")),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_muted_push_categories")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "task_approved",
                "task_rejected",
                "dispute_result",
                "proofs_waiting",
                "review_reminder",
                "campaign_finished",
                "funding",
                "payout",
                "withdrawal_failed",
                "wallet_adjustment",
                "referral_bonus",
                "new_job",
                "application_update",
                "new_applicant",
                "job_closing",
                "membership",
                "verification_result",
                "moderation",
                "security",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "submission",
                "campaign",
                "transaction",
                "job",
                "job_applicants",
                "my_applications",
                "product",
                "service_profile",
                "wallet",
                "my_listings",
                "referrals",
                "membership",
                "identity_verification",
                "account",
                "security",
                name="targettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pushed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"), "notifications", ["user_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "uq_notifications_group",
        "notifications",
        ["user_id", "kind", "target_id"],
        unique=True,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price_kobo", sa.BigInteger(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "phones",
                "computers",
                "home",
                "fashion",
                "electronics",
                "power",
                "vehicles",
                "beauty",
                "children",
                "sport",
                "food",
                "equipment",
                "property",
                "other",
                name="productcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "condition", sa.Enum("new", "used", name="productcondition", native_enum=False, length=40), nullable=False
        ),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "sold", "removed", name="productstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_reason", sa.Text(), nullable=True),
        sa.Column("is_scam_flagged", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.CheckConstraint("price_kobo > 0", name=op.f("ck_products_positive_price")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_products_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_category_created_at_id"),
        "products",
        ["category", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_category_price_kobo_id"),
        "products",
        ["category", "price_kobo", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_created_at_id"),
        "products",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_price_kobo_id"),
        "products",
        ["price_kobo", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        "ix_products_scam_flagged",
        "products",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_scam_flagged AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_search_vector_category_state"),
        "products",
        ["search_vector", "category", "state"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_seller_id_created_at_id"), "products", ["seller_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_products_state_category_created_at_id"),
        "products",
        ["state", "category", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_state_city_created_at_id"),
        "products",
        ["state", "city", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_state_created_at_id"),
        "products",
        ["state", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_products_state_price_kobo_id"),
        "products",
        ["state", "price_kobo", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND hidden_at IS NULL"),
    )
    op.create_table(
        "referrals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("referrer_id", sa.Uuid(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "joined",
                "member_paid",
                "bonus_paid",
                "bonus_reversed",
                name="referralstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("bonus_kobo", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("referrer_id <> invitee_id", name=op.f("ck_referrals_distinct_users")),
        sa.ForeignKeyConstraint(["invitee_id"], ["users.id"], name=op.f("fk_referrals_invitee_id")),
        sa.ForeignKeyConstraint(["referrer_id"], ["users.id"], name=op.f("fk_referrals_referrer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referrals")),
        sa.UniqueConstraint("invitee_id", name=op.f("uq_referrals_invitee_id")),
    )
    op.create_index(
        op.f("ix_referrals_referrer_id_created_at_id"), "referrals", ["referrer_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "product", "job", "profile", "campaign", "user", name="reporttargettype", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "asks_for_payment",
                "asks_for_secrets",
                "dictates_opinion",
                "prohibited",
                "misleading",
                "impersonation",
                "offensive",
                "broken_link",
                "scam_flag",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_reports_owner_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("reporter_id", "target_id", name=op.f("uq_reports_reporter_id_target_id")),
    )
    op.create_index(
        op.f("ix_reports_created_at_id"),
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_reports_owner_id"), "reports", ["owner_id"], unique=False)
    op.create_index(op.f("ix_reports_target_id_status"), "reports", ["target_id", "status"], unique=False)
    op.create_table(
        "service_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("professional", "artisan", name="profilekind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("trade", sa.Text(), nullable=False),
        sa.Column("skills", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("experience_years", sa.BigInteger(), nullable=False),
        sa.Column("rate_text", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column(
            "verification_status",
            sa.Enum(
                "none", "requested", "verified", "rejected", name="verificationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_reason", sa.Text(), nullable=True),
        sa.Column("is_scam_flagged", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_service_profiles_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_profiles")),
        sa.UniqueConstraint("user_id", "kind", name=op.f("uq_service_profiles_user_id_kind")),
    )
    op.create_index(
        op.f("ix_service_profiles_created_at_id"),
        "service_profiles",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_paused AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_service_profiles_kind_created_at_id"),
        "service_profiles",
        ["kind", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_paused AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_service_profiles_kind_state_created_at_id"),
        "service_profiles",
        ["kind", "state", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_paused AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_service_profiles_kind_trade_created_at_id"),
        "service_profiles",
        ["kind", "trade", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_paused AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_service_profiles_kind_verification_status_created_at_id"),
        "service_profiles",
        ["kind", "verification_status", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_paused AND hidden_at IS NULL"),
    )
    op.create_index(
        "ix_service_profiles_scam_flagged",
        "service_profiles",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_scam_flagged AND hidden_at IS NULL"),
    )
    op.create_index(
        op.f("ix_service_profiles_search_vector_kind_state"),
        "service_profiles",
        ["search_vector", "kind", "state"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("NOT is_paused AND hidden_at IS NULL"),
    )
    op.create_table(
        "staff_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "dismiss_reports",
                "uphold_reports",
                "suspend_member",
                "restore_member",
                "approve_verification",
                "reject_verification",
                "uphold_dispute",
                "dismiss_dispute",
                "verify_payment",
                "dismiss_payment",
                "clear_withdrawal_suspension",
                "return_remainder",
                name="staffactionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("amount_kobo", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["member_id"], ["users.id"], name=op.f("fk_staff_actions_member_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["users.id"], name=op.f("fk_staff_actions_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_actions")),
    )
    op.create_index(op.f("ix_staff_actions_created_at_id"), "staff_actions", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_staff_actions_member_id_created_at_id"),
        "staff_actions",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "staff_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("password_fingerprint", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["staff_id"], ["users.id"], name=op.f("fk_staff_sessions_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_sessions")),
    )
    op.create_index(op.f("ix_staff_sessions_staff_id"), "staff_sessions", ["staff_id"], unique=False)
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "product_photo",
                "portfolio_photo",
                "proof",
                "cv",
                "verification",
                name="uploadpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("reference_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(reference_count = 0) = (expires_at IS NOT NULL)", name=op.f("ck_uploads_unreferenced_expires")
        ),
        sa.CheckConstraint("reference_count >= 0", name=op.f("ck_uploads_reference_count")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_uploads_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(
        "ix_uploads_expires_at",
        "uploads",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_uploads_owner_id"), "uploads", ["owner_id"], unique=False)
    op.create_index(op.f("ix_uploads_sha256"), "uploads", ["sha256"], unique=False)
    op.create_table(
        "verification_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "password_reset",
                "email_confirmation",
                "email_change_current_address",
                "email_change_new_address",
                "google_link",
                "pin_reset",
                "staff_sign_in",
                "account_deletion",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_verification_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "verification_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("identity", "listing", name="verificationkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column(
            "document_type",
            sa.Enum(
                "national_id",
                "voters_card",
                "drivers_licence",
                "passport",
                name="identitydocumenttype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("upload_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "none", "requested", "verified", "rejected", name="verificationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'listing') = (profile_id IS NOT NULL)", name=op.f("ck_verification_requests_listing_has_profile")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_verification_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_requests")),
    )
    op.create_index(
        op.f("ix_verification_requests_decided_at"),
        "verification_requests",
        ["decided_at"],
        unique=False,
        postgresql_where=sa.text("upload_ids <> '{}'"),
    )
    op.create_index(
        op.f("ix_verification_requests_kind_created_at_id"),
        "verification_requests",
        ["kind", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.create_index(op.f("ix_verification_requests_user_id"), "verification_requests", ["user_id"], unique=False)
    op.create_table(
        "wallet_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "fund",
                "task_earning",
                "campaign_debit",
                "campaign_refund",
                "withdrawal",
                "withdrawal_reversal",
                "referral_bonus",
                "fee",
                "adjustment",
                name="transactiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "success", "failed", name="transactionstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_kobo", sa.BigInteger(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.CheckConstraint("amount_kobo <> 0", name=op.f("ck_wallet_transactions_non_zero_amount")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallet_transactions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_transactions")),
        sa.UniqueConstraint("reference", name=op.f("uq_wallet_transactions_reference")),
    )
    op.create_index("ix_wallet_transactions_created_at_id", "wallet_transactions", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_wallet_transactions_statement", "wallet_transactions", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "wallets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance_kobo", sa.BigInteger(), nullable=False),
        sa.Column("held_kobo", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("balance_kobo >= 0 AND held_kobo >= 0", name=op.f("ck_wallets_non_negative_amounts")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_wallets")),
    )
    op.create_table(
        "withdrawal_pins",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("pin_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_withdrawal_pins_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_withdrawal_pins")),
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("applicant_id", sa.Uuid(), nullable=False),
        sa.Column("cover_letter", sa.Text(), nullable=False),
        sa.Column("cv_id", sa.Uuid(), nullable=False),
        sa.Column("phone_number", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "accepted", "rejected", name="applicationstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["applicant_id"], ["users.id"], name=op.f("fk_applications_applicant_id")),
        sa.ForeignKeyConstraint(["cv_id"], ["uploads.id"], name=op.f("fk_applications_cv_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_applications_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
        sa.UniqueConstraint("job_id", "applicant_id", name=op.f("uq_applications_job_id_applicant_id")),
    )
    op.create_index(
        op.f("ix_applications_applicant_id_created_at_id"),
        "applications",
        ["applicant_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_applications_cv_id"), "applications", ["cv_id"], unique=False)
    op.create_index(
        op.f("ix_applications_job_id_created_at_id"), "applications", ["job_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "attention_reason",
            sa.Enum(
                "amount_mismatch",
                "currency_mismatch",
                "mode_mismatch",
                "reference_mismatch",
                "dispute_open",
                "otp_required",
                "pending_too_long",
                "status_mismatch",
                name="attentionreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("succeeded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("is_reversed", sa.Boolean(), nullable=False),
        sa.Column("recipient_code", sa.Text(), nullable=True),
        sa.Column("account_name", sa.Text(), nullable=True),
        sa.Column("open_attempt_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["wallet_transactions.id"], name=op.f("fk_payments_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        "ix_payments_attention",
        "payments",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("attention_reason IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_created_at"), "payments", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_payments_next_check_at"),
        "payments",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_table(
        "pending_alert_matches",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_pending_alert_matches_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("job_id", name=op.f("pk_pending_alert_matches")),
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store", sa.Enum("google_play", "app_store", name="store", native_enum=False, length=40), nullable=False
        ),
        sa.Column("store_transaction_id", sa.Text(), nullable=False),
        sa.Column("product_sku", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("ordinary", "test", "promotional", name="purchasekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("referral_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["referral_id"], ["referrals.id"], name=op.f("fk_purchases_referral_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_purchases_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("referral_id", name=op.f("uq_purchases_referral_id")),
        sa.UniqueConstraint("store", "store_transaction_id", name=op.f("uq_purchases_store_store_transaction_id")),
    )
    op.create_index(
        "ix_purchases_unacknowledged",
        "purchases",
        ["id"],
        unique=False,
        postgresql_where=sa.text("needs_acknowledgement"),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "push_devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform", sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=40), nullable=False
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["auth_sessions.id"], name=op.f("fk_push_devices_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_push_devices_token")),
    )
    op.create_index(op.f("ix_push_devices_session_id"), "push_devices", ["session_id"], unique=False)
    op.create_table(
        "saved_cvs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("cv_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["cv_id"], ["uploads.id"], name=op.f("fk_saved_cvs_cv_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_cvs_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_saved_cvs")),
    )
    op.create_index(op.f("ix_saved_cvs_cv_id"), "saved_cvs", ["cv_id"], unique=False)
    op.create_table(
        "saved_products",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_saved_products_product_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_products_user_id")),
        sa.PrimaryKeyConstraint("user_id", "product_id", name=op.f("pk_saved_products")),
    )
    op.create_index(op.f("ix_saved_products_product_id"), "saved_products", ["product_id"], unique=False)
    op.create_index(
        op.f("ix_saved_products_user_id_created_at_product_id"),
        "saved_products",
        ["user_id", "created_at", "product_id"],
        unique=False,
    )
    op.create_table(
        "slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("earner_id", sa.Uuid(), nullable=False),
        sa.Column("target_key", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "reserved",
                "pending",
                "rejected",
                "disputed",
                "approved",
                "released",
                name="slotstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("is_earner_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_slots_campaign_id")),
        sa.ForeignKeyConstraint(["earner_id"], ["users.id"], name=op.f("fk_slots_earner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slots")),
        sa.UniqueConstraint("campaign_id", "earner_id", name=op.f("uq_slots_campaign_id_earner_id")),
    )
    op.create_index(op.f("ix_slots_earner_id_target_key"), "slots", ["earner_id", "target_key"], unique=False)
    op.create_index(
        op.f("ix_slots_expires_at"),
        "slots",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(
        "ix_slots_paid_target",
        "slots",
        ["earner_id", "target_key"],
        unique=True,
        postgresql_where=sa.text("status <> 'released'"),
    )
    op.create_index(
        "ix_slots_unsettled",
        "slots",
        ["earner_id"],
        unique=False,
        postgresql_where=sa.text("status NOT IN ('approved', 'released')"),
    )
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("earner_id", sa.Uuid(), nullable=False),
        sa.Column("attempt", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", name="submissionstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("image_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("image_hashes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("handle", sa.Text(), nullable=True),
        sa.Column("handle_key", sa.Text(), nullable=True),
        sa.Column("proof_text", sa.Text(), nullable=True),
        sa.Column("is_image_reused", sa.Boolean(), nullable=False),
        sa.Column("is_handle_reused", sa.Boolean(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rejected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_auto_approved", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_submissions_campaign_id")),
        sa.ForeignKeyConstraint(["earner_id"], ["users.id"], name=op.f("fk_submissions_earner_id")),
        sa.ForeignKeyConstraint(["slot_id"], ["slots.id"], name=op.f("fk_submissions_slot_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint("slot_id", "attempt", name=op.f("uq_submissions_slot_id_attempt")),
    )
    op.create_index(
        op.f("ix_submissions_campaign_id_status_created_at_id"),
        "submissions",
        ["campaign_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submissions_earner_id_created_at_id"), "submissions", ["earner_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_submissions_handle_key"),
        "submissions",
        ["handle_key"],
        unique=False,
        postgresql_where=sa.text("handle_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_submissions_image_hashes"), "submissions", ["image_hashes"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        "ix_submissions_unreminded",
        "submissions",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending' AND reminded_at IS NULL"),
    )
    op.create_table(
        "disputes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "upheld", "dismissed", name="disputestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("decision_reason", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["slot_id"], ["slots.id"], name=op.f("fk_disputes_slot_id")),
        sa.ForeignKeyConstraint(["submission_id"], ["submissions.id"], name=op.f("fk_disputes_submission_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_disputes")),
        sa.UniqueConstraint("slot_id", name=op.f("uq_disputes_slot_id")),
    )
    op.create_index(op.f("ix_disputes_status_created_at_id"), "disputes", ["status", "created_at", "id"], unique=False)

"""Initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "app_updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="updateplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("runtime_version", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("manifest", "directive", name="updatekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("signature", sa.Text(), nullable=False),
        sa.Column("rollback_target_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rollback_target_id"],
            ["app_updates.id"],
            name=op.f("fk_app_updates_rollback_target_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_updates")),
    )
    op.create_index(
        op.f("ix_app_updates_platform_runtime_version_created_at"),
        "app_updates",
        ["platform", "runtime_version", "created_at"],
        unique=False,
    )
    op.create_table(
        "developers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.Column("cil_email", sa.Text(), nullable=True),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_developers")),
        sa.UniqueConstraint("search_key", name=op.f("uq_developers_search_key")),
    )
    op.create_table(
        "inventory_revisions",
        sa.Column("number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_inventory_revisions")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("mail", "push", name="outboxchannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_channel_next_attempt_at"),
        "outbox_messages",
        ["channel", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "admins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_admins_account_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admins")),
        sa.UniqueConstraint("account_id", name=op.f("uq_admins_account_id")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "project_photo",
                "firm_logo",
                "application_document",
                "quote_pdf",
                name="mediapurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("owner_account_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_account_id"], ["accounts.id"], name=op.f("fk_media_files_owner_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(
        op.f("ix_media_files_owner_account_id"), "media_files", ["owner_account_id"], unique=False
    )
    op.create_table(
        "one_time_codes",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("invitation", "reset", name="codepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_one_time_codes_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", "purpose", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("developer_id", sa.Uuid(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("city_search_key", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("district_search_key", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("commission_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("is_hot_launch", sa.Boolean(), nullable=False),
        sa.Column("launched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("launch_price_egp", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["developer_id"], ["developers.id"], name=op.f("fk_projects_developer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
        sa.UniqueConstraint(
            "developer_id", "search_key", name=op.f("uq_projects_developer_id_search_key")
        ),
    )
    op.create_index(
        op.f("ix_projects_search_key_id"), "projects", ["search_key", "id"], unique=False
    )
    op.create_table(
        "audit_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["admins.id"], name=op.f("fk_audit_records_admin_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_records")),
    )
    op.create_index(
        op.f("ix_audit_records_created_at_id"), "audit_records", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_records_target_id"), "audit_records", ["target_id"], unique=False
    )
    op.create_table(
        "launch_announcements",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_launch_announcements_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_launch_announcements")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "suspended", name="memberstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("push_opt_in", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum("broker", "individual", name="membertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("license_no", sa.Text(), nullable=False),
        sa.Column("firm_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "ar", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_members_account_id")
        ),
        sa.ForeignKeyConstraint(["logo_id"], ["media_files.id"], name=op.f("fk_members_logo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("account_id", name=op.f("uq_members_account_id")),
    )
    op.create_index(
        op.f("ix_members_deletion_requested_at"), "members", ["deletion_requested_at"], unique=False
    )
    op.create_index(op.f("ix_members_logo_id"), "members", ["logo_id"], unique=False)
    op.create_index(op.f("ix_members_search_key_id"), "members", ["search_key", "id"], unique=False)
    op.create_table(
        "payment_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("down_payment_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("years", sa.Integer(), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum(
                "monthly",
                "quarterly",
                "semiannual",
                "annual",
                name="paymentfrequency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("discount_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("maintenance_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("extra_payments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "extra_pct", sa.Numeric(precision=5, scale=2), server_default="0", nullable=False
        ),
        sa.Column(
            "upfront_extra_pct",
            sa.Numeric(precision=5, scale=2),
            server_default="0",
            nullable=False,
        ),
        sa.Column(
            "delivery_extra_pct",
            sa.Numeric(precision=5, scale=2),
            server_default="0",
            nullable=False,
        ),
        sa.Column(
            "total_basis_points",
            sa.Integer(),
            sa.Computed("(100 - discount_pct) * 100", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "upfront_basis_points",
            sa.Integer(),
            sa.Computed("(down_payment_pct + upfront_extra_pct) * 100", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "delivery_basis_points",
            sa.Integer(),
            sa.Computed("(delivery_extra_pct) * 100", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "balance_basis_points",
            sa.Integer(),
            sa.Computed("(100 - down_payment_pct - extra_pct) * 100", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_payment_plans_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_plans")),
    )
    op.create_index(
        op.f("ix_payment_plans_project_id"), "payment_plans", ["project_id"], unique=False
    )
    op.create_table(
        "push_devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_push_devices_token")),
    )
    op.create_index(
        op.f("ix_push_devices_auth_session_id"), "push_devices", ["auth_session_id"], unique=False
    )
    op.create_table(
        "sheet_sources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("developer_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("host", sa.Text(), nullable=True),
        sa.Column("mapping", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "is_mapping_unconfirmed", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("file_content", sa.LargeBinary(), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("content_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["developer_id"], ["developers.id"], name=op.f("fk_sheet_sources_developer_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_sheet_sources_project_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sheet_sources")),
    )
    op.create_index(
        op.f("ix_sheet_sources_developer_id"), "sheet_sources", ["developer_id"], unique=False
    )
    op.create_table(
        "visit_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("booked", sa.Integer(), nullable=False),
        sa.Column("meeting_point", sa.Text(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "booked BETWEEN 0 AND capacity", name=op.f("ck_visit_slots_booked_within_capacity")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_visit_slots_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visit_slots")),
    )
    op.create_index(
        op.f("ix_visit_slots_starts_at_id"), "visit_slots", ["starts_at", "id"], unique=False
    )
    op.create_index(
        "uq_visit_slots_project_start",
        "visit_slots",
        ["project_id", "starts_at"],
        unique=True,
        postgresql_where=sa.text("cancelled_at IS NULL"),
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="applicationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "type",
            sa.Enum("broker", "individual", name="membertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("license_no", sa.Text(), nullable=False),
        sa.Column("firm_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "ar", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["media_files.id"], name=op.f("fk_applications_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_applications_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
    )
    op.create_index(
        op.f("ix_applications_document_id"), "applications", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_applications_status_submitted_at_id"),
        "applications",
        ["status", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_applications_submitted_at_id"),
        "applications",
        ["submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_applications_pending_email",
        "applications",
        ["email"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("interest", sa.Text(), nullable=True),
        sa.Column("budget_egp", sa.BigInteger(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "contacted",
                "qualified",
                "lost",
                "converted",
                name="leadstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("self", "assigned", name="leadsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("follow_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_follow_up_notified", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["members.id"], name=op.f("fk_leads_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leads")),
    )
    op.create_index(
        op.f("ix_leads_owner_id_follow_up_at"),
        "leads",
        ["owner_id", "follow_up_at"],
        unique=False,
        postgresql_where=sa.text("follow_up_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_leads_owner_id_phone"), "leads", ["owner_id", "phone"], unique=False)
    op.create_index(
        op.f("ix_leads_owner_id_received_at_id"),
        "leads",
        ["owner_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leads_owner_id_status_received_at_id"),
        "leads",
        ["owner_id", "status", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_leads_pending_follow_up",
        "leads",
        ["follow_up_at"],
        unique=False,
        postgresql_where=sa.text("follow_up_at IS NOT NULL AND NOT is_follow_up_notified"),
    )
    op.create_index(op.f("ix_leads_received_at_id"), "leads", ["received_at", "id"], unique=False)
    op.create_index(
        "ix_leads_search",
        "leads",
        ["search_key", "phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops", "phone": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_leads_source_received_at_id"),
        "leads",
        ["source", "received_at", "id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "lead_assigned",
                "lead_follow_up_due",
                "lead_matches_found",
                "lead_unassigned",
                "cil_approved",
                "cil_rejected",
                "cil_expiring",
                "cil_expired",
                "deal_stage_changed",
                "deal_price_changed",
                "deal_split_changed",
                "payout_status_changed",
                "cobroke_requested",
                "cobroke_accepted",
                "cobroke_declined",
                "cobroke_released",
                "visit_reminder",
                "visit_cancelled",
                "launch_published",
                "unit_repriced",
                "unit_unlisted",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_notifications_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_member_id_created_at_id"),
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "sheet_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column(
            "trigger",
            sa.Enum(
                "schedule",
                "manual",
                "upload",
                "mapping",
                name="sheetruntrigger",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "needs_review",
                "applied",
                "failed",
                "discarded",
                "superseded",
                name="sheetrunstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("file_content", sa.LargeBinary(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("unit_count", sa.Integer(), nullable=False),
        sa.Column("new_count", sa.Integer(), nullable=False),
        sa.Column("repriced_count", sa.Integer(), nullable=False),
        sa.Column("updated_count", sa.Integer(), nullable=False),
        sa.Column("unlisted_count", sa.Integer(), nullable=False),
        sa.Column("row_error_count", sa.Integer(), nullable=False),
        sa.Column("unknown_value_count", sa.Integer(), nullable=False),
        sa.Column("review_reasons", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("report", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sheet_sources.id"], name=op.f("fk_sheet_runs_source_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sheet_runs")),
    )
    op.create_index(
        op.f("ix_sheet_runs_source_id_created_at_id"),
        "sheet_runs",
        ["source_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_sheet_runs_open_source_id",
        "sheet_runs",
        ["source_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('queued', 'running', 'needs_review')"),
    )
    op.create_table(
        "units",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "apartment",
                "villa",
                "townhouse",
                "duplex",
                "chalet",
                "office",
                "retail",
                name="unittype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("type_label", sa.Text(), nullable=True),
        sa.Column("bedroom_count", sa.Integer(), nullable=True),
        sa.Column("floor", sa.Integer(), nullable=True),
        sa.Column("floor_label", sa.Text(), nullable=True),
        sa.Column("finishing", sa.Text(), nullable=True),
        sa.Column("area_m2", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("price_egp", sa.BigInteger(), nullable=False),
        sa.Column(
            "price_per_m2_egp",
            sa.BigInteger(),
            sa.Computed("round(price_egp / area_m2)", persisted=True),
            nullable=False,
        ),
        sa.Column("delivery_date", sa.Date(), nullable=True),
        sa.Column("delivery_label", sa.Text(), nullable=True),
        sa.Column("is_ready_to_move", sa.Boolean(), nullable=False),
        sa.Column(
            "delivery_sort_date",
            sa.Date(),
            sa.Computed(
                "CASE WHEN is_ready_to_move THEN DATE '0001-01-01' ELSE COALESCE(delivery_date, DATE '9999-12-31') END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column(
            "sheet_status",
            sa.Enum(
                "available", "reserved", "sold", name="unitstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "hold_status",
            sa.Enum(
                "available", "reserved", "sold", name="unitstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "available", "reserved", "sold", name="unitstatus", native_enum=False, length=40
            ),
            sa.Computed(
                "CASE WHEN sheet_status = 'sold' THEN 'sold' ELSE COALESCE(hold_status, sheet_status) END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "price_egp > 0 AND area_m2 > 0", name=op.f("ck_units_positive_price_and_area")
        ),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], name=op.f("fk_units_project_id")),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sheet_sources.id"], name=op.f("fk_units_source_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_units")),
        sa.UniqueConstraint("project_id", "code", name=op.f("uq_units_project_id_code")),
        postgresql_with={
            "autovacuum_vacuum_scale_factor": 0.01,
            "autovacuum_vacuum_insert_scale_factor": 0.01,
        },
    )
    op.create_index(
        "ix_units_area",
        "units",
        [
            "area_m2",
            "id",
            "revision_number",
            "project_id",
            "price_egp",
            "delivery_sort_date",
            "bedroom_count",
            "delivery_date",
            "status",
            "type",
            "search_key",
            "price_per_m2_egp",
        ],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_units_delivery",
        "units",
        [
            "delivery_sort_date",
            "id",
            "revision_number",
            "project_id",
            "price_egp",
            "bedroom_count",
            "delivery_date",
            "status",
            "type",
            "area_m2",
            "search_key",
            "price_per_m2_egp",
        ],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_units_price",
        "units",
        [
            "price_egp",
            "id",
            "revision_number",
            "project_id",
            "delivery_sort_date",
            "bedroom_count",
            "delivery_date",
            "status",
            "type",
            "area_m2",
            "search_key",
            "price_per_m2_egp",
        ],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_units_price_per_m2",
        "units",
        [
            "price_per_m2_egp",
            "id",
            "revision_number",
            "project_id",
            "price_egp",
            "delivery_sort_date",
            "bedroom_count",
            "delivery_date",
            "status",
            "type",
            "area_m2",
            "search_key",
        ],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_units_project",
        "units",
        [
            "project_id",
            "status",
            "price_egp",
            "revision_number",
            "delivery_sort_date",
            "bedroom_count",
            "delivery_date",
            "type",
            "area_m2",
            "search_key",
            "price_per_m2_egp",
            "id",
        ],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_units_search_key",
        "units",
        ["search_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_units_source_id_is_listed"), "units", ["source_id", "is_listed"], unique=False
    )
    op.create_index(
        "ix_units_type",
        "units",
        [
            "status",
            "type",
            "bedroom_count",
            "price_egp",
            "revision_number",
            "project_id",
            "delivery_sort_date",
            "delivery_date",
            "area_m2",
            "search_key",
            "price_per_m2_egp",
            "id",
        ],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_table(
        "cils",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("client_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "approved",
                "rejected",
                "expired",
                "withdrawn",
                name="cilstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_letter_mailed", sa.Boolean(), nullable=False),
        sa.Column("is_expiry_warning_sent", sa.Boolean(), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status <> 'approved' OR expires_at IS NOT NULL",
            name=op.f("ck_cils_approved_has_expiry"),
        ),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_cils_lead_id")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_cils_member_id")),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], name=op.f("fk_cils_project_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cils")),
        sa.UniqueConstraint("number", name=op.f("uq_cils_number")),
    )
    op.create_index(op.f("ix_cils_lead_id"), "cils", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_cils_member_id_submitted_at_id"),
        "cils",
        ["member_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_cils_phone_project_id"), "cils", ["phone", "project_id"], unique=False)
    op.create_index(op.f("ix_cils_project_id"), "cils", ["project_id"], unique=False)
    op.create_index(
        op.f("ix_cils_status_expires_at"), "cils", ["status", "expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_cils_status_submitted_at_id"),
        "cils",
        ["status", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_cils_submitted_at_id"), "cils", ["submitted_at", "id"], unique=False)
    op.create_index(
        "uq_cils_active_phone_project",
        "cils",
        ["phone", "project_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('submitted', 'approved')"),
    )
    op.create_table(
        "deals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("sale_price_egp", sa.BigInteger(), nullable=False),
        sa.Column("commission_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("payout_egp", sa.BigInteger(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "eoi",
                "reservation",
                "contract",
                "closed",
                "cancelled",
                name="dealstage",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("stage_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stage_history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("price_history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column(
            "payout_status",
            sa.Enum(
                "expected", "invoiced", "paid", name="payoutstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("reserved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invoiced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_reference", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "stage <> 'eoi' OR payout_status IS NULL", name=op.f("ck_deals_no_payout_at_eoi")
        ),
        sa.CheckConstraint("sale_price_egp > 0", name=op.f("ck_deals_positive_sale_price")),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_deals_lead_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["members.id"], name=op.f("fk_deals_owner_id")),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_deals_unit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deals")),
        sa.UniqueConstraint("number", name=op.f("uq_deals_number")),
    )
    op.create_index(op.f("ix_deals_lead_id"), "deals", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_deals_owner_id_created_at_id"),
        "deals",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_payout_status_number"),
        "deals",
        ["payout_status", "number"],
        unique=False,
        postgresql_include=["invoiced_at"],
    )
    op.create_index(
        "ix_deals_payout_status_time",
        "deals",
        [sa.literal_column("coalesce(paid_at, invoiced_at, reserved_at)")],
        unique=False,
        postgresql_include=["payout_status", "payout_egp", "paid_at", "invoiced_at", "reserved_at"],
        postgresql_where=sa.text("payout_status IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_deals_stage_number"),
        "deals",
        ["stage", "number"],
        unique=False,
        postgresql_include=["sale_price_egp", "payout_egp"],
    )
    op.create_index(op.f("ix_deals_unit_id"), "deals", ["unit_id"], unique=False)
    op.create_index(
        "uq_deals_active_lead_and_unit",
        "deals",
        ["lead_id", "unit_id"],
        unique=True,
        postgresql_where=sa.text("stage IN ('eoi', 'reservation', 'contract')"),
    )
    op.create_index(
        "uq_deals_unit_hold",
        "deals",
        ["unit_id"],
        unique=True,
        postgresql_where=sa.text("stage IN ('reservation', 'contract', 'closed')"),
    )
    op.create_table(
        "lead_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_lead_notes_author_id")
        ),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_lead_notes_lead_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lead_notes")),
    )
    op.create_index(op.f("ix_lead_notes_author_id"), "lead_notes", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_lead_notes_lead_id_author_id_created_at_id"),
        "lead_notes",
        ["lead_id", "author_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "match_candidates",
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("is_released", sa.Boolean(), nullable=False),
        sa.Column("previous_price_egp", sa.BigInteger(), nullable=False),
        sa.Column("found_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["units.id"], name=op.f("fk_match_candidates_unit_id")
        ),
        sa.PrimaryKeyConstraint("unit_id", name=op.f("pk_match_candidates")),
    )
    op.create_index(
        op.f("ix_match_candidates_found_at"), "match_candidates", ["found_at"], unique=False
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("schedule", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pdf_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_quotes_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_quotes_member_id")),
        sa.ForeignKeyConstraint(
            ["pdf_id"], ["media_files.id"], name=op.f("fk_quotes_pdf_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["payment_plans.id"], name=op.f("fk_quotes_plan_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_quotes_unit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
        sa.UniqueConstraint(
            "lead_id",
            "member_id",
            "content_hash",
            name=op.f("uq_quotes_lead_id_member_id_content_hash"),
        ),
    )
    op.create_index(
        op.f("ix_quotes_member_id_created_at_id"),
        "quotes",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_quotes_pdf_id"), "quotes", ["pdf_id"], unique=False)
    op.create_index(op.f("ix_quotes_plan_id"), "quotes", ["plan_id"], unique=False)
    op.create_index(op.f("ix_quotes_unit_id"), "quotes", ["unit_id"], unique=False)
    op.create_table(
        "saved_searches",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("filters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_saved_searches_lead_id")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_saved_searches_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "lead_id", name=op.f("pk_saved_searches")),
    )
    op.create_table(
        "unit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "released",
                "repriced",
                "unlisted",
                name="uniteventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("previous_price_egp", sa.BigInteger(), nullable=False),
        sa.Column("price_egp", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_unit_events_unit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unit_events")),
    )
    op.create_table(
        "unit_price_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("previous_price_egp", sa.BigInteger(), nullable=False),
        sa.Column("price_egp", sa.BigInteger(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["units.id"], name=op.f("fk_unit_price_changes_unit_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unit_price_changes")),
    )
    op.create_index(
        op.f("ix_unit_price_changes_changed_at"), "unit_price_changes", ["changed_at"], unique=False
    )
    op.create_index(
        op.f("ix_unit_price_changes_unit_id_changed_at"),
        "unit_price_changes",
        ["unit_id", "changed_at"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "booked", "cancelled", "done", name="visitstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_visits_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_visits_member_id")),
        sa.ForeignKeyConstraint(["slot_id"], ["visit_slots.id"], name=op.f("fk_visits_slot_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(op.f("ix_visits_lead_id"), "visits", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_visits_member_id_starts_at_id"),
        "visits",
        ["member_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_reminder_due_at"),
        "visits",
        ["reminder_due_at"],
        unique=False,
        postgresql_where=sa.text("reminder_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_visits_slot_id_created_at_id"),
        "visits",
        ["slot_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_visits_slot_lead",
        "visits",
        ["slot_id", "lead_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.create_table(
        "deal_splits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("share_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("amount_egp", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_owner_id", sa.Uuid(), nullable=True),
        sa.Column("client_phone", sa.Text(), nullable=True),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "deal_id IS NOT NULL OR client_owner_id IS NOT NULL",
            name=op.f("ck_deal_splits_deal_or_client_owner"),
        ),
        sa.CheckConstraint(
            "share_pct > 0 AND share_pct <= 100", name=op.f("ck_deal_splits_share_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["client_owner_id"], ["members.id"], name=op.f("fk_deal_splits_client_owner_id")
        ),
        sa.ForeignKeyConstraint(["deal_id"], ["deals.id"], name=op.f("fk_deal_splits_deal_id")),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_deal_splits_lead_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_deal_splits_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_deal_splits_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deal_splits")),
        sa.UniqueConstraint("deal_id", "member_id", name=op.f("uq_deal_splits_deal_id_member_id")),
    )
    op.create_index(op.f("ix_deal_splits_lead_id"), "deal_splits", ["lead_id"], unique=False)
    op.create_index(
        op.f("ix_deal_splits_member_id_deal_id"),
        "deal_splits",
        ["member_id", "deal_id"],
        unique=False,
        postgresql_include=["amount_egp"],
    )
    op.create_index(
        "ix_deal_splits_waiting",
        "deal_splits",
        ["client_owner_id"],
        unique=False,
        postgresql_where=sa.text("deal_id IS NULL"),
    )
    op.create_table(
        "cobroke_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("poster_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("have_client", "have_unit", name="offerkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("split_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "matched", "closed", name="offerstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("taker_id", sa.Uuid(), nullable=True),
        sa.Column("split_id", sa.Uuid(), nullable=True),
        sa.Column("matched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'matched') = (taker_id IS NOT NULL)",
            name=op.f("ck_cobroke_offers_match_has_taker"),
        ),
        sa.CheckConstraint(
            "split_pct > 0 AND split_pct < 100", name=op.f("ck_cobroke_offers_split_in_range")
        ),
        sa.CheckConstraint(
            "taker_id <> poster_id", name=op.f("ck_cobroke_offers_taker_is_not_poster")
        ),
        sa.ForeignKeyConstraint(
            ["poster_id"], ["members.id"], name=op.f("fk_cobroke_offers_poster_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_cobroke_offers_project_id")
        ),
        sa.ForeignKeyConstraint(
            ["split_id"],
            ["deal_splits.id"],
            name=op.f("fk_cobroke_offers_split_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["taker_id"], ["members.id"], name=op.f("fk_cobroke_offers_taker_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cobroke_offers")),
        sa.UniqueConstraint("split_id", name=op.f("uq_cobroke_offers_split_id")),
    )
    op.create_index(
        op.f("ix_cobroke_offers_created_at_id"),
        "cobroke_offers",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cobroke_offers_poster_id"), "cobroke_offers", ["poster_id"], unique=False
    )
    op.create_index(
        op.f("ix_cobroke_offers_status_created_at_id"),
        "cobroke_offers",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "cobroke_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                name="offerrequeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_cobroke_requests_lead_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["cobroke_offers.id"], name=op.f("fk_cobroke_requests_offer_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["members.id"], name=op.f("fk_cobroke_requests_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cobroke_requests")),
        sa.UniqueConstraint(
            "offer_id", "requester_id", name=op.f("uq_cobroke_requests_offer_id_requester_id")
        ),
    )
    op.create_index(
        op.f("ix_cobroke_requests_lead_id"), "cobroke_requests", ["lead_id"], unique=False
    )
    op.create_index(
        op.f("ix_cobroke_requests_requester_id"), "cobroke_requests", ["requester_id"], unique=False
    )
    op.create_index(
        "uq_cobroke_requests_accepted",
        "cobroke_requests",
        ["offer_id"],
        unique=True,
        postgresql_where=sa.text("status = 'accepted'"),
    )

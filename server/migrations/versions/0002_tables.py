"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from migrations.column_types import ExtensionType

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "job_runs",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("period", sa.BigInteger(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("job_name", "period", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "outbox_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("ordering_key", sa.Uuid(), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_tasks")),
    )
    op.create_index(
        "ix_outbox_tasks_failed",
        "outbox_tasks",
        ["name", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("attempt_count > 0"),
    )
    op.create_index(
        op.f("ix_outbox_tasks_ordering_key_sequence_number"),
        "outbox_tasks",
        ["ordering_key", "sequence_number"],
        unique=False,
    )
    op.create_index(op.f("ix_outbox_tasks_run_at"), "outbox_tasks", ["run_at"], unique=False)
    op.create_table(
        "place_names",
        sa.Column("name", sa.Text(collation="C"), nullable=False),
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.Column("weight", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("name", "place_id", name=op.f("pk_place_names")),
    )
    op.create_index(
        "ix_place_names_major",
        "place_names",
        ["name"],
        unique=False,
        postgresql_include=["place_id", "weight"],
        postgresql_where=sa.text("weight >= 100000"),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("region_code", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "point",
            ExtensionType("cube"),
            sa.Computed(
                "cube(ARRAY[cos(radians(lat)) * cos(radians(lng)), cos(radians(lat)) * sin(radians(lng)), sin(radians(lat))])",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(
        op.f("ix_places_point"),
        "places",
        ["point"],
        unique=False,
        postgresql_using="gist",
        postgresql_with={"fillfactor": 20},
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("address", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("sign_in_phone", sa.Text(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("avatar_image_id", sa.Uuid(), nullable=True),
        sa.Column(
            "licence_status",
            sa.Enum(
                "missing",
                "pending",
                "approved",
                "rejected",
                name="licencestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_owner", sa.Boolean(), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("super_owner", sa.Boolean(), nullable=False),
        sa.Column("answer_rate", sa.Double(), nullable=True),
        sa.Column("owner_rating_sum", sa.BigInteger(), nullable=False),
        sa.Column("owner_rating_count", sa.BigInteger(), nullable=False),
        sa.Column("owner_trip_count", sa.BigInteger(), nullable=False),
        sa.Column("renter_rating_sum", sa.BigInteger(), nullable=False),
        sa.Column("renter_rating_count", sa.BigInteger(), nullable=False),
        sa.Column("renter_trip_count", sa.BigInteger(), nullable=False),
        sa.Column("payout_account_id", sa.Text(), nullable=True),
        sa.Column("payout_account_last_digits", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("sign_in_phone", name=op.f("uq_users_sign_in_phone")),
    )
    op.create_index(op.f("ix_users_avatar_image_id"), "users", ["avatar_image_id"], unique=False)
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_users_deletion_requested_at",
        "users",
        ["deletion_requested_at", "id"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_index(
        "ix_users_email_search",
        "users",
        [
            sa.literal_column(
                "regexp_replace(normalize(email, NFD), '[\\u0300-\\u036f]', '', 'g')"
            ).label("search_text")
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_users_name_search",
        "users",
        [
            sa.literal_column(
                "regexp_replace(normalize(full_name, NFD), '[\\u0300-\\u036f]', '', 'g')"
            ).label("search_text")
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index("ix_users_phone", "users", ["phone"], unique=False)
    op.create_index(op.f("ix_users_push_token"), "users", ["push_token"], unique=False)
    op.create_index(
        "ix_users_super_owners",
        "users",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("super_owner"),
    )
    op.create_index(
        "ix_users_suspended",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "listing_approved",
                "listing_rejected",
                "listing_unlisted",
                "licence_viewed",
                "licence_approved",
                "licence_rejected",
                "user_suspended",
                "user_reinstated",
                "dispute_decided",
                "report_closed",
                "payment_retried",
                "super_owner_job_run",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "subject_type",
            sa.Enum(
                "user", "listing", "booking", name="auditsubject", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_audit_entries_admin_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id_created_at_id"),
        "audit_entries",
        ["subject_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "listing",
                "licence",
                "avatar",
                "chat",
                "inspection",
                name="imagepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("shared_with_user_id", sa.Uuid(), nullable=True),
        sa.Column("width", sa.BigInteger(), nullable=False),
        sa.Column("height", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_images_owner_id")),
        sa.ForeignKeyConstraint(
            ["shared_with_user_id"], ["users.id"], name=op.f("fk_images_shared_with_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(op.f("ix_images_owner_id"), "images", ["owner_id"], unique=False)
    op.create_table(
        "ledger_months",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("earned", sa.BigInteger(), nullable=False),
        sa.Column("withdrawn", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_ledger_months_owner_id")),
        sa.PrimaryKeyConstraint("owner_id", "currency", "month", name=op.f("pk_ledger_months")),
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "pending_review",
                "live",
                "paused",
                "rejected",
                name="listingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("pauses_after_review", sa.Boolean(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("vehicle", "boat", name="listingkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("seats", sa.Integer(), nullable=True),
        sa.Column(
            "transmission",
            sa.Enum("auto", "manual", name="transmission", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("length_ft", sa.Double(), nullable=True),
        sa.Column("needs_skipper", sa.Boolean(), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("daily_price", sa.BigInteger(), nullable=False),
        sa.Column("deposit_amount", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("instant_book", sa.Boolean(), nullable=False),
        sa.Column("rules", sa.Text(), nullable=False),
        sa.Column("handover_time", sa.Time(), nullable=False),
        sa.Column("advance_notice_hours", sa.Integer(), nullable=False),
        sa.Column("minimum_days", sa.Integer(), nullable=False),
        sa.Column("same_day_turnaround", sa.Boolean(), nullable=False),
        sa.Column("calendar_stale_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("place_label", sa.Text(), nullable=False),
        sa.Column("public_lat", sa.Double(), nullable=True),
        sa.Column("public_lng", sa.Double(), nullable=True),
        sa.Column(
            "public_point",
            ExtensionType("cube"),
            sa.Computed(
                "CASE WHEN public_lat IS NOT NULL THEN cube(ARRAY[cos(radians(public_lat)) * cos(radians(public_lng)), cos(radians(public_lat)) * sin(radians(public_lng)), sin(radians(public_lat))]) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column(
            "cell",
            sa.Integer(),
            sa.Computed(
                "floor((public_lat + 90) * 2) * 720 + floor((public_lng + 180) * 2)", persisted=True
            ),
            nullable=True,
        ),
        sa.Column("rating_sum", sa.BigInteger(), nullable=False),
        sa.Column("rating_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "rating_key",
            sa.Integer(),
            sa.Computed("rating_sum * 1000 / greatest(rating_count, 1)", persisted=True),
            nullable=False,
        ),
        sa.Column("trip_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "state <> 'live' OR (daily_price > 0 AND public_lat IS NOT NULL AND deleted_at IS NULL)",
            name=op.f("ck_listings_live_is_bookable"),
        ),
        sa.CheckConstraint(
            "daily_price >= 0 AND deposit_amount >= 0",
            name=op.f("ck_listings_non_negative_amounts"),
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_listings_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
    )
    op.create_index("ix_listings_newest", "listings", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_listings_owner_id_created_at_id"),
        "listings",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_photo_ids"),
        "listings",
        ["photo_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_listings_search_distance",
        "listings",
        ["public_point"],
        unique=False,
        postgresql_using="gist",
        postgresql_include=[
            "id",
            "owner_id",
            "kind",
            "seats",
            "transmission",
            "length_ft",
            "currency",
            "daily_price",
            "instant_book",
            "calendar_stale_at",
            "time_zone",
            "handover_time",
            "advance_notice_hours",
            "minimum_days",
            "same_day_turnaround",
        ],
        postgresql_where=sa.text("state = 'live'"),
    )
    op.create_index(
        "ix_listings_search_map",
        "listings",
        [sa.literal_column("point(public_lng, public_lat)")],
        unique=False,
        postgresql_using="gist",
        postgresql_include=[
            "id",
            "owner_id",
            "kind",
            "seats",
            "transmission",
            "length_ft",
            "currency",
            "daily_price",
            "instant_book",
            "calendar_stale_at",
            "time_zone",
            "handover_time",
            "advance_notice_hours",
            "minimum_days",
            "same_day_turnaround",
            "public_lat",
            "public_lng",
        ],
        postgresql_where=sa.text("state = 'live'"),
    )
    op.create_index(
        "ix_listings_search_price",
        "listings",
        ["cell", "currency", "daily_price", "id"],
        unique=False,
        postgresql_using="btree",
        postgresql_include=[
            "owner_id",
            "kind",
            "seats",
            "transmission",
            "length_ft",
            "instant_book",
            "calendar_stale_at",
            "time_zone",
            "handover_time",
            "advance_notice_hours",
            "minimum_days",
            "same_day_turnaround",
            "public_point",
        ],
        postgresql_where=sa.text("state = 'live'"),
    )
    op.create_index(
        "ix_listings_search_rating",
        "listings",
        ["cell", "rating_key", "id"],
        unique=False,
        postgresql_using="btree",
        postgresql_include=[
            "owner_id",
            "kind",
            "seats",
            "transmission",
            "length_ft",
            "currency",
            "daily_price",
            "instant_book",
            "calendar_stale_at",
            "time_zone",
            "handover_time",
            "advance_notice_hours",
            "minimum_days",
            "same_day_turnaround",
            "public_point",
        ],
        postgresql_where=sa.text("state = 'live'"),
    )
    op.create_index(
        "ix_listings_search_world_rating",
        "listings",
        ["rating_key", "id"],
        unique=False,
        postgresql_using="btree",
        postgresql_include=[
            "owner_id",
            "kind",
            "seats",
            "transmission",
            "length_ft",
            "currency",
            "daily_price",
            "instant_book",
            "calendar_stale_at",
            "time_zone",
            "handover_time",
            "advance_notice_hours",
            "minimum_days",
            "same_day_turnaround",
        ],
        postgresql_where=sa.text("state = 'live'"),
    )
    op.create_index(
        op.f("ix_listings_submitted_at_id"),
        "listings",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'pending_review'"),
    )
    op.create_index(
        "ix_listings_title_search",
        "listings",
        [
            sa.literal_column(
                "regexp_replace(normalize(title, NFD), '[\\u0300-\\u036f]', '', 'g')"
            ).label("search_text")
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "bookings",
                "trips",
                "disputes",
                "messages",
                "reviews",
                "payouts",
                "listings",
                "alerts",
                "account",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Boolean(), nullable=False),
        sa.Column("push", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_notification_preferences")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "bookings",
                "trips",
                "disputes",
                "messages",
                "reviews",
                "payouts",
                "listings",
                "alerts",
                "account",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "paid", "failed", name="payoutstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("account_last_digits", sa.Text(), nullable=True),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payouts_positive_amount")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_payouts_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
    )
    op.create_index("ix_payouts_newest", "payouts", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_payouts_one_pending",
        "payouts",
        ["owner_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(
        op.f("ix_payouts_owner_id_created_at_id"),
        "payouts",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payouts_owner_id_idempotency_key"),
        "payouts",
        ["owner_id", "idempotency_key"],
        unique=True,
    )
    op.create_index(
        op.f("ix_payouts_poll_at"),
        "payouts",
        ["poll_at"],
        unique=False,
        postgresql_where=sa.text("poll_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payouts_state_created_at_id"),
        "payouts",
        ["state", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_user_blocks_different_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id")
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id")
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_blocks")),
    )
    op.create_index(op.f("ix_user_blocks_blocked_id"), "user_blocks", ["blocked_id"], unique=False)
    op.create_table(
        "availability_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "start_date <= end_date", name=op.f("ck_availability_alerts_ordered_dates")
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_availability_alerts_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_availability_alerts_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availability_alerts")),
        sa.UniqueConstraint(
            "user_id",
            "listing_id",
            "start_date",
            "end_date",
            name=op.f("uq_availability_alerts_user_id_listing_id_start_date_end_date"),
        ),
    )
    op.create_index(
        op.f("ix_availability_alerts_start_date"),
        "availability_alerts",
        ["start_date"],
        unique=False,
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("renter_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_back_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("listing_title", sa.Text(), nullable=False),
        sa.Column(
            "listing_kind",
            sa.Enum("vehicle", "boat", name="listingkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("cover_image_id", sa.Uuid(), nullable=True),
        sa.Column("place_label", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("rules", sa.Text(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("daily_price", sa.BigInteger(), nullable=False),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("service_fee", sa.BigInteger(), nullable=False),
        sa.Column("owner_fee", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "confirmed",
                "declined",
                "expired",
                "cancelled",
                "active",
                "completed",
                "disputed",
                name="bookingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "request_outcome",
            sa.Enum(
                "answered",
                "unanswered",
                "instant",
                "unpaid",
                "withdrawn",
                "auto_declined",
                name="requestoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "unpaid",
                "unanswered",
                "withdrawn",
                "owner_declined",
                "dates_taken",
                "listing_removed",
                "capture_refused",
                "renter_cancelled",
                "owner_cancelled",
                "weather",
                "deposit_missing",
                "checked_out",
                "auto_completed",
                "dispute_decided",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "cancelled_by",
            sa.Enum("renter", "owner", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "weather_proposed_by",
            sa.Enum("renter", "owner", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disputed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_method_id", sa.Text(), nullable=True),
        sa.Column("card_last_digits", sa.Text(), nullable=True),
        sa.Column("payment_idempotency_key", sa.Text(), nullable=True),
        sa.Column("payment_intent_id", sa.Uuid(), nullable=True),
        sa.Column("captured_amount", sa.BigInteger(), nullable=False),
        sa.Column("refunded_amount", sa.BigInteger(), nullable=False),
        sa.Column("owner_share", sa.BigInteger(), nullable=False),
        sa.Column("platform_share", sa.BigInteger(), nullable=False),
        sa.Column("deposit_amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "deposit_state",
            sa.Enum(
                "none",
                "scheduled",
                "held",
                "declined",
                "released",
                "awarded",
                "captured",
                name="depositstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deposit_hold_id", sa.Uuid(), nullable=True),
        sa.Column("deposit_lapses_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deposit_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deposit_award", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "deposit_award <= deposit_amount", name=op.f("ck_bookings_award_within_deposit")
        ),
        sa.CheckConstraint(
            "ended_at IS NULL OR captured_amount = refunded_amount + owner_share + platform_share",
            name=op.f("ck_bookings_shares_add_up"),
        ),
        sa.CheckConstraint(
            "least(subtotal, service_fee, owner_fee, deposit_amount, captured_amount, refunded_amount, owner_share, platform_share, deposit_award) >= 0",
            name=op.f("ck_bookings_non_negative_amounts"),
        ),
        sa.CheckConstraint("renter_id <> owner_id", name=op.f("ck_bookings_different_parties")),
        sa.CheckConstraint(
            "start_date <= end_date AND days >= 1", name=op.f("ck_bookings_ordered_dates")
        ),
        sa.CheckConstraint(
            "subtotal = days * daily_price AND total = subtotal + service_fee",
            name=op.f("ck_bookings_price_adds_up"),
        ),
        sa.ForeignKeyConstraint(
            ["cover_image_id"],
            ["images.id"],
            name=op.f("fk_bookings_cover_image_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_bookings_listing_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_bookings_owner_id")),
        sa.ForeignKeyConstraint(["renter_id"], ["users.id"], name=op.f("fk_bookings_renter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_cover_image_id"), "bookings", ["cover_image_id"], unique=False
    )
    op.create_index(
        "ix_bookings_deposit_due_at",
        "bookings",
        ["deposit_due_at"],
        unique=False,
        postgresql_where=sa.text("deposit_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_bookings_due_back_at",
        "bookings",
        ["due_back_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_bookings_expires_at",
        "bookings",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_listing_id_renter_id"),
        "bookings",
        ["listing_id", "renter_id"],
        unique=False,
    )
    op.create_index("ix_bookings_newest", "bookings", ["requested_at", "id"], unique=False)
    op.create_index(
        op.f("ix_bookings_owner_id_paid_at"), "bookings", ["owner_id", "paid_at"], unique=False
    )
    op.create_index(
        "ix_bookings_owner_open",
        "bookings",
        ["owner_id", "starts_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_bookings_owner_past",
        "bookings",
        ["owner_id", "ended_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NOT NULL AND paid_at IS NOT NULL"),
    )
    op.create_index(
        "ix_bookings_owner_pending",
        "bookings",
        ["owner_id", "expires_at", "id"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(
        "ix_bookings_reminder_at",
        "bookings",
        ["reminder_at"],
        unique=False,
        postgresql_where=sa.text("reminder_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_renter_id_idempotency_key"),
        "bookings",
        ["renter_id", "idempotency_key"],
        unique=True,
    )
    op.create_index(
        "ix_bookings_renter_open",
        "bookings",
        ["renter_id", "starts_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_bookings_renter_past",
        "bookings",
        ["renter_id", "ended_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NOT NULL AND paid_at IS NOT NULL"),
    )
    op.create_table(
        "calendar_exports",
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("secret", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_calendar_exports_listing_id")
        ),
        sa.PrimaryKeyConstraint("listing_id", name=op.f("pk_calendar_exports")),
        sa.UniqueConstraint("secret", name=op.f("uq_calendar_exports_secret")),
    )
    op.create_table(
        "calendar_feeds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("source_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("has_reported_staleness", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_calendar_feeds_listing_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_feeds")),
    )
    op.create_index(
        op.f("ix_calendar_feeds_listing_id"), "calendar_feeds", ["listing_id"], unique=False
    )
    op.create_index(
        op.f("ix_calendar_feeds_next_sync_at"), "calendar_feeds", ["next_sync_at"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("renter_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("renter_id <> owner_id", name=op.f("ck_conversations_different_users")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_conversations_listing_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_conversations_owner_id")),
        sa.ForeignKeyConstraint(
            ["renter_id"], ["users.id"], name=op.f("fk_conversations_renter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "listing_id", "renter_id", name=op.f("uq_conversations_listing_id_renter_id")
        ),
    )
    op.create_table(
        "licences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("driving", "boating", name="licencekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "missing",
                "pending",
                "approved",
                "rejected",
                name="licencestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["image_id"], ["images.id"], name=op.f("fk_licences_image_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_licences_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_licences")),
    )
    op.create_index(op.f("ix_licences_image_id"), "licences", ["image_id"], unique=False)
    op.create_index(
        op.f("ix_licences_submitted_at_id"),
        "licences",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_licences_user_id_kind"), "licences", ["user_id", "kind"], unique=True)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "harassment",
                "unsafe",
                "misleading",
                "offensive",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_reports_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_created_at_id"),
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "saved_listings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_saved_listings_listing_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_listings_user_id")),
        sa.PrimaryKeyConstraint("user_id", "listing_id", name=op.f("pk_saved_listings")),
    )
    op.create_index(
        op.f("ix_saved_listings_user_id_created_at_listing_id"),
        "saved_listings",
        ["user_id", "created_at", "listing_id"],
        unique=False,
    )
    op.create_table(
        "conversation_members",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("unread_count", sa.BigInteger(), nullable=False),
        sa.Column("notify_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_members_conversation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id")
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_members")),
    )
    op.create_index(
        "ix_conversation_members_inbox",
        "conversation_members",
        ["user_id", "is_archived", "last_message_at", "conversation_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversation_members_notify_at"),
        "conversation_members",
        ["notify_at"],
        unique=False,
        postgresql_where=sa.text("notify_at IS NOT NULL"),
    )
    op.create_index(
        "ix_conversation_members_unread",
        "conversation_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_table(
        "damage_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum("checkin", "checkout", name="inspectionstage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "angle",
            sa.Enum(
                "front",
                "left",
                "rear",
                "right",
                "interior",
                "dashboard",
                "bow",
                "port",
                "stern",
                "starboard",
                "deck",
                "helm",
                "other",
                name="photoangle",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("repaired_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_damage_records_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_damage_records_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["images.id"],
            name=op.f("fk_damage_records_image_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_damage_records_listing_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_damage_records")),
    )
    op.create_index(
        op.f("ix_damage_records_author_id"), "damage_records", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_damage_records_booking_id"), "damage_records", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_damage_records_image_id"), "damage_records", ["image_id"], unique=False
    )
    op.create_index(
        op.f("ix_damage_records_listing_id_created_at_id"),
        "damage_records",
        ["listing_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "disputes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "damage",
                "no_show",
                "not_returned",
                "not_as_described",
                name="disputereason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("claimed_amount", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answer_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.Column("refund_subtotal", sa.BigInteger(), nullable=True),
        sa.Column("deposit_award", sa.BigInteger(), nullable=True),
        sa.Column("decision_note", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "claimed_amount >= 0 AND refund_subtotal >= 0 AND deposit_award >= 0",
            name=op.f("ck_disputes_amounts_not_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_disputes_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by_id"], ["users.id"], name=op.f("fk_disputes_decided_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_disputes_reporter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_disputes")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_disputes_booking_id")),
    )
    op.create_index(
        op.f("ix_disputes_created_at_id"), "disputes", ["created_at", "id"], unique=False
    )
    op.create_index(
        "ix_disputes_open",
        "disputes",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("decided_at IS NULL"),
    )
    op.create_table(
        "inspection_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum("checkin", "checkout", name="inspectionstage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "angle",
            sa.Enum(
                "front",
                "left",
                "rear",
                "right",
                "interior",
                "dashboard",
                "bow",
                "port",
                "stern",
                "starboard",
                "deck",
                "helm",
                "other",
                name="photoangle",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_inspection_photos_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_inspection_photos_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["images.id"],
            name=op.f("fk_inspection_photos_image_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspection_photos")),
    )
    op.create_index(
        op.f("ix_inspection_photos_booking_id_stage_image_id"),
        "inspection_photos",
        ["booking_id", "stage", "image_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_inspection_photos_image_id"), "inspection_photos", ["image_id"], unique=False
    )
    op.create_table(
        "inspections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum("checkin", "checkout", name="inspectionstage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("fuel_percent", sa.BigInteger(), nullable=True),
        sa.Column("meter_reading", sa.Double(), nullable=True),
        sa.Column(
            "meter_unit",
            sa.Enum("km", "mi", "h", name="meterunit", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(meter_reading IS NULL) = (meter_unit IS NULL)",
            name=op.f("ck_inspections_meter_has_unit"),
        ),
        sa.CheckConstraint(
            "fuel_percent BETWEEN 0 AND 100", name=op.f("ck_inspections_fuel_percent_range")
        ),
        sa.CheckConstraint(
            "meter_reading >= 0", name=op.f("ck_inspections_meter_reading_not_negative")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_inspections_author_id")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_inspections_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspections")),
    )
    op.create_index(
        op.f("ix_inspections_booking_id_stage"), "inspections", ["booking_id", "stage"], unique=True
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("payout_id", sa.Uuid(), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "earning",
                "payout",
                "refund_adjust",
                name="ledgerentrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "trip",
                "late_cancellation",
                "dispute_offset",
                "dispute_decision",
                "deposit_award",
                "withdrawal",
                "payout_reversal",
                name="ledgerreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("fee", sa.BigInteger(), nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(booking_id IS NULL) <> (payout_id IS NULL)", name=op.f("ck_ledger_entries_one_source")
        ),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_ledger_entries_non_zero_amount")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_ledger_entries_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_ledger_entries_owner_id")
        ),
        sa.ForeignKeyConstraint(
            ["payout_id"], ["payouts.id"], name=op.f("fk_ledger_entries_payout_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_booking_id_reason"),
        "ledger_entries",
        ["booking_id", "reason"],
        unique=True,
    )
    op.create_index(
        op.f("ix_ledger_entries_owner_id_available_at"),
        "ledger_entries",
        ["owner_id", "available_at"],
        unique=False,
        postgresql_where=sa.text("booking_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ledger_entries_owner_id_created_at_id"),
        "ledger_entries",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_payout_id_reason"),
        "ledger_entries",
        ["payout_id", "reason"],
        unique=True,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_masked", sa.Boolean(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(["image_id"], ["images.id"], name=op.f("fk_messages_image_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_index(
        op.f("ix_messages_image_id"),
        "messages",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_role",
            sa.Enum("renter", "owner", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("stars", sa.BigInteger(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("publish_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_range")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reviews_author_id")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reviews_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_reviews_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_reviews_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
    )
    op.create_index(op.f("ix_reviews_author_id"), "reviews", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_booking_id_author_id"), "reviews", ["booking_id", "author_id"], unique=True
    )
    op.create_index(
        op.f("ix_reviews_listing_id_target_role_published_at_id"),
        "reviews",
        ["listing_id", "target_role", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reviews_publish_deadline"),
        "reviews",
        ["publish_deadline"],
        unique=False,
        postgresql_where=sa.text("published_at IS NULL"),
    )
    op.create_index(
        op.f("ix_reviews_target_user_id_target_role_published_at_id"),
        "reviews",
        ["target_user_id", "target_role", "published_at", "id"],
        unique=False,
    )
    op.create_table(
        "unavailabilities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "owner_block", "booking", name="unavailabilityreason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("handover_time", sa.Time(), nullable=True),
        sa.Column("frees_end_date", sa.Boolean(), nullable=False),
        sa.Column("calendar_feed_id", sa.Uuid(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("listing_id"), "="),
            (sa.text("daterange(start_date, end_date + (NOT frees_end_date)::integer)"), "&&"),
            where=sa.text("booking_id IS NOT NULL"),
            using="gist",
            name="ex_unavailabilities_booked_dates",
        ),
        sa.CheckConstraint(
            "(reason = 'booking') = (booking_id IS NOT NULL)",
            name=op.f("ck_unavailabilities_booking_reason"),
        ),
        sa.CheckConstraint(
            "start_date < end_date OR NOT frees_end_date",
            name=op.f("ck_unavailabilities_non_empty_range"),
        ),
        sa.CheckConstraint(
            "start_date <= end_date", name=op.f("ck_unavailabilities_ordered_dates")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_unavailabilities_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["calendar_feed_id"],
            ["calendar_feeds.id"],
            name=op.f("fk_unavailabilities_calendar_feed_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_unavailabilities_listing_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unavailabilities")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_unavailabilities_booking_id")),
    )
    op.create_index(
        op.f("ix_unavailabilities_calendar_feed_id"),
        "unavailabilities",
        ["calendar_feed_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unavailabilities_listing_id_end_date_start_date"),
        "unavailabilities",
        ["listing_id", "end_date", "start_date"],
        unique=False,
    )
    op.create_table(
        "dispute_statements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dispute_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_dispute_statements_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["dispute_id"], ["disputes.id"], name=op.f("fk_dispute_statements_dispute_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dispute_statements")),
    )
    op.create_index(
        op.f("ix_dispute_statements_author_id"), "dispute_statements", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_dispute_statements_dispute_id_author_id"),
        "dispute_statements",
        ["dispute_id", "author_id"],
        unique=True,
    )
    op.create_table(
        "dispute_photos",
        sa.Column("statement_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_dispute_photos_image_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["statement_id"],
            ["dispute_statements.id"],
            name=op.f("fk_dispute_photos_statement_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("statement_id", "position", name=op.f("pk_dispute_photos")),
    )
    op.create_index(
        op.f("ix_dispute_photos_image_id"), "dispute_photos", ["image_id"], unique=False
    )

"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_user_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("member", "staff", name="role", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("assembly_name", sa.Text(), nullable=False),
        sa.Column(
            "linked_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("last_change_sequence", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_accounts"),
        sa.UniqueConstraint("external_user_id", name="uq_accounts_external_user_id"),
    )
    op.create_table(
        "feedback",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mail_error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name="fk_feedback_account_id"),
        sa.PrimaryKeyConstraint("account_id", "id", name="pk_feedback"),
    )
    op.create_index("ix_feedback_mailed_at", "feedback", ["mailed_at"])
    op.create_table(
        "receipt_images",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name="fk_receipt_images_account_id"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_receipt_images"),
    )
    op.create_index(
        "ix_receipt_images_account_id_receipt_id",
        "receipt_images",
        ["account_id", "receipt_id"],
    )
    op.create_index(
        "ix_receipt_images_expires_at",
        "receipt_images",
        ["expires_at"],
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name="fk_sessions_account_id"),
        sa.PrimaryKeyConstraint("id", name="pk_sessions"),
    )
    op.create_index("ix_sessions_account_id", "sessions", ["account_id"])
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name="fk_sign_in_codes_account_id"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_sign_in_codes"),
    )
    op.create_table(
        "support_requests",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mail_error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name="fk_support_requests_account_id"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name="pk_support_requests"),
    )
    op.create_index("ix_support_requests_mailed_at", "support_requests", ["mailed_at"])
    op.create_table(
        "receipts",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sent", "imported", "deleted", name="receiptstatus", native_enum=False, length=16
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("mutation_id", sa.Text(), nullable=True),
        sa.Column("image_id", sa.Text(), nullable=True),
        sa.Column("amount_yen", sa.Integer(), nullable=True),
        sa.Column("receipt_date", sa.Date(), nullable=True),
        sa.Column("payee", sa.Text(), nullable=True),
        sa.Column("corners", postgresql.JSONB(none_as_null=True), nullable=True),
        sa.Column("field_reads", postgresql.JSONB(none_as_null=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(mutation_id, image_id, amount_yen, receipt_date, payee, corners,"
            " field_reads, created_at, sent_at) = CASE status WHEN 'deleted' THEN 0 ELSE 9 END",
            name=op.f("ck_receipts_values_match_status"),
        ),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name="fk_receipts_account_id"),
        sa.ForeignKeyConstraint(["image_id"], ["receipt_images.id"], name="fk_receipts_image_id"),
        sa.PrimaryKeyConstraint("account_id", "id", name="pk_receipts"),
    )
    op.create_index(
        "ix_receipts_account_id_change_sequence",
        "receipts",
        ["account_id", "change_sequence"],
        unique=True,
    )
    op.create_index(
        "ix_receipts_account_id_status_change_sequence",
        "receipts",
        ["account_id", "status", "change_sequence"],
    )
    op.create_index("ix_receipts_image_id", "receipts", ["image_id"])


def downgrade() -> None:
    op.drop_table("receipts")
    op.drop_table("support_requests")
    op.drop_table("sign_in_codes")
    op.drop_table("sessions")
    op.drop_table("receipt_images")
    op.drop_table("feedback")
    op.drop_table("accounts")

"""Create blocks and reports, and propagate the operator's moderation to devices"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# Group members hold synced copies of shared recipes and events. A new entry version makes their
# next pull remove a record that the operator has hidden, or bring back one that is shown again.
RESEND_MODERATED_RECORDS = """
CREATE FUNCTION resend_records(owner_id uuid, record_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    entry sync_entries;
BEGIN
    FOR entry IN
        SELECT * FROM sync_entries
        WHERE record_id = ANY(record_ids) AND user_id <> owner_id AND user_id IN (
            SELECT user_id FROM memberships
            WHERE group_id IN (SELECT group_id FROM memberships WHERE user_id = owner_id)
        )
        ORDER BY user_id
    LOOP
        UPDATE users SET sync_version = sync_version + 1 WHERE id = entry.user_id
        RETURNING sync_version INTO entry.version;
        UPDATE sync_entries SET version = entry.version
        WHERE user_id = entry.user_id AND collection = entry.collection
            AND record_id = entry.record_id;
    END LOOP;
END $$;

CREATE FUNCTION resend_hidden_record() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM resend_records(NEW.owner_id, ARRAY[NEW.id]);
    RETURN NULL;
END $$;

CREATE FUNCTION resend_suspended_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM resend_records(NEW.id, ARRAY(
        SELECT id FROM recipes WHERE owner_id = NEW.id
        UNION ALL SELECT id FROM events WHERE owner_id = NEW.id
    ));
    RETURN NULL;
END $$;

CREATE TRIGGER resend_hidden_record AFTER UPDATE OF hidden_at ON recipes
FOR EACH ROW EXECUTE FUNCTION resend_hidden_record();

CREATE TRIGGER resend_hidden_record AFTER UPDATE OF hidden_at ON events
FOR EACH ROW EXECUTE FUNCTION resend_hidden_record();

CREATE TRIGGER resend_suspended_records AFTER UPDATE OF suspended_at ON users
FOR EACH ROW EXECUTE FUNCTION resend_suspended_records();
"""


def reference_user() -> sa.ForeignKey:
    return sa.ForeignKey("users.id", ondelete="CASCADE")


def upgrade() -> None:
    timestamp = sa.DateTime(timezone=True)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), reference_user(), primary_key=True),
        sa.Column("blocked_id", sa.Uuid(), reference_user(), primary_key=True, index=True),
        sa.Column("created_at", timestamp, server_default=sa.func.now(), nullable=False),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("reporter_id", sa.Uuid(), reference_user(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), reference_user(), index=True),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("created_at", timestamp, server_default=sa.func.now(), nullable=False),
        sa.Column("resolved_at", timestamp),
        sa.UniqueConstraint("reporter_id", "target_type", "target_id"),
    )
    op.execute(RESEND_MODERATED_RECORDS)


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION resend_suspended_records, resend_hidden_record, resend_records CASCADE"
    )
    op.drop_table("reports")
    op.drop_table("blocks")

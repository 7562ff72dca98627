"""Let account closure erase the reasons in the audit log, and erase those of closed accounts."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        CREATE OR REPLACE TRIGGER refuse_change
        BEFORE DELETE OR UPDATE OF id, admin_id, action, subject_type, subject_id, created_at
        ON audit_entries FOR EACH ROW EXECUTE FUNCTION refuse_change()
    """)
    op.execute("""
        CREATE TRIGGER refuse_new_detail BEFORE UPDATE OF detail ON audit_entries
        FOR EACH ROW WHEN (NEW.detail <> '') EXECUTE FUNCTION refuse_change()
    """)
    op.execute("""
        WITH closed_users AS (SELECT id FROM users WHERE closed_at IS NOT NULL)
        UPDATE audit_entries SET detail = ''
        WHERE action IN ('listing_rejected', 'listing_unlisted', 'licence_rejected', 'user_suspended')
            AND subject_id IN (
                SELECT id FROM closed_users
                UNION ALL SELECT id FROM listings WHERE owner_id IN (SELECT id FROM closed_users)
            )
    """)

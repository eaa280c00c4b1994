"""Add triggers."""

from alembic import op

revision = "0002"
down_revision = "0001"

APPEND_ONLY_TABLES = (
    "process_events",
    "load_packs",
    "machine_tests",
    "template_revisions",
    "audit_entries",
    "corrections",
)


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% on % is refused: the table is append-only', TG_OP, TG_TABLE_NAME;
        END $$
        """
    )
    for table_name in APPEND_ONLY_TABLES:
        op.execute(
            f"CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON {table_name} "
            "FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()"
        )

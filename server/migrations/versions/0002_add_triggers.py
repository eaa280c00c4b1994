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
    "service_rates",
    "cost_entries",
)

# Adds the rows of the transition table `changed_rows` to dispatch_totals, multiplied by the
# trigger's argument. A center's time zone cannot change once it has packs, so months are stable.
ADD_DISPATCH_TOTALS_FUNCTION = """
CREATE FUNCTION add_dispatch_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    factor integer := TG_ARGV[0];
BEGIN
    INSERT INTO dispatch_totals AS total (
        center_id, month, dept_id, pack_count, zero_rate_count, instrument_count, revenue_cents
    )
    SELECT
        dispatch.center_id,
        to_char(dispatch.at AT TIME ZONE center.time_zone, 'YYYY-MM'),
        dispatch.dept_id,
        factor * count(*),
        factor * count(*) FILTER (WHERE dispatch.rate_cents = 0),
        factor * sum(dispatch.instrument_count),
        factor * sum(dispatch.rate_cents)
    FROM changed_rows AS dispatch
    JOIN centers AS center ON center.id = dispatch.center_id
    WHERE NOT dispatch.is_void
    GROUP BY 1, 2, 3
    ON CONFLICT (center_id, month, dept_id) DO UPDATE SET
        pack_count = total.pack_count + excluded.pack_count,
        zero_rate_count = total.zero_rate_count + excluded.zero_rate_count,
        instrument_count = total.instrument_count + excluded.instrument_count,
        revenue_cents = total.revenue_cents + excluded.revenue_cents;
    RETURN NULL;
END $$
"""
# The operation, its transition table and the factor.
DISPATCH_TOTAL_TRIGGERS = (
    ("insert", "new", 1),
    ("update", "new", 1),
    ("update", "old", -1),
    ("delete", "old", -1),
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
    op.execute(ADD_DISPATCH_TOTALS_FUNCTION)
    for operation, table_kind, factor in DISPATCH_TOTAL_TRIGGERS:
        op.execute(
            f"CREATE TRIGGER total_{operation}_{table_kind} AFTER {operation} ON dispatches "
            f"REFERENCING {table_kind} TABLE AS changed_rows "
            f"FOR EACH STATEMENT EXECUTE FUNCTION add_dispatch_totals('{factor}')"
        )

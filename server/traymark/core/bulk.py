"""Writes many rows of a table in one statement, whose single parameter is a JSON array.

The ORM takes about 0.3 ms a row for the same work, which would dominate a batch of events.
Table and column names come from the models, never from a request.
"""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import event, inspect, text
from sqlalchemy.orm import ORMExecuteState, Session
from sqlalchemy.orm.attributes import set_committed_value

from traymark.core.models import Base, CenterRecord

Row = dict[str, Any]


def queue_insert(session: Session, model: type[Base], **values: object) -> None:
    """Insert a row before the session's next query or its commit, in the order of the calls.

    The model's defaults do not apply, and every call for a model must name the same columns.
    """
    session.info.setdefault("queued_rows", defaultdict(list))[model.__tablename__].append(values)


@event.listens_for(Session, "before_commit")
def insert_queued_rows(session: Session) -> None:
    for table_name, rows in session.info.pop("queued_rows", {}).items():
        columns = ", ".join(rows[0])
        source = build_row_source(table_name)
        execute_for_rows(
            session, f"INSERT INTO {table_name} ({columns}) SELECT {columns} FROM {source}", rows
        )


@event.listens_for(Session, "do_orm_execute")
def insert_queued_rows_before_query(state: ORMExecuteState) -> None:
    insert_queued_rows(state.session)


def update_records(session: Session, records: Sequence[CenterRecord]) -> None:
    """Store the changes of `records`, all of one model, and leave nothing for the flush to do."""
    mapper = inspect(type(records[0]))
    column_names = set(mapper.columns.keys())
    changed_names = [column_names - inspect(record).unmodified for record in records]
    names = sorted(set().union(*changed_names))
    rows = [{name: values[name] for name in ("id", *names)} for values in map(vars, records)]
    table_name = records[0].__tablename__
    assignments = ", ".join(f"{name} = source.{name}" for name in names)
    execute_for_rows(
        session,
        f"UPDATE {table_name} SET {assignments} FROM {build_row_source(table_name)} "
        f"WHERE {table_name}.id = source.id",
        rows,
    )
    for record, row, record_names in zip(records, rows, changed_names, strict=True):
        for name in record_names:
            set_committed_value(record, name, row[name])


def build_row_source(table_name: str) -> str:
    return f"json_populate_recordset(NULL::{table_name}, :rows) AS source"


def execute_for_rows(session: Session, statement: str, rows: Sequence[Row]) -> None:
    session.connection().execute(text(statement), {"rows": to_json(rows).decode()})

"""Builds statements that return a whole response as one JSON value.

One statement reads one snapshot, so a concurrent recall cannot make a trace contradict itself,
and it costs one round trip however many records it holds.
"""

from typing import Any, TypeAlias
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    select,
)

from traymark.accounts.models import User
from traymark.catalog.models import Department
from traymark.core.models import Base
from traymark.core.schemas import Schema
from traymark.media.models import Media, MediaKind
from traymark.media.schemas import MediaRead

AnySelect: TypeAlias = Select[*tuple[Any, ...]]
Expression: TypeAlias = SQLColumnExpression[Any]

CENTER_ID = bindparam("center_id", type_=Uuid)


def select_fields(schema: type[Schema], model: type[Base], **expressions: Expression) -> AnySelect:
    """Select each field of `schema` from `expressions`, or else from the column of its name.

    A field with a default is computed after the query. Every table other than `model` refers to
    the enclosing statement.
    """
    columns = [
        getattr(model, name)
        for name, field in schema.model_fields.items()
        if field.is_required() and name not in expressions
    ]
    labels: list[ColumnElement[Any]] = [
        expression.label(name) for name, expression in expressions.items()
    ]
    return select(*columns, *labels).select_from(model).correlate_except(model)


def build_json_object(query: AnySelect) -> ColumnElement[Any]:
    """Return the single row of `query` as a JSON object, or NULL if there is none."""
    return select(func.to_json(query.subquery().table_valued())).scalar_subquery()


def build_json_array(query: AnySelect) -> ColumnElement[Any]:
    return func.to_json(func.array(build_json_object(query)))


def select_json_text(json_value: ColumnElement[Any]) -> Select[str]:
    """pydantic parses JSON text faster than it validates the driver's dictionaries."""
    return select(cast(json_value, Text))


def select_value(column: Expression, *conditions: ColumnElement[bool]) -> ColumnElement[Any]:
    """Look up one column. Tables that only `conditions` name refer to the enclosing statement."""
    query = select(column)
    return query.correlate_except(*query.columns_clause_froms).where(*conditions).scalar_subquery()


def select_user_name(user_id: SQLColumnExpression[UUID | None]) -> ColumnElement[Any]:
    return select_value(User.display_name, User.id == user_id)


def select_dept_name(dept_id: SQLColumnExpression[UUID | None]) -> ColumnElement[Any]:
    return select_value(Department.name, Department.id == dept_id)


def select_attachments(owner_id: Expression) -> ColumnElement[Any]:
    return build_json_array(
        select_fields(MediaRead, Media)
        .where(
            Media.center_id == CENTER_ID,
            Media.owner_id == owner_id,
            Media.kind != MediaKind.SIGNATURE,
        )
        .order_by(Media.uploaded_at)
    )


def select_signature(media_id: Expression) -> ColumnElement[Any]:
    return build_json_object(
        select_fields(MediaRead, Media).where(Media.center_id == CENTER_ID, Media.id == media_id)
    )

import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, Index, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedAsDataclass, mapped_column

TEXT_ENUM = Enum(
    enum.Enum,
    native_enum=False,
    length=32,
    values_callable=lambda members: [member.value for member in members],
)


class Base(MappedAsDataclass, DeclarativeBase, kw_only=True, eq=False, repr=False):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: TEXT_ENUM,
        list[UUID]: ARRAY(Uuid),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        list[dict[str, Any]]: JSONB,
    }


def reference_table(table_name: str) -> ForeignKey:
    """The key is checked at commit, so one transaction can add related rows in any order."""
    return ForeignKey(f"{table_name}.id", deferrable=True, initially="DEFERRED")


def build_sync_index() -> Index:
    return Index(None, "center_id", "change_number", "id")


class CenterRecord(Base, kw_only=True):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4, sort_order=-2)
    center_id: Mapped[UUID] = mapped_column(reference_table("centers"), sort_order=-1)


class SyncedRecord(CenterRecord, kw_only=True):
    """A row that devices receive through /sync. It is changed only inside `open_write`."""

    __abstract__ = True

    # The socket message that tells devices to sync after a change.
    sync_topic: ClassVar[str] = "reference"
    # For a model whose rows change by the hundred, and which has no nullable JSON column.
    is_updated_in_bulk: ClassVar[bool] = False

    change_number: Mapped[int] = mapped_column(BigInteger, default=0)


class EditableRecord(SyncedRecord, kw_only=True):
    """A record that an administrator edits, and deactivates in place of deleting it."""

    __abstract__ = True

    active: Mapped[bool] = mapped_column(default=True)
    version: Mapped[int] = mapped_column(default=1)


class ChangeCounter(Base, kw_only=True):
    """Numbers a center's writes. Its row lock makes commit order equal to number order."""

    __tablename__ = "change_counters"

    center_id: Mapped[UUID] = mapped_column(reference_table("centers"), primary_key=True)
    value: Mapped[int] = mapped_column(BigInteger, default=0)
    # A restore replaces the epoch, which invalidates every device's cursor.
    epoch: Mapped[UUID] = mapped_column(default_factory=uuid4)

"""The center's own settings. What may change depends on its packs and costs."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from traymark.accounts.audit import audit_update
from traymark.accounts.authentication import AdminActor
from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import Center, CenterType, Language
from traymark.accounts.schemas import CenterRead, Currency, TimeZone, list_time_zones
from traymark.core.database import open_session
from traymark.core.errors import ConflictError
from traymark.core.records import increment_version
from traymark.core.schemas import Name, Schema
from traymark.core.writes import Write, open_write
from traymark.costs.models import CostEntry
from traymark.packs.models import Pack

router = APIRouter(tags=["accounts"])


class CenterUpdate(Schema):
    name: Name
    type: CenterType
    time_zone: TimeZone
    currency: Currency
    language: Language
    version: int


class CenterSettings(Schema):
    center: CenterRead
    # True fixes the time zone and the currency.
    has_records: bool
    time_zones: list[str]


@router.get("/center")
def get_center_settings(actor: AdminActor) -> CenterSettings:
    with open_session() as session:
        return CenterSettings(
            center=CenterRead.model_validate(actor.center),
            has_records=has_packs_or_costs(session, actor.center.id),
            time_zones=list_time_zones(),
        )


@router.put("/center")
def put_center(values: CenterUpdate, actor: AdminActor) -> CenterRead:
    with open_write(actor.center.id) as write:
        center = write.session.get_one(Center, actor.center.id)
        before = CenterRead.model_validate(center)
        update_center(write, center, values)
        after = CenterRead.model_validate(center)
        audit_update(write.session, actor.user, center, center.name, before=before, after=after)
        return after


def update_center(write: Write, center: Center, values: CenterUpdate) -> None:
    increment_version(center, values.version)
    if values.time_zone != center.time_zone:
        check_center_has_no_records(write, field="timeZone")
    if values.currency != center.currency:
        check_center_has_no_records(write, field="currency")
    center.name = values.name
    center.type = values.type
    center.time_zone = values.time_zone
    center.currency = values.currency
    center.language = values.language


def check_center_has_no_records(write: Write, *, field: str) -> None:
    """Another time zone would move records between months; another currency would relabel them."""
    if has_packs_or_costs(write.session, write.center_id):
        detail = f"{field} cannot change once the center has packs or cost entries"
        raise ConflictError(AccountErrorCode.CENTER_SETTING_LOCKED, detail, field=field)


def has_packs_or_costs(session: Session, center_id: UUID) -> bool:
    has_packs = exists().where(Pack.center_id == center_id)
    has_costs = exists().where(CostEntry.center_id == center_id)
    return session.execute(select(or_(has_packs, has_costs))).scalar_one()

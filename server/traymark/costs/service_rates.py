"""The rates of all templates. A change applies from now on, so it never changes a past month."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, aliased

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.models import AuditAction, User
from traymark.catalog.models import Department, ServiceRate, SetTemplate
from traymark.catalog.rates import record_rate
from traymark.core.pagination import PageQuery, build_page, select_page
from traymark.core.records import get_record, increment_version
from traymark.core.schemas import Page
from traymark.core.writes import Write
from traymark.costs.schemas import (
    ClientRate,
    RateChangeInput,
    RateChangeRead,
    TemplateRates,
    TemplateRatesQuery,
)

# For each template: the rate of each department that has one, and the standard rate under None.
CurrentRates = dict[UUID, dict[UUID | None, int]]


def load_current_rates(
    session: Session, center_id: UUID, templates: Sequence[SetTemplate]
) -> CurrentRates:
    query = (
        select(ServiceRate.template_id, ServiceRate.department_id, ServiceRate.rate_cents)
        .where(
            ServiceRate.center_id == center_id,
            ServiceRate.template_id.in_([template.id for template in templates]),
        )
        .order_by(ServiceRate.effective_from)
    )
    rates: CurrentRates = defaultdict(dict)
    for template_id, department_id, rate_cents in session.execute(query):
        if rate_cents is None:
            rates[template_id].pop(department_id, None)
        else:
            rates[template_id][department_id] = rate_cents
    return rates


def load_template_rates(
    session: Session, center_id: UUID, templates: Sequence[SetTemplate]
) -> list[TemplateRates]:
    rates = load_current_rates(session, center_id, templates)
    return [
        TemplateRates(
            template_id=template.id,
            name=template.name,
            code=template.code,
            active=template.active,
            version=template.version,
            rate_cents=rates[template.id][None],
            client_rates=[
                ClientRate(department_id=department_id, rate_cents=rate_cents)
                for department_id, rate_cents in rates[template.id].items()
                if department_id is not None
            ],
        )
        for template in templates
    ]


def list_template_rates(
    session: Session, center_id: UUID, page: TemplateRatesQuery
) -> Page[TemplateRates]:
    """List the templates by code. The cursor is the id of the page's last template."""
    query = select(SetTemplate).where(SetTemplate.center_id == center_id)
    if page.cursor:
        last_code = get_record(session, SetTemplate, center_id, page.cursor).code
        query = query.where(SetTemplate.code > last_code)
    templates = session.scalars(query.order_by(SetTemplate.code).limit(page.limit + 1)).all()
    items = load_template_rates(session, center_id, templates[: page.limit])
    has_more = len(templates) > page.limit
    return Page(items=items, next_cursor=str(items[-1].template_id) if has_more else None)


def change_rate(write: Write, template: SetTemplate, values: RateChangeInput, user: User) -> None:
    subject_name = template.name
    if values.department_id is not None:
        department = get_record(write.session, Department, write.center_id, values.department_id)
        subject_name = f"{template.name} · {department.name}"
    rates = load_current_rates(write.session, write.center_id, [template])[template.id]
    previous_cents = rates.get(values.department_id)
    # Checked before the version, so that a repeated request succeeds.
    if previous_cents == values.rate_cents:
        return
    increment_version(template, values.version)
    record_rate(
        write,
        template_id=template.id,
        department_id=values.department_id,
        rate_cents=values.rate_cents,
        user_id=user.id,
    )
    change = {"field": "rateCents", "before": previous_cents, "after": values.rate_cents}
    record_audit_entry(
        write.session,
        user,
        AuditAction.RECORD_UPDATED,
        subject=template,
        subject_name=subject_name,
        details={"changes": [change]},
    )


def list_rate_changes(
    session: Session, template: SetTemplate, page: PageQuery
) -> Page[RateChangeRead]:
    earlier = aliased(ServiceRate)
    previous_rate = (
        select(earlier.rate_cents)
        .where(
            earlier.center_id == ServiceRate.center_id,
            earlier.template_id == ServiceRate.template_id,
            earlier.department_id.is_not_distinct_from(ServiceRate.department_id),
            earlier.effective_from < ServiceRate.effective_from,
        )
        .order_by(earlier.effective_from.desc())
        .limit(1)
    )
    query = (
        select(
            ServiceRate.__table__,
            previous_rate.label("previous_rate_cents"),
            User.display_name.label("created_by_name"),
        )
        .join(User, User.id == ServiceRate.created_by)
        .where(ServiceRate.center_id == template.center_id, ServiceRate.template_id == template.id)
    )
    rows = session.execute(select_page(query, page, ServiceRate.effective_from, ServiceRate.id))
    changes = [RateChangeRead.model_validate(row) for row in rows]
    return build_page(changes, page, lambda change: (change.effective_from, change.id))

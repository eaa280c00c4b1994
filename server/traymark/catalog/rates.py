from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from traymark.catalog.models import ServiceRate
from traymark.core.records import find_records
from traymark.core.writes import Write


class RateHistory:
    def __init__(self, rates_oldest_first: Iterable[ServiceRate]) -> None:
        self._rates: defaultdict[tuple[UUID, UUID | None], list[ServiceRate]] = defaultdict(list)
        for rate in rates_oldest_first:
            self._rates[rate.template_id, rate.department_id].append(rate)

    def get_rate_cents(self, template_id: UUID, department_id: UUID | None, at: datetime) -> int:
        """Return the department's own rate in force at `at`, or else the standard rate.

        A template's first standard rate also covers any earlier time, so that a device with a
        slow clock cannot dispatch for free.
        """
        standard_rates = self._rates[template_id, None]
        for rates in (self._rates[template_id, department_id], standard_rates):
            in_force = next((rate for rate in reversed(rates) if rate.effective_from <= at), None)
            if in_force is not None and in_force.rate_cents is not None:
                return in_force.rate_cents
        return standard_rates[0].rate_cents or 0


def load_rate_history(
    session: Session, center_id: UUID, template_ids: Collection[UUID]
) -> RateHistory:
    rates = find_records(session, ServiceRate.template_id, center_id, template_ids)
    return RateHistory(sorted(rates, key=lambda rate: rate.effective_from))


def record_rate(
    write: Write,
    *,
    template_id: UUID,
    rate_cents: int | None,
    user_id: UUID,
    department_id: UUID | None = None,
) -> None:
    write.session.add(
        ServiceRate(
            center_id=write.center_id,
            template_id=template_id,
            department_id=department_id,
            rate_cents=rate_cents,
            effective_from=write.now,
            created_by=user_id,
        )
    )

from uuid import uuid4

import pytest

from traymark.accounts.models import AuditEntry

LOCKED_CHANGES = [("timeZone", "Europe/Berlin"), ("currency", "EUR")]


def put_center(center, **values):
    return center.admin.put("/center", json=center.admin.get("/center").json()["center"] | values)


@pytest.mark.parametrize(("field", "value"), LOCKED_CHANGES)
def test_new_center_can_change_time_zone_and_currency(center, field, value):
    put_center(center, **{field: value})

    assert center.admin.get("/me").json()["center"][field] == value


@pytest.mark.parametrize(("field", "value"), LOCKED_CHANGES)
def test_first_pack_fixes_time_zone_and_currency(center, field, value):
    center.add_pack("collected")

    error = put_center(center, **{field: value}).json()

    assert (error["code"], error["field"]) == ("center_setting_locked", field)


def test_first_cost_entry_fixes_the_currency(center):
    entry = {"clientId": str(uuid4()), "month": "2026-03", "category": "labor", "amountCents": 1}
    center.admin.post("/cost-entries", json=entry).raise_for_status()

    assert put_center(center, currency="EUR").json()["code"] == "center_setting_locked"


def test_center_with_packs_can_be_renamed(center):
    center.add_pack("collected")

    assert put_center(center, name="East Hospital").json()["name"] == "East Hospital"


def test_stale_version_is_refused(center):
    put_center(center, name="First edit")

    assert put_center(center, name="Second edit", version=1).json()["code"] == "version_conflict"


def test_unknown_time_zone_is_refused(center):
    assert put_center(center, timeZone="Mars/Olympus").json()["field"] == "timeZone"


def test_change_is_audited(center):
    put_center(center, language="zh")

    [entry] = center.list_records(AuditEntry)

    assert entry.details["changes"] == [{"field": "language", "before": "en", "after": "zh"}]

"""Builds the dispatches and cost entries that a test of costs starts from."""

from datetime import UTC, datetime
from uuid import uuid4

from fastapi.encoders import jsonable_encoder

from tests.event_builders import send_event
from traymark.packs.models import Dispatch

MONTH = "2026-03"
PREVIOUS_MONTH = "2026-02"
MID_MONTH = datetime(2026, 3, 15, tzinfo=UTC)


def add_dispatch(center, pack=None, **values):
    """Store a dispatch in MONTH directly, without its event."""
    pack = pack or center.add_pack("dispatched")
    defaults = {
        "client_id": uuid4(),
        "pack_id": pack.id,
        "template_id": pack.template_id,
        "dept_id": center.department.id,
        "at": MID_MONTH,
        "rate_cents": 5000,
        "instrument_count": pack.instrument_count,
    }
    return center.add_record(Dispatch, **defaults | values)


def dispatch_pack(center, template=None, **values):
    """Dispatch a new pack through the API, in MONTH unless `values` has another `at`."""
    pack = center.add_pack("sterile", template)
    result = send_event(center, "dispatched", pack.barcode, **{"at": MID_MONTH} | values)
    assert result["outcome"] == "applied"
    return pack


def post_json(center, path, **body):
    return center.admin.post(path, json=jsonable_encoder(body))


def post_entry(center, **values):
    defaults = {"clientId": uuid4(), "month": MONTH, "category": "labor", "amountCents": 2000}
    return post_json(center, "/cost-entries", **defaults | values)


def post_reversal(center, entry, **values):
    defaults = {"clientId": uuid4(), "note": "Wrong amount"}
    return post_json(center, f"/cost-entries/{entry['id']}/reversal", **defaults | values)


def get_report(center, month=MONTH):
    return center.admin.get("/costs", params={"month": month}).json()


def list_departments(report):
    return report["internal"]["departments"] + report["external"]["departments"]


def get_statement(center, department_id=None, month=MONTH):
    path = f"/costs/statements/{department_id or center.department.id}"
    return center.admin.get(path, params={"month": month}).json()


def get_dispatch_page(center, department_id=None, **params):
    path = f"/costs/statements/{department_id or center.department.id}/dispatches"
    return center.admin.get(path, params={"month": MONTH} | params).json()

"""Builds and sends the events of a device's queue."""

from uuid import uuid4

from fastapi.encoders import jsonable_encoder

from traymark.core.clock import get_current_time


def build_new_pack(template):
    return {"id": uuid4(), "templateRevisionId": template.revision_id}


def build_event(center, event_type, barcode, **values):
    """Return a valid event by the center's admin. `values` overrides its camelCase fields."""
    user_id = center.admin.user.id
    handover = {
        "deptId": center.department.id,
        "counterpartName": "Sun Yi",
        "signatureMediaId": uuid4(),
    }
    defaults = {
        "collected": {**handover, "newPack": build_new_pack(center.template)},
        "counted": {},
        "packed": {"materialId": center.material.id, "packerId": user_id, "checkerId": user_id},
        "rewash": {"reason": "torn"},
        "dispatched": handover,
        "used": {"patientRef": "P-1001", "procedureDate": center.get_today(), "theatre": "OR 1"},
        "recalled": {"reason": "wet", "note": "Wet wrap"},
    }[event_type]
    envelope = {
        "type": event_type,
        "clientId": uuid4(),
        "userId": user_id,
        "at": get_current_time(),
        "barcode": barcode,
    }
    return jsonable_encoder(envelope | defaults | values)


def post_events(client, *events):
    return client.post("/events", json={"events": events})


def send_event(center, event_type, barcode, **values):
    """Send one event as the center's admin, and return its result."""
    event = build_event(center, event_type, barcode, **values)
    return post_events(center.admin, event).json()["results"][0]


def collect_pack(center, pack):
    return send_event(center, "collected", center.create_barcode(), previousBarcode=pack.barcode)

"""Reads traces and sends corrections through the API."""

from uuid import uuid4

from tests.event_builders import build_event, post_events, send_event
from tests.load_builders import get_success_body, post_json, sterilize_packs, wash_packs
from tests.media_builders import upload_media
from traymark.packs.models import Pack


def read_trace(client, barcode, **params):
    return get_success_body(client.get(f"/trace/pack/{barcode}", params=params))


def list_finding_codes(center, barcode):
    return [finding["code"] for finding in read_trace(center.admin, barcode)["verdict"]["findings"]]


def search_patient(client, ref=None, **params):
    query = params | ({"ref": ref} if ref else {})
    return get_success_body(client.get("/trace/patient", params=query))


def list_used_barcodes(center, ref=None, **params):
    return [item["use"]["barcode"] for item in search_patient(center.admin, ref, **params)["items"]]


def record_event(center, event_type, barcode, **values):
    """Send one event, applied or refused, and return its clientId."""
    event = build_event(center, event_type, barcode, **values)
    post_events(center.admin, event)
    return event["clientId"]


def use_new_pack(center, status="dispatched", **values):
    pack = center.add_pack(status)
    record_event(center, "used", pack.barcode, **values)
    return pack


def start_cycle(center, previous_pack=None, **values):
    barcode = center.create_barcode()
    previous_barcode = previous_pack.barcode if previous_pack else None
    send_event(center, "collected", barcode, previousBarcode=previous_barcode, **values)
    return center.list_records(Pack, barcode=barcode)[0]


def upload_signature(center):
    media_id = uuid4()
    upload_media(center.admin, id=media_id, ownerType="event", kind="signature")
    return media_id


def process_pack(center):
    """Take a new pack from collection to the sterile store with nothing missing or unusual."""
    pack = start_cycle(center, signatureMediaId=upload_signature(center))
    send_event(center, "counted", pack.barcode)
    wash_packs(center, [pack], center.add_equipment("washer", name="Washer 2"))
    checker = center.add_user("pack_steril", display_name="Liu Yang")
    send_event(center, "packed", pack.barcode, checkerId=checker.id)
    machine = center.add_equipment("sterilizer", name="Sterilizer 1")
    center.update_record(sterilize_packs(center, [pack], machine), early_release_reason=None)
    return pack


def post_correction(center, kind, corrected_client_id, client=None, **values):
    body = {"kind": kind, "correctedClientId": corrected_client_id, "note": "Typing error"}
    return post_json(center, client, "/corrections", body | values)

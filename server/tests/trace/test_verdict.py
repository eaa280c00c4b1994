from datetime import timedelta

from tests.event_builders import send_event
from tests.load_builders import PASSING_PARAMS, recall_load, sterilize_packs, wash_packs
from tests.trace.requests import (
    list_finding_codes,
    post_correction,
    process_pack,
    read_trace,
    record_event,
    start_cycle,
    use_new_pack,
)
from traymark.core.clock import get_current_time


def get_level(center, pack):
    return read_trace(center.admin, pack.barcode)["verdict"]["level"]


def test_complete_history_is_green(center):
    verdict = read_trace(center.admin, process_pack(center).barcode)["verdict"]

    assert verdict == {"level": "green", "findings": []}


def test_failed_load_is_red(center):
    pack = center.add_pack("packed")
    sterilize_packs(center, [pack], ciPass=False)

    assert get_level(center, pack) == "red"


def test_used_pack_turns_red_when_its_load_is_recalled(center):
    pack = center.add_pack("packed")
    load = sterilize_packs(center, [pack])
    send_event(center, "dispatched", pack.barcode)
    send_event(center, "used", pack.barcode)
    recall_load(center, load)

    [first_finding, *_] = read_trace(center.admin, pack.barcode)["verdict"]["findings"]

    assert first_finding == {"code": "load_recalled", "level": "red", "loadId": str(load.id)}


def test_failed_wash_that_was_repeated_is_amber(center):
    pack = center.add_pack("counted")
    wash_packs(center, [pack], decision="fail", note="Residue")
    wash_packs(center, [pack])

    assert get_level(center, pack) == "amber"
    assert "earlier_load_failed" in list_finding_codes(center, pack.barcode)


def test_use_of_an_expired_pack_is_red(center):
    pack = center.add_pack("expired", expires_at=get_current_time() - timedelta(days=2))
    send_event(center, "used", pack.barcode)

    assert list_finding_codes(center, pack.barcode)[0] == "unsafe_use"


def test_void_use_is_no_longer_unsafe(center):
    pack = center.add_pack("packed")
    post_correction(center, "void_use", record_event(center, "used", pack.barcode))

    assert "unsafe_use" not in list_finding_codes(center, pack.barcode)


def test_barcode_without_a_pack_is_red(center):
    barcode = center.create_barcode()
    send_event(center, "counted", barcode)

    assert list_finding_codes(center, barcode) == ["pack_unknown", "refused_event"]


def test_overdue_pack_is_expired_before_the_nightly_job(center):
    pack = center.add_pack("sterile", expires_at=get_current_time())

    assert "expired" in list_finding_codes(center, pack.barcode)


def test_pack_without_a_wash_load_says_so(center):
    assert list_finding_codes(center, use_new_pack(center).barcode) == ["no_wash_record"]


def test_packer_who_also_checks_is_noted(center):
    pack = center.add_pack("washed")
    send_event(center, "packed", pack.barcode)

    assert "self_checked" in list_finding_codes(center, pack.barcode)


def test_missing_signature_file_is_pending(center):
    assert list_finding_codes(center, start_cycle(center).barcode) == ["signature_pending"]


def test_early_release_is_noted(center):
    pack = center.add_pack("packed")
    sterilize_packs(center, [pack], earlyReleaseReason="Start was entered late")

    assert "early_release" in list_finding_codes(center, pack.barcode)


def test_pressure_outside_its_range_is_amber(center):
    pack = center.add_pack("packed")
    sterilize_packs(center, [pack], reachedParams=PASSING_PARAMS["gravity"] | {"pressureKPa": 90})

    assert get_level(center, pack) == "amber"
    assert "pressure_out_of_range" in list_finding_codes(center, pack.barcode)


def test_implant_load_waits_for_its_biological_result(center):
    pack = center.add_pack("packed", center.add_template(is_implant=True))
    sterilize_packs(center, [pack])

    assert "biological_pending" in list_finding_codes(center, pack.barcode)


def test_return_without_a_use_report_is_noted(center):
    pack = center.add_pack("dispatched")
    start_cycle(center, pack)

    assert "use_not_reported" in list_finding_codes(center, pack.barcode)


def test_wet_pack_issue_concerns_only_the_wet_pack(center):
    wet_pack, dry_pack = center.add_packs("packed", 2)
    sterilize_packs(center, [wet_pack, dry_pack], wetPackIds=[wet_pack.id])

    assert "open_issue" in list_finding_codes(center, wet_pack.barcode)
    assert "open_issue" not in list_finding_codes(center, dry_pack.barcode)

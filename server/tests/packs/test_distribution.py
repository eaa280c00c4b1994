from datetime import timedelta

from tests.event_builders import build_event, post_events, send_event
from traymark.core.clock import get_current_time
from traymark.packs.models import Dispatch, PatientUse
from traymark.quality.models import QualityIssue


def get_time_days_ago(day_count):
    return get_current_time() - timedelta(days=day_count)


def test_dispatch_stores_the_rate_and_instrument_count(center):
    send_event(center, "dispatched", center.add_pack("sterile").barcode)

    [dispatch] = center.list_records(Dispatch)
    assert (dispatch.rate_cents, dispatch.instrument_count) == (5000, 3)


def test_slow_device_clock_cannot_dispatch_an_expired_pack(center):
    pack = center.add_pack("sterile", expires_at=get_time_days_ago(1))

    result = send_event(center, "dispatched", pack.barcode, at=get_time_days_ago(2))

    assert result["code"] == "pack_expired"


def test_expiry_request_marks_only_overdue_packs(center):
    packs = [
        center.add_pack("sterile", expires_at=get_time_days_ago(1)),
        center.add_pack("sterile"),
    ]

    center.admin.post("/packs/expire")

    assert [center.reload_record(pack).status for pack in packs] == ["expired", "sterile"]


def test_pack_of_an_external_client_goes_to_no_other_department(center):
    owner = center.add_department(is_external_client=True)
    pack = center.add_pack("sterile", owner_dept_id=owner.id)

    assert send_event(center, "dispatched", pack.barcode)["code"] == "wrong_client"


def test_use_of_a_returned_pack_can_be_reported_late(center):
    pack = center.add_pack("dispatched", returned_at=get_current_time())

    assert send_event(center, "used", pack.barcode)["outcome"] == "applied"


def test_use_before_its_dispatch_is_applied_when_the_dispatch_arrives(center):
    pack = center.add_pack("sterile")
    dispatch = build_event(center, "dispatched", pack.barcode)
    send_event(center, "used", pack.barcode)

    post_events(center.admin, dispatch)

    assert center.reload_record(pack).status == "used"
    assert [use.is_refused for use in center.list_records(PatientUse)] == [False]


def test_dispatch_after_a_reported_use_is_refused(center):
    pack = center.add_pack("sterile")
    send_event(center, "used", pack.barcode)

    assert send_event(center, "dispatched", pack.barcode)["code"] == "pack_already_used"


def test_refused_use_keeps_the_patient(center):
    send_event(center, "used", center.add_pack("recalled").barcode)

    assert [use.patient_ref for use in center.list_records(PatientUse)] == ["P-1001"]


def test_refused_use_of_an_unsafe_pack_opens_an_issue(center):
    send_event(center, "used", center.add_pack("quarantined").barcode)

    assert [issue.origin for issue in center.list_records(QualityIssue)] == ["unsafe_use"]


def test_use_in_date_that_is_reported_late_opens_no_issue(center):
    pack = center.add_pack("expired", expires_at=get_time_days_ago(1))

    send_event(center, "used", pack.barcode, procedureDate=center.get_today() - timedelta(days=3))

    assert center.list_records(QualityIssue) == []

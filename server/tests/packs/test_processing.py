from datetime import timedelta

import pytest

from tests.event_builders import build_new_pack, collect_pack, send_event
from traymark.core.clock import get_current_time
from traymark.packs.models import Pack
from traymark.quality.models import QualityIssue

ONE_FORCEPS_SHORT = [{"itemIndex": 1, "actual": 1}]


def list_issue_types(center):
    return [issue.type for issue in center.list_records(QualityIssue)]


def test_collection_links_the_next_cycle_to_the_old_pack(center):
    old_pack = center.add_pack("used")

    collect_pack(center, old_pack)

    [new_pack] = center.list_records(Pack, status="collected")
    assert new_pack.previous_pack_id == old_pack.id


def test_collection_keeps_the_status_of_the_old_pack(center):
    old_pack = center.add_pack("dispatched")

    collect_pack(center, old_pack)

    returned_pack = center.reload_record(old_pack)
    assert returned_pack.status == "dispatched"
    assert returned_pack.returned_at is not None


def test_second_collection_of_one_label_is_a_conflict(center):
    old_pack = center.add_pack("used")
    collect_pack(center, old_pack)

    assert collect_pack(center, old_pack)["code"] == "pack_returned"


def test_collection_refuses_a_sterile_pack(center):
    assert collect_pack(center, center.add_pack("sterile"))["detail"] == "Pack is in state sterile"


def test_collection_from_a_department_needs_a_signature(center):
    result = send_event(center, "collected", center.create_barcode(), signatureMediaId=None)

    assert result["outcome"] == "invalid"


def test_collection_refuses_a_barcode_that_is_in_use(center):
    result = send_event(center, "collected", center.add_pack("washed").barcode)

    assert result["code"] == "barcode_taken"


def test_count_that_differs_needs_a_note(center):
    pack = center.add_pack("collected")

    result = send_event(center, "counted", pack.barcode, differences=ONE_FORCEPS_SHORT)

    assert result["code"] == "note_required"
    assert center.reload_record(pack).status == "collected"


def test_short_count_opens_a_missing_item_issue(center):
    pack = center.add_pack("collected")

    send_event(center, "counted", pack.barcode, differences=ONE_FORCEPS_SHORT, note="Not on tray")

    assert list_issue_types(center) == ["missing_item"]


def test_damage_can_be_reported_with_a_correct_count(center):
    pack = center.add_pack("collected")

    send_event(center, "counted", pack.barcode, problem="damaged", note="Bent tip")

    assert list_issue_types(center) == ["damaged"]


@pytest.mark.parametrize(("item_index", "actual"), [(0, 1000), (0, -1), (2, 1)])
def test_count_outside_its_limits_is_invalid(center, item_index, actual):
    pack = center.add_pack("collected")
    differences = [{"itemIndex": item_index, "actual": actual}]

    result = send_event(center, "counted", pack.barcode, differences=differences, note="Note")

    assert result["outcome"] == "invalid"


def test_packing_sets_expiry_from_the_shelf_life(center):
    pack = center.add_pack("washed")

    send_event(center, "packed", pack.barcode)

    packed_pack = center.reload_record(pack)
    assert packed_pack.expires_at - packed_pack.packed_at == timedelta(days=14)


def test_fast_device_clock_does_not_extend_expiry(center):
    pack = center.add_pack("washed")

    send_event(center, "packed", pack.barcode, at=get_current_time() + timedelta(days=365))

    assert center.reload_record(pack).expires_at <= get_current_time() + timedelta(days=14)


def test_new_stock_starts_a_cycle_as_packed(center):
    send_event(center, "packed", center.create_barcode(), newPack=build_new_pack(center.template))

    assert [pack.status for pack in center.list_records(Pack)] == ["packed"]


def test_short_set_is_marked_incomplete(center):
    pack = center.add_pack("washed")

    send_event(center, "packed", pack.barcode, differences=ONE_FORCEPS_SHORT, note="In repair")

    assert center.reload_record(pack).is_incomplete


def test_rewash_for_soil_opens_a_contamination_issue(center):
    send_event(center, "rewash", center.add_pack("washed").barcode, reason="soiled")

    assert list_issue_types(center) == ["contamination"]

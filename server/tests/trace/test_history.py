from datetime import datetime

import pytest

from tests.event_builders import send_event
from tests.load_builders import (
    get_success_body,
    recall_load,
    start_sterilizer_load,
    sterilize_packs,
    wash_packs,
)
from tests.statements import capture_statements


def list_ids(center, path, **params):
    return [item["id"] for item in get_success_body(center.admin.get(path, params=params))["items"]]


def get_ids(*records):
    return [str(record.id) for record in records]


def add_load(center, **release_values):
    return sterilize_packs(center, [center.add_pack("packed")], **release_values)


def read_load(center, load):
    return get_success_body(center.admin.get(f"/loads/{load.id}"))


def test_load_lists_each_pack_with_its_location(center):
    packs = center.add_packs("packed", 2)
    load = sterilize_packs(center, packs)
    send_event(center, "dispatched", packs[0].barcode)

    locations = [(pack["status"], pack["deptName"]) for pack in read_load(center, load)["packs"]]

    assert locations == [("dispatched", center.department.name), ("sterile", None)]


def test_refused_dispatch_gives_a_recalled_pack_its_location(center):
    pack = center.add_pack("packed")
    load = recall_load(center, sterilize_packs(center, [pack]))
    send_event(center, "dispatched", pack.barcode)

    assert read_load(center, load)["packs"][0]["deptName"] == center.department.name


def test_load_lists_its_biological_test(center):
    load = add_load(center, biPass=True, biLot="B-77")

    [test] = read_load(center, load)["tests"]

    assert (test["kind"], test["isPass"], test["lot"]) == ("biological", True, "B-77")


def test_failed_load_lists_its_issue(center):
    load = add_load(center, ciPass=False)

    assert [issue["type"] for issue in read_load(center, load)["issues"]] == ["load_fail"]


@pytest.mark.parametrize("pack_count", [1, 60])
def test_load_takes_one_statement_after_authentication(center, pack_count):
    load = sterilize_packs(center, center.add_packs("packed", pack_count))

    with capture_statements() as statements:
        read_load(center, load)

    assert len(statements) == 2


def test_load_of_another_center_is_not_found(center, other_center):
    assert center.admin.get(f"/loads/{add_load(other_center).id}").status_code == 404


@pytest.mark.parametrize("path", ["/loads", "/packs"])
def test_history_does_not_cross_centers(center, other_center, path):
    add_load(other_center)

    assert list_ids(center, path) == []


@pytest.mark.parametrize("status", ["running", "pass", "fail", "recalled"])
def test_loads_are_filtered_by_status(center, status):
    loads = {
        "running": start_sterilizer_load(center, [center.add_pack("packed")]),
        "pass": add_load(center),
        "fail": add_load(center, ciPass=False),
        "recalled": recall_load(center, add_load(center)),
    }

    assert list_ids(center, "/loads", status=status) == get_ids(loads[status])


def test_loads_are_filtered_by_kind(center):
    add_load(center)
    wash_load = wash_packs(center, [center.add_pack("counted")])

    assert list_ids(center, "/loads", kind="wash") == get_ids(wash_load)


def test_both_histories_are_filtered_by_machine(center):
    add_load(center)
    pack = center.add_pack("packed")
    load = sterilize_packs(center, [pack])

    assert list_ids(center, "/loads", equipmentId=load.equipment_id) == get_ids(load)
    assert list_ids(center, "/packs", equipmentId=load.equipment_id) == get_ids(pack)


def test_both_histories_are_filtered_by_set(center):
    add_load(center)
    pack = center.add_pack("packed", center.add_template())
    load = sterilize_packs(center, [pack])

    assert list_ids(center, "/loads", templateId=pack.template_id) == get_ids(load)
    assert list_ids(center, "/packs", templateId=pack.template_id) == get_ids(pack)


def test_department_filter_matches_the_owner_and_the_recipient(center):
    department = center.add_department()
    center.add_pack("dispatched")
    owned_pack = center.add_pack("sterile", owner_dept_id=department.id)
    received_pack = center.add_pack("dispatched", dept_id=department.id)

    assert list_ids(center, "/packs", deptId=department.id) == get_ids(received_pack, owned_pack)


def test_packs_are_filtered_by_status(center):
    center.add_pack("sterile")
    pack = center.add_pack("expired")

    assert list_ids(center, "/packs", status="expired") == get_ids(pack)


def test_dates_are_days_in_the_time_zone_of_the_center(center):
    times = ["2027-01-31T15:59Z", "2027-01-31T16:00Z", "2027-02-01T15:59Z", "2027-02-01T16:00Z"]
    packs = [
        center.update_record(center.add_pack("sterile"), created_at=datetime.fromisoformat(time))
        for time in times
    ]

    pack_ids = list_ids(center, "/packs", **{"from": "2027-02-01", "to": "2027-02-01"})

    assert pack_ids == get_ids(packs[2], packs[1])


def test_pages_hold_each_pack_once_when_times_are_equal(center):
    packs = center.add_packs("sterile", 3)

    first_page = center.admin.get("/packs", params={"limit": 2}).json()
    later_ids = list_ids(center, "/packs", cursor=first_page["nextCursor"])

    pack_ids = [item["id"] for item in first_page["items"]] + later_ids
    assert sorted(pack_ids) == sorted(get_ids(*packs))

from datetime import timedelta

import pytest

from tests.event_builders import build_event, post_events, send_event
from tests.load_builders import sterilize_packs
from tests.statements import capture_statements
from tests.trace.requests import list_used_barcodes, search_patient, start_cycle, use_new_pack
from traymark.accounts.models import AuditEntry
from traymark.accounts.permissions import STATIONS, Role


def use_packs(center, packs):
    event_types = ("dispatched", "used")
    events = [build_event(center, type_, pack.barcode) for type_ in event_types for pack in packs]
    post_events(center.admin, *events)


def add_cycles(center, patient_refs):
    """Add consecutive cycles of one set. None stands for a cycle with no use report."""
    cycles = []
    for patient_ref in patient_refs:
        pack = start_cycle(center, cycles[-1] if cycles else None)
        cycles.append(center.update_record(pack, status="dispatched"))
        if patient_ref:
            send_event(center, "used", pack.barcode, patientRef=patient_ref)


def list_cycle_patients(cycles):
    return [[use["patientRef"] for use in cycle["uses"]] for cycle in cycles]


def test_search_lists_the_pack_its_load_and_the_other_packs_in_it(center):
    packs = center.add_packs("packed", 3)
    load = sterilize_packs(center, packs)
    use_packs(center, packs[:1])

    result = search_patient(center.create_client("quality"), "P-1001")

    [item], [contents] = result["items"], result["loads"]
    assert item["trace"]["pack"]["barcode"] == packs[0].barcode
    assert item["trace"]["loads"][0]["id"] == contents["id"] == str(load.id)
    assert [(pack["barcode"], pack["isUsed"]) for pack in contents["packs"]] == [
        (packs[0].barcode, True),
        (packs[1].barcode, False),
        (packs[2].barcode, False),
    ]


@pytest.mark.parametrize("ref", ["Ｐ－１００１", "p-1001", " P-1001 ", "P – 1001"])
def test_search_ignores_width_case_spaces_and_dash_forms(center, ref):
    pack = use_new_pack(center)

    assert list_used_barcodes(center, ref) == [pack.barcode]


def test_reference_is_shown_as_typed(center):
    use_new_pack(center, patientRef="ｐ－1001")

    assert search_patient(center.admin, "P-1001")["items"][0]["use"]["patientRef"] == "ｐ－1001"


@pytest.mark.parametrize("ref", ["P-100", "P-10011", "P-%"])
def test_search_matches_only_the_whole_reference(center, ref):
    use_new_pack(center)

    assert list_used_barcodes(center, ref) == []


@pytest.mark.parametrize("role", sorted(set(Role) - {Role.QUALITY, Role.ADMIN}))
def test_every_other_role_is_refused_even_with_all_stations(center, role):
    client = center.create_client(role, extra_stations=list(STATIONS))

    assert client.get("/trace/patient", params={"ref": "P-1001"}).status_code == 403


def test_search_does_not_cross_centers(center, other_center):
    use_new_pack(other_center)

    assert list_used_barcodes(center, "P-1001") == []


def test_result_names_the_department(center):
    use_new_pack(center)

    [item] = search_patient(center.admin, "P-1001")["items"]

    assert item["use"]["deptName"] == center.department.name


def test_refused_use_names_the_department_of_its_refused_dispatch(center):
    pack = center.add_pack("recalled")
    send_event(center, "dispatched", pack.barcode)
    send_event(center, "used", pack.barcode)

    [item] = search_patient(center.admin, "P-1001")["items"]

    assert item["use"]["deptName"] == center.department.name


def test_refused_use_is_included(center):
    pack = use_new_pack(center, "recalled")

    assert list_used_barcodes(center, "P-1001") == [pack.barcode]


def test_use_of_an_unknown_barcode_is_included(center):
    barcode = center.create_barcode()
    send_event(center, "used", barcode)

    assert list_used_barcodes(center, "P-1001") == [barcode]


def test_result_has_the_nearest_patients_of_the_same_set(center):
    add_cycles(center, ["P-1", "P-2", None, "P-3", "P-4", "P-5"])

    [item] = search_patient(center.admin, "P-3")["items"]

    assert list_cycle_patients(item["earlierCycles"]) == [[], ["P-2"]]
    assert list_cycle_patients(item["laterCycles"]) == [["P-4"]]


def test_date_range_includes_both_ends(center):
    days = [center.get_today() - timedelta(days=day_count) for day_count in range(4)]
    packs = [use_new_pack(center, procedureDate=day) for day in days]

    barcodes = list_used_barcodes(center, **{"from": days[2], "to": days[1]})

    assert barcodes == [packs[1].barcode, packs[2].barcode]


@pytest.mark.parametrize(
    ("params", "expected_code"),
    [
        ({}, "search_term_required"),
        ({"ref": "", "from": "2027-01-01"}, "search_term_required"),
        ({"from": "2027-01-02", "to": "2027-01-01"}, "date_range_invalid"),
        ({"from": "2026-01-01", "to": "2027-01-02"}, "date_range_invalid"),
        ({"ref": "P-1001", "cursor": "not a cursor"}, "invalid_input"),
    ],
)
def test_unbounded_or_malformed_search_is_refused(center, params, expected_code):
    assert center.admin.get("/trace/patient", params=params).json()["code"] == expected_code


def test_empty_parameters_count_as_absent(center):
    pack = use_new_pack(center)

    assert list_used_barcodes(center, "P-1001", **{"from": "", "to": ""}) == [pack.barcode]


def test_pages_hold_each_use_once(center):
    packs = [use_new_pack(center) for _ in range(3)]

    first_page = search_patient(center.admin, "P-1001", limit=2)
    second_page = search_patient(center.admin, "P-1001", cursor=first_page["nextCursor"])

    barcodes = [item["use"]["barcode"] for item in first_page["items"] + second_page["items"]]
    assert sorted(barcodes) == [pack.barcode for pack in packs]
    assert second_page["nextCursor"] is None


def test_search_without_results_is_audited_with_a_masked_reference(center):
    client = center.create_client("quality")

    search_patient(client, "P-1001")

    [entry] = center.list_records(AuditEntry, action="patient_search")
    assert (entry.user_id, entry.subject_name) == (client.user.id, "••••01")


@pytest.mark.parametrize("pack_count", [1, 15])
def test_statement_count_does_not_depend_on_the_results(center, pack_count):
    packs = center.add_packs("packed", pack_count)
    sterilize_packs(center, packs)
    use_packs(center, packs)

    with capture_statements() as statements:
        result = search_patient(center.admin, "P-1001")

    assert (len(result["items"]), len(statements)) == (pack_count, 5)

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories import CenterFactory
from tests.load_builders import get_success_body
from tests.trace.history_model import PATIENT_REFS, HistoryModel
from tests.trace.requests import read_trace, search_patient

STEP_COUNT = 45


def get_barcodes(packs):
    return sorted(pack.record.barcode for pack in packs)


def assert_pack_trace_matches(client, pack):
    trace = read_trace(client, pack.record.barcode)
    is_red = pack.status in ("recalled", "quarantined") or any(
        load.is_recalled or load.result == "fail" for load in pack.latest_loads
    )
    assert trace["pack"]["status"] == pack.status
    assert (trace["verdict"]["level"] == "red") == is_red
    assert [(load["id"], load["result"], bool(load["recalledAt"])) for load in trace["loads"]] == [
        (str(load.record.id), load.result, load.is_recalled) for load in pack.loads
    ]


def assert_patient_trace_matches(client, patient_ref, packs):
    result = search_patient(client, patient_ref)
    used_packs = [pack for pack in packs if pack.patient_ref == patient_ref]
    assert sorted(item["use"]["barcode"] for item in result["items"]) == get_barcodes(used_packs)
    assert {
        load["id"]: sorted(pack["barcode"] for pack in load["packs"]) for load in result["loads"]
    } == {
        str(load.record.id): get_barcodes(load.packs) for pack in used_packs for load in pack.loads
    }


def assert_follow_up_list_matches(client, issue_id, loads):
    follow_up_list = get_success_body(client.get(f"/issues/{issue_id}/patients"))
    expected_uses = {
        (pack.record.barcode, pack.patient_ref)
        for load in loads
        for pack in load.packs
        if pack.patient_ref and load in pack.latest_loads
    }
    assert expected_uses == {
        (use["barcode"], patient["patientRef"])
        for patient in follow_up_list["patients"]
        for use in patient["uses"]
    }


@settings(max_examples=12, deadline=None, derandomize=True)
@given(random=st.randoms(use_true_random=True))
def test_traces_and_recalls_match_the_model(api, random):
    center = CenterFactory(api)
    model = HistoryModel(center, random)

    model.play_steps(STEP_COUNT)

    for pack in model.packs:
        assert_pack_trace_matches(center.admin, pack)
    for patient_ref in PATIENT_REFS:
        assert_patient_trace_matches(center.admin, patient_ref, model.packs)
    for issue_id, loads in model.recalls.items():
        assert_follow_up_list_matches(center.admin, issue_id, loads)

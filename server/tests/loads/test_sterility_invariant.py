"""No sequence of calls dispatches a pack without a passed load since it was last packed."""

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    rule,
    run_state_machine_as_test,
)

from tests.event_builders import send_event
from tests.factories import CenterFactory
from tests.load_builders import (
    GRAVITY_PROGRAM,
    MANUAL_PROGRAM,
    PASSING_PARAMS,
    post_abort,
    post_load,
    post_machine_test,
    post_recall,
    post_release,
)
from traymark.loads.models import Load, LoadKind, LoadResult
from traymark.packs.models import Pack

PACK_COUNT = 4
PACK_INDEXES = st.integers(0, PACK_COUNT - 1)
MACHINE_INDEXES = st.integers(0, 1)
# Counted from the latest load, so that most calls reach one that is still running.
LOAD_OFFSETS = st.sampled_from([0, 0, 0, 1, 2])
MOSTLY_TRUE = st.sampled_from([True, True, True, True, False])
RELEASE_VALUES = {
    "ci_pass": MOSTLY_TRUE,
    "meets_limits": MOSTLY_TRUE,
    "bi_pass": st.sampled_from([None, None, True, True, True, False]),
    "wet_index": st.sampled_from([None, None, None, 0, 1]),
}


class CenterStateMachine(RuleBasedStateMachine):
    """Calls the API in any order, and keeps its own record of which packs may be dispatched.

    The record follows only the requests and whether the server accepted them. It reads no status.
    """

    def __init__(self, api, dispatched_barcodes):
        super().__init__()
        self.center = CenterFactory(api)
        self.dispatched_barcodes = dispatched_barcodes
        self.machines = [self.center.add_equipment("sterilizer") for _ in range(2)]
        self.packs = []
        self.loads = []
        # For each pack: the sterilizer load that it entered since it was last packed.
        self.load_ids_by_pack_id = {}
        self.released_load_ids = set()
        self.biological_pass_load_ids = set()
        self.unsafe_load_ids = set()

    @initialize(has_implant=st.booleans(), **RELEASE_VALUES)
    def run_first_load(self, has_implant, **release_values):
        implant_template = self.center.add_template(is_implant=has_implant)
        self.packs = [
            self.center.add_pack("packed", implant_template),
            *self.center.add_packs("packed", PACK_COUNT - 2),
            self.center.add_pack("washed"),
        ]
        self.run_sterilizer_load(0, **release_values)

    def get_load(self, offset):
        return self.loads[-1 - offset % len(self.loads)]

    def list_free_packs(self, status):
        return self.center.list_records(Pack, status=status, current_load_id=None)

    def start_load(self, packs, machine, program_name):
        response = post_load(self.center, packs, machine, program_name)
        if not check_acceptance(response):
            return None
        [load] = self.center.list_records(Load, id=response.json()["load"]["id"])
        self.loads.append(load)
        return load

    @rule(index=PACK_INDEXES, event_type=st.sampled_from(["counted", "packed", "rewash"]))
    def send_processing_event(self, index, event_type):
        pack = self.packs[index]
        if send_event(self.center, event_type, pack.barcode)["outcome"] == "applied":
            self.load_ids_by_pack_id.pop(pack.id, None)

    @rule(index=PACK_INDEXES)
    def reprocess_pack(self, index):
        self.send_processing_event(index, "counted")
        if load := self.start_load([self.packs[index]], None, MANUAL_PROGRAM):
            check_acceptance(post_release(self.center, load))
        self.send_processing_event(index, "packed")

    @rule(machine_index=MACHINE_INDEXES, index=PACK_INDEXES, is_from_worklist=MOSTLY_TRUE)
    def start_sterilizer(self, machine_index, index, is_from_worklist):
        worklist = self.list_free_packs("packed") if is_from_worklist else []
        packs = worklist or [self.packs[index]]
        if load := self.start_load(packs, self.machines[machine_index], GRAVITY_PROGRAM):
            self.load_ids_by_pack_id |= {pack.id: load.id for pack in packs}

    @rule(machine_index=MACHINE_INDEXES, **RELEASE_VALUES)
    def run_sterilizer_load(self, machine_index, **release_values):
        self.start_sterilizer(machine_index, 0, is_from_worklist=True)
        self.release_load(0, **release_values)

    @rule(offset=LOAD_OFFSETS, **RELEASE_VALUES)
    def release_load(self, offset, ci_pass, meets_limits, bi_pass, wet_index):
        load = self.get_load(offset)
        wet_pack_ids = [] if wet_index is None else [self.packs[wet_index].id]
        response = post_release(
            self.center,
            load,
            ciPass=ci_pass,
            biPass=bi_pass,
            reachedParams=PASSING_PARAMS["gravity"] | {"tempC": 122 if meets_limits else 110},
            wetPackIds=wet_pack_ids,
        )
        if check_acceptance(response):
            self.released_load_ids.add(load.id)
            self.record_biological_result(load, bi_pass)
            if not (ci_pass and meets_limits):
                self.unsafe_load_ids.add(load.id)
            for pack_id in wet_pack_ids:
                self.load_ids_by_pack_id.pop(pack_id)

    @rule(offset=LOAD_OFFSETS, is_pass=MOSTLY_TRUE)
    def enter_biological_result(self, offset, is_pass):
        load = self.get_load(offset)
        for machine in self.machines:
            response = post_machine_test(
                self.center, machine, "biological", is_pass, loadId=load.id
            )
            if check_acceptance(response):
                self.record_biological_result(load, is_pass)

    def record_biological_result(self, load, is_pass):
        if is_pass:
            self.biological_pass_load_ids.add(load.id)
        elif is_pass is False:
            self.unsafe_load_ids.add(load.id)

    @rule(offset=LOAD_OFFSETS, post_request=st.sampled_from([post_abort, post_recall]))
    def abort_or_recall_load(self, offset, post_request):
        load = self.get_load(offset)
        if check_acceptance(post_request(self.center, load)):
            self.unsafe_load_ids.add(load.id)

    @rule(index=PACK_INDEXES)
    def dispatch_pack(self, index):
        pack = self.packs[index]
        if send_event(self.center, "dispatched", pack.barcode)["outcome"] != "applied":
            return
        self.dispatched_barcodes.append(pack.barcode)
        load_id = self.load_ids_by_pack_id.get(pack.id)
        assert load_id in self.released_load_ids - self.unsafe_load_ids
        assert not pack.is_implant or load_id in self.biological_pass_load_ids
        [load] = self.center.list_records(Load, id=load_id)
        assert (load.kind, load.result) == (LoadKind.STERILIZE, LoadResult.PASS)

    def teardown(self):
        for index in range(len(self.packs)):
            self.dispatch_pack(index)


def check_acceptance(response):
    assert response.status_code < 500, response.text
    return response.is_success


def test_no_sequence_of_calls_dispatches_a_pack_without_a_passed_load(api):
    dispatched_barcodes = []

    run_state_machine_as_test(
        lambda: CenterStateMachine(api, dispatched_barcodes),
        settings=settings(
            max_examples=40,
            stateful_step_count=15,
            deadline=None,
            derandomize=True,
            database=None,
            suppress_health_check=list(HealthCheck),
        ),
    )

    assert dispatched_barcodes, "No sequence reached a dispatch, so the invariant was never checked"

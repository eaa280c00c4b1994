"""Plays a random history against the server, and keeps a plain model of what must result."""

from dataclasses import dataclass, field

from tests.event_builders import send_event
from tests.load_builders import (
    recall_load,
    record_machine_test,
    release_load,
    start_sterilizer_load,
    start_wash_load,
)
from tests.trace.requests import start_cycle

PATIENT_REFS = ("P-1001", "P-1002", "P-1003")
READY_STATUSES = {"wash": "counted", "sterilize": "packed"}
RESULT_STATUSES = {
    ("wash", "pass"): "washed",
    ("wash", "fail"): "counted",
    ("sterilize", "pass"): "sterile",
    ("sterilize", "fail"): "quarantined",
}


@dataclass(eq=False)
class ModelPack:
    record: object
    status: str
    loads: list = field(default_factory=list)
    patient_ref: str | None = None
    is_returned: bool = False

    @property
    def latest_loads(self):
        return list({load.kind: load for load in self.loads}.values())

    @property
    def is_in_load(self):
        return any(load.result == "running" for load in self.loads)


@dataclass(eq=False)
class ModelLoad:
    record: object
    kind: str
    machine: object
    packs: list
    result: str = "running"
    is_recalled: bool = False
    biological_pass: bool | None = None


class HistoryModel:
    def __init__(self, center, random):
        self.center = center
        self.random = random
        self.sterilizers = [center.add_equipment("sterilizer") for _ in range(2)]
        self.loads = []
        # The loads in the scope of each recall, by the id of its issue.
        self.recalls = {}
        self.packs = [
            ModelPack(record, status)
            for status, pack_count in (("counted", 4), ("packed", 10))
            for record in center.add_packs(status, pack_count)
        ]

    def play_steps(self, step_count):
        """A step that is not possible in the current state does nothing."""
        weights_by_step = {
            self.start_wash: 3,
            self.start_sterilization: 6,
            self.finish_load: 8,
            self.advance_packs: 8,
            self.record_biological_result: 2,
            self.recall_load: 1,
            self.return_pack: 1,
        }
        steps, weights = zip(*weights_by_step.items(), strict=True)
        for step in self.random.choices(steps, weights, k=step_count):
            step()

    def choose_one(self, candidates):
        return self.random.choice(candidates) if candidates else None

    def start_load(self, kind, start, machine):
        status = READY_STATUSES[kind]
        ready_packs = [pack for pack in self.packs if pack.status == status and not pack.is_in_load]
        if packs := self.random.sample(ready_packs, min(len(ready_packs), 3)):
            record = start(self.center, [pack.record for pack in packs], machine)
            self.loads.append(ModelLoad(record, kind, machine, packs))
            for pack in packs:
                pack.loads.append(self.loads[-1])

    def start_wash(self):
        self.start_load("wash", start_wash_load, None)

    def start_sterilization(self):
        unavailable_machines = [
            load.machine
            for load in self.loads
            if load.result == "running" or load.biological_pass is False
        ]
        machines = [machine for machine in self.sterilizers if machine not in unavailable_machines]
        if machine := self.choose_one(machines):
            self.start_load("sterilize", start_sterilizer_load, machine)

    def finish_load(self):
        if load := self.choose_one([load for load in self.loads if load.result == "running"]):
            result = self.random.choice(["pass", "pass", "pass", "fail"])
            release_load(self.center, load.record, decision=result, note="Checked")
            self.set_result(load, result)

    def set_result(self, load, result):
        load.result = result
        for pack in load.packs:
            if pack.status != "recalled":
                pack.status = RESULT_STATUSES[load.kind, result]

    def advance_packs(self):
        for pack in self.random.sample(self.packs, 5):
            next_status = {
                "collected": "counted",
                "quarantined": "counted",
                "washed": "packed",
                "sterile": "dispatched",
            }.get(pack.status)
            if next_status:
                send_event(self.center, next_status, pack.record.barcode)
                pack.status = next_status
            elif pack.status in ("dispatched", "recalled"):
                self.use_pack(pack)

    def use_pack(self, pack):
        """The use of a recalled pack is refused, and still names its patient."""
        if pack.patient_ref is None and not pack.is_returned:
            pack.patient_ref = self.random.choice(PATIENT_REFS)
            send_event(self.center, "used", pack.record.barcode, patientRef=pack.patient_ref)
            if pack.status == "dispatched":
                pack.status = "used"

    def return_pack(self):
        statuses = ("dispatched", "used", "recalled")
        packs = [pack for pack in self.packs if pack.status in statuses and not pack.is_returned]
        if pack := self.choose_one(packs):
            pack.is_returned = True
            self.packs.append(ModelPack(start_cycle(self.center, pack.record), "collected"))

    def recall_load(self):
        if load := self.choose_one([load for load in self.loads if not load.is_recalled]):
            self.recalls[recall_load(self.center, load.record).recall_issue_id] = [load]
            self.apply_recall([load])

    def apply_recall(self, loads):
        for load in loads:
            load.is_recalled = True
            for pack in load.packs:
                if load in pack.latest_loads and pack.status != "used" and not pack.is_returned:
                    pack.status = "recalled"

    def record_biological_result(self):
        """Any load can get its result at any time, so results arrive out of order."""
        loads = [load for load in self.loads if load.machine and load.biological_pass is None]
        if load := self.choose_one(loads):
            load.biological_pass = self.random.random() < 0.6
            test = record_machine_test(
                self.center, load.machine, "biological", load.biological_pass, loadId=load.record.id
            )
            if not load.biological_pass:
                self.apply_biological_failure(test.issue_id, load)

    def apply_biological_failure(self, issue_id, failed_load):
        loads = [load for load in self.loads if load.machine is failed_load.machine]
        earlier_loads = loads[: loads.index(failed_load)]
        pass_indexes = [index for index, load in enumerate(earlier_loads) if load.biological_pass]
        scope = loads[max(pass_indexes, default=-1) + 1 :]
        passed_loads = [load for load in scope if load.result == "pass" and not load.is_recalled]
        running_loads = [load for load in scope if load.result == "running"]
        self.recalls[issue_id] = [failed_load, *passed_loads, *running_loads]
        self.apply_recall(passed_loads)
        for load in running_loads:
            self.set_result(load, "fail")

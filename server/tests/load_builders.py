"""Starts, releases and recalls loads through the API.

`post_*` functions return the response. The others assert success and return the stored record.
`values` overrides the camelCase fields of the request, and `client` defaults to the admin.
"""

from uuid import uuid4

from fastapi.encoders import jsonable_encoder

from traymark.core.database import open_session
from traymark.loads.models import Load, LoadKind, MachineTest

WASH_PROGRAM = "Wash, instruments"
MANUAL_PROGRAM = "Manual wash"
PRE_VACUUM_PROGRAM = "134 °C pre-vacuum"
GRAVITY_PROGRAM = "121 °C gravity, instruments"

PASSING_PARAMS = {
    "machine_wash": {"a0": 3000},
    "manual_wash": {"disinfectant": "Chlorine 500 mg/L", "contactMin": 30},
    "pre_vacuum": {"tempC": 134.5, "holdMin": 5, "pressureKPa": 210},
    "gravity": {"tempC": 122, "holdMin": 30, "pressureKPa": 110},
}


def post_json(center, client, path, body):
    return (client or center.admin).post(path, json=jsonable_encoder({"clientId": uuid4()} | body))


def get_success_body(response):
    assert response.is_success, response.text
    return response.json()


def get_changed_load(response):
    with open_session() as session:
        return session.get_one(Load, get_success_body(response)["load"]["id"])


def post_machine_test(center, machine, kind, is_pass, client=None, **values):
    body = {"equipmentId": machine.id, "kind": kind, "isPass": is_pass}
    lot = {"lot": "BI-2701"} if kind == "biological" else {}
    return post_json(center, client, "/machine-tests", body | lot | values)


def record_machine_test(center, machine, kind, is_pass, **values):
    response = post_machine_test(center, machine, kind, is_pass, **values)
    with open_session() as session:
        return session.get_one(MachineTest, get_success_body(response)["id"])


def add_sterilizer(center, **values):
    """Add a sterilizer whose vacuum test has passed today."""
    machine = center.add_equipment("sterilizer", **values)
    record_machine_test(center, machine, "vacuum", True)
    return machine


def post_load(center, packs, machine, program_name, client=None, **values):
    program = center.get_program(program_name)
    body = {"programId": program.id, "packIds": [pack.id for pack in packs]}
    if machine is not None:
        body |= {"equipmentId": machine.id, "cycleNo": next(center.numbers)}
    if program.kind is LoadKind.STERILIZE:
        body["params"] = PASSING_PARAMS[program.method]
    return post_json(center, client, "/loads", body | values)


def start_wash_load(center, packs, machine=None, program_name=WASH_PROGRAM, **values):
    if program_name != MANUAL_PROGRAM:
        machine = machine or center.add_equipment("washer")
    return get_changed_load(post_load(center, packs, machine, program_name, **values))


def start_sterilizer_load(center, packs, machine=None, program_name=GRAVITY_PROGRAM, **values):
    """The default program needs no vacuum test, so it works on any day."""
    machine = machine or center.add_equipment("sterilizer")
    return get_changed_load(post_load(center, packs, machine, program_name, **values))


def post_release(center, load, client=None, **values):
    """Send a passing release. A sterilizer's has an early-release reason, since no time passes."""
    body = {"decision": "pass", "reachedParams": PASSING_PARAMS[load.method]}
    if load.kind is LoadKind.STERILIZE:
        body |= {"ciPass": True, "earlyReleaseReason": "Start was entered late"}
    if values.get("biPass") is not None:
        body["biLot"] = "BI-2701"
    return post_json(center, client, f"/loads/{load.id}/release", body | values)


def release_load(center, load, **values):
    return get_changed_load(post_release(center, load, **values))


def post_abort(center, load, client=None, **values):
    body = {"decision": "abort", "note": "Power cut"}
    return post_json(center, client, f"/loads/{load.id}/release", body | values)


def wash_packs(center, packs, machine=None, **release_values):
    """Run counted packs through a wash load, which passes unless `release_values` fails it."""
    return release_load(center, start_wash_load(center, packs, machine), **release_values)


def sterilize_packs(center, packs, machine=None, **release_values):
    """Run packed packs through a sterilizer load, which passes unless `release_values` fails it."""
    return release_load(center, start_sterilizer_load(center, packs, machine), **release_values)


def post_recall(center, load, client=None, **values):
    return post_json(center, client, f"/loads/{load.id}/recall", {"note": "Steam fault"} | values)


def recall_load(center, load, **values):
    return get_changed_load(post_recall(center, load, **values))


def list_pack_statuses(center, packs):
    return [center.reload_record(pack).status for pack in packs]


def get_error(response):
    """Return the status, code and field of an error response."""
    body = response.json()
    return response.status_code, body.get("code"), body.get("field")

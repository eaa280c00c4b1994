import pytest

from tests.load_builders import GRAVITY_PROGRAM, get_error, release_load
from traymark.accounts.models import AuditEntry
from traymark.loads.schemas import ProgramRead

STEAM_LIMITS = {"minTempC": 126, "maxTempC": 129, "minHoldMin": 10}


def post_program(client, **values):
    defaults = {"name": "126 °C", "method": "gravity", "limits": STEAM_LIMITS, "durationMin": 40}
    return client.post("/programs", json=defaults | values)


def put_program(client, program, **values):
    body = ProgramRead.model_validate(program).model_dump(mode="json", by_alias=True)
    return client.put(f"/programs/{program.id}", json=body | values)


def test_program_takes_its_kind_from_its_method(center):
    assert post_program(center.admin).json()["kind"] == "sterilize"


def test_program_keeps_only_the_limits_of_its_method(center):
    response = post_program(center.admin, limits=STEAM_LIMITS | {"minA0": 600})

    assert response.json()["limits"]["minA0"] is None


@pytest.mark.parametrize(
    ("values", "expected_error"),
    [
        ({"limits": {}}, (422, "value_required", "limits.minTempC")),
        ({"method": "machine_wash"}, (422, "value_required", "limits.minA0")),
        ({"limits": STEAM_LIMITS | {"maxTempC": 120}}, (422, "range_reversed", "limits.maxTempC")),
        (
            {"method": "manual_wash", "requiresBiological": True},
            (422, "invalid_input", "requiresBiological"),
        ),
        ({"name": "manual WASH"}, (409, "name_taken", "name")),
    ],
)
def test_invalid_program_is_refused_with_its_field(center, values, expected_error):
    assert get_error(post_program(center.admin, **values)) == expected_error


def test_only_an_admin_creates_programs(center):
    assert post_program(center.create_client("pack_steril")).status_code == 403


def test_edit_of_an_old_version_is_refused(center):
    program = center.get_program(GRAVITY_PROGRAM)
    put_program(center.admin, program, durationMin=70)

    assert put_program(center.admin, program, durationMin=80).json()["code"] == "version_conflict"


def test_edit_is_audited_with_its_changes(center):
    program = center.get_program(GRAVITY_PROGRAM)

    put_program(center.admin, program, durationMin=70)

    [entry] = center.list_records(AuditEntry, subject_id=program.id)
    assert entry.details["changes"] == [{"field": "durationMin", "before": 65, "after": 70}]


def test_running_load_keeps_the_limits_of_its_start(center, sterilizer_load):
    put_program(center.admin, center.get_program(GRAVITY_PROGRAM), limits=STEAM_LIMITS)

    assert release_load(center, sterilizer_load).result == "pass"


def test_program_of_another_center_is_not_found(center, other_center):
    assert put_program(other_center.admin, center.get_program(GRAVITY_PROGRAM)).status_code == 404

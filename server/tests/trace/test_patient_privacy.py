"""Searches everything that leaves the server for a full patient reference."""

import json
import re

import httpx
import pytest
import socketio
from sqlalchemy import text

from tests.event_builders import build_event, post_events, send_event
from tests.factories import CenterFactory
from tests.load_builders import recall_load, sterilize_packs
from tests.processes import TIMEOUT_SECONDS, ServerProcess, wait_until
from tests.trace.requests import post_correction, record_event, search_patient
from traymark.accounts.models import AuditEntry
from traymark.accounts.permissions import STATIONS, Role
from traymark.core.database import open_session
from traymark.core.mail import OutboxMail
from traymark.quality.models import QualityIssue

# No id, barcode or time can contain this text by chance.
PATIENT_REF = "MRN-ZQX77"
CORRECTED_REF = "MRN-ZQX78"
NOTE = f"Concerns {PATIENT_REF}"
REFERENCE_PATTERN = re.compile("ZQX", re.IGNORECASE)


def assert_has_no_reference(content):
    assert content
    assert not REFERENCE_PATTERN.search(content)


class Scenario:
    """A center with an applied, a corrected, a refused and an unknown use, and a recall."""

    def __init__(self, api):
        self.center = center = CenterFactory(api)
        center.add_user("quality")
        used_pack, recalled_pack = packs = center.add_packs("packed", 2)
        self.load = sterilize_packs(center, packs)
        self.barcodes = [used_pack.barcode, recalled_pack.barcode, center.create_barcode()]
        send_event(center, "dispatched", used_pack.barcode)
        use_id = record_event(center, "used", used_pack.barcode, patientRef=PATIENT_REF, note=NOTE)
        post_correction(center, "patient_ref", use_id, patientRef=CORRECTED_REF, note=NOTE)
        recall_load(center, self.load, note=NOTE)
        for barcode in self.barcodes[1:]:
            send_event(center, "used", barcode, patientRef=PATIENT_REF, note=NOTE)
        search_patient(center.admin, PATIENT_REF)

    def list_read_paths(self, api):
        """Fill every GET route of the API with each record of the scenario that fits it."""
        values_by_parameter = {
            "{barcode}": self.barcodes,
            "{load_id}": [self.load.id],
            "{issue_id}": [issue.id for issue in self.center.list_records(QualityIssue)],
        }
        templates = [path for path, methods in api.openapi()["paths"].items() if "get" in methods]
        filled_paths = {
            template.replace(parameter, str(value))
            for template in templates
            for parameter, values in values_by_parameter.items()
            for value in values
        }
        return sorted(path for path in filled_paths if "{" not in path)


@pytest.fixture(scope="module")
def scenario(api):
    return Scenario(api)


def test_quality_manager_sees_the_reference(scenario):
    response = scenario.center.create_client("quality").get(f"/trace/pack/{scenario.barcodes[0]}")

    assert REFERENCE_PATTERN.search(response.text)


@pytest.mark.parametrize("role", sorted(set(Role) - {Role.QUALITY, Role.ADMIN}))
def test_no_route_shows_a_reference_to_another_role(api, scenario, role):
    client = scenario.center.create_client(role, extra_stations=list(STATIONS))

    responses = [
        client.get(path, params={"ref": PATIENT_REF}) for path in scenario.list_read_paths(api)
    ]

    assert [response.url.path for response in responses if "ZQX" in response.text] == []


def test_masked_trace_has_no_reference_for_an_admin(scenario):
    for barcode in scenario.barcodes:
        response = scenario.center.admin.get(f"/trace/pack/{barcode}", params={"masked": True})

        assert_has_no_reference(response.raise_for_status().text)


@pytest.mark.parametrize("path", ["/sync", "/loads", "/packs"])
def test_what_devices_store_has_no_reference_for_an_admin(scenario, path):
    assert_has_no_reference(scenario.center.admin.get(path).raise_for_status().text)


def test_audit_log_has_no_reference(scenario):
    entries = scenario.center.list_records(AuditEntry)

    assert_has_no_reference("".join(f"{entry.subject_name} {entry.details}" for entry in entries))


def test_mail_has_no_reference(scenario):
    mails = scenario.center.list_records(OutboxMail)

    assert_has_no_reference("".join(mail.subject + mail.body for mail in mails))


@pytest.mark.parametrize(
    "values",
    [
        {},
        {"patientRef": PATIENT_REF * 10},
        {"patientRef": [PATIENT_REF]},
        {"procedureDate": PATIENT_REF},
        {"type": PATIENT_REF},
        {"clientId": PATIENT_REF},
    ],
)
def test_refusal_of_a_use_has_no_reference(center, values):
    event = build_event(center, "used", center.create_barcode(), patientRef=PATIENT_REF) | values

    assert_has_no_reference(post_events(center.admin, event).text)


@pytest.mark.parametrize(
    "params",
    [{"ref": PATIENT_REF * 10}, {"from": PATIENT_REF}, {"ref": "1", "cursor": PATIENT_REF}],
)
def test_error_of_a_search_has_no_reference(center, params):
    response = center.admin.get("/trace/patient", params=params)

    assert response.status_code == 422
    assert_has_no_reference(response.text)


def test_error_of_a_correction_has_no_reference(center):
    response = post_correction(center, PATIENT_REF, PATIENT_REF, patientRef=PATIENT_REF)

    assert response.status_code == 422
    assert_has_no_reference(response.text)


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    with ServerProcess(tmp_path_factory.mktemp("server") / "server.log") as process:
        yield process


@pytest.fixture
def server_client(center, server):
    options = {"base_url": server.url, "timeout": TIMEOUT_SECONDS, "trust_env": False}
    with httpx.Client(headers=dict(center.admin.headers), **options) as client:
        yield client


@pytest.fixture
def failing_theatre():
    """A theatre whose uses PostgreSQL refuses, with an error message that quotes the row."""
    constraint = "CONSTRAINT failing_theatre CHECK (theatre <> 'Failing theatre')"
    with open_session() as session:
        session.execute(text(f"ALTER TABLE patient_uses ADD {constraint}"))
    yield "Failing theatre"
    with open_session() as session:
        session.execute(text("ALTER TABLE patient_uses DROP CONSTRAINT failing_theatre"))


def build_use(center, **values):
    barcode = center.add_pack("dispatched").barcode
    return build_event(center, "used", barcode, patientRef=PATIENT_REF, **values)


def test_request_log_has_no_reference(center, server, server_client):
    post_events(server_client, build_use(center))

    server_client.get("/trace/patient", params={"ref": PATIENT_REF})

    wait_until(lambda: "/trace/patient" in server.log_path.read_text(), "the log line")
    assert_has_no_reference(server.log_path.read_text())


def test_sql_error_has_no_reference(center, server, server_client, failing_theatre):
    response = post_events(server_client, build_use(center, theatre=failing_theatre))

    wait_until(lambda: "failing_theatre" in server.log_path.read_text(), "the log line")
    assert_has_no_reference(response.text + server.log_path.read_text())


def test_socket_message_has_no_reference(center, server):
    token = center.admin.headers["Authorization"].removeprefix("Bearer ")
    use = build_use(center)
    with socketio.SimpleClient(handle_sigint=False) as socket:
        options = {"transports": ["websocket"], "wait_timeout": TIMEOUT_SECONDS}
        socket.connect(server.url, auth={"token": token}, **options)

        post_events(center.admin, use)

        assert_has_no_reference(json.dumps(socket.receive(TIMEOUT_SECONDS)))

from uuid import uuid4

import pytest

from traymark.core.clock import get_current_time
from traymark.equipment.checklists import INSPECTION_CHECKLISTS
from traymark.equipment.state import get_equipment_state
from traymark.media.models import Media


def build_checklist(kind, default_result="pass", **results):
    return [
        {"item": item, "result": results.get(item, default_result)}
        for item in INSPECTION_CHECKLISTS[kind]
    ]


FAILED_CHECKLIST = build_checklist("washer", spray_arms="fail")


def post_inspection(center, machine, **values):
    body = {"clientId": str(uuid4()), "checklist": build_checklist(machine.kind)} | values
    return center.admin.post(f"/equipment/{machine.id}/inspections", json=body)


def list_inspections(center, machine):
    return center.admin.get(f"/equipment/{machine.id}/inspections").json()["items"]


def get_state(center, machine):
    return get_equipment_state(center.reload_record(machine), center.get_today())


def test_one_failed_line_makes_the_machine_due(center, washer):
    post_inspection(center, washer, checklist=FAILED_CHECKLIST, notes="Upper arm blocked")

    assert get_state(center, washer) == "due"


def test_passing_inspection_clears_a_failed_one(center):
    washer = center.add_equipment("washer", has_failed_inspection=True)

    post_inspection(center, washer, checklist=build_checklist("washer", recorder="not_applicable"))

    assert get_state(center, washer) == "in_service"


def test_failed_inspection_needs_notes(center, washer):
    response = post_inspection(center, washer, checklist=FAILED_CHECKLIST)

    assert response.json()["code"] == "inspection_notes_required"


@pytest.mark.parametrize(
    "checklist",
    [
        build_checklist("washer")[1:],
        build_checklist("sealer"),
        build_checklist("washer", "not_applicable"),
    ],
)
def test_incomplete_checklist_is_refused(center, washer, checklist):
    response = post_inspection(center, washer, checklist=checklist)

    assert response.json()["code"] == "checklist_incomplete"


def test_retried_pass_does_not_clear_a_later_failure(center, washer):
    client_id = str(uuid4())
    post_inspection(center, washer, clientId=client_id)
    post_inspection(center, washer, checklist=FAILED_CHECKLIST, notes="Upper arm blocked")

    post_inspection(center, washer, clientId=client_id).raise_for_status()

    assert get_state(center, washer) == "due"


def test_list_includes_the_media_of_an_inspection(center, washer):
    photo = center.add_record(
        Media,
        owner_type="inspection",
        owner_id=post_inspection(center, washer).json()["id"],
        kind="photo",
        content_type="image/png",
        size_bytes=100,
        sha256="0" * 64,
        duration_sec=None,
        uploaded_by=center.admin.user.id,
        uploaded_at=get_current_time(),
    )

    [inspection] = list_inspections(center, washer)

    assert [media["id"] for media in inspection["media"]] == [str(photo.id)]

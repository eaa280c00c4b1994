from uuid import uuid4

import pytest

from tests.concurrency import run_concurrently
from tests.statements import capture_statements
from tests.workbook_builders import (
    CLEAN_ROWS,
    HEADER,
    apply_file,
    build_xlsx,
    get_counts,
    preview_file,
)
from traymark.accounts.models import AuditEntry
from traymark.catalog.models import Department, PackingMaterial, SetTemplate, TemplateRevision

CLEAN_FILE = build_xlsx(CLEAN_ROWS)
COUNT_SHEET = build_xlsx(
    [["包名称", "器械名称", "数量"], ["缝合包", "持针器", 1], [None, "线剪", 2]]
)


def get_template(center, code):
    [template] = center.list_records(SetTemplate, code=code)
    return center.admin.get(f"/templates/{template.id}").json()


def download_file(center, kind, name, **params):
    return center.admin.get(f"/imports/{kind}/{name}", params=params).content


def build_sets(set_count, rate):
    rows = [[f"S{index}", "Set", "Cotton", 14, rate, "Bowl", rate] for index in range(set_count)]
    return build_xlsx([HEADER, *rows])


def test_preview_stores_nothing(center):
    preview = preview_file(center, CLEAN_FILE)

    assert get_counts(preview) == (2, 0, 0)
    assert center.list_records(SetTemplate) == []


def test_import_adds_a_template_with_its_rate_and_its_items_in_order(center):
    apply_file(center, CLEAN_FILE)

    template = get_template(center, "S1")
    assert (template["name"], template["rateCents"]) == ("Suture set 1", 120_050)
    assert [(item["name"], item["qty"]) for item in template["items"]] == [
        ("Needle holder", 1),
        ("止血钳（弯）", 12),
    ]


def test_import_adds_a_material_that_has_a_shelf_life(center):
    apply_file(center, CLEAN_FILE)

    [material] = center.list_records(PackingMaterial)
    assert (material.name, material.shelf_life_days) == ("Cotton", 14)


def test_import_adds_and_changes_departments(center):
    center.add_department(code="W1", name="Old name")
    rows = [["科室编码", "科室名称", "外部客户"], ["w1", "Ward 1", None], [None, "Clinic", "是"]]

    apply_file(center, build_xlsx(rows), "departments")

    assert {
        (department.code, department.name, department.is_external_client)
        for department in center.list_records(Department)
    } == {("W1", "Ward 1", False), ("D001", "Clinic", True)}


def test_count_sheet_without_materials_asks_for_a_default(center):
    preview = preview_file(center, COUNT_SHEET)

    assert (preview["needsDefaultMaterial"], preview["problemCount"]) == (True, 1)


def test_count_sheet_gets_the_default_material_and_a_free_code(center):
    center.add_template(code="s001")

    apply_file(center, COUNT_SHEET, defaultMaterialId=center.material.id)

    assert get_template(center, "S002")["packingMaterialId"] == str(center.material.id)


def test_default_material_of_another_center_is_not_found(center, other_center):
    preview = preview_file(center, COUNT_SHEET, defaultMaterialId=other_center.material.id)

    assert preview["code"] == "not_found"


@pytest.mark.parametrize("content", [CLEAN_FILE, COUNT_SHEET], ids=["with codes", "without codes"])
def test_second_import_of_a_file_changes_nothing(center, content):
    apply_file(center, content, defaultMaterialId=center.material.id)

    apply_file(center, content, defaultMaterialId=center.material.id)

    templates = center.list_records(SetTemplate)
    assert {template.version for template in templates} == {1}
    assert len(center.list_records(AuditEntry, action="import")) == 1


def test_concurrent_retries_all_succeed_and_add_each_set_once(center):
    fingerprint = preview_file(center, CLEAN_FILE)["fingerprint"]

    results = run_concurrently(
        *[lambda: apply_file(center, CLEAN_FILE, fingerprint=fingerprint)] * 3
    )

    assert sorted(map(get_counts, results)) == [(0, 0, 2), (0, 0, 2), (2, 0, 0)]


def test_one_problem_stops_the_whole_file(center):
    result = apply_file(
        center, build_xlsx([*CLEAN_ROWS, ["S9", "Set", "Cotton", 14, 1, "Bowl", 0]])
    )

    assert result["code"] == "import_has_problems"
    assert center.list_records(SetTemplate) + center.list_records(PackingMaterial) == []


def test_record_edited_after_the_preview_is_not_overwritten(center):
    fingerprint = preview_file(center, CLEAN_FILE)["fingerprint"]
    center.add_template(code="S1")

    result = apply_file(center, CLEAN_FILE, fingerprint=fingerprint)

    assert result["code"] == "import_preview_outdated"


def test_preview_shows_what_changes_in_an_existing_set(center):
    center.add_template(code="S1")
    rows = [["Code", "Set", "Rate", "Item", "Qty"], ["S1", "Suture set", 80, "Forceps", 3]]

    [change] = preview_file(center, build_xlsx(rows))["changes"]

    assert change["fields"] == [{"field": "rate_cents", "before": 5000, "after": 8000}]
    assert [
        (item["name"], item["beforeQty"], item["afterQty"]) for item in change["itemChanges"]
    ] == [
        ("Forceps", 2, 3),
        ("Needle holder", 1, 0),
    ]


def test_change_keeps_what_the_file_does_not_give(center):
    program_id, photo_id = center.get_program("Manual wash").id, uuid4()
    template = center.add_template(code="S1", is_implant=True)
    center.update_record(template, allowed_program_ids=[program_id], photo_media_id=photo_id)
    before = get_template(center, "S1")

    apply_file(center, build_xlsx([["Set", "Item", "Qty"], ["Suture set", "Bowl", 1]]))

    after = get_template(center, "S1")
    assert {key for key in after if after[key] != before[key]} == {"items", "revisionId", "version"}


def test_change_of_the_rate_alone_adds_no_revision(center):
    apply_file(center, CLEAN_FILE)

    apply_file(center, build_xlsx([HEADER, ["202", "换药包", None, None, 45, "Kidney dish", 2]]))

    assert get_template(center, "202")["rateCents"] == 4500
    assert len(center.list_records(TemplateRevision)) == 2


def test_imported_records_reach_devices_that_synced_before(center):
    cursor = center.admin.get("/sync").json()["cursor"]

    apply_file(center, build_xlsx([["Name"], ["Day surgery"]]), "departments")

    assert "Day surgery" in center.admin.get("/sync", params={"since": cursor}).text


def test_import_is_audited_with_its_file_name(center):
    apply_file(center, CLEAN_FILE)

    [entry] = center.list_records(AuditEntry, action="import")
    assert (entry.subject_name, entry.details["addedCount"]) == ("器械包.xlsx", 2)


def test_statement_count_does_not_grow_with_the_file(center):
    apply_file(center, build_sets(2, rate=1))
    with capture_statements() as statements_for_few:
        apply_file(center, build_sets(4, rate=2))

    with capture_statements() as statements_for_many:
        apply_file(center, build_sets(40, rate=3))

    assert len(statements_for_many) == len(statements_for_few)


@pytest.mark.parametrize("language", ["en", "zh"])
@pytest.mark.parametrize(("kind", "record_count"), [("departments", 3), ("templates", 2)])
def test_sample_imports_as_it_is(center, kind, record_count, language):
    sample = download_file(center, kind, "sample", language=language)

    assert get_counts(apply_file(center, sample, kind)) == (record_count, 0, 0)


@pytest.mark.parametrize("language", ["en", "zh"])
def test_export_of_templates_imports_again_unchanged(center, language):
    items = [
        {"name": "=SUM(A1)", "specification": "3-4", "qty": 999},
        {"name": "止血钳（弯）  １４cm", "specification": "007", "qty": 1},
        {"name": "Total", "specification": "合计", "qty": 1},
    ]
    center.add_template(code="007", name="Two  spaces", items=items, rate_cents=99_999_999_999)
    center.add_template(name="Suture set", is_implant=True, active=False, rate_cents=0)
    center.add_template(name="Suture set", rate_cents=1)
    center.update_record(center.material, active=False)

    preview = preview_file(center, download_file(center, "templates", "export", language=language))

    assert (get_counts(preview), preview["problems"]) == ((0, 0, 3), [])


def test_export_of_departments_imports_again_unchanged(center):
    center.add_department(name="@Clinic", is_external_client=True)
    center.add_department(code="001", active=False)

    preview = preview_file(center, download_file(center, "departments", "export"), "departments")

    assert (get_counts(preview), preview["problems"]) == ((0, 0, 2), [])

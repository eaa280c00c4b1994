import pytest

from traymark.catalog.models import ServiceRate, TemplateRevision


def put_template(center, **values):
    path = f"/templates/{center.template.id}"
    return center.admin.put(path, json=center.admin.get(path).json() | values)


def test_items_keep_their_order(center):
    names = ["Scissors", "Bowl", "Retractor"]

    put_template(center, items=[{"name": name, "qty": 1} for name in names])

    template = center.admin.get(f"/templates/{center.template.id}").json()
    assert [item["name"] for item in template["items"]] == names


def test_edit_leaves_existing_packs_unchanged(center):
    pack = center.add_pack("sterile")

    put_template(center, name="Renamed", isImplant=True, items=[{"name": "Bowl", "qty": 9}])

    pack = center.reload_record(pack)
    [revision] = center.list_records(TemplateRevision, id=pack.template_revision_id)
    assert (pack.name, pack.is_implant, pack.instrument_count) == ("Suture set", False, 3)
    assert [item["name"] for item in revision.items] == ["Needle holder", "Forceps"]


def test_rate_change_keeps_the_earlier_rate_and_the_revision(center):
    template = put_template(center, rateCents=8000).json()

    assert {rate.rate_cents for rate in center.list_records(ServiceRate)} == {5000, 8000}
    assert template["revisionId"] == str(center.template.revision_id)


def test_material_of_another_center_is_refused(center, other_center):
    response = put_template(center, packingMaterialId=str(other_center.material.id))

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("items", "expected_field"),
    [
        ([], "items"),
        ([{"name": "Bowl", "qty": 1}] * 301, "items"),
        ([{"name": "Bowl", "qty": 0}], "items.0.qty"),
        ([{"name": " ", "qty": 1}], "items.0.name"),
    ],
)
def test_invalid_items_are_refused_at_their_field(center, items, expected_field):
    assert put_template(center, items=items).json()["field"] == expected_field

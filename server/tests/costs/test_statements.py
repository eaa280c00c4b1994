from datetime import UTC, datetime
from uuid import uuid4

from tests.cost_builders import (
    MONTH,
    add_dispatch,
    dispatch_pack,
    get_dispatch_page,
    get_report,
    get_statement,
)
from tests.event_builders import send_event
from tests.statements import capture_statements
from traymark.packs.models import RefusedEvent


def test_each_rate_of_a_set_has_its_own_line(center):
    for rate_cents in (5000, 8000, 5000):
        add_dispatch(center, rate_cents=rate_cents)

    lines = get_statement(center)["lines"]

    assert [(line["packCount"], line["rateCents"], line["amountCents"]) for line in lines] == [
        (2, 5000, 10_000),
        (1, 8000, 8000),
    ]


def test_renaming_a_template_changes_no_past_statement(center):
    add_dispatch(center)

    center.update_record(center.template, name="New name")

    assert get_statement(center)["lines"][0]["name"] == "Suture set"


def test_statement_ends_at_midnight_in_the_centers_time_zone(center):
    add_dispatch(center, at=datetime(2026, 3, 31, 15, 59, 59, tzinfo=UTC), rate_cents=100)
    add_dispatch(center, at=datetime(2026, 3, 31, 16, tzinfo=UTC), rate_cents=200)

    assert get_statement(center)["revenueCents"] == 100


def test_pack_recalled_unused_is_deducted_from_the_amount_payable(center):
    dispatch_pack(center)
    send_event(center, "recalled", dispatch_pack(center).barcode)

    statement = get_statement(center)

    assert statement["recalledUnused"] == {"packCount": 1, "amountCents": 5000}
    assert statement["payableCents"] == 5000


def test_recalled_pack_stays_in_revenue(center):
    send_event(center, "recalled", dispatch_pack(center).barcode)

    assert get_report(center)["current"]["revenueCents"] == 5000


def test_recalled_pack_that_was_used_is_not_deducted(center):
    pack = dispatch_pack(center)
    send_event(center, "recalled", pack.barcode)
    send_event(center, "used", pack.barcode)

    statement = get_statement(center)

    assert (statement["recalledUsed"]["packCount"], statement["payableCents"]) == (1, 5000)


def test_pack_that_came_back_used_is_not_deducted(center):
    pack = center.add_pack("sterile")
    send_event(center, "recalled", pack.barcode, reason="came_back_used")
    add_dispatch(center, pack)

    assert get_statement(center)["payableCents"] == 5000


def test_pack_that_expired_unused_has_its_own_line_and_is_charged(center):
    add_dispatch(center, center.add_pack("expired"))

    statement = get_statement(center)

    assert statement["expiredUnused"] == {"packCount": 1, "amountCents": 5000}
    assert statement["payableCents"] == 5000


def test_expired_pack_with_a_late_use_report_is_not_listed_as_unused(center):
    pack = center.add_pack("expired")
    add_dispatch(center, pack)
    send_event(center, "used", pack.barcode)

    assert get_statement(center)["expiredUnused"]["packCount"] == 0


def test_dispatch_has_its_barcode_and_signed_receipt(center):
    signature_id = uuid4()
    pack = dispatch_pack(center, counterpartName="Sun Yi", signatureMediaId=signature_id)

    [dispatch] = get_dispatch_page(center)["items"]

    assert (dispatch["barcode"], dispatch["receiverName"], dispatch["signatureMediaId"]) == (
        pack.barcode,
        "Sun Yi",
        str(signature_id),
    )


def test_refused_dispatch_that_happened_has_its_signed_receipt(center):
    signature_id = uuid4()
    pack = center.add_pack("recalled")
    send_event(center, "dispatched", pack.barcode, signatureMediaId=signature_id)
    add_dispatch(center, pack, client_id=center.list_records(RefusedEvent)[0].client_id)

    [dispatch] = get_dispatch_page(center)["items"]

    assert (dispatch["receiverName"], dispatch["signatureMediaId"]) == ("Sun Yi", str(signature_id))


def test_dispatches_can_be_narrowed_to_one_line(center):
    expected = add_dispatch(center, rate_cents=0)
    add_dispatch(center, rate_cents=5000)
    add_dispatch(center, center.add_pack("dispatched", center.add_template()), rate_cents=0)

    page = get_dispatch_page(center, templateId=center.template.id, name="Suture set", rateCents=0)

    assert [dispatch["id"] for dispatch in page["items"]] == [str(expected.id)]


def test_dispatches_can_be_narrowed_to_one_outcome(center):
    expected = add_dispatch(center, center.add_pack("recalled"))
    add_dispatch(center)

    page = get_dispatch_page(center, outcome="recalled_unused")

    assert [dispatch["id"] for dispatch in page["items"]] == [str(expected.id)]


def test_pages_return_each_dispatch_of_one_instant_once(center):
    expected_ids = [str(add_dispatch(center).id) for _ in range(3)]

    first_page = get_dispatch_page(center, limit=2)
    second_page = get_dispatch_page(center, limit=2, cursor=first_page["nextCursor"])

    listed_ids = [dispatch["id"] for dispatch in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(expected_ids)


def test_statement_count_does_not_grow_with_dispatches(center):
    add_dispatch(center)
    with capture_statements() as statements_for_one:
        get_statement(center)
    for status in ("recalled", "expired", "used"):
        add_dispatch(center, center.add_pack(status, center.add_template()))

    with capture_statements() as statements_for_many:
        get_statement(center)

    assert len(statements_for_many) == len(statements_for_one)


def test_department_of_another_center_has_no_statement(center, other_center):
    assert get_statement(center, other_center.department.id, MONTH)["code"] == "not_found"

from concurrent.futures import ThreadPoolExecutor

from tests.concurrency import count_blocked_statements
from tests.event_builders import send_event
from tests.processes import wait_until
from tests.statements import capture_statements
from traymark.core.writes import open_write
from traymark.packs.models import Pack


def read_pages(client, since="", limit=1000):
    pages = [client.get("/sync", params={"since": since, "limit": limit}).json()]
    if pages[0]["hasMore"]:
        pages += read_pages(client, pages[0]["cursor"], limit)
    return pages


def list_pack_ids(pages):
    return sorted(pack["id"] for page in pages for pack in page["changes"]["packs"])


def test_pages_deliver_each_pack_once(center):
    packs = center.add_packs("sterile", 12)

    pages = read_pages(center.admin, limit=5)

    assert list_pack_ids(pages) == sorted(str(pack.id) for pack in packs)


def test_later_sync_delivers_only_changes(center):
    pack, _ = center.add_packs("sterile", 2)
    cursor = read_pages(center.admin)[-1]["cursor"]

    send_event(center, "dispatched", pack.barcode)

    assert list_pack_ids(read_pages(center.admin, cursor)) == [str(pack.id)]


def test_returned_pack_is_reported_as_removed(center):
    pack = center.add_pack("used")
    cursor = read_pages(center.admin)[-1]["cursor"]

    send_event(center, "collected", center.create_barcode(), previousBarcode=pack.barcode)

    assert read_pages(center.admin, cursor)[0]["removed"] == {"packs": [str(pack.id)]}


def test_sync_holds_no_pack_of_another_center(center, other_center):
    other_center.add_pack("sterile")

    assert list_pack_ids(read_pages(center.admin)) == []


def test_cursor_of_another_epoch_resets_the_working_set(center, other_center):
    cursor = read_pages(other_center.admin)[-1]["cursor"]

    assert read_pages(center.admin, cursor)[0]["isReset"]


def test_unreadable_cursor_resets_the_working_set(center):
    assert read_pages(center.admin, "not.a.cursor")[0]["isReset"]


def test_first_page_counts_the_working_set(center):
    center.add_packs("sterile", 12)

    pages = read_pages(center.admin, limit=5)

    row_count = sum(len(rows) for page in pages for rows in page["changes"].values())
    assert pages[0]["totalCount"] == row_count


def test_pack_that_leaves_during_a_first_sync_is_reported_as_removed(center):
    pack = center.add_pack("used")
    row_count = read_pages(center.admin)[0]["totalCount"]
    first_page = center.admin.get("/sync", params={"limit": row_count}).json()

    send_event(center, "collected", center.create_barcode(), previousBarcode=pack.barcode)

    assert list_pack_ids([first_page]) == [str(pack.id)]
    assert read_pages(center.admin, first_page["cursor"])[-1]["removed"] == {
        "packs": [str(pack.id)]
    }


def test_sync_between_two_overlapping_transactions_misses_neither(center):
    first_pack, second_pack = center.add_packs("sterile", 2)
    cursor = read_pages(center.admin)[-1]["cursor"]

    with ThreadPoolExecutor() as executor, open_write(center.id) as write:
        write.session.get_one(Pack, first_pack.id).name = "First"
        write.session.flush()
        second_write = executor.submit(center.update_record, second_pack, name="Second")
        wait_until(lambda: second_write.done() or count_blocked_statements(), "the second write")
        pages = read_pages(center.admin, cursor)
    pages += read_pages(center.admin, pages[-1]["cursor"])

    assert list_pack_ids(pages) == sorted([str(first_pack.id), str(second_pack.id)])


def test_sync_holds_no_rate_or_patient_reference(center):
    send_event(center, "used", center.add_pack("dispatched").barcode)
    send_event(center, "used", center.add_pack("recalled").barcode)

    body = center.admin.get("/sync").text

    assert "P-1001" not in body
    assert "rateCents" not in body


def test_statement_count_does_not_grow_with_the_working_set(center):
    statement_counts = []
    for pack_count in (1, 100):
        center.add_packs("sterile", pack_count)
        with capture_statements() as statements:
            center.admin.get("/sync")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]

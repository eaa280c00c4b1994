from tests.event_builders import send_event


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

from tests.event_builders import build_event, post_events, send_event
from traymark.packs.models import Pack, RefusedEvent


def test_label_collected_by_two_offline_devices_gets_one_successor(center):
    pack = center.add_pack("used")
    barcodes = [center.create_barcode(), center.create_barcode()]

    results = [
        send_event(center, "collected", barcode, previousBarcode=pack.barcode)
        for barcode in barcodes
    ]

    assert [result["outcome"] for result in results] == ["applied", "conflict"]
    successors = center.list_records(Pack, previous_pack_id=pack.id)
    assert [successor.barcode for successor in successors] == barcodes[:1]


def test_batch_repeated_after_a_lost_409_stores_one_refusal(center):
    events = [
        build_event(center, "dispatched", center.add_pack(status).barcode)
        for status in ("recalled", "sterile")
    ]
    post_events(center.admin, *events)

    response = post_events(center.admin, *events)

    assert response.status_code == 409
    assert [result["outcome"] for result in response.json()["results"]] == ["conflict", "duplicate"]
    assert len(center.list_records(RefusedEvent)) == 1


def test_malformed_event_stays_credited_to_its_author(center):
    author = center.create_client("dispatch")
    sender = center.create_client("nurse", device_id=author.actor.device_id)

    post_events(sender, build_event(center, "dispatched", "not a barcode", userId=author.user.id))

    [refusal] = center.list_records(RefusedEvent)
    assert (refusal.user_id, refusal.sent_by) == (author.user.id, sender.user.id)


def test_refused_new_pack_is_named_after_its_template(center):
    send_event(center, "collected", center.create_barcode(), deptId=center.id)

    assert [refusal.pack_name for refusal in center.list_records(RefusedEvent)] == ["Suture set"]


def test_batch_result_names_the_epoch_of_its_change_number(center):
    epoch = center.admin.get("/sync").json()["epoch"]

    assert post_events(center.admin).json()["epoch"] == epoch

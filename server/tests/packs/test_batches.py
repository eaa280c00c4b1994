from functools import partial

from tests.concurrency import run_concurrently
from tests.event_builders import build_event, post_events, send_event
from tests.statements import capture_statements
from traymark.packs.models import ProcessEvent, RefusedEvent


def list_outcomes(response):
    return [result["outcome"] for result in response.json()["results"]]


def build_dispatches(center, pack_count):
    packs = center.add_packs("sterile", pack_count)
    return [build_event(center, "dispatched", pack.barcode) for pack in packs]


def test_conflict_makes_the_response_a_409_with_the_pack_state(center):
    event = build_event(center, "dispatched", center.add_pack("washed").barcode)

    response = post_events(center.admin, event)

    assert (response.status_code, response.json()["detail"]) == (409, "Pack is in state washed")


def test_bad_items_do_not_block_the_rest(center):
    conflict = build_event(center, "dispatched", center.add_pack("washed").barcode)
    malformed = build_event(center, "dispatched", "not a barcode")

    response = post_events(center.admin, conflict, malformed, 7, *build_dispatches(center, 1))

    assert list_outcomes(response) == ["conflict", "invalid", "invalid", "applied"]


def test_repeated_client_id_is_a_duplicate(center):
    [event] = build_dispatches(center, 1)
    post_events(center.admin, event)

    assert list_outcomes(post_events(center.admin, event)) == ["duplicate"]


def test_repeated_conflict_stays_a_conflict_after_the_pack_changes(center):
    pack = center.add_pack("packed")
    event = build_event(center, "dispatched", pack.barcode)
    post_events(center.admin, event)
    center.update_record(pack, status="sterile")

    assert list_outcomes(post_events(center.admin, event)) == ["conflict"]


def test_event_for_an_unknown_pack_is_stored(center):
    send_event(center, "counted", center.create_barcode())

    assert [refusal.code for refusal in center.list_records(RefusedEvent)] == ["pack_unknown"]


def test_pack_of_another_center_is_unknown(center, other_center):
    pack = other_center.add_pack("collected")

    assert send_event(center, "counted", pack.barcode)["code"] == "pack_unknown"


def test_same_batch_sent_eight_times_at_once_is_applied_once(center):
    send_batch = partial(post_events, center.admin, *build_dispatches(center, 20))

    responses = run_concurrently(*[send_batch] * 8)

    assert {response.status_code for response in responses} == {200}
    assert len(center.list_records(ProcessEvent)) == 20


def test_two_dispatches_racing_for_one_pack_leave_one_winner(center):
    pack = center.add_pack("sterile")
    events = [build_event(center, "dispatched", pack.barcode) for _ in range(2)]

    responses = run_concurrently(*[partial(post_events, center.admin, event) for event in events])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_event_is_credited_to_its_author_when_another_user_sends_it(center):
    author = center.create_client("dispatch")
    sender = center.create_client("nurse", device_id=author.actor.device_id)
    barcode = center.add_pack("sterile").barcode

    post_events(sender, build_event(center, "dispatched", barcode, userId=author.user.id))

    [event] = center.list_records(ProcessEvent)
    assert (event.user_id, event.sent_by) == (author.user.id, sender.user.id)


def test_author_must_have_signed_in_on_the_sending_device(center):
    response = post_events(center.create_client("nurse"), *build_dispatches(center, 1))

    assert response.json()["results"][0]["code"] == "author_not_verified"


def test_author_needs_the_permission_of_the_event(center):
    nurse = center.create_client("nurse")
    barcode = center.add_pack("sterile").barcode

    response = post_events(nurse, build_event(center, "dispatched", barcode, userId=nurse.user.id))

    assert response.json()["results"][0]["code"] == "permission_denied"


def test_batch_past_the_limit_is_refused(center):
    assert post_events(center.admin, *[{}] * 501).status_code == 422


def test_statement_count_does_not_grow_with_the_batch(center):
    statement_counts = []
    for events in (build_dispatches(center, 2), build_dispatches(center, 100)):
        with capture_statements() as statements:
            post_events(center.admin, *events)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]

from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.concurrency import run_concurrently
from tests.cost_builders import (
    MONTH,
    PREVIOUS_MONTH,
    get_report,
    post_entry,
    post_json,
    post_reversal,
)
from traymark.core.database import open_session


def get_cost_cents(center):
    return get_report(center)["current"]["costCents"]


def list_entries(center, path="/cost-entries"):
    return center.admin.get(path, params={"month": MONTH}).json()["items"]


def list_copy_source_ids(center):
    return [entry["id"] for entry in list_entries(center, "/cost-entries/copy-sources")]


def add_source(center, **values):
    return post_entry(center, month=PREVIOUS_MONTH, **values).json()


def build_copy(source, **values):
    return {"clientId": uuid4(), "sourceId": source["id"], "amountCents": 2500} | values


def post_copies(center, *copies):
    return post_json(center, "/cost-entries/copies", month=MONTH, copies=copies)


def test_list_has_the_months_entries_newest_first(center):
    post_entry(center, note="First")
    post_entry(center, note="Second")
    post_entry(center, month=PREVIOUS_MONTH)

    assert [entry["note"] for entry in list_entries(center)] == ["Second", "First"]


def test_concurrent_retries_add_one_entry(center):
    client_id = uuid4()

    responses = run_concurrently(*[lambda: post_entry(center, clientId=client_id)] * 4)

    assert len({response.json()["id"] for response in responses}) == 1
    assert get_cost_cents(center) == 2000


def test_retry_with_another_amount_is_a_conflict(center):
    client_id = uuid4()
    post_entry(center, clientId=client_id, amountCents=2000)

    response = post_entry(center, clientId=client_id, amountCents=3000)

    assert response.json()["code"] == "cost_entry_saved_differently"


@pytest.mark.parametrize("amount", [0, -1, 20.5, 10**11])
def test_amount_must_be_positive_whole_cents_within_the_limit(center, amount):
    assert post_entry(center, amountCents=amount).json()["field"] == "amountCents"


def test_reversal_cancels_the_cost_and_keeps_both_entries(center):
    post_reversal(center, post_entry(center).json())

    assert [(entry["amountCents"], entry["isReversed"]) for entry in list_entries(center)] == [
        (-2000, False),
        (2000, True),
    ]


def test_retried_reversal_returns_the_first(center):
    entry, client_id = post_entry(center).json(), uuid4()

    first, second = (post_reversal(center, entry, clientId=client_id) for _ in range(2))

    assert (second.status_code, second.json()) == (201, first.json())


def test_entry_is_reversed_only_once(center):
    entry = post_entry(center).json()
    post_reversal(center, entry)

    assert post_reversal(center, entry).json()["code"] == "cost_entry_not_reversible"


def test_reversal_cannot_be_reversed(center):
    reversal = post_reversal(center, post_entry(center).json()).json()

    assert post_reversal(center, reversal).json()["code"] == "cost_entry_not_reversible"


def test_entry_of_another_center_cannot_be_reversed(center, other_center):
    assert post_reversal(center, post_entry(other_center).json()).status_code == 404


def test_database_refuses_to_change_an_entry():
    with pytest.raises(DBAPIError, match="append-only"), open_session() as session:
        session.execute(text("UPDATE cost_entries SET amount_cents = 1"))


def test_copy_sources_leave_out_reversed_entries_and_reversals(center):
    source = add_source(center)
    post_reversal(center, add_source(center))

    assert list_copy_source_ids(center) == [source["id"]]


def test_copy_has_the_category_of_its_source_and_the_reviewed_amount(center):
    post_copies(center, build_copy(add_source(center, category="repair"), amountCents=2500))

    assert get_report(center)["categories"] == [{"category": "repair", "amountCents": 2500}]


def test_retried_copy_adds_nothing(center):
    copy = build_copy(add_source(center))
    post_copies(center, copy)

    assert (post_copies(center, copy).status_code, get_cost_cents(center)) == (201, 2500)


def test_second_copy_of_one_entry_saves_none_of_its_batch(center):
    copied_source, new_source = add_source(center), add_source(center)
    post_copies(center, build_copy(copied_source))

    response = post_copies(center, build_copy(new_source), build_copy(copied_source))

    assert (response.json()["code"], get_cost_cents(center)) == ("cost_entry_not_copyable", 2500)


def test_entry_can_be_copied_again_after_its_copy_is_reversed(center):
    source = add_source(center)
    [copy] = post_copies(center, build_copy(source)).json()

    post_reversal(center, copy)

    assert list_copy_source_ids(center) == [source["id"]]


def test_batch_that_repeats_a_source_is_refused(center):
    source = add_source(center)

    assert post_copies(center, build_copy(source), build_copy(source)).status_code == 422


def test_entry_of_another_center_cannot_be_copied(center, other_center):
    assert post_copies(center, build_copy(add_source(other_center))).status_code == 404

from sqlalchemy import select

from tests.statements import capture_statements
from traymark.core.records import load_records
from traymark.core.writes import open_write
from traymark.packs.events import EventValues, apply_event
from traymark.packs.models import Pack, ProcessEvent
from traymark.packs.transitions import EventType


def count_pack(write, pack_id, note=None):
    pack = write.session.get_one(Pack, pack_id)
    apply_event(write, pack, EventType.COUNTED, EventValues(at=write.now, user_id=None, note=note))


def test_queued_row_is_visible_to_the_next_query(center):
    pack = center.add_pack("collected")

    with open_write(center.id) as write:
        count_pack(write, pack.id)
        event_types = write.session.scalars(
            select(ProcessEvent.type).filter_by(pack_id=pack.id)
        ).all()

    assert event_types == ["counted"]


def test_queued_row_keeps_its_text(center):
    note = 'NaN "quoted" \\ :rows %s 剪刀 🙂\n\''
    pack = center.add_pack("collected")

    with open_write(center.id) as write:
        count_pack(write, pack.id, note)

    assert [event.note for event in center.list_records(ProcessEvent)] == [note]


def test_packs_with_different_changes_are_updated_in_one_statement(center):
    first, second = center.add_packs("packed", 2)

    with capture_statements() as statements, open_write(center.id) as write:
        packs = load_records(write.session, Pack, center.id, [first.id, second.id])
        packs[first.id].expires_at = None
        packs[second.id].is_incomplete = True

    stored = [center.reload_record(pack) for pack in (first, second)]
    assert [(pack.expires_at, pack.is_incomplete) for pack in stored] == [
        (None, False),
        (second.expires_at, True),
    ]
    assert sum(statement.startswith("UPDATE packs") for statement in statements) == 1

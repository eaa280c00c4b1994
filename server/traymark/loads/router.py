from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from traymark.accounts.authentication import Actor, AdminActor, QualityActor, RequirePermission
from traymark.accounts.permissions import Permission
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.pagination import PageQuery
from traymark.core.records import get_record
from traymark.core.schemas import Instant, Page
from traymark.core.writes import Write, open_write
from traymark.loads.history import list_machine_tests, load_member_packs
from traymark.loads.machine_tests import get_machine_load, get_sterilizer, record_machine_test
from traymark.loads.models import Load
from traymark.loads.programs import create_program, update_program
from traymark.loads.recall import recall_load
from traymark.loads.recall_scope import build_recall_scope, plan_biological_recall, plan_load_recall
from traymark.loads.release import release_load
from traymark.loads.schemas import (
    LoadChange,
    LoadRead,
    LoadRecall,
    LoadRelease,
    LoadStart,
    MachineTestInput,
    MachineTestRead,
    ProgramInput,
    ProgramRead,
    ProgramUpdate,
    RecallScope,
)
from traymark.loads.start import start_load
from traymark.packs.schemas import PackRead

router = APIRouter(tags=["loads"])

OperatorActor = Annotated[Actor, Depends(RequirePermission(Permission.WASH, Permission.STERILIZE))]
TestRecorderActor = Annotated[
    Actor, Depends(RequirePermission(Permission.STERILIZE, Permission.MANAGE_QUALITY))
]
TestReaderActor = Annotated[
    Actor, Depends(RequirePermission(Permission.STERILIZE, Permission.READ_EQUIPMENT))
]


def build_load_change(write: Write, load: Load) -> LoadChange:
    packs = load_member_packs(write.session, [load.id])
    return LoadChange(
        load=LoadRead.model_validate(load),
        packs=[PackRead.model_validate(pack) for pack in packs],
        change_number=write.change_number,
    )


@router.post("/programs", status_code=201)
def post_program(values: ProgramInput, actor: AdminActor) -> ProgramRead:
    with open_write(actor.center.id) as write:
        return ProgramRead.model_validate(create_program(write, actor.user, values))


@router.put("/programs/{program_id}")
def put_program(program_id: UUID, values: ProgramUpdate, actor: AdminActor) -> ProgramRead:
    with open_write(actor.center.id) as write:
        return ProgramRead.model_validate(update_program(write, actor.user, program_id, values))


@router.post("/loads", status_code=201)
def post_load(values: LoadStart, actor: OperatorActor) -> LoadChange:
    """Start a load. The `field` of an error about one pack is `packIds.<index>`."""
    with open_write(actor.center.id) as write:
        return build_load_change(write, start_load(write, actor, values))


@router.post("/loads/{load_id}/release")
def post_load_release(load_id: UUID, values: LoadRelease, actor: OperatorActor) -> LoadChange:
    """Finish a wash, release a sterilizer load, or abort either."""
    with open_write(actor.center.id) as write:
        return build_load_change(write, release_load(write, actor, load_id, values))


@router.get("/loads/{load_id}/recall-scope")
def get_load_recall_scope(load_id: UUID, actor: QualityActor) -> RecallScope:
    with open_session() as session:
        load = get_record(session, Load, actor.center.id, load_id)
        return build_recall_scope(plan_load_recall(session, load))


@router.post("/loads/{load_id}/recall")
def post_load_recall(load_id: UUID, values: LoadRecall, actor: QualityActor) -> LoadChange:
    with open_write(actor.center.id) as write:
        return build_load_change(write, recall_load(write, actor, load_id, values))


@router.post("/machine-tests", status_code=201)
def post_machine_test(values: MachineTestInput, actor: TestRecorderActor) -> MachineTestRead:
    """Record a vacuum or biological test. A failed biological test recalls the machine's loads."""
    with open_write(actor.center.id) as write:
        return MachineTestRead.model_validate(record_machine_test(write, actor, values))


@router.get("/equipment/{equipment_id}/tests")
def get_machine_tests(
    equipment_id: UUID, page: Annotated[PageQuery, Query()], actor: TestReaderActor
) -> Page[MachineTestRead]:
    with open_session() as session:
        return list_machine_tests(session, actor.center.id, equipment_id, page)


@router.get("/equipment/{equipment_id}/recall-scope")
def get_biological_recall_scope(
    equipment_id: UUID,
    actor: TestRecorderActor,
    load_id: Annotated[UUID | None, Query(alias="loadId")] = None,
    tested_at: Annotated[Instant | None, Query(alias="testedAt")] = None,
) -> RecallScope:
    """What a failed biological test would reach: of `loadId`, at `testedAt`, or now."""
    with open_session() as session:
        machine = get_sterilizer(session, actor.center.id, equipment_id)
        if load_id is not None:
            tested_at = get_machine_load(session, machine, load_id).started_at
        plan = plan_biological_recall(session, machine.id, tested_at or get_current_time())
        return build_recall_scope(plan)

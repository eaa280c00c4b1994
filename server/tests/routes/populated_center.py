"""A center with one record of each kind that a request can name."""

from uuid import uuid4

from sqlalchemy import select, update

from tests.event_builders import send_event
from tests.factories import CenterFactory
from tests.load_builders import (
    GRAVITY_PROGRAM,
    add_sterilizer,
    post_json,
    recall_load,
    sterilize_packs,
)
from tests.media_builders import upload_media
from traymark.alarms.models import Alarm, AlarmKind, AlarmLevel
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.models import Base, EditableRecord
from traymark.environment.models import Gateway, Room, RoomZone
from traymark.packs.models import RefusedEvent

# Part of the records' names, and of no request.
PRIVATE_TEXT = "Confidential"


class PopulatedCenter(CenterFactory):
    def __init__(self, api):
        super().__init__(api, name=PRIVATE_TEXT, admin_name=PRIVATE_TEXT)
        self.department = self.add_department(name=PRIVATE_TEXT)
        self.material = self.add_material(name=PRIVATE_TEXT)
        self.template = self.add_template(name=PRIVATE_TEXT)
        ids = self.add_processing_records() | self.add_environment_records() | self.add_others()
        # Keyed by the camelCase name of the parameter or field. Add a new path parameter here.
        self.record_ids = {name: str(value) for name, value in ids.items()}
        self.record_ids["packIds"] = [self.record_ids["packId"]]

    def add_processing_records(self):
        sterilizer = add_sterilizer(self, name=PRIVATE_TEXT)
        pack = self.add_pack("packed")
        load = sterilize_packs(self, [pack], sterilizer)
        send_event(self, "dispatched", pack.barcode)
        send_event(self, "used", pack.barcode)
        send_event(self, "dispatched", pack.barcode)
        return {
            "barcode": pack.barcode,
            "departmentId": self.department.id,
            "deptId": self.department.id,
            "equipmentId": sterilizer.id,
            "issueId": recall_load(self, load, note=PRIVATE_TEXT).recall_issue_id,
            "loadId": load.id,
            "materialId": self.material.id,
            "packId": pack.id,
            "packingMaterialId": self.material.id,
            "programId": self.get_program(GRAVITY_PROGRAM).id,
            "refusalId": self.list_records(RefusedEvent)[0].id,
            "templateId": self.template.id,
        }

    def add_environment_records(self):
        now = get_current_time()
        gateway = self.add_record(
            Gateway, name=PRIVATE_TEXT, key_sha256=uuid4().hex, key_suffix="abcd", created_at=now
        )
        room = self.add_record(Room, name=PRIVATE_TEXT, zone=RoomZone.PACKING)
        alarm = self.add_record(
            Alarm,
            kind=AlarmKind.SENSOR_SILENT,
            level=AlarmLevel.WARNING,
            room_id=room.id,
            room_name=room.name,
            raised_at=now,
            observed_at=now,
        )
        return {"alarmId": alarm.id, "gatewayId": gateway.id, "roomId": room.id}

    def add_others(self):
        cost = {"month": "2026-03", "category": "labor", "amountCents": 100, "note": PRIVATE_TEXT}
        responses = {
            "entryId": post_json(self, self.admin, "/cost-entries", cost),
            "mediaId": upload_media(self.admin),
        }
        ids = {
            name: response.raise_for_status().json()["id"] for name, response in responses.items()
        }
        return ids | {"userId": self.add_user("nurse", display_name=PRIVATE_TEXT).id}

    def reset_editable_records(self):
        """Make them active and at version 1 again, so that the next edit is no conflict."""
        with open_session() as session:
            for model in EditableRecord.__subclasses__():
                statement = update(model).where(model.center_id == self.id)
                session.execute(statement.values(version=1, active=True))

    def dump_rows(self):
        with open_session() as session:
            return {
                table.name: sorted(
                    map(repr, session.execute(select(table).where(table.c.center_id == self.id)))
                )
                for table in Base.metadata.tables.values()
                if "center_id" in table.c
            }

"""Builds the records that a test starts from."""

from datetime import timedelta
from functools import cache, cached_property
from itertools import count
from unittest.mock import patch
from uuid import uuid4

from fastapi.testclient import TestClient
from sqlalchemy import select

from traymark.accounts.authentication import Actor
from traymark.accounts.devices import record_device_sign_in
from traymark.accounts.models import User
from traymark.accounts.passwords import hash_password
from traymark.accounts.permissions import Role
from traymark.accounts.tokens import issue_token
from traymark.catalog.departments import create_department
from traymark.catalog.materials import create_material
from traymark.catalog.models import TemplateRevision
from traymark.catalog.schemas import DepartmentInput, MaterialInput, TemplateInput
from traymark.catalog.templates import create_template
from traymark.center_setup import NewCenter, create_center
from traymark.core.clock import get_current_time, get_local_date
from traymark.core.database import open_session
from traymark.core.writes import open_write
from traymark.equipment.models import Equipment, EquipmentKind
from traymark.loads.models import Program
from traymark.packs.barcodes import build_barcode
from traymark.packs.models import Pack
from traymark.packs.transitions import PackStatus

PASSWORD = "correct horse battery"
UNWRAPPED_STATUSES = ("collected", "counted", "washed")

# Argon2 is slow on purpose, so all test users share one hash.
hash_password_once = cache(hash_password)


def build_email():
    return f"{uuid4().hex}@example.com"


class UserClient(TestClient):
    """An HTTP client that is signed in as `user`."""

    def __init__(self, api, user, center, device_id):
        super().__init__(api, headers={"Authorization": f"Bearer {issue_token(user, device_id)}"})
        self.user = user
        self.actor = Actor(user, center, device_id)


class CenterFactory:
    def __init__(self, api, **values):
        self.api = api
        self.numbers = count(1)
        defaults = {"name": "General Hospital", "admin_password": PASSWORD}
        with patch("traymark.center_setup.hash_password", hash_password_once):
            self.record, admin = create_center(
                NewCenter(admin_email=build_email(), **defaults | values)
            )
        self.id = self.record.id
        self.admin = self.sign_in(admin)

    @cached_property
    def department(self):
        return self.add_department()

    @cached_property
    def material(self):
        return self.add_material()

    @cached_property
    def template(self):
        return self.add_template()

    def get_today(self):
        return get_local_date(get_current_time(), self.record.time_zone)

    def create_barcode(self):
        return build_barcode(1, next(self.numbers))

    def sign_in(self, user, device_id=None):
        device_id = device_id or uuid4()
        with open_session() as session:
            record_device_sign_in(session, user, device_id)
        return UserClient(self.api, user, self.record, device_id)

    def add_record(self, model, **values):
        record = model(center_id=self.id, **values)
        with open_write(self.id) as write:
            write.session.add(record)
        return record

    def update_record(self, record, **values):
        with open_write(self.id) as write:
            stored_record = write.session.get_one(type(record), record.id)
            for name, value in values.items():
                setattr(stored_record, name, value)
        return stored_record

    def reload_record(self, record):
        with open_session() as session:
            return session.get_one(type(record), record.id)

    def list_records(self, model, **filters):
        query = select(model).filter_by(center_id=self.id, **filters).order_by(model.id)
        with open_session() as session:
            return session.scalars(query).all()

    def add_user(self, role, **values):
        defaults = {
            "email": build_email(),
            "display_name": f"User {next(self.numbers)}",
            "password_hash": hash_password_once(PASSWORD),
        }
        return self.add_record(User, role=Role(role), **defaults | values)

    def create_client(self, role, device_id=None, **values):
        return self.sign_in(self.add_user(role, **values), device_id)

    def add_department(self, **values):
        number = next(self.numbers)
        defaults = {"name": f"Ward {number}", "code": f"W{number}"}
        with open_write(self.id) as write:
            return create_department(write, DepartmentInput(**defaults | values))

    def add_material(self, **values):
        defaults = {"name": f"Cotton {next(self.numbers)}", "shelf_life_days": 14}
        with open_write(self.id) as write:
            return create_material(write, MaterialInput(**defaults | values))

    def add_template(self, **values):
        defaults = {
            "name": "Suture set",
            "code": f"S{next(self.numbers)}",
            "packing_material_id": self.material.id,
            "rate_cents": 5000,
            "items": [{"name": "Needle holder", "qty": 1}, {"name": "Forceps", "qty": 2}],
        }
        with open_write(self.id) as write:
            return create_template(write, TemplateInput(**defaults | values), self.admin.user.id)

    def add_equipment(self, kind, **values):
        defaults = {
            "name": f"Machine {next(self.numbers)}",
            "serial": None,
            "maint_interval_days": 90,
            "last_maint_at": self.get_today(),
        }
        return self.add_record(Equipment, kind=EquipmentKind(kind), **defaults | values)

    def get_program(self, name):
        return self.list_records(Program, name=name)[0]

    def add_packs(self, status, pack_count, template=None, **values):
        """Store packs directly in `status`, without the events that would lead there."""
        template = template or self.template
        now = get_current_time()
        defaults = {"owner_dept_id": self.department.id, "status_changed_at": now}
        if status not in UNWRAPPED_STATUSES:
            defaults |= {"packed_at": now, "expires_at": now + timedelta(days=14)}
        if status in ("dispatched", "used"):
            defaults["dept_id"] = self.department.id
        with open_write(self.id) as write:
            revision = write.session.get_one(TemplateRevision, template.revision_id)
            packs = [
                Pack(
                    center_id=self.id,
                    barcode=self.create_barcode(),
                    template_id=template.id,
                    template_revision_id=revision.id,
                    name=revision.name,
                    is_implant=revision.is_implant,
                    instrument_count=revision.instrument_count,
                    status=PackStatus(status),
                    created_at=now,
                    **defaults | values,
                )
                for _ in range(pack_count)
            ]
            write.session.add_all(packs)
        return packs

    def add_pack(self, status, template=None, **values):
        return self.add_packs(status, 1, template, **values)[0]

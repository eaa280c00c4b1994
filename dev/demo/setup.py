"""Creates the centers, and the hospital's staff and catalog."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.hospital import HISTORY_DAYS, HOSPITAL_NAME, Hospital, Ward
from dev.demo.reference_data import Catalog, DemoSet, Logins
from traymark.accounts.audit import audit_creation
from traymark.accounts.devices import allocate_device_number, record_device_sign_in
from traymark.accounts.models import Center, User
from traymark.accounts.permissions import Role
from traymark.catalog.departments import create_department
from traymark.catalog.materials import create_material
from traymark.catalog.models import PackingMaterial, SetTemplate
from traymark.catalog.schemas import DepartmentInput, TemplateInput, TemplateItemInput
from traymark.catalog.templates import create_template
from traymark.center_setup import NewCenter, add_center
from traymark.core.writes import Write
from traymark.loads.models import Program, ProgramMethod

COLLEAGUES = {"Wang Fang": Role.DECON, "Liu Yang": Role.PACK_STERIL, "Zhou Kai": Role.PACK_STERIL}
# Steam does not reach the inside of a closed container without a vacuum.
PRE_VACUUM_MATERIAL = "Rigid container"


def add_centers(session: Session, logins: Logins) -> dict[str, tuple[Center, User]]:
    return {
        login.center: add_center(
            session,
            NewCenter(
                name=login.center,
                admin_name=login.display_name,
                admin_email=login.email,
                admin_password=logins.password,
            ),
        )
        for login in logins.users
        if login.role is Role.ADMIN
    }


def set_up_hospital(session: Session, logins: Logins, catalog: Catalog, now: datetime) -> Hospital:
    center, admin = add_centers(session, logins)[HOSPITAL_NAME]
    hospital = Hospital(session=session, center=center, now=now, staff=[admin])
    programs = session.scalars(select(Program).filter_by(center_id=center.id))
    hospital.programs = {program.name: program for program in programs}
    go_live_at = hospital.get_time(hospital.today - timedelta(days=HISTORY_DAYS + 1), 9)
    with hospital.open_write(go_live_at) as write:
        hospital.device_number = allocate_device_number(write)
        for login in logins.users:
            if login.center == HOSPITAL_NAME and login.role is not Role.ADMIN:
                add_staff_member(hospital, login.display_name, login.role, login.email)
        for display_name, role in COLLEAGUES.items():
            add_staff_member(hospital, display_name, role)
        add_catalog(hospital, write, catalog)
        for user in hospital.staff:
            record_device_sign_in(session, user, hospital.device_id)
        for template in hospital.templates.values():
            audit_creation(session, admin, template, template.name)
        for user in hospital.staff[1:]:
            audit_creation(session, admin, user, user.display_name)
    return hospital


def add_staff_member(
    hospital: Hospital, display_name: str, role: Role, email: str | None = None
) -> User:
    user = User(
        center_id=hospital.center.id,
        email=email or f"{display_name.lower().replace(' ', '.')}@riverside.example.com",
        display_name=display_name,
        role=role,
        password_hash=hospital.get_actor(Role.ADMIN).user.password_hash,
    )
    hospital.session.add(user)
    hospital.staff.append(user)
    return user


def add_catalog(hospital: Hospital, write: Write, catalog: Catalog) -> None:
    staff_by_name = {user.display_name: user for user in hospital.staff}
    wards_by_code = {}
    for entry in catalog.departments:
        department = create_department(write, DepartmentInput.model_validate(entry))
        nurse = staff_by_name.get(entry.nurse) or add_staff_member(
            hospital, entry.nurse, Role.NURSE
        )
        ward = Ward(department.id, entry.theatre, nurse)
        hospital.wards[ward.id] = wards_by_code[entry.code] = ward
    materials = {values.name: create_material(write, values) for values in catalog.materials}
    for demo_set in catalog.sets:
        template = add_template(hospital, write, demo_set, materials[demo_set.material])
        hospital.templates[template.id] = template
        for code, set_count in demo_set.owners.items():
            hospital.unlabeled_sets += [(template, wards_by_code[code])] * set_count
    hospital.random.shuffle(hospital.unlabeled_sets)


def add_template(
    hospital: Hospital, write: Write, demo_set: DemoSet, material: PackingMaterial
) -> SetTemplate:
    values = TemplateInput(
        name=demo_set.name,
        code=demo_set.code,
        packing_material_id=material.id,
        rate_cents=demo_set.rate_cents,
        is_implant=demo_set.is_implant,
        items=[
            TemplateItemInput(qty=qty, name=name, specification=specification)
            for qty, name, specification in demo_set.items
        ],
        allowed_program_ids=[
            program.id
            for program in hospital.programs.values()
            if program.method is ProgramMethod.PRE_VACUUM and material.name == PRE_VACUUM_MATERIAL
        ],
    )
    return create_template(write, values, hospital.get_actor(Role.ADMIN).user.id)

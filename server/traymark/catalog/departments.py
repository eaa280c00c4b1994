from uuid import UUID

from traymark.catalog.models import Department
from traymark.catalog.schemas import DepartmentInput, DepartmentUpdate
from traymark.catalog.uniqueness import check_unique
from traymark.core.records import get_record, increment_version
from traymark.core.writes import Write


def create_department(write: Write, values: DepartmentInput) -> Department:
    check_unique(write, Department.code, values.code)
    department = Department(center_id=write.center_id, **values.model_dump())
    write.session.add(department)
    return department


def update_department(write: Write, department_id: UUID, values: DepartmentUpdate) -> Department:
    department = get_record(write.session, Department, write.center_id, department_id)
    increment_version(department, values.version)
    check_unique(write, Department.code, values.code, department.id)
    department.name = values.name
    department.code = values.code
    department.is_external_client = values.is_external_client
    department.active = values.active
    return department

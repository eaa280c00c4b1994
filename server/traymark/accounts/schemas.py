from datetime import datetime
from functools import cache
from typing import Annotated, Any
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field

from traymark.accounts.models import AuditAction, CenterType, Language
from traymark.accounts.permissions import STATIONS, Permission, Role
from traymark.core.pagination import PageQuery
from traymark.core.schemas import Code, Day, Name, Schema

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200


@cache
def list_time_zones() -> list[str]:
    return sorted(available_timezones() - {"Factory", "localtime"})


def validate_stations(stations: list[Permission]) -> list[Permission]:
    if not set(stations).issubset(STATIONS):
        raise ValueError(f"must contain only {', '.join(STATIONS)}")
    return [station for station in STATIONS if station in stations]


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError("must be an IANA time zone name, such as Asia/Shanghai")
    return time_zone


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
EnteredPassword = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]


class SignInInput(Schema):
    email: Email
    password: EnteredPassword
    device_id: UUID = Field(default_factory=uuid4)


class SetPasswordInput(Schema):
    email: Email
    code: Code
    password: NewPassword
    device_id: UUID = Field(default_factory=uuid4)


class PasswordResetInput(Schema):
    email: Email


class PasswordChangeInput(Schema):
    current_password: EnteredPassword
    new_password: NewPassword


class LanguageInput(Schema):
    language: Language | None


class UserInput(Schema):
    email: Email
    display_name: Name
    role: Role
    extra_stations: Annotated[list[Permission], AfterValidator(validate_stations)] = []


class UserUpdate(UserInput):
    active: bool
    version: int


class UserRead(Schema):
    id: UUID
    email: str
    display_name: str
    role: Role
    extra_stations: list[Permission]
    has_password: bool
    active: bool
    version: int


class UserInvitation(UserRead):
    # None when the code was mailed.
    invitation_code: str | None
    code_expires_at: datetime


class AccessCodeInput(Schema):
    # False returns the code also on a server that can send mail.
    prefer_mail: bool = True


class CenterRead(Schema):
    id: UUID
    name: str
    type: CenterType
    time_zone: str
    currency: str
    language: Language
    version: int


class StaffMember(Schema):
    id: UUID
    display_name: str
    role: Role
    permissions: Annotated[list[Permission], AfterValidator(sorted)]
    active: bool
    version: int


class SessionRead(Schema):
    token: str
    user_id: UUID
    email: str
    display_name: str
    role: Role
    permissions: list[Permission]
    language: Language | None
    center: CenterRead


class DeviceNumberRead(Schema):
    device_number: int


class AuditLogQuery(PageQuery):
    action: list[AuditAction] = []
    user_id: UUID | None = None
    from_date: Day | None = None
    to_date: Day | None = None
    search: Name | None = None


class AuditEntryRead(Schema):
    id: UUID
    at: datetime
    action: AuditAction
    user_id: UUID
    user_name: str
    subject_type: str | None
    subject_id: UUID | None
    subject_name: str | None
    details: dict[str, Any]

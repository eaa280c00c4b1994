from typing import Annotated
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field

from traymark.accounts.models import CenterType, Language
from traymark.accounts.permissions import Permission, Role
from traymark.core.schemas import Schema

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in available_timezones():
        raise ValueError("must be an IANA time zone name, such as Asia/Shanghai")
    return time_zone


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class SignInInput(Schema):
    email: Email
    password: Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]
    device_id: UUID = Field(default_factory=uuid4)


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

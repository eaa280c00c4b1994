from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import Center, CenterType, Language, User
from traymark.accounts.passwords import hash_password
from traymark.accounts.permissions import Role
from traymark.accounts.schemas import Currency, Email, NewPassword, TimeZone
from traymark.core.database import open_session
from traymark.core.errors import ConflictError
from traymark.core.models import ChangeCounter
from traymark.core.schemas import Name, Schema
from traymark.core.writes import begin_write
from traymark.loads.default_programs import add_default_programs


class NewCenter(Schema):
    name: Name
    type: CenterType = CenterType.HOSPITAL
    time_zone: TimeZone = "Asia/Shanghai"
    currency: Currency = "CNY"
    language: Language = Language.EN
    admin_name: Name = "Administrator"
    admin_email: Email
    admin_password: NewPassword


def create_center(values: NewCenter) -> tuple[Center, User]:
    with open_session() as session:
        return add_center(session, values)


def add_center(session: Session, values: NewCenter) -> tuple[Center, User]:
    """Add a center with its first administrator and the default programs."""
    center_id = uuid4()
    center = Center(
        id=center_id,
        center_id=center_id,
        **values.model_dump(include={"name", "type", "time_zone", "currency", "language"}),
    )
    admin = User(
        center_id=center_id,
        email=values.admin_email,
        display_name=values.admin_name,
        role=Role.ADMIN,
        password_hash=hash_password(values.admin_password),
    )
    if session.scalar(select(User.id).where(User.email == admin.email)):
        raise ConflictError(AccountErrorCode.EMAIL_TAKEN, f"Email {admin.email} is in use")
    session.add(ChangeCounter(center_id=center_id))
    write = begin_write(session, center_id)
    session.add_all([center, admin])
    add_default_programs(write, values.language)
    return center, admin

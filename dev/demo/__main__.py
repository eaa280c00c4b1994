"""Seeds the database at DATABASE_URL once. Usage: python -m dev.demo"""

from datetime import datetime

from sqlalchemy import delete, func, select, text
from sqlalchemy.orm import Session

from dev.demo.costs import add_costs
from dev.demo.current_shift import add_current_shift
from dev.demo.environment import add_environment
from dev.demo.equipment import add_equipment
from dev.demo.history import add_history
from dev.demo.hospital import HOSPITAL_NAME
from dev.demo.reference_data import read_catalog, read_logins
from dev.demo.setup import set_up_hospital
from traymark.accounts.models import User
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.mail import OutboxMail

SEED_LOCK_KEY = 1


def seed_database(session: Session, now: datetime) -> bool:
    """Return False if the demo data is already there."""
    logins = read_logins()
    session.execute(select(func.pg_advisory_xact_lock(SEED_LOCK_KEY)))
    if session.scalar(select(User.id).filter_by(email=logins.users[0].email)):
        return False
    hospital = set_up_hospital(session, logins, read_catalog(), now)
    add_equipment(hospital)
    add_history(hospital)
    add_current_shift(hospital)
    add_environment(hospital)
    add_costs(hospital)
    # The mails are about the past, so none of them is sent.
    session.execute(delete(OutboxMail).filter_by(center_id=hospital.center.id))
    session.execute(text("ANALYZE"))
    return True


def main() -> None:
    # One transaction, so that a failed run leaves nothing behind.
    with open_session() as session:
        is_new = seed_database(session, get_current_time())
    print(f"Seeded {HOSPITAL_NAME}." if is_new else "The demo data is already there.")


if __name__ == "__main__":
    main()
